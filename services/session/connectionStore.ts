import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import {
  IDLE_CONNECTION,
  reduceConnection,
  type ConnectionEvent,
  type ConnectionState,
} from '@/services/session/reduceConnection';
import type { ReadonlyStore } from '@/services/state/storeAccess';

/** It has no `setState`: the connection changes only through `reduceConnection`. */
export interface ConnectionStore extends ReadonlyStore<ConnectionState> {
  dispatch(event: ConnectionEvent): void;
}

export function createConnectionStore(): ConnectionStore {
  const { setState, ...store } = createStore<ConnectionState>(() => IDLE_CONNECTION);
  return {
    ...store,
    dispatch(event) {
      const nextState = reduceConnection(store.getState(), event);
      if (!shallow(nextState, store.getState())) setState(nextState);
    },
  };
}

export type SessionScreen = 'cameraSetup' | 'cameraLive' | 'monitorLive';

/** The screen that the session requires. Null leaves navigation to the user. */
export function getSessionScreen({ role, sessionId }: ConnectionState): SessionScreen | null {
  if (role === 'camera') return sessionId === null ? 'cameraSetup' : 'cameraLive';
  return role === 'monitor' && sessionId !== null ? 'monitorLive' : null;
}

/** True while messages can reach the other phone. */
export function isLinkLive({ phase }: ConnectionState): boolean {
  return phase === 'live';
}

export function isSessionInProgress({ phase }: ConnectionState): boolean {
  return phase === 'live' || phase === 'reconnecting';
}

/** Stays true on the monitor while it connects for the next session. */
export function hasSessionEnded({ endReason }: ConnectionState): boolean {
  return endReason !== null;
}

/** False after a lost link, when the camera may still be recording. */
export function hasSessionEndedOnBothPhones({ endReason }: ConnectionState): boolean {
  return endReason !== null && endReason !== 'linkLost';
}
