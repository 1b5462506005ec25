import type { HandshakeRole } from '@/services/pairing/handshakeCrypto';
import { decodePayload, encodeHandshakeMessage } from '@/services/pairing/handshakeMessages';
import type { PairedDeviceRepository } from '@/services/pairing/PairedDeviceRepository';
import type { SocketAddress } from '@/services/platform/Link';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { PrefsState } from '@/services/preferences/prefsStore';
import { PROTOCOL_FEATURES } from '@/services/protocol/controlMessages';
import { peerInfoSchema, type PeerInfo } from '@/services/protocol/handshakeSchemas';
import { DEFAULT_PORT } from '@/services/protocol/pairingSchemas';
import type { Transport } from '@/services/protocol/transports';
import type { FrameStream } from '@/services/transport/FrameStream';
import { selectHost, SHARED_NETWORK_KINDS } from '@/services/transport/localAddresses';
import type { Peer } from '@/services/transport/PeerConnection';

type ReconnectHints = Pick<PeerInfo, 'host' | 'wifiCredentials'>;

interface AuthenticatedPeer {
  deviceId: string;
  role: HandshakeRole;
  info: PeerInfo;
  /** The address that this phone connected to, if it did. */
  address: SocketAddress | null;
  /** The transport of the session. It differs from `info.transport` when the monitor is about to change to it. */
  transport: Transport;
}

/** Sends, reads and stores `device.info`, the first encrypted message in each direction of the control stream. */
export class PeerInfoExchange {
  constructor(
    private readonly context: ServiceContext<{ prefs: PrefsState }>,
    private readonly pairedDevices: PairedDeviceRepository,
  ) {}

  async sendOwnInfo(control: FrameStream, transport: Transport, selectedTransport: Transport | null): Promise<void> {
    const { platform, appVersion } = this.context.platform.deviceInfo;
    const { name } = this.context.stores.prefs.getState().device;
    const isGroupClient = transport === 'direct' && selectedTransport === null;
    const info: PeerInfo = {
      name,
      platform,
      appVersion,
      features: PROTOCOL_FEATURES,
      transport,
      selectedTransport,
      ...(await this.getReconnectHints(isGroupClient)),
    };
    control.writeFrame(encodeHandshakeMessage('device.info', info));
  }

  async readPeerInfo(control: FrameStream): Promise<PeerInfo> {
    return decodePayload(await control.readFrame(), 'device.info', peerInfoSchema);
  }

  savePeer({ deviceId, role, info, address, transport }: AuthenticatedPeer): Promise<void> {
    const { clock, directWifi } = this.context.platform;
    const previousPair = this.pairedDevices.getPair(deviceId);
    const reportedAddress = info.host === null ? null : { host: info.host, port: address?.port ?? DEFAULT_PORT };
    const sessionAddress = transport === info.transport ? (address ?? reportedAddress) : null;
    const supportsPeerToPeer = info.platform === 'ios' && directWifi.hostingMethod === 'peerToPeer';
    const pair = {
      id: deviceId,
      name: info.name,
      platform: info.platform,
      lastRole: role,
      lastTransport: transport,
      lastSeen: clock.getDate().toISOString(),
      lastAddress: sessionAddress,
      sharedAddress: reportedAddress ?? previousPair?.sharedAddress ?? null,
      supportsDirectWifi: info.wifiCredentials !== null || supportsPeerToPeer,
    };
    return this.pairedDevices.savePair(pair, info.wifiCredentials);
  }

  /** The Wi-Fi address of a group's client belongs to the group, not to the shared network. */
  private async getReconnectHints(isGroupClient: boolean): Promise<ReconnectHints> {
    const { directWifi, localNetwork, logError } = this.context.platform;
    const { keychain } = this.pairedDevices;
    try {
      return {
        host: isGroupClient ? null : selectHost(await localNetwork.getAddresses(), SHARED_NETWORK_KINDS),
        wifiCredentials: directWifi.hostingMethod === 'group' ? await keychain.getOwnWifiCredentials() : null,
      };
    } catch (error) {
      // Only later connections use the hints, so this one proceeds without them.
      logError('peerInfo.getReconnectHints', error);
      return { host: null, wifiCredentials: null };
    }
  }
}

export function createPeer(deviceId: string, { name, features, selectedTransport }: PeerInfo): Peer {
  return { deviceId, name, features, selectedTransport };
}
