import type { CaptureState } from '@/services/session/sessionTypes';
import type { SessionState } from '@/stores/sessionStore';

/** `restarting` is the connection attempt after "Start again". */
export type PictureStatus =
  'live' | 'stale' | 'waiting' | 'reconnecting' | 'restarting' | 'ended' | Exclude<CaptureState, 'active'>;

export interface PictureFacts extends Pick<SessionState, 'connectionState' | 'captureState'> {
  hasFrame: boolean;
  isStale: boolean;
}

/** The most specific explanation for the picture: the link first, then the camera, then the stream. */
export function getPictureStatus({ connectionState, captureState, hasFrame, isStale }: PictureFacts): PictureStatus {
  if (connectionState === 'ended' || connectionState === 'reconnecting') return connectionState;
  if (connectionState === 'connecting' || connectionState === 'authenticated') return 'restarting';
  if (captureState !== 'active') return captureState;
  if (!hasFrame) return 'waiting';
  return isStale ? 'stale' : 'live';
}
