import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { UnsavedScriptsBanner } from '@/components/scripts/UnsavedScriptsBanner';
import { Banner } from '@/components/ui/Banner';
import { useRuntime } from '@/hooks/useRuntime';
import { useScriptsStore } from '@/hooks/useStores';
import { spacing } from '@/styles/designTokens';

/** The list's most urgent storage problem, if it has one. */
export function StorageBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { scriptLibrary } = useRuntime();
  const hasSaveFailed = useScriptsStore((state) => state.saveState === 'failed');
  const unreadableRecordCount = useScriptsStore((state) => state.unreadableRecordCount);

  if (hasSaveFailed) return <UnsavedScriptsBanner style={styles.banner} />;
  if (unreadableRecordCount === 0) return null;
  return (
    <Banner
      icon="warning"
      message={t('scripts.unreadable', { count: unreadableRecordCount })}
      onDismiss={() => scriptLibrary.dismissUnreadableNotice()}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
