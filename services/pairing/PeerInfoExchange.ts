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

type ReconnectHints = Pick<PeerInfo, 'host' | 'wifiCredentials'>;

interface AuthenticatedPeer {
  deviceId: string;
  role: HandshakeRole;
  info: PeerInfo;
  /** The address that this phone connected to, if it did. */
  address: SocketAddress | null;
}

/** Sends, reads and stores `device.info`, the first encrypted message in each direction of the control stream. */
export class PeerInfoExchange {
  constructor(
    private readonly context: ServiceContext<{ prefs: PrefsState }>,
    private readonly pairedDevices: PairedDeviceRepository,
  ) {}

  async sendOwnInfo(control: FrameStream, transport: Transport): Promise<void> {
    const { platform, appVersion } = this.context.platform.deviceInfo;
    const { name } = this.context.stores.prefs.getState().device;
    const info: PeerInfo = {
      name,
      platform,
      appVersion,
      features: PROTOCOL_FEATURES,
      transport,
      ...(await this.getReconnectHints(transport)),
    };
    control.writeFrame(encodeHandshakeMessage('device.info', info));
  }

  async readPeerInfo(control: FrameStream): Promise<PeerInfo> {
    return decodePayload(await control.readFrame(), 'device.info', peerInfoSchema);
  }

  savePeer({ deviceId, role, info, address }: AuthenticatedPeer): Promise<void> {
    const { clock, directWifi } = this.context.platform;
    const reportedAddress = info.host === null ? null : { host: info.host, port: DEFAULT_PORT };
    const supportsPeerToPeer = info.platform === 'ios' && directWifi.hostingMethod === 'peerToPeer';
    const pair = {
      id: deviceId,
      name: info.name,
      platform: info.platform,
      lastRole: role,
      lastTransport: info.transport,
      lastSeen: clock.getDate().toISOString(),
      lastAddress: address ?? reportedAddress ?? this.pairedDevices.getPair(deviceId)?.lastAddress ?? null,
      supportsDirectWifi: info.wifiCredentials !== null || supportsPeerToPeer,
    };
    return this.pairedDevices.savePair(pair, info.wifiCredentials);
  }

  private async getReconnectHints(transport: Transport): Promise<ReconnectHints> {
    const { directWifi, localNetwork, logError } = this.context.platform;
    const { keychain } = this.pairedDevices;
    try {
      return {
        host: transport === 'wifi' ? selectHost(await localNetwork.getAddresses(), SHARED_NETWORK_KINDS) : null,
        wifiCredentials: directWifi.hostingMethod === 'group' ? await keychain.getOwnWifiCredentials() : null,
      };
    } catch (error) {
      // Only later connections use the hints, so this one proceeds without them.
      logError('peerInfo.getReconnectHints', error);
      return { host: null, wifiCredentials: null };
    }
  }
}
