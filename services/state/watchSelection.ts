import { shallow } from 'zustand/vanilla/shallow';

import type { Unsubscribe } from '@/services/events/EventChannel';
import type { ReadonlyStore } from '@/services/state/storeAccess';

/** Calls `listener` whenever the result of `select` changes, compared shallowly. */
export function watchSelection<State, Selection>(
  store: ReadonlyStore<State>,
  select: (state: State) => Selection,
  listener: (selection: Selection, previousSelection: Selection) => void,
): Unsubscribe {
  let selection = select(store.getState());
  return store.subscribe(() => {
    const previousSelection = selection;
    selection = select(store.getState());
    if (!shallow(selection, previousSelection)) listener(selection, previousSelection);
  });
}
