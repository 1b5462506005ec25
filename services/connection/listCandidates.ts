import type { CameraTarget, Candidate } from '@/services/pairing/cameraTarget';
import type { Endpoint } from '@/services/platform/Link';
import type { LocalAddress } from '@/services/platform/LocalNetwork';
import type { DiscoveredPeer } from '@/services/platform/PeerDiscovery';
import { FIXED_PORTS } from '@/services/protocol/pairingSchemas';
import type { Transport } from '@/services/protocol/transports';
import {
  findSubnetInterface,
  hasSharedNetwork,
  hasWiredInterface,
  isLocalHost,
} from '@/services/transport/localAddresses';

/** The monitor's connectivity at one moment. */
export interface NetworkSnapshot {
  addresses: LocalAddress[];
  discoveredPeers: DiscoveredPeer[];
  /** Null on an iPhone. */
  isWifiEnabled: boolean | null;
  isUsbAttached: boolean;
  hasJoinedGroup: boolean;
  /** True on an iPhone, which reaches peer-to-peer and wired peers by service name. */
  connectsByName: boolean;
}

/** Returns the routes to `target` that are worth trying now, best first. None of them leads to the internet. */
export function listCandidates(target: CameraTarget, network: NetworkSnapshot): Candidate[] {
  const usbCandidates: Candidate[] = network.isUsbAttached ? [{ endpoint: { kind: 'usb' }, transport: 'usb' }] : [];
  const expectedCandidates = listExpectedCandidates(target, network);
  const discoveredCandidates = listDiscoveredCandidates(target, network);
  // A code that was just scanned is more recent than the mDNS cache, and a stored address is less recent.
  const candidates =
    target.qrSecret === null
      ? [...usbCandidates, ...discoveredCandidates, ...expectedCandidates]
      : [...usbCandidates, ...expectedCandidates, ...discoveredCandidates];
  if (target.sharedAddress && hasSharedNetwork(network.addresses)) {
    candidates.push(createCandidate({ kind: 'address', ...target.sharedAddress }, network.addresses));
  }
  return candidates
    .filter(({ transport }) => target.routes !== 'expected' || transport === target.transport)
    .filter(({ endpoint }) => endpoint.kind !== 'address' || isLocalHost(endpoint.host, network.addresses));
}

/** Returns the fixed ports of the host that refused `candidate`. */
export function listFixedPortCandidates({ endpoint, transport }: Candidate): Candidate[] {
  return endpoint.kind === 'address' ? FIXED_PORTS.map((port) => ({ endpoint: { ...endpoint, port }, transport })) : [];
}

/** Returns the routes on which mDNS sees the camera: a cable first, then its expected transport. */
export function listDiscoveredCandidates(
  target: Pick<CameraTarget, 'deviceId' | 'transport'>,
  { addresses, discoveredPeers }: Pick<NetworkSnapshot, 'addresses' | 'discoveredPeers'>,
): Candidate[] {
  const transportOrder: Transport[] = ['usb', target.transport, 'wifi', 'direct'];
  return discoveredPeers
    .filter(({ deviceId }) => deviceId === target.deviceId)
    .map(({ endpoint }) => createCandidate(endpoint, addresses))
    .sort((first, second) => transportOrder.indexOf(first.transport) - transportOrder.indexOf(second.transport));
}

function listExpectedCandidates(
  { deviceId, transport, address, group }: CameraTarget,
  { addresses, connectsByName, hasJoinedGroup }: NetworkSnapshot,
): Candidate[] {
  const candidates: Candidate[] = [];
  if (group && (hasJoinedGroup || findSubnetInterface(group.address.host, addresses))) {
    candidates.push({ endpoint: { kind: 'address', ...group.address }, transport: 'direct' });
  }

  // Only a shared network has a router that can forward to another subnet.
  const hasRouter = transport === 'wifi' && hasSharedNetwork(addresses);
  if (address && (hasRouter || findSubnetInterface(address.host, addresses))) {
    candidates.push(createCandidate({ kind: 'address', ...address }, addresses));
  }

  const isPeerToPeer = transport === 'direct' && !group;
  const isWired = transport === 'usb' && hasWiredInterface(addresses);
  if (connectsByName && (isPeerToPeer || isWired)) {
    candidates.push({ endpoint: { kind: 'service', deviceId, transport }, transport });
  }
  return candidates;
}

function createCandidate(endpoint: Endpoint, addresses: LocalAddress[]): Candidate {
  if (endpoint.kind === 'service') return { endpoint, transport: endpoint.transport };
  const isCable = endpoint.kind === 'usb' || findSubnetInterface(endpoint.host, addresses)?.kind === 'wired';
  return { endpoint, transport: isCable ? 'usb' : 'wifi' };
}
