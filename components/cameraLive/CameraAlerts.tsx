import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionMessages } from '@/components/session/useSessionMessages';
import { Banner } from '@/components/ui/Banner';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore, useConnectionStore, useNoticesStore } from '@/hooks/useStores';
import { isRecordingRunning } from '@/services/session/cameraStore';

/** One message at a time. The status cards keep showing the conditions that wait for their turn. */
export function CameraAlerts({ isLocked }: { isLocked: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { cameraController } = useRuntime();
  const { describeNotice, describeWarning } = useSessionMessages();
  const message = useNoticesStore((state) => state.messages.at(0));
  const isReconnecting = useConnectionStore((connection) => connection.phase === 'reconnecting');
  const isRecordingWithoutLink = useCameraStore(isRecordingRunning) && isReconnecting;

  if (typeof message === 'string') {
    const dismissWarning = (): void => cameraController.dismissWarning(message);
    return <Banner {...describeWarning(message)} onDismiss={isLocked ? undefined : dismissWarning} />;
  }
  if (message !== undefined) {
    const dismissNotice = (): void => cameraController.dismissNotice(message.kind);
    return <Banner {...describeNotice(message)} onDismiss={isLocked ? undefined : dismissNotice} />;
  }
  if (isRecordingWithoutLink)
    return <Banner tone="neutral" icon="link-off" message={t('cameraLive.recordingWithoutLink')} />;
  return null;
}
