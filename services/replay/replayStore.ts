import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TimeRange } from '@/services/speech/sentenceReadings';

/** `absent`: the file has no audio track. `unavailable`: its sound did not reach this phone. */
export type SoundStatus = 'loading' | 'ready' | 'absent' | 'unavailable';

/** What the cache holds of one take. */
export interface TakeMedia {
  durationMs: number;
  /** The parts for which the monitor has no picture. */
  gaps: TimeRange[];
  soundStatus: SoundStatus;
  thumbnailBase64: string | null;
}

export interface ReplayState {
  /** The takes that can be replayed, oldest first. */
  mediaByTakeId: Record<string, TakeMedia | undefined>;
  /** The take in replay. Null while the picture is live. */
  takeId: string | null;
  isPlaying: boolean;
  /** Updated ten times per second. */
  positionMs: number;
}

export type ReplayStore = StoreApi<ReplayState>;

export function createReplayStore(): ReplayStore {
  return createStore<ReplayState>(() => ({ mediaByTakeId: {}, takeId: null, isPlaying: false, positionMs: 0 }));
}

export function isReplaying({ takeId }: ReplayState): boolean {
  return takeId !== null;
}

export function getReplayedMedia({ mediaByTakeId, takeId }: ReplayState): TakeMedia | null {
  return takeId === null ? null : (mediaByTakeId[takeId] ?? null);
}

export function findCurrentGap(state: ReplayState): TimeRange | null {
  const { positionMs } = state;
  return (
    getReplayedMedia(state)?.gaps.find(({ startMs, endMs }) => startMs <= positionMs && positionMs <= endMs) ?? null
  );
}

export function findLatestTakeId({ mediaByTakeId }: ReplayState): string | null {
  return Object.keys(mediaByTakeId).at(-1) ?? null;
}
