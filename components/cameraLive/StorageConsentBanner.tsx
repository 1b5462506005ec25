import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore, usePrefsStore } from '@/hooks/useStores';

/** Apple requires consent before an iPhone's free storage is shown on another device. */
export function StorageConsentBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { cameraController, platform } = useRuntime();
  const isAnswered = usePrefsStore((prefs) => prefs.app.sharesFreeStorage !== null);
  const isMirroring = useCameraStore((camera) => camera.mode === 'mirror');
  if (platform.deviceInfo.platform !== 'ios' || isAnswered || isMirroring) return null;

  return (
    <Banner
      tone="neutral"
      icon="sd-storage"
      message={t('cameraLive.storageConsent.question')}
      action={{
        label: t('cameraLive.storageConsent.accept'),
        onPress: () => void cameraController.answerStorageConsent(true),
      }}
      onDismiss={() => void cameraController.answerStorageConsent(false)}
    />
  );
}
