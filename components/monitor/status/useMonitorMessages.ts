import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useVoiceFallbackMessage } from '@/components/prompter/useVoiceFallbackMessage';
import { useSessionMessages, type SessionMessage } from '@/components/session/useSessionMessages';
import type { Action } from '@/components/ui/Button';
import { useCameraWarnings } from '@/hooks/monitor/useCameraWarnings';
import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import { useOpenPaywall } from '@/hooks/monitor/useOpenPaywall';
import { usePictureStatus } from '@/hooks/monitor/usePictureStatus';
import { useRuntime } from '@/hooks/useRuntime';
import { useAudioStore, useNoticesStore } from '@/hooks/useStores';
import type { CameraWarning } from '@/services/session/cameraWarnings';
import type { SessionNotice } from '@/services/session/noticesStore';

export interface MonitorMessage extends SessionMessage {
  id: string;
  thumbnailBase64?: string;
  action?: Action;
  onDismiss?(): void;
}

/** A dismissed warning stays hidden until its condition ends. Its chip in the top bar stays amber. */
function useCameraWarningMessages(): MonitorMessage[] {
  const { describeWarning } = useSessionMessages();
  const warnings = useCameraWarnings();
  const [dismissedWarnings, setDismissedWarnings] = useState<CameraWarning[]>([]);

  const activeDismissals = dismissedWarnings.filter((warning) => warnings.includes(warning));
  if (activeDismissals.length < dismissedWarnings.length) setDismissedWarnings(activeDismissals);

  return warnings
    .filter((warning) => !dismissedWarnings.includes(warning))
    .map((warning) => ({
      ...describeWarning(warning),
      id: warning,
      onDismiss: () => setDismissedWarnings([...dismissedWarnings, warning]),
    }));
}

function useNoticeMessages(): MonitorMessage[] {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const { describeNotice } = useSessionMessages();
  const openPaywall = useOpenPaywall();
  const notices = useNoticesStore(({ notices }) => notices);

  function createMessage(notice: SessionNotice): MonitorMessage {
    const message = { ...describeNotice(notice), id: notice.kind };
    if (notice.kind === 'photoSaved') return { ...message, thumbnailBase64: notice.thumbnailBase64 };
    if (notice.kind === 'freeTimeWarning')
      return { ...message, action: { label: t('common.getPro'), onPress: openPaywall } };
    if (message.tone === 'success') return message;
    return { ...message, onDismiss: () => monitorController.dismissNotice(notice.kind) };
  }

  return notices.map(createMessage).reverse();
}

/** Most urgent first: the audio warning, notices from the newest, a stale picture, then the camera's warnings. */
export function useMonitorMessages(): MonitorMessage[] {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const { describeAudioWarning } = useSessionMessages();
  const isConnected = useIsConnected();
  const isStale = usePictureStatus() === 'stale';
  const audioWarning = useAudioStore((audio) => audio.warning);
  const voiceMessage = useVoiceFallbackMessage();
  const noticeMessages = [...(voiceMessage ? [{ ...voiceMessage, id: 'voiceFallback' }] : []), ...useNoticeMessages()];
  const cameraWarningMessages = useCameraWarningMessages();
  if (!isConnected) return noticeMessages;

  const messages: MonitorMessage[] = [];
  if (audioWarning !== null) {
    const onDismiss = (): void => monitorController.dismissAudioWarning();
    messages.push({ ...describeAudioWarning(audioWarning), id: 'audioWarning', onDismiss });
  }
  messages.push(...noticeMessages);
  if (isStale)
    messages.push({ id: 'stale', icon: 'pause-circle', tone: 'caution', message: t('monitor.status.stale') });
  return [...messages, ...cameraWarningMessages];
}
