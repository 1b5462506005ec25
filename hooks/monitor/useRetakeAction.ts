import { useTranslation } from 'react-i18next';

import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore, useReplayStore } from '@/hooks/useStores';
import { isReplaying } from '@/services/replay/replayStore';
import { isRecordingRunning } from '@/services/session/cameraStore';

interface RetakeAction {
  icon: 'replay';
  label: string;
  isDisabled: boolean;
  onPress(): void;
}

/** The props of a button that films the running take again, or the one in replay. */
export function useRetakeAction(): RetakeAction {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const isConnected = useIsConnected();
  const isRecording = useCameraStore(isRecordingRunning);
  const isReplay = useReplayStore(isReplaying);

  return {
    icon: 'replay',
    label: t('monitor.retake'),
    isDisabled: !isConnected || !(isRecording || isReplay),
    onPress: () => monitorController.retakeRecording(),
  };
}
