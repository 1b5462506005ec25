import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceRow } from '@/components/prompter/ChoiceRow';
import { ImportButtons } from '@/components/scripts/ImportButtons';
import { ImportRefusalList } from '@/components/scripts/ImportRefusalList';
import { ScriptStats } from '@/components/scripts/ScriptStats';
import { FilmedProgress } from '@/components/takes/FilmedProgress';
import { Button } from '@/components/ui/Button';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { IconButton } from '@/components/ui/IconButton';
import { useScriptImport } from '@/hooks/scripts/useScriptImport';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrompterStore, useScriptsStore } from '@/hooks/useStores';
import type { Script } from '@/services/scripts/Script';
import type { ImportResult } from '@/services/scripts/ScriptImporter';
import { spacing } from '@/styles/designTokens';

export function ScriptPicker({ onDone }: { onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const { prompterController } = useRuntime();
  const scripts = useScriptsStore((state) => state.scripts);
  const selectedId = usePrompterStore((state) => state.script?.id);
  // Rehearse lies above the editor; opening another editor from it would nest them without end.
  const canEdit = usePrompterStore((state) => !state.isRehearsing);
  const scriptImport = useScriptImport(selectImportedScript);

  function selectScript(scriptId: string): void {
    prompterController.selectScript(scriptId);
    onDone();
  }

  function openEditor(scriptId: string): void {
    onDone();
    router.navigate(`/script/${scriptId}?from=prompter`);
  }

  function selectImportedScript({ scriptIds, refusals }: ImportResult): void {
    if (scriptIds.length === 0) return;
    prompterController.selectScript(scriptIds[0]);
    if (refusals.length === 0) onDone();
  }

  function renderRow(script: Script): ReactElement {
    const { id, title } = script;
    const editButton = (
      <IconButton icon="edit" label={t('prompter.picker.edit')} diameter={36} onPress={() => openEditor(id)} />
    );
    return (
      <ChoiceRow
        key={id}
        title={title}
        details={
          <>
            <ScriptStats script={script} />
            <FilmedProgress script={script} />
          </>
        }
        isSelected={id === selectedId}
        trailing={id === selectedId && canEdit && editButton}
        onPress={() => selectScript(id)}
      />
    );
  }

  return (
    <View style={styles.content}>
      <ChoiceList
        items={scripts}
        selectedIndex={scripts.findIndex(({ id }) => id === selectedId)}
        renderRow={renderRow}
      />
      {canEdit && (
        <Button variant="text" icon="add" label={t('prompter.picker.new')} onPress={() => openEditor('new')} />
      )}
      <ImportButtons scriptImport={scriptImport} />
      {/* A dialog would cover Stop. */}
      {scriptImport.failure && <ImportRefusalList refusals={scriptImport.failure.result.refusals} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
});
