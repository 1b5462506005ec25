import { useElapsedSec } from '@/hooks/useElapsedSec';

/** Seconds until the `Clock` time `endsAtMs`, rounded up. It is 0 afterwards, and when `endsAtMs` is null. */
export function useRemainingSec(endsAtMs: number | null): number {
  return Math.max(0, -useElapsedSec(endsAtMs));
}
