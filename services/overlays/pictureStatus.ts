import type { CaptureState } from '@/services/protocol/sessionTypes';
import type { SessionState } from '@/services/session/sessionStore';

/** Why there is no picture. `restarting` is the connection attempt after "Start again". */
export type NoPictureStatus = 'waiting' | 'reconnecting' | 'restarting' | 'ended' | Exclude<CaptureState, 'active'>;
export type PictureStatus = 'live' | 'stale' | NoPictureStatus;

interface PictureStatusInputs extends Pick<SessionState, 'connectionState' | 'captureState'> {
  hasFrame: boolean;
  isStale: boolean;
}

/** The most specific explanation for the picture: the link first, then the camera, then the stream. */
export function getPictureStatus({
  connectionState,
  captureState,
  hasFrame,
  isStale,
}: PictureStatusInputs): PictureStatus {
  if (connectionState === 'ended' || connectionState === 'reconnecting') return connectionState;
  if (connectionState === 'connecting' || connectionState === 'authenticated') return 'restarting';
  if (captureState !== 'active') return captureState;
  if (!hasFrame) return 'waiting';
  return isStale ? 'stale' : 'live';
}

export function hasPicture(status: PictureStatus): status is 'live' | 'stale' {
  return status === 'live' || status === 'stale';
}
