import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrompterStore } from '@/hooks/useStores';
import { spacing } from '@/styles/designTokens';

/** Replaces the text when there is no script, or when the selected one is empty. */
export function NoScriptState({ onChooseScript }: { onChooseScript(): void }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { scriptLibrary } = useRuntime();
  const scriptId = usePrompterStore((state) => state.script?.id);
  // Leaving Rehearse first keeps the editor from opening a second one above it.
  const openRoute = usePrompterStore((state) => state.isRehearsing) ? router.replace : router.navigate;
  const openEditor = (): void => openRoute(`/script/${scriptId ?? 'new'}?from=prompter`);
  const hasScript = scriptId !== undefined;

  function addSample(): void {
    scriptLibrary.addMissingScripts([{ title: t('prompter.sample.title'), body: t('prompter.sample.body') }]);
  }

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <AppText role="heading" variant="title" isCentered>
        {hasScript ? t('prompter.emptyScript') : t('prompter.noScripts.title')}
      </AppText>
      <AppText variant="bodySmall" color="onSurfaceVariant" isCentered>
        {t('prompter.noScripts.message')}
      </AppText>
      {hasScript ? (
        <View style={styles.actions}>
          <Button isCompact label={t('prompter.picker.edit')} onPress={openEditor} />
          <Button isCompact variant="outlined" label={t('prompter.picker.title')} onPress={onChooseScript} />
        </View>
      ) : (
        <View style={styles.actions}>
          <Button isCompact icon="add" label={t('prompter.picker.new')} onPress={openEditor} />
          <Button isCompact variant="outlined" label={t('prompter.sample.action')} onPress={addSample} />
          <Button isCompact variant="text" icon="file-open" label={t('scripts.import')} onPress={onChooseScript} />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, padding: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
  },
});
