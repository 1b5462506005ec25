import { useReducer } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

/** `useState` for a flat object. Setting one with the same fields renders no child again. */
export function useShallowState<State extends object>(initialState: State): [State, (state: State) => void] {
  return useReducer((state: State, nextState: State) => (shallow(state, nextState) ? state : nextState), initialState);
}
