import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { RefusalReason } from '@/services/protocol/sessionTypes';
import type { QueuedMessage, SessionNotice, SessionWarning } from '@/services/session/noticesStore';

const WARNING_HEADLINE_KEYS: Partial<Record<SessionWarning, ParseKeys>> = {
  tooHot: 'session.thermal.tooHot',
  hot: 'monitor.headlines.hot',
  storageLow: 'monitor.headlines.storageLow',
  batteryLow: 'monitor.headlines.batteryLow',
  unsavedVideo: 'monitor.headlines.notSaved',
  damagedVideo: 'monitor.headlines.damaged',
  cameraTurned: 'monitor.headlines.turned',
  watermarkedTake: 'monitor.headlines.watermark',
  stalePicture: 'monitor.headlines.frozen',
  clipping: 'monitor.audio.clipping',
  inputChanged: 'monitor.headlines.checkSound',
  noSignal: 'monitor.headlines.noSound',
  interrupted: 'monitor.headlines.noSound',
};

/** The refusals that can leave a user performing for a camera that is not recording. */
const REFUSAL_HEADLINE_KEYS: Partial<Record<RefusalReason, ParseKeys>> = {
  thermal: 'session.thermal.tooHot',
  storage: 'monitor.headlines.storageLow',
  battery: 'monitor.headlines.batteryLow',
  unavailable: 'monitor.headlines.checkCamera',
  gallery: 'monitor.headlines.checkCamera',
  failed: 'monitor.headlines.checkCamera',
};

function getNoticeHeadlineKey(notice: SessionNotice): ParseKeys | undefined {
  switch (notice.kind) {
    case 'recordingEnded':
      if (notice.recording.galleryUri === null) return 'monitor.headlines.notSaved';
      if (notice.recording.endReason !== 'user') return 'monitor.headlines.stopped';
      return notice.recording.missingSoundSec > 0 ? 'monitor.headlines.checkSound' : undefined;
    case 'stopFailed':
      return 'monitor.headlines.checkCamera';
    case 'commandRefused':
      return REFUSAL_HEADLINE_KEYS[notice.reason];
    default:
      return undefined;
  }
}

/** Returns a function that gives a message about the take a word or two that read from three metres. */
export function useHeadline(): (message: QueuedMessage) => string | undefined {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();

  return (message) => {
    if (typeof message !== 'string' && message.kind === 'freeTimeWarning') {
      return t('session.timeLeft', { time: formatDuration(message.remainingSec) });
    }
    const key = typeof message === 'string' ? WARNING_HEADLINE_KEYS[message] : getNoticeHeadlineKey(message);
    return key && t(key);
  };
}
