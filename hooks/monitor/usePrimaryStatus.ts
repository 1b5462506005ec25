import { useCameraStore, useTierStore } from '@/hooks/useStores';

/** The most important of these three is in the center of the top line, and the others are beside the meter. */
export function usePrimaryStatus(): 'recordingTime' | 'freeTime' | 'format' {
  const hasRecordingTime = useCameraStore(
    (camera) => camera.recordingStartedAtMs !== null || camera.recordingDoubt !== null,
  );
  const hasFreeDeadline = useTierStore((tier) => tier.freeEndsAtMs !== null);
  if (hasRecordingTime) return 'recordingTime';
  return hasFreeDeadline ? 'freeTime' : 'format';
}
