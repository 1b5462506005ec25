import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SetupActionName, SetupBlocker } from '@/components/cameraSetup/setupBlockers';
import type { Action } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOpenSettingsAction } from '@/hooks/useOpenSettingsAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useTurnOnWifiAction } from '@/hooks/useTurnOnWifiAction';
import type { Transport } from '@/services/protocol/transports';

export function SetupBlockerState({ blocker }: { blocker: SetupBlocker }): ReactElement {
  const { t } = useTranslation();
  const { cameraController } = useRuntime();
  const openSettingsAction = useOpenSettingsAction();
  const turnOnWifiAction = useTurnOnWifiAction();
  const title = t(blocker.titleKey);
  useAnnouncement(title);

  function createTransportAction(transport: Transport, label: string): Action {
    return { label, onPress: () => void cameraController.selectTransport(transport) };
  }

  const actions: Record<SetupActionName, Action> = {
    openSettings: openSettingsAction,
    retry: { label: t('common.retry'), onPress: () => void cameraController.retrySetup() },
    startMirroring: { label: t('cameraSetup.startMirroring'), onPress: () => void cameraController.retrySetup() },
    turnOnWifi: turnOnWifiAction,
    useCamera: { label: t('cameraSetup.useCamera'), onPress: () => void cameraController.selectMode('camera') },
    useWifi: createTransportAction('wifi', t('cameraSetup.useWifi')),
    useDirectWifi: createTransportAction('direct', t('session.useDirectWifi')),
    useUsb: createTransportAction('usb', t('cameraSetup.useUsb')),
  };
  const [primaryAction, secondaryAction] = blocker.actionNames.map((name) => actions[name]);

  return (
    <EmptyState
      isCompact
      icon={blocker.icon}
      title={title}
      message={t(blocker.messageKey)}
      primaryAction={primaryAction}
      secondaryAction={secondaryAction}
    />
  );
}
