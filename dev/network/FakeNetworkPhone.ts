import { FakeDirectWifi, GROUP_OWNER_ADDRESS } from '@/dev/network/FakeDirectWifi';
import { FakeDiscovery } from '@/dev/network/FakeDiscovery';
import { FakeLink, type Route } from '@/dev/network/FakeLink';
import type { FakeNetwork } from '@/dev/network/FakeNetwork';
import { CABLE_NETWORK_NAME } from '@/dev/network/FakeStream';
import { FakeTransmitter } from '@/dev/network/FakeTransmitter';
import { FakeUsbPort } from '@/dev/network/FakeUsbPort';
import { EventChannel } from '@/services/events/EventChannel';
import type { Endpoint } from '@/services/platform/Link';
import type { LocalAddress, LocalNetwork } from '@/services/platform/LocalNetwork';
import type { DiscoveredPeer } from '@/services/platform/PeerDiscovery';
import type { PhonePlatform } from '@/services/protocol/deviceIdentity';
import type { Transport } from '@/services/protocol/transports';

/** Phones reach each other through interfaces with the same `networkName`. */
interface NetworkInterface {
  networkName: string;
  transport: Transport;
  /** Null for Apple's peer-to-peer Wi-Fi, which is reached by service name. */
  address: string | null;
  kind: LocalAddress['kind'];
}

/** One phone's five network interfaces of `ServicePlatform`, and its switches. */
export class FakeNetworkPhone {
  readonly link: FakeLink;
  readonly localNetwork: LocalNetwork;
  readonly discovery: FakeDiscovery;
  readonly directWifi: FakeDirectWifi;
  readonly usbPort: FakeUsbPort;
  /** Addresses that reach no other phone, such as cellular and VPN. They are listed first. */
  extraAddresses: LocalAddress[] = [];
  hasWiredInterface = false;
  private isWifiEnabled = true;
  private wifiAddress: string | null;
  private hotspotRole: 'host' | 'client' | null = null;
  private readonly change = new EventChannel();

  constructor(
    private readonly network: FakeNetwork,
    private readonly phonePlatform: PhonePlatform,
    private readonly hostNumber: number,
  ) {
    const isAndroid = phonePlatform === 'android';
    this.wifiAddress = `192.168.1.${hostNumber}`;
    this.link = new FakeLink(network, (endpoint) => this.findRoute(endpoint));
    this.discovery = new FakeDiscovery(
      () => this.findPeers(),
      () => network.applyTopology(),
    );
    this.directWifi = new FakeDirectWifi(isAndroid ? 'group' : 'peerToPeer', network, () => this.isWifiEnabled);
    this.usbPort = new FakeUsbPort(isAndroid, new FakeTransmitter(network.clock, network));
    this.localNetwork = {
      getAddresses: async () => [
        ...this.extraAddresses,
        ...this.getInterfaces().flatMap(({ address, kind }) => (address ? [{ address, prefixLength: 24, kind }] : [])),
      ],
      isWifiEnabled: async () => (isAndroid ? this.isWifiEnabled : null),
      // The user turns the switch on.
      openWifiSettings: async () => this.setWifiEnabled(true),
      onChange: this.change.subscribe,
    };
  }

  /** Disabling fails this phone's Wi-Fi streams at once. Their peers are not told. */
  readonly setWifiEnabled = (isEnabled: boolean): void => {
    this.isWifiEnabled = isEnabled;
    if (!isEnabled) this.directWifi.hostedGroup = this.directWifi.joinedGroup = null;
    this.emitChange();
  };

  /** Null leaves the shared network with the Wi-Fi switch still on. */
  readonly setWifiAddress = (address: string | null): void => {
    this.wifiAddress = null;
    this.network.applyTopology();
    this.wifiAddress = address;
    this.emitChange();
  };

