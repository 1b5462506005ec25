import ipaddr from 'ipaddr.js';

import type { InterfaceKind, LocalAddress } from '@/services/platform/LocalNetwork';

/** The interfaces on which another phone can share a network with this one, best first. */
export const SHARED_NETWORK_KINDS: readonly InterfaceKind[] = ['wifi', 'hotspot', 'wired'];

const UNROUTED_RANGES: readonly string[] = ['private', 'uniqueLocal', 'linkLocal'];
/** A shorter prefix is a misreported interface, whose subnet would cover much of the internet. */
const MIN_PREFIX_LENGTH = 8;

/** Returns the address that another phone should connect to, from the interfaces of `kinds` in that order. */
export function selectHost(addresses: LocalAddress[], kinds: readonly InterfaceKind[]): string | null {
  const hosts = kinds.flatMap((kind) =>
    addresses.filter((entry) => entry.kind === kind).map(({ address }) => ipaddr.parse(address)),
  );
  const routableHosts = hosts.filter((host) => host.range() !== 'linkLocal');
  // An IPv6 link-local address is never selected: it needs a zone, which differs on the other phone.
  const host =
    routableHosts.find((candidate) => candidate.kind() === 'ipv4') ??
    hosts.find((candidate) => candidate.kind() === 'ipv4') ??
    routableHosts.at(0);
  return host?.toString() ?? null;
}

/** Returns the local interface whose subnet contains `host`. Cellular and VPN subnets are not local. */
export function findSubnetInterface(host: string, addresses: LocalAddress[]): LocalAddress | undefined {
  if (!ipaddr.isValid(host)) return undefined;
  const parsedHost = ipaddr.parse(host);
  return addresses.find(({ address, prefixLength, kind }) => {
    if (kind === 'cellular' || kind === 'vpn' || prefixLength < MIN_PREFIX_LENGTH) return false;
    const parsedAddress = ipaddr.parse(address);
    return parsedAddress.kind() === parsedHost.kind() && parsedHost.match(parsedAddress, prefixLength);
  });
}

/** True when connecting to `host` cannot reach the internet. */
export function isLocalHost(host: string, addresses: LocalAddress[]): boolean {
  if (!ipaddr.isValid(host)) return false;
  return UNROUTED_RANGES.includes(ipaddr.parse(host).range()) || findSubnetInterface(host, addresses) !== undefined;
}

export function hasSharedNetwork(addresses: LocalAddress[]): boolean {
  return selectHost(addresses, SHARED_NETWORK_KINDS) !== null;
}

export function hasWiredInterface(addresses: LocalAddress[]): boolean {
  return addresses.some(({ kind }) => kind === 'wired');
}
