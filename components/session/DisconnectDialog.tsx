import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { useCameraStore, useConnectionStore } from '@/hooks/useStores';
import { isRecorderBusy } from '@/services/session/cameraStore';
import type { ConnectionState } from '@/services/session/reduceConnection';

const MESSAGE_KEYS = {
  endsSession: 'session.disconnectDialog.endsSession',
  stopsRecording: 'session.disconnectDialog.stopsRecording',
  leavesRecording: 'session.disconnectDialog.leavesRecording',
} as const;

interface DisconnectDialogProps {
  isOpen: boolean;
  onConfirm(): void;
  onClose(): void;
}

function getDisconnectEffect({ role, phase }: ConnectionState, hasRecording: boolean): keyof typeof MESSAGE_KEYS {
  if (!hasRecording) return 'endsSession';
  return role === 'monitor' && phase !== 'live' ? 'leavesRecording' : 'stopsRecording';
}

export function DisconnectDialog({ isOpen, onConfirm, onClose }: DisconnectDialogProps): ReactElement {
  const { t } = useTranslation();
  const hasRecording = useCameraStore(isRecorderBusy);
  const effect = useConnectionStore((connection) => getDisconnectEffect(connection, hasRecording));
  return (
    <Dialog
      isOpen={isOpen}
      title={t('session.disconnectDialog.title')}
      message={t(MESSAGE_KEYS[effect])}
      confirmAction={{ label: t('session.disconnect'), onPress: onConfirm }}
      onClose={onClose}
    />
  );
}
