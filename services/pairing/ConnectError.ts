import type { Transport } from '@/services/protocol/transports';

export type ConnectFailureReason =
  | 'unrelatedCode'
  | 'invalid'
  | 'busy'
  | 'version'
  | 'timeout'
  | 'refused'
  | 'wifiOff'
  | 'noNetwork'
  | 'cableRequired'
  | 'localNetworkDenied'
  | 'nearbyWifiDenied'
  | 'joinFailed'
  | 'hotspotRequired'
  | 'saveFailed';

/** Why the monitor could not reach or pair with a camera. */
export class ConnectError extends Error {
  override readonly name = 'ConnectError';

  constructor(
    readonly reason: ConnectFailureReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** The camera answered, but on another transport than the one that its user chose. */
export class WrongTransportError extends ConnectError {
  constructor(readonly selectedTransport: Transport) {
    super('refused', `the camera has selectedTransport ${selectedTransport}`);
  }
}
