import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudioInput, AudioLevel } from '@/services/protocol/audioState';

/** `interrupted`: a call or another app has the microphone. */
export type AudioWarning = 'inputChanged' | 'clipping' | 'noSignal' | 'interrupted';

/** The camera's microphone. It is apart from the session because `level` changes ten times per second. */
export interface AudioState {
  /** Null while no level arrives: without a link, at rest or while mirroring. */
  level: AudioLevel | null;
  isClipping: boolean;
  input: AudioInput | null;
  warning: AudioWarning | null;
}

export type AudioStore = StoreApi<AudioState>;

export function createAudioStore(): AudioStore {
  return createStore<AudioState>(() => ({ level: null, isClipping: false, input: null, warning: null }));
}
