import { useTranslation } from 'react-i18next';

import { useHeadline } from '@/components/monitor/status/useHeadline';
import { useTakeDetails } from '@/components/monitor/status/useTakeDetails';
import { useSessionMessages, type SessionMessage } from '@/components/session/useSessionMessages';
import type { Action } from '@/components/ui/Button';
import { useLookDifferences } from '@/hooks/looks/useLookDifferences';
import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import { useOpenPaywall } from '@/hooks/monitor/useOpenPaywall';
import { useVoiceFallbackMessage } from '@/hooks/prompter/useVoiceFallbackMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { useNoticesStore } from '@/hooks/useStores';
import type { QueuedMessage, SessionNotice, SessionWarning } from '@/services/session/noticesStore';

export interface MonitorMessage extends SessionMessage {
  id: string;
  headline?: string;
  thumbnailBase64?: string;
  action?: Action;
  onDismiss?(): void;
}

function isLookDiffersNotice(message: QueuedMessage): boolean {
  return typeof message !== 'string' && message.kind === 'lookDiffers';
}

/** In the order in which to show as many as fit. The first must always be shown: only its time runs out. */
export function useMonitorMessages(): MonitorMessage[] {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const { describeNotice, describeWarning } = useSessionMessages();
  const addTakeDetails = useTakeDetails();
  const getHeadline = useHeadline();
  const isConnected = useIsConnected();
  const openPaywall = useOpenPaywall();
  const voiceMessage = useVoiceFallbackMessage();
  const messages = useNoticesStore((state) => state.messages);
  const lookDifferences = useLookDifferences(messages.some(isLookDiffersNotice));

  /** No command waits for a link, so a message offers none without one. */
  function createCameraAction(label: string, onPress: () => void): Action | undefined {
    return isConnected ? { label, onPress } : undefined;
  }

  function createNoticeMessage(notice: SessionNotice): MonitorMessage {
    const description = describeNotice(notice);
    const message = {
      ...(notice.kind === 'recordingEnded' ? addTakeDetails(description) : description),
      id: notice.kind,
    };
    if (notice.kind === 'photoSaved') return { ...message, thumbnailBase64: notice.thumbnailBase64 };
    if (notice.kind === 'freeTimeWarning')
      return { ...message, action: { label: t('common.getPro'), onPress: openPaywall } };
    if (notice.kind === 'settingsRestored') {
      const resetSettings = (): void => monitorController.resetSettings();
      return { ...message, action: createCameraAction(t('monitor.controls.reset'), resetSettings) };
    }
    if (message.tone === 'success') return message;

    const onDismiss = (): void => monitorController.dismissNotice(notice.kind);
    if (notice.kind === 'lookOffered') {
      const applyLook = (): void => monitorController.applyLook(notice.lookId, { reportsDifferences: true });
      return { ...message, action: createCameraAction(t('looks.apply'), applyLook), onDismiss };
    }
    if (notice.kind === 'lookDiffers') return { ...message, message: lookDifferences ?? message.message, onDismiss };
    return { ...message, onDismiss };
  }

  function createWarningMessage(warning: SessionWarning): MonitorMessage {
    const message = {
      ...describeWarning(warning),
      id: warning,
      onDismiss: () => monitorController.dismissWarning(warning),
    };
    if (warning === 'voiceFallback' && voiceMessage) return { ...message, message: voiceMessage.message };
    if (warning !== 'watermarkedTake') return message;
    return {
      ...message,
      action: createCameraAction(t('monitor.cleanRetake'), () => monitorController.retakeRecording()),
    };
  }

  return messages.map((message) => ({
    ...(typeof message === 'string' ? createWarningMessage(message) : createNoticeMessage(message)),
    headline: getHeadline(message),
  }));
}
