import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionMessages } from '@/components/session/useSessionMessages';
import { Banner } from '@/components/ui/Banner';
import { useRuntime } from '@/hooks/useRuntime';
import { useAudioStore, useCameraStore, useConnectionStore, useNoticesStore } from '@/hooks/useStores';
import { isRecordingRunning } from '@/services/session/cameraStore';
import { getCameraWarnings } from '@/services/session/cameraWarnings';

/** The one most urgent message. The status cards keep showing the conditions that it outranks. */
export function CameraAlerts({ isLocked }: { isLocked: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { cameraController } = useRuntime();
  const { describeAudioWarning, describeNotice, describeWarning } = useSessionMessages();
  const notice = useNoticesStore(({ notices }) => notices.at(-1));
  const audioWarning = useAudioStore((audio) => audio.warning);
  const cameraWarning = useCameraStore(({ cameraStatus, mode, settings }) =>
    cameraStatus === null ? undefined : getCameraWarnings(cameraStatus, mode, settings).at(0),
  );
  const isReconnecting = useConnectionStore((connection) => connection.phase === 'reconnecting');
  const isRecordingWithoutLink = useCameraStore(isRecordingRunning) && isReconnecting;

  if (notice) {
    const dismissNotice = (): void => cameraController.dismissNotice(notice.kind);
    return <Banner {...describeNotice(notice)} onDismiss={isLocked ? undefined : dismissNotice} />;
  }
  if (audioWarning) return <Banner {...describeAudioWarning(audioWarning)} />;
  if (cameraWarning) return <Banner {...describeWarning(cameraWarning)} />;
  if (isRecordingWithoutLink)
    return <Banner tone="neutral" icon="link-off" message={t('cameraLive.recordingWithoutLink')} />;
  return null;
}
