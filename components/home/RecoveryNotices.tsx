import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';
import { useRuntime } from '@/hooks/useRuntime';
import { useRecoveryStore } from '@/hooks/useStores';

/** The videos that a crash or a failed save left behind: recovered, still waiting, or beyond recovery. */
export function RecoveryNotices(): ReactElement {
  const { t } = useTranslation();
  const { cameraController } = useRuntime();
  const { recoveredVideos, unsavedCount, damagedFiles } = useRecoveryStore((recovery) => recovery);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const sizeMb = Math.ceil(damagedFiles.reduce((sum, file) => sum + file.sizeBytes, 0) / 1e6);

  function deleteDamagedFiles(): void {
    setIsConfirmingDelete(false);
    void cameraController.deleteDamagedFiles();
  }

  return (
    <>
      {recoveredVideos.length > 0 && (
        <Banner
          tone="success"
          icon="check-circle"
          message={t('home.recoveredVideos', { count: recoveredVideos.length })}
          onDismiss={() => cameraController.dismissRecoveredVideos()}
        />
      )}
      {unsavedCount > 0 && <Banner icon="error-outline" message={t('session.warning.unsavedVideo')} />}
      {damagedFiles.length > 0 && (
        <Banner
          icon="broken-image"
          message={t('session.warning.damagedVideo')}
          action={{ label: t('scripts.delete'), onPress: () => setIsConfirmingDelete(true) }}
        />
      )}
      <Dialog
        isOpen={isConfirmingDelete}
        title={t('home.deleteDamaged.title')}
        message={t('home.deleteDamaged.message', { sizeMb })}
        confirmAction={{ label: t('scripts.delete'), isDestructive: true, onPress: deleteDamagedFiles }}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
