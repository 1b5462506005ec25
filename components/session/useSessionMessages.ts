import { useTranslation } from 'react-i18next';

import { CONNECT_FAILURE_KEYS } from '@/components/session/connectFailures';
import {
  CAPTURE_STATE_KEYS,
  MICROPHONE_KEYS,
  RECORDING_END_KEYS,
  REFUSAL_KEYS,
  SESSION_END_KEYS,
  THERMAL_LEVEL_KEYS,
  WARNING_KEYS,
  type ExplanationKeys,
  type MessageKeys,
} from '@/components/session/sessionMessageKeys';
import { TRANSPORT_ICONS, TRANSPORT_LABEL_KEYS } from '@/components/session/transports';
import type { IconName } from '@/components/ui/Icon';
import { useFormatters } from '@/hooks/useFormatters';
import { useCameraRoleStore, useConnectionStore } from '@/hooks/useStores';
import type { ConnectFailureReason } from '@/services/pairing/ConnectError';
import type { AudioInput } from '@/services/protocol/audioState';
import { removeUnsafeCharacters } from '@/services/protocol/deviceIdentity';
import type { CaptureState, Recording, SessionEndReason, ThermalLevel } from '@/services/protocol/sessionTypes';
import type { SessionNotice, SessionWarning } from '@/services/session/noticesStore';

/** The props of a `Banner`. */
export interface SessionMessage {
  icon: IconName;
  tone: 'success' | 'caution' | 'neutral';
  message: string;
}

/** The props of an `EmptyState`. */
export interface SessionExplanation {
  icon: IconName;
  title: string;
  message: string;
}

interface SessionMessages {
  describeNotice(notice: SessionNotice): SessionMessage;
  describeWarning(warning: SessionWarning): SessionMessage;
  describeEndReason(reason: SessionEndReason): SessionExplanation;
  describeCaptureState(captureState: Exclude<CaptureState, 'active'>): SessionExplanation;
  describeConnectFailure(reason: ConnectFailureReason): SessionExplanation;
  getMicrophoneName(input: AudioInput): string;
  getThermalLabel(thermalLevel: ThermalLevel): string;
}

