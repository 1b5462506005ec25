import type { StoredPair } from '@/services/pairing/PairedDeviceRepository';
import type { PairingKeychain } from '@/services/pairing/PairingKeychain';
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
  /** Null when there is a group, so that direct Wi-Fi never falls back to the shared network by address. */
  address: SocketAddress | null;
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
  if (transport === 'direct' && ssid && passphrase) {
    const group = { credentials: { ssid, passphrase }, address: { host: host ?? GROUP_OWNER_HOST, port } };
    return { deviceId, transport, address: null, group, qrSecret };
  }
  return { deviceId, transport, address: host === null ? null : { host, port }, group: null, qrSecret };
}

export async function createPairedTarget(
  { id: deviceId, lastAddress, lastRole, lastTransport }: StoredPair,
  keychain: PairingKeychain,
  joinsDirectWifi: boolean,
): Promise<CameraTarget> {
  const transport = joinsDirectWifi ? 'direct' : lastTransport;
  const credentials = transport === 'direct' ? await keychain.getWifiCredentials(deviceId) : null;
  if (!credentials) return { deviceId, transport, address: lastAddress, group: null, qrSecret: null };

  const wasGroupOwner = lastRole === 'camera' && lastTransport === 'direct';
  const groupAddress = wasGroupOwner && lastAddress ? lastAddress : { host: GROUP_OWNER_HOST, port: DEFAULT_PORT };
  return { deviceId, transport, address: null, group: { credentials, address: groupAddress }, qrSecret: null };
}
