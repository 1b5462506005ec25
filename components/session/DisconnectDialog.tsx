import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { useCameraStore, useConnectionStore } from '@/hooks/useStores';
import { isRecorderBusy } from '@/services/session/cameraStore';
import { isLinkLive } from '@/services/session/connectionStore';
import type { ConnectionState } from '@/services/session/reduceConnection';

const MESSAGE_KEYS = {
  endsSession: 'session.disconnectDialog.endsSession',
  stopsRecording: 'session.disconnectDialog.stopsRecording',
  leavesRecording: 'session.disconnectDialog.leavesRecording',
  stopsRetrying: 'session.disconnectDialog.stopsRetrying',
} as const;

interface DisconnectDialogProps {
  isOpen: boolean;
  style?: StyleProp<ViewStyle>;
  onConfirm(): void;
  onClose(): void;
}

function getDisconnectEffect(connection: ConnectionState, mayBeRecording: boolean): keyof typeof MESSAGE_KEYS {
  const reachesCamera = connection.role === 'camera' || isLinkLive(connection);
  if (reachesCamera) return mayBeRecording ? 'stopsRecording' : 'endsSession';
  return mayBeRecording ? 'leavesRecording' : 'stopsRetrying';
}

export function DisconnectDialog({ isOpen, style, onConfirm, onClose }: DisconnectDialogProps): ReactElement {
  const { t } = useTranslation();
  const mayBeRecording = useCameraStore((camera) => isRecorderBusy(camera) || camera.recordingDoubt !== null);
  const effect = useConnectionStore((connection) => getDisconnectEffect(connection, mayBeRecording));
  return (
    <Dialog
      isOpen={isOpen}
      title={t('session.disconnectDialog.title')}
      message={t(MESSAGE_KEYS[effect])}
      confirmAction={{ label: t('session.disconnect'), onPress: onConfirm }}
      onClose={onClose}
      style={style}
    />
  );
}
