import type { RotatingMessage } from '@/services/session/MessageRotation';
import type { QueuedMessage, SessionNotice, SessionWarning } from '@/services/session/noticesStore';
import { isRecordingIntact } from '@/services/session/recordingRules';

/** Null for a notice that stays until it is dismissed or resolved. */
const NOTICE_DURATIONS_MS: Record<SessionNotice['kind'], number | null> = {
  recordingEnded: 5_000,
  photoSaved: 4_000,
  photoUnconfirmed: 15_000,
  settingsUnconfirmed: 10_000,
  commandRefused: 7_000,
  newerPeer: 30_000,
  transportFallback: 15_000,
  freeTimeWarning: 10_000,
  scriptTooLong: 7_000,
  settingsRestored: 10_000,
  lensPending: 5_000,
  stabilizationPending: 5_000,
  formatLimitedByLens: 7_000,
  lookOffered: 15_000,
  lookDiffers: 15_000,
  lookPictureFailed: 7_000,
  stopFailed: null,
  videoRecovered: null,
};

/** 0: the take is being lost. 1: it is about to be, or the user waits for an answer. 2: act soon. 3: information. */
const URGENCY_RANKS: Record<SessionNotice['kind'] | SessionWarning, number> = {
  interrupted: 0,
  noSignal: 0,
  stopFailed: 0,
  unsavedVideo: 0,
  cameraTurned: 1,
  clipping: 1,
  commandRefused: 1,
  photoUnconfirmed: 1,
  settingsUnconfirmed: 1,
  freeTimeWarning: 1,
  inputChanged: 1,
  scriptTooLong: 1,
  lensPending: 1,
  stabilizationPending: 1,
  formatLimitedByLens: 1,
  lookDiffers: 1,
  lookPictureFailed: 1,
  stalePicture: 1,
  tooHot: 1,
  voiceFallback: 1,
  batteryLow: 2,
  damagedVideo: 2,
  hot: 2,
  lookOffered: 2,
  settingsRestored: 2,
  storageLow: 2,
  watermarkedTake: 2,
  photoSaved: 3,
  recordingEnded: 3,
  videoRecovered: 3,
  newerPeer: 3,
  transportFallback: 3,
};

/** The report of a recording that is not intact, or that the user did not stop. It does not expire. */
export function isAlert(notice: SessionNotice): boolean {
  if (notice.kind !== 'recordingEnded') return false;
  return !isRecordingIntact(notice.recording) || !['user', 'link'].includes(notice.recording.endReason);
}

export function getMessageRules(message: QueuedMessage): RotatingMessage {
  if (typeof message === 'string') return { rank: URGENCY_RANKS[message], durationMs: null };
  if (isAlert(message)) return { rank: 0, durationMs: null };
  return { rank: URGENCY_RANKS[message.kind], durationMs: NOTICE_DURATIONS_MS[message.kind] };
}
