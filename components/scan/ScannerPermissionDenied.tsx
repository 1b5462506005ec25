import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenSettingsAction } from '@/hooks/useOpenSettingsAction';
import { spacing } from '@/styles/designTokens';

export function ScannerPermissionDenied(): ReactElement {
  const { t } = useTranslation();
  const openSettingsAction = useOpenSettingsAction();
  return (
    <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
      <EmptyState
        icon="no-photography"
        title={t('cameraSetup.cameraDenied.title')}
        message={t('scan.cameraDenied')}
        primaryAction={openSettingsAction}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.lg },
});
