import { useCameraStore, useConnectionStore, useVideoStore } from '@/hooks/useStores';
import { getPictureStatus, type PictureStatus } from '@/services/overlays/pictureStatus';

export function usePictureStatus(): PictureStatus {
  const connectionPhase = useConnectionStore((connection) => connection.phase);
  const captureState = useCameraStore((camera) => camera.captureState);
  const hasFrame = useVideoStore((video) => video.frameLayout !== null);
  const isStale = useVideoStore((video) => video.isStale);
  return getPictureStatus({ connectionPhase, captureState, hasFrame, isStale });
}
