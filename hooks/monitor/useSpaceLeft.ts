import { useFormatters } from '@/hooks/useFormatters';
import { useCameraStore } from '@/hooks/useStores';
import type { CameraState } from '@/services/session/cameraStore';
import { getStorageRemainingSec } from '@/services/session/recordingRules';

function getRecordableSec({ mode, cameraStatus, settings }: CameraState): number | null {
  const storageFreeMb = cameraStatus?.storageFreeMb ?? null;
  return mode === 'mirror' || storageFreeMb === null ? null : getStorageRemainingSec(storageFreeMb, settings);
}

/** How long the camera can record in the current format, such as "14 min". Null when the camera does not say. */
export function useSpaceLeft(): string | null {
  const { formatDuration } = useFormatters();
  const recordableSec = useCameraStore(getRecordableSec);
  return recordableSec === null ? null : formatDuration(recordableSec);
}