  /** As on a phone, the host gets no change event. */
  readonly setHotspotRole = (role: 'host' | 'client' | null): void => {
    this.hotspotRole = role;
    if (role === 'client') this.emitChange();
    else this.network.applyTopology();
  };

  emitChange(): void {
    this.network.applyTopology();
    this.change.emit();
  }

  failUnroutableStreams(): void {
    const networkNames = this.getInterfaces().map(({ networkName }) => networkName);
    const streams = this.link.getOpenStreams().filter(({ networkName }) => !networkNames.includes(networkName));
    for (const stream of streams) stream.peer.isReachable = false;
    for (const stream of streams) stream.fail();
  }

  private getInterfaces(): NetworkInterface[] {
    if (!this.network.phones.includes(this)) return [];
    const { hostedGroup, joinedGroup, hostingMethod } = this.directWifi;
    const interfaces: NetworkInterface[] = [];
    const addInterface = (
      networkName: string,
      transport: Transport,
      kind: LocalAddress['kind'],
      address: string | null,
    ) => interfaces.push({ networkName, transport, kind, address });

    if (this.hasWiredInterface) addInterface(CABLE_NETWORK_NAME, 'usb', 'wired', `169.254.7.${this.hostNumber}`);
    if (this.hotspotRole === 'host') addInterface('hotspot', 'wifi', 'hotspot', '172.20.10.1');
    if (!this.isWifiEnabled) return interfaces;

    if (joinedGroup) addInterface(joinedGroup.ssid, 'direct', 'wifi', `192.168.49.${this.hostNumber}`);
    else if (this.hotspotRole === 'client') addInterface('hotspot', 'wifi', 'wifi', `172.20.10.${this.hostNumber}`);
    else if (this.wifiAddress) addInterface('router', 'wifi', 'wifi', this.wifiAddress);
    if (hostedGroup) addInterface(hostedGroup.ssid, 'direct', 'direct', GROUP_OWNER_ADDRESS);
    if (hostingMethod === 'peerToPeer') addInterface('peerToPeer', 'direct', 'other', null);
    return interfaces;
  }

  /** The interfaces of other phones that this phone's packets reach. */
  private findNeighbors(): (NetworkInterface & { phone: FakeNetworkPhone })[] {
    const networkNames = this.getInterfaces().map(({ networkName }) => networkName);
    return this.network.phones
      .filter((phone) => phone !== this)
      .flatMap((phone) => phone.getInterfaces().map((networkInterface) => ({ ...networkInterface, phone })))
      .filter(({ networkName }) => networkNames.includes(networkName))
      .filter(({ networkName }) => networkName === CABLE_NETWORK_NAME || !this.network.radio.isDown)
      .filter(({ networkName }) => networkName !== 'router' || !this.network.isolatesClients)
      .filter(({ networkName, phone }) => networkName !== 'peerToPeer' || phone.link.listener?.includesPeerToPeer);
  }

  private findRoute(endpoint: Endpoint): Route {
    if (endpoint.kind === 'usb' || this.getInterfaces().length === 0) return 'unreachable';
    const neighbor = this.findNeighbors().find(({ address, transport, phone }) =>
      endpoint.kind === 'address'
        ? address === endpoint.host
        : transport === endpoint.transport && phone.discovery.advertisedService?.deviceId === endpoint.deviceId,
    );
    return neighbor ? { link: neighbor.phone.link, networkName: neighbor.networkName } : 'timeout';
  }

  private findPeers(): DiscoveredPeer[] {
    if (this.network.blocksMulticast) return [];
    return this.findNeighbors().flatMap(({ address, transport, phone }) => {
      if (!phone.discovery.advertisedService) return [];
      const { deviceId, port } = phone.discovery.advertisedService;
      const endpoint: Endpoint =
        this.phonePlatform === 'ios'
          ? { kind: 'service', deviceId, transport }
          : { kind: 'address', host: address!, port };
      return [{ deviceId, endpoint }];
    });
  }
}
