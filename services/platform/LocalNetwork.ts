import type { Subscribe } from '@/services/events/EventChannel';

export type InterfaceKind = 'wifi' | 'hotspot' | 'direct' | 'wired' | 'cellular' | 'vpn' | 'other';

export interface LocalAddress {
  address: string;
  prefixLength: number;
  kind: InterfaceKind;
}

export interface LocalNetwork {
  /** The addresses of every interface that is up, without loopback. */
  getAddresses(): Promise<LocalAddress[]>;
  /** The Wi-Fi switch. Null on iOS, which does not report it. */
  isWifiEnabled(): Promise<boolean | null>;
  /** Opens the system page that has the Wi-Fi switch. Android only, like the state that calls for it. */
  openWifiSettings(): Promise<void>;
  /** Not emitted when a hotspot starts or stops, so a caller that waits for an address also polls. */
  onChange: Subscribe;
}
