import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionPill } from '@/components/ui/ActionPill';
import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore } from '@/hooks/useStores';
import { hasOpenFile, isRecordingRunning } from '@/services/session/cameraStore';

/** It renders nothing between recordings. */
export function RetakeButton({ isCompact }: { isCompact: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const isConnected = useIsConnected();
  const isRecording = useCameraStore(isRecordingRunning);
  if (!useCameraStore(hasOpenFile)) return null;

  return (
    <ActionPill
      icon="replay"
      label={t('monitor.retake')}
      isCompact={isCompact}
      isDisabled={!isConnected || !isRecording}
      onPress={() => monitorController.retakeRecording()}
    />
  );
}
