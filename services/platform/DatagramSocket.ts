import type { Subscribe } from '@/services/events/EventChannel';

/** Fits IPv6's minimum MTU, so that no network fragments a datagram. */
export const MAX_DATAGRAM_BYTES = 1200;

/**
 * A UDP socket between the same addresses and ports as a TCP stream, so the two ends have nothing to negotiate.
 * Datagrams can be lost, reordered, duplicated or forged. A socket that could not be opened loses all of them.
 */
export interface DatagramSocket {
  /** Sends `datagrams` in one native call and never blocks. Does nothing after `close`. */
  send(datagrams: Uint8Array[]): void;
  close(): void;
  /** One or more datagrams, in the order of arrival. */
  onDatagrams: Subscribe<Uint8Array[]>;
}
