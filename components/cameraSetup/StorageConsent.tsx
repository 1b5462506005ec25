import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useRuntime } from '@/hooks/useRuntime';

/** Apple requires consent before an iPhone's free storage is shown on another device. */
export function StorageConsent(): ReactElement {
  const { t } = useTranslation();
  const { cameraController } = useRuntime();
  return (
    <EmptyState
      icon="sd-card"
      title={t('cameraSetup.storageConsent.title')}
      message={t('cameraSetup.storageConsent.message')}
      primaryAction={{
        label: t('cameraSetup.storageConsent.accept'),
        onPress: () => void cameraController.answerStorageConsent(true),
      }}
      secondaryAction={{
        label: t('cameraSetup.storageConsent.decline'),
        onPress: () => void cameraController.answerStorageConsent(false),
      }}
    />
  );
}
