import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Look } from '@/services/looks/Look';
import type { LightChange } from '@/services/looks/sceneLight';

export type LookContent = Omit<Look, 'id' | 'name' | 'createdAt'>;

/** What the monitor is doing with looks. None of it is stored. */
export interface LookFlowState {
  isCapturing: boolean;
  /** A captured look that waits for its name. */
  draft: LookContent | null;
  /** A saved look that waits for its new name. */
  renamedLookId: string | null;
  isMatching: boolean;
  /** Null until Match has measured the live picture. */
  lightChange: LightChange | null;
}

export type LookFlowStore = StoreApi<LookFlowState>;

export function createLookFlowStore(): LookFlowStore {
  return createStore<LookFlowState>(() => ({
    isCapturing: false,
    draft: null,
    renamedLookId: null,
    isMatching: false,
    lightChange: null,
  }));
}
