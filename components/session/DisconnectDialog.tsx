import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { useSessionStore } from '@/hooks/useStores';
import type { SessionState } from '@/services/session/sessionStore';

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

function getDisconnectEffect({ recordingPhase, role, connectionState }: SessionState): keyof typeof MESSAGE_KEYS {
  if (recordingPhase === 'idle') return 'endsSession';
  return role === 'monitor' && connectionState !== 'live' ? 'leavesRecording' : 'stopsRecording';
}

export function DisconnectDialog({ isOpen, onConfirm, onClose }: DisconnectDialogProps): ReactElement {
  const { t } = useTranslation();
  const effect = useSessionStore(getDisconnectEffect);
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
