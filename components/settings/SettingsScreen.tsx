import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppSection } from '@/components/settings/AppSection';
import { PairedPhonesSection } from '@/components/settings/PairedPhonesSection';
import { ProSection } from '@/components/settings/ProSection';
import { RecordingSection } from '@/components/settings/RecordingSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/styles/designTokens';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen
      isScrollable
      edges={['top']}
      header={<ScreenHeader title={t('common.tabs.settings')} />}
      contentStyle={styles.content}
    >
      <ProSection />
      <RecordingSection />
      <PairedPhonesSection />
      <AppSection />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
