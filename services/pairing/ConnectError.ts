export type ConnectFailureReason =
  | 'unrelatedCode'
  | 'invalid'
  | 'busy'
  | 'version'
  | 'timeout'
  | 'refused'
  | 'wifiOff'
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
