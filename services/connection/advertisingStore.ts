import { createStore, type StoreApi } from 'zustand/vanilla';

export type AdvertisingStatus =
  | 'stopped'
  | 'starting'
  | 'waiting'
  | 'wifiOff'
  | 'noNetwork'
  | 'cableRequired'
  | 'unsupported'
  | 'nearbyWifiDenied'
  | 'groupFailed'
  | 'failed';

/** The camera phone's listener on the selected transport. */
export interface AdvertisingState {
  status: AdvertisingStatus;
  /** The text of the QR code, while `status` is `waiting` and pairing is open. */
  pairingCode: string | null;
}

export type AdvertisingStore = StoreApi<AdvertisingState>;

export function createAdvertisingStore(): AdvertisingStore {
  return createStore<AdvertisingState>(() => ({ status: 'stopped', pairingCode: null }));
}
