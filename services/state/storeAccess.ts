import type { StoreApi } from 'zustand/vanilla';

import type { CleanupList } from '@/services/events/CleanupList';

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

/** The right to change `Fields` of a store. A class declares the fields that it owns, and can write no other. */
export interface StoreWriter<State, Fields extends keyof State = keyof State> {
  setState: (changes: Partial<Pick<State, Fields>>) => void;
}

/** Writes to `store` until `cleanup` runs, which resets it. A native call that returns after that changes nothing. */
export function createScopedWriter<State>(store: StoreApi<State>, cleanup: CleanupList): StoreWriter<State> {
  let isDisposed = false;
  cleanup.add(() => {
    isDisposed = true;
    store.setState(store.getInitialState());
  });
  return {
    setState: (changes) => {
      if (!isDisposed) store.setState(changes as Partial<State>);
    },
  };
}
