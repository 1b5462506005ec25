import { useSessionStore } from '@/hooks/useStores';

/** True when the session has ended on both phones. After a lost link, the camera may still be recording. */
export function useIsSessionOver(): boolean {
  return useSessionStore(({ endReason }) => endReason !== null && endReason !== 'linkLost');
}
