import type { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';
import type { SimulatedPhone } from '@/dev/simulation/Simulation';
import type { LocalAddress } from '@/services/platform/LocalNetwork';
import type { Transport } from '@/services/protocol/transports';

export const GROUP_OWNER_ADDRESS = '192.168.49.1';
const HOST_NUMBERS = { left: 21, right: 22 };

export interface NetworkInterface extends LocalAddress {
  transport: Transport;
}

export function isIphone(phone: SimulatedPhone): boolean {
  return phone.conditions.getState().platform !== 'android';
}

function isGroupClient(client: SimulatedPhone, owner: SimulatedPhone): boolean {
  return client.appProcess.getState().joinedSsid === owner.appProcess.getState().hostedGroup?.ssid;
}

/** The addresses are labels: packets travel between the iframes, and no socket is opened. */
export function getInterfaces(environment: PhoneEnvironment, phone: SimulatedPhone): NetworkInterface[] {
  const { wifi } = phone.conditions.getState();
  const { hostedGroup, joinedSsid } = phone.appProcess.getState();
  const hostNumber = HOST_NUMBERS[phone.id];
  const interfaces: NetworkInterface[] = [];
  if (wifi === 'connected') {
    interfaces.push({ transport: 'wifi', kind: 'wifi', address: `192.168.1.${hostNumber}`, prefixLength: 24 });
  }
  if (wifi !== 'off' && (hostedGroup !== null || joinedSsid !== null)) {
    const address = hostedGroup === null ? `192.168.49.${hostNumber}` : GROUP_OWNER_ADDRESS;
    interfaces.push({ transport: 'direct', kind: 'direct', address, prefixLength: 24 });
  }
  if (environment.linkConditions.isCableConnected && [environment.phone, environment.otherPhone].some(isIphone)) {
    interfaces.push({ transport: 'usb', kind: 'wired', address: `172.20.10.${hostNumber}`, prefixLength: 24 });
  }
  return interfaces;
}

/** Whether packets on `transport` reach the other phone now. */
export function isTransportUp({ phone, otherPhone, linkConditions }: PhoneEnvironment, transport: Transport): boolean {
  if (transport === 'usb') return linkConditions.isCableConnected;
  const wifiStates = [phone, otherPhone].map(({ conditions }) => conditions.getState().wifi);
  if (linkConditions.radio === 'dropped' || wifiStates.includes('off')) return false;
  if (transport === 'wifi') return !wifiStates.includes('noNetwork');
  return isGroupClient(phone, otherPhone) || isGroupClient(otherPhone, phone) || [phone, otherPhone].every(isIphone);
}
