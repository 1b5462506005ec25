import { useReplayStore, useTakesStore } from '@/hooks/useStores';
import type { Take } from '@/services/takes/Take';
import { findTake } from '@/services/takes/takesStore';

/** Null while the picture is live. */
export function useReplayedTake(): Take | null {
  const takeId = useReplayStore((replay) => replay.takeId);
  return useTakesStore((log) => findTake(log, takeId));
}
