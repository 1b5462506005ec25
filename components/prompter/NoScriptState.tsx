import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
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
      <EmptyState
        isCompact
        icon="description"
        title={hasScript ? t('prompter.emptyScript') : t('prompter.noScripts.title')}
        message={t('prompter.noScripts.message')}
        actionLayout="row"
        primaryAction={
          hasScript
            ? { label: t('prompter.picker.edit'), onPress: openEditor }
            : { icon: 'add', label: t('prompter.picker.new'), onPress: openEditor }
        }
        secondaryAction={
          hasScript
            ? { label: t('prompter.picker.title'), onPress: onChooseScript }
            : { label: t('prompter.sample.action'), onPress: addSample }
        }
        tertiaryAction={
          hasScript ? undefined : { icon: 'file-open', label: t('scripts.import'), onPress: onChooseScript }
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.sm, paddingBottom: spacing.lg },
});
