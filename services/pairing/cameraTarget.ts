import { ConnectError } from '@/services/pairing/ConnectError';
import type { PairedDeviceRepository } from '@/services/pairing/PairedDeviceRepository';
import type { WifiCredentials } from '@/services/platform/DirectWifi';
import type { Endpoint, SocketAddress } from '@/services/platform/Link';
import { DEFAULT_PORT, type PairingPayload } from '@/services/protocol/pairingSchemas';
import type { Transport } from '@/services/protocol/transports';

/** The address that Android normally gives the owner of a Wi-Fi Direct group. */
const GROUP_OWNER_HOST = '192.168.49.1';

export interface WifiGroup {
  credentials: WifiCredentials;
  address: SocketAddress;
}

/** What the monitor knows about the camera that it is looking for. */
export interface CameraTarget {
  deviceId: string;
  /** The transport on which the camera is expected. It may answer on another. */
  transport: Transport;
  /**
   * `selected` dials every route, and keeps only one on the transport that is chosen on the camera. `expected` dials
   * only routes on `transport`. `any` keeps the first route that answers.
   */
  routes: 'selected' | 'expected' | 'any';
  /** The address on `transport`. Null when there is a group. */
  address: SocketAddress | null;
  /** A stored pair's address on the shared network. */
  sharedAddress: SocketAddress | null;
  /** The group to join. */
  group: WifiGroup | null;
  /** Null for a stored pair. */
  qrSecret: string | null;
}

/** One route on which the camera may answer. */
export interface Candidate {
  endpoint: Endpoint;
  transport: Transport;
}

export function createScannedTarget(payload: PairingPayload): CameraTarget {
  const { deviceId, transport, secret: qrSecret, host, port, ssid, passphrase } = payload;
  const target = { deviceId, transport, routes: 'selected', sharedAddress: null, qrSecret } as const;
  if (transport === 'direct' && ssid && passphrase) {
    const group = { credentials: { ssid, passphrase }, address: { host: host ?? GROUP_OWNER_HOST, port } };
    return { ...target, address: null, group };
  }
  return { ...target, address: host === null ? null : { host, port }, group: null };
}

/** By default the camera is expected on the transport of the last session. */
export async function createPairedTarget(
  pairedDevices: PairedDeviceRepository,
  deviceId: string,
  expectedTransport?: Transport,
): Promise<CameraTarget> {
  const pair = pairedDevices.getPair(deviceId);
  if (!pair) throw new ConnectError('invalid', `deviceId ${deviceId} is not paired`);
  const { lastAddress, lastRole, lastTransport } = pair;
  const transport = expectedTransport ?? lastTransport;
  const address = transport === lastTransport ? lastAddress : null;
  const sharedAddress = pair.sharedAddress ?? (lastTransport === 'wifi' ? lastAddress : null);
  const target = { deviceId, transport, routes: 'selected', sharedAddress, qrSecret: null } as const;
  const credentials = transport === 'direct' ? await pairedDevices.keychain.getWifiCredentials(deviceId) : null;
  if (!credentials) return { ...target, address, group: null };

  const usualAddress = { host: GROUP_OWNER_HOST, port: sharedAddress?.port ?? DEFAULT_PORT };
  const groupAddress = lastRole === 'camera' && address ? address : usualAddress;
  return { ...target, address: null, group: { credentials, address: groupAddress } };
}
