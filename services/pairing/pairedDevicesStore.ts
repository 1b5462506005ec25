import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Transport } from '@/services/protocol/transports';

/** What screens show of a pair. Its secrets stay in `SecretStorage`. */
export interface PairedDevice {
  id: string;
  name: string;
  /** The other phone's role in the last session. */
  lastRole: 'camera' | 'monitor';
  lastTransport: Transport;
  lastSeen: string;
  /** True when this phone can reach the other over direct Wi-Fi without a scan. */
  supportsDirectWifi: boolean;
}

export interface PairedDevicesState {
  /** Most recently seen first. */
  devices: PairedDevice[];
}

export type PairedDevicesStore = StoreApi<PairedDevicesState>;

export function createPairedDevicesStore(): PairedDevicesStore {
  return createStore<PairedDevicesState>(() => ({ devices: [] }));
}
