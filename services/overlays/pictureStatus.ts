import type { CaptureState } from '@/services/protocol/sessionTypes';
import type { ConnectionPhase } from '@/services/session/reduceConnection';

/** Why there is no picture. `restarting` is the connection attempt after "Start again". */
export type NoPictureStatus = 'waiting' | 'reconnecting' | 'restarting' | 'ended' | Exclude<CaptureState, 'active'>;
export type PictureStatus = 'live' | 'stale' | NoPictureStatus;

interface PictureStatusInputs {
  connectionPhase: ConnectionPhase;
  captureState: CaptureState;
  hasFrame: boolean;
  isStale: boolean;
}

/** The most specific explanation for the picture: the link first, then the camera, then the stream. */
export function getPictureStatus({
  connectionPhase,
  captureState,
  hasFrame,
  isStale,
}: PictureStatusInputs): PictureStatus {
  if (connectionPhase === 'ended' || connectionPhase === 'reconnecting') return connectionPhase;
  if (connectionPhase === 'connecting' || connectionPhase === 'authenticated') return 'restarting';
  if (captureState !== 'active') return captureState;
  if (!hasFrame) return 'waiting';
  return isStale ? 'stale' : 'live';
}

export function hasPicture(status: PictureStatus): status is 'live' | 'stale' {
  return status === 'live' || status === 'stale';
}
