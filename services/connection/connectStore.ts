import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConnectFailureReason } from '@/services/pairing/ConnectError';
import type { Transport } from '@/services/protocol/transports';

export interface CameraIdentity {
  deviceId: string;
  name: string;
}

/** The monitor's connection attempt after a scan or a tap. */
export interface ConnectState {
  /** The camera of the current or failed attempt. Null when a scanned code could not be parsed. */
  camera: CameraIdentity | null;
  isJoiningDirectWifi: boolean;
  failureReason: ConnectFailureReason | null;
  /** The transport on which each paired camera is advertising now, by `deviceId`. */
  readyTransports: Partial<Record<string, Transport>>;
}

export type ConnectStore = StoreApi<ConnectState>;

export function createConnectStore(): ConnectStore {
  return createStore<ConnectState>(() => ({
    camera: null,
    isJoiningDirectWifi: false,
    failureReason: null,
    readyTransports: {},
  }));
}
