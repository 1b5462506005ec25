import { useTranslation } from 'react-i18next';

import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore } from '@/hooks/useStores';
import { isRecordingRunning } from '@/services/session/cameraStore';

interface RetakeAction {
  icon: 'replay';
  label: string;
  isDisabled: boolean;
  onPress(): void;
}

/** The props of a button that restarts the running take. */
export function useRetakeAction(): RetakeAction {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const isConnected = useIsConnected();
  const isRecording = useCameraStore(isRecordingRunning);

  return {
    icon: 'replay',
    label: t('monitor.retake'),
    isDisabled: !isConnected || !isRecording,
    onPress: () => monitorController.retakeRecording(),
  };
}
