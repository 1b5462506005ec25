import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EndedCard } from '@/components/monitor/status/EndedCard';
import { LostLinkHeadline } from '@/components/monitor/status/LostLinkHeadline';
import { StateCard } from '@/components/monitor/status/StateCard';
import { useDoubtMessage } from '@/components/session/useDoubtMessage';
import { useSessionMessages } from '@/components/session/useSessionMessages';
import { useIsUnderGlass } from '@/hooks/prompter/useIsUnderGlass';
import { useRemainingSec } from '@/hooks/useRemainingSec';
import { useRuntime } from '@/hooks/useRuntime';
import { useConnectionStore } from '@/hooks/useStores';
import type { NoPictureStatus } from '@/services/overlays/pictureStatus';

interface PictureStatusCardProps {
  status: NoPictureStatus;
  isCompact: boolean;
}

export function PictureStatusCard({ status, isCompact }: PictureStatusCardProps): ReactElement {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const { describeCaptureState } = useSessionMessages();
  const name = useConnectionStore((connection) => connection.peer?.name ?? '');
  const doubtMessage = useDoubtMessage();
  const retryRemainingSec = useRemainingSec(useConnectionStore((connection) => connection.reconnectEndsAtMs));
  const isUnderGlass = useIsUnderGlass();

  if (status === 'ended' || status === 'restarting') {
    return <EndedCard isRestarting={status === 'restarting'} isCompact={isCompact} />;
  }
  if (status === 'waiting') {
    const messages = [t('monitor.status.connectedTo', { name })];
    return <StateCard title={t('monitor.status.waiting')} messages={messages} isCompact={isCompact} />;
  }
  if (status === 'reconnecting') {
    const retryMessage = t('monitor.status.retrying', { count: retryRemainingSec });
    const messages = doubtMessage === null ? [retryMessage] : [doubtMessage, retryMessage];
    return (
      <StateCard
        headline={<LostLinkHeadline />}
        title={t('session.reconnecting')}
        messages={messages}
        isCompact={isCompact}
      />
    );
  }

  const { icon, title, message } = describeCaptureState(status);
  const advice = status === 'resting' && isUnderGlass ? t('remote.hints.wake') : message;
  const wakeCamera = (): void => monitorController.reportActivity();
  const actions = {
    resting: [{ label: t('monitor.status.wake'), onPress: wakeCamera }],
    failed: [{ label: t('common.retry'), onPress: wakeCamera }],
    interrupted: [],
    screenLocked: [],
  };
  return <StateCard icon={icon} title={title} messages={[advice]} actions={actions[status]} isCompact={isCompact} />;
}