/** The wording that both phones use for what happens in a session. */
export function useSessionMessages(): SessionMessages {
  const { t } = useTranslation();
  const { formatClock, formatDuration } = useFormatters();
  const remoteCameraName = useConnectionStore(({ role, peer }) => (role === 'monitor' ? peer?.name : undefined));
  const isScreenOff = useCameraRoleStore((cameraRole) => cameraRole.isScreenOff);
  // The ended session's own title already names the limit.
  const isLimitExplained = useConnectionStore(({ endReason }) => endReason === 'limit') && !isScreenOff;

  function createCaution({ icon, messageKey }: MessageKeys): SessionMessage {
    return { icon, tone: 'caution', message: t(messageKey) };
  }

  function createExplanation({ icon, titleKey, messageKey }: ExplanationKeys): SessionExplanation {
    return { icon, title: t(titleKey), message: t(messageKey) };
  }

  function describeRecording(recording: Recording): SessionMessage {
    const { galleryUri, endReason, takeNumber, durationSec, missingSoundSec } = recording;
    if (galleryUri === null) {
      return createCaution({ icon: 'error-outline', messageKey: 'session.recordingEnded.notInGallery' });
    }
    if (missingSoundSec > 0) return describeMissingSound(recording);
    const duration = formatClock(durationSec);
    const message =
      remoteCameraName === undefined
        ? t('session.takeSaved', { takeNumber, duration })
        : t('session.takeSavedOn', { takeNumber, duration, name: remoteCameraName });
    if (endReason === 'user') return { icon: 'check-circle', tone: 'success', message };
    const caution = createCaution(RECORDING_END_KEYS[endReason]);
    return endReason === 'limit' && isLimitExplained ? { ...caution, message } : caution;
  }

  function describeMissingSound({ durationSec, endReason, missingSoundSec }: Recording): SessionMessage {
    const soundText =
      missingSoundSec >= durationSec
        ? t('session.soundMissing.all')
        : t('session.soundMissing.part', { duration: formatClock(missingSoundSec) });
    const message = endReason === 'user' ? soundText : `${t(RECORDING_END_KEYS[endReason].messageKey)}\n${soundText}`;
    return { icon: 'mic-off', tone: 'caution', message };
  }

  function describeNotice(notice: SessionNotice): SessionMessage {
    switch (notice.kind) {
      case 'recordingEnded':
        return describeRecording(notice.recording);
      case 'videoRecovered': {
        const message = t('session.videoRecovered', { duration: formatClock(notice.durationSec) });
        return { icon: 'restore', tone: 'caution', message };
      }
      case 'stopFailed': {
        const messageKey = notice.isCertain ? 'session.stopFailed.certain' : 'session.stopFailed.possible';
        return createCaution({ icon: 'link-off', messageKey });
      }
      case 'scriptTooLong':
        return createCaution({ icon: 'hourglass-bottom', messageKey: 'session.scriptTooLong' });
      case 'photoSaved':
        return { icon: 'check-circle', tone: 'success', message: t('session.photoSaved') };
      case 'photoUnconfirmed':
        return createCaution({ icon: 'no-photography', messageKey: 'session.photoUnconfirmed' });
      case 'settingsUnconfirmed':
        return createCaution({ icon: 'link-off', messageKey: 'session.settings.unconfirmed' });
      case 'commandRefused':
        return createCaution(REFUSAL_KEYS[notice.reason]);
      case 'settingsRestored':
        return { icon: 'history', tone: 'neutral', message: t('session.settings.restored') };
      case 'lensPending':
        return { icon: 'camera', tone: 'neutral', message: t('session.settings.lensPending') };
      case 'stabilizationPending':
        return { icon: 'vibration', tone: 'neutral', message: t('session.settings.stabilizationPending') };
      case 'formatLimitedByLens':
        return createCaution({ icon: 'camera', messageKey: 'monitor.format.limitedByLens' });
      case 'lookOffered':
        return { icon: 'bookmark-border', tone: 'neutral', message: t('looks.offer', { name: notice.name }) };
      case 'lookDiffers':
        return { icon: 'bookmark', tone: 'caution', message: t('looks.differs', { name: notice.name }) };
      case 'lookPictureFailed':
        return createCaution({ icon: 'hide-image', messageKey: 'looks.pictureFailed' });
      case 'newerPeer':
        return createCaution({ icon: 'system-update', messageKey: 'session.newerPeer' });
      case 'transportFallback': {
        const transport = t(TRANSPORT_LABEL_KEYS[notice.transport]);
        const message =
          notice.selectedTransport === 'usb'
            ? t('session.fallback.noCable', { transport })
            : t('session.fallback.unavailable', {
                transport,
                selectedTransport: t(TRANSPORT_LABEL_KEYS[notice.selectedTransport]),
              });
        return { icon: TRANSPORT_ICONS[notice.transport], tone: 'caution', message };
      }
      case 'freeTimeWarning': {
        const message = t('session.freeTimeWarning', { time: formatDuration(notice.remainingSec) });
        return { icon: 'hourglass-bottom', tone: 'caution', message };
      }
    }
  }

  return {
    describeNotice,
    describeWarning: (warning) => createCaution(WARNING_KEYS[warning]),
    describeEndReason: (reason) => createExplanation(SESSION_END_KEYS[reason]),
    describeCaptureState: (captureState) => createExplanation(CAPTURE_STATE_KEYS[captureState]),
    describeConnectFailure: (reason) => createExplanation(CONNECT_FAILURE_KEYS[reason]),
    // Android reports the phone's model as the product name of a built-in or wired microphone.
    getMicrophoneName: ({ kind, name }) =>
      kind === 'builtIn' || kind === 'wired' || name === '' ? t(MICROPHONE_KEYS[kind]) : removeUnsafeCharacters(name),
    getThermalLabel: (thermalLevel) => t(THERMAL_LEVEL_KEYS[thermalLevel]),
  };
}
