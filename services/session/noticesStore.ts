import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Recording, RefusalReason } from '@/services/protocol/sessionTypes';
import type { Transport } from '@/services/protocol/transports';
import type { AudioWarning } from '@/services/session/audioStore';
import type { CameraWarning } from '@/services/session/cameraWarnings';

export type SettingsNoticeKind = 'settingsRestored' | 'lensPending' | 'stabilizationPending' | 'formatLimitedByLens';

/** An event that the user has not dismissed yet. */
export type SessionNotice =
  | { kind: 'recordingEnded'; recording: Recording }
  | { kind: 'videoRecovered'; durationSec: number }
  /** Stop, Retake or Cancel. It is certain once the link is back and the same take still runs. */
  | { kind: 'stopFailed'; isCertain: boolean }
  | { kind: 'scriptTooLong' }
  | { kind: 'photoSaved'; thumbnailBase64: string }
  /** The link was lost before the camera answered. */
  | { kind: 'photoUnconfirmed' | 'settingsUnconfirmed' }
  | { kind: 'commandRefused'; reason: RefusalReason }
  | { kind: SettingsNoticeKind }
  | { kind: 'lookOffered'; lookId: string; name: string }
  | { kind: 'lookDiffers'; name: string }
  | { kind: 'lookPictureFailed' }
  | { kind: 'newerPeer' }
  | { kind: 'transportFallback'; transport: Transport; selectedTransport: Transport }
  | { kind: 'freeTimeWarning'; remainingSec: number };

/** A condition, shown for as long as it holds. */
export type SessionWarning =
  | AudioWarning
  | CameraWarning
  | 'unsavedVideo'
  | 'damagedVideo'
  | 'cameraTurned'
  | 'watermarkedTake'
  | 'stalePicture'
  | 'voiceFallback';

export type QueuedMessage = SessionNotice | SessionWarning;

export interface NoticesState {
  /** At most one of each kind, oldest first. */
  notices: SessionNotice[];
  /** The notices and the warnings, in the order in which a screen shows as many as fit. */
  messages: QueuedMessage[];
}

export type NoticesStore = StoreApi<NoticesState>;

export function createNoticesStore(): NoticesStore {
  return createStore<NoticesState>(() => ({ notices: [], messages: [] }));
}
