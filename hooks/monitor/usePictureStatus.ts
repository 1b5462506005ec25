import { useSessionStore, useVideoStore } from '@/hooks/useStores';
import { getPictureStatus, type PictureStatus } from '@/services/overlays/pictureStatus';

export function usePictureStatus(): PictureStatus {
  const connectionState = useSessionStore((session) => session.connectionState);
  const captureState = useSessionStore((session) => session.captureState);
  const hasFrame = useVideoStore((video) => video.frameLayout !== null);
  const isStale = useVideoStore((video) => video.isStale);
  return getPictureStatus({ connectionState, captureState, hasFrame, isStale });
}
