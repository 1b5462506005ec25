import { createStore, type StoreApi } from 'zustand/vanilla';

export interface PrompterState {
  isOpen: boolean;
  isPlaying: boolean;
}

export type PrompterStore = StoreApi<PrompterState>;

export function createPrompterStore(): PrompterStore {
  return createStore<PrompterState>(() => ({ isOpen: false, isPlaying: false }));
}
