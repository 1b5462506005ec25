import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LostLinkHeadline } from '@/components/monitor/status/LostLinkHeadline';
import { StateCard } from '@/components/monitor/status/StateCard';
import { useConnectFailureActions } from '@/components/session/useConnectFailureActions';
import { useDoubtMessage } from '@/components/session/useDoubtMessage';
import { useSessionMessages } from '@/components/session/useSessionMessages';
import type { Action } from '@/components/ui/Button';
import { useOpenPaywall } from '@/hooks/monitor/useOpenPaywall';
import { useIsUnderGlass } from '@/hooks/prompter/useIsUnderGlass';
import { useIsPro } from '@/hooks/useIsPro';
import { useRuntime } from '@/hooks/useRuntime';
import { useConnectionStore, useConnectStore } from '@/hooks/useStores';

interface EndedCardProps {
  isRestarting: boolean;
  isCompact: boolean;
}

/** Why the session ended, or why starting it again failed. */
export function EndedCard({ isRestarting, isCompact }: EndedCardProps): ReactElement {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const { describeEndReason, describeConnectFailure } = useSessionMessages();
  const router = useRouter();
  const openPaywall = useOpenPaywall();
  const isPro = useIsPro();
  const isUnderGlass = useIsUnderGlass();
  const endReason = useConnectionStore((connection) => connection.endReason ?? 'linkLost');
  const doubtMessage = useDoubtMessage();
  const failureReason = useConnectStore((connect) => connect.failureReason);

  const { icon, title, message } =
    failureReason === null ? describeEndReason(endReason) : describeConnectFailure(failureReason);
  const restartAction: Action = {
    label: endReason === 'linkLost' ? t('monitor.status.reconnect') : t('monitor.status.startAgain'),
    isBusy: isRestarting,
    onPress: () => void monitorController.restartSession(),
  };
  const actions = useConnectFailureActions(failureReason, restartAction, () => {
    monitorController.disconnect();
    router.navigate('/monitor/scan');
  });
  const remoteHint = isUnderGlass && actions.includes(restartAction) ? t('remote.hints.reconnect') : null;

  function getLastAction(): Action {
    if (isRestarting) return { label: t('common.cancel'), onPress: () => monitorController.cancelConnecting() };
    if (endReason === 'limit' && !isPro) return { label: t('common.getPro'), onPress: openPaywall };
    return { label: t('common.close'), onPress: () => monitorController.disconnect() };
  }

  return (
    <StateCard
      icon={icon}
      headline={doubtMessage !== null && <LostLinkHeadline />}
      title={title}
      messages={[doubtMessage, message, remoteHint].filter((text) => text !== null)}
      // A third would not fit a small screen in landscape, and the top bar has its own close button.
      actions={[...actions, getLastAction()].slice(0, 2)}
      isCompact={isCompact}
    />
  );
}
