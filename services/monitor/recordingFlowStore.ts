import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CapacityShortfall } from '@/services/monitor/capacityCheck';

export interface RecordingFlowState {
  /** Set while the user decides whether to record anyway. */
  capacityShortfall: CapacityShortfall | null;
}

export type RecordingFlowStore = StoreApi<RecordingFlowState>;

export function createRecordingFlowStore(): RecordingFlowStore {
  return createStore<RecordingFlowState>(() => ({ capacityShortfall: null }));
}
