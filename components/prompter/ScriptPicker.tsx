import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScriptTitle } from '@/components/prompter/ScriptTitle';
import { ScriptStats } from '@/components/scripts/ScriptStats';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrompterStore, useScriptsStore } from '@/hooks/useStores';
import { darkColors, liveColors, radius, spacing } from '@/styles/designTokens';

/** The enclosing sheet scrolls, so a large library is rendered in pages instead of in a virtualized list. */
const PAGE_SIZE = 30;

export function ScriptPicker({ onDone }: { onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const { prompterController } = useRuntime();
  const scripts = useScriptsStore((state) => state.scripts);
  const selectedId = usePrompterStore((state) => state.script?.id);
  // Rehearse lies above the editor; opening another editor from it would nest them without end.
  const canEdit = usePrompterStore((state) => !state.isRehearsing);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  function selectScript(scriptId: string): void {
    prompterController.selectScript(scriptId);
    onDone();
  }

  function openEditor(scriptId: string): void {
    onDone();
    router.push(`/script/${scriptId}?from=prompter`);
  }

  return (
    <View style={styles.list}>
      {scripts.slice(0, rowCount).map((script) => {
        const { id, title } = script;
        const isSelected = id === selectedId;
        return (
          <View key={id} style={[styles.row, isSelected && styles.selectedRow]}>
            <PressableSurface
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectScript(id)}
              style={styles.option}
            >
              <Icon
                name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
                color={isSelected ? darkColors.primary : darkColors.outline}
              />
              <View style={styles.texts}>
                <ScriptTitle title={title} variant="subtitle" />
                <ScriptStats script={script} />
              </View>
            </PressableSurface>
            {isSelected && canEdit && (
              <IconButton icon="edit" label={t('prompter.picker.edit')} diameter={36} onPress={() => openEditor(id)} />
            )}
          </View>
        );
      })}
      {scripts.length > rowCount && (
        <Button
          variant="text"
          label={t('prompter.picker.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      {canEdit && (
        <Button variant="text" icon="add" label={t('prompter.picker.new')} onPress={() => openEditor('new')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.control },
  selectedRow: { backgroundColor: liveColors.control },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  texts: { flex: 1 },
});
