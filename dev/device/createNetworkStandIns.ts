import type { FakeNetwork } from '@/dev/network/FakeNetwork';
import { FakeNetworkPhone } from '@/dev/network/FakeNetworkPhone';
import type { LinkConditions, PhoneConditions } from '@/dev/simulation/conditions';
import type { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';
import { encodeHandshakeMessage } from '@/services/pairing/handshakeMessages';
import type { ByteStream } from '@/services/platform/Link';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import { encodeFrame } from '@/services/transport/FrameStream';

const HOST_NUMBERS = { left: 21, right: 22 };

/** The preview has no third phone to occupy the camera. */
function refuseHelloAsBusy(stream: ByteStream): void {
  stream.onData(() => {
    stream.write(encodeFrame(encodeHandshakeMessage('auth.error', { reason: 'busy' })));
    stream.close();
  });
}

function applyLinkConditions(network: FakeNetwork, conditions: LinkConditions): void {
  network.delayMs = conditions.delayMs;
  network.bitsPerSecond = conditions.bandwidthMbps * 1_000_000;
  network.blocksDatagrams = conditions.radio === 'udpBlocked';
  network.refusesConnections = conditions.radio === 'refused';
  network.interceptStream = conditions.radio === 'cameraBusy' ? refuseHelloAsBusy : null;
  network.radio.isDown = conditions.radio === 'dropped';
  network.radio.lossRate = conditions.lossPercent / 100;
  network.applyTopology();
}

function applyFault({ link, directWifi }: FakeNetworkPhone, fault: PhoneConditions['fault']): void {
  link.failsListen = fault === 'listenerFails';
  if (link.failsListen) link.failListener();
  directWifi.failsGroup = directWifi.declinesJoin = fault === 'directWifiFails';
  directWifi.setHanging(fault === 'directWifiHangs');
}

/** Puts this app on the simulated network until it exits, and makes the network follow the conditions. */
export function createNetworkStandIns(
  environment: PhoneEnvironment,
): Pick<ServicePlatform, 'link' | 'localNetwork' | 'discovery' | 'directWifi' | 'usbPort'> {
  const { network } = environment;
  const hostNumber = HOST_NUMBERS[environment.phone.id];
  // Constructed here and not by the page, so that its errors are instances of this iframe's `PlatformError`.
  const phone = new FakeNetworkPhone(network, environment.platform, hostNumber);
  network.phones.push(phone);
  environment.releaseOnExit(() => network.removePhone(phone));

  function followValue<Value>(getValue: () => Value, applyValue: (value: Value) => void): void {
    applyValue(getValue());
    environment.watchValue(getValue)(applyValue);
  }

  followValue(
    () => environment.linkConditions,
    (conditions) => applyLinkConditions(network, conditions),
  );
  followValue(
    () => environment.linkConditions.isCableConnected,
    (isConnected) => (isConnected && network.phones.length === 2 ? network.connectCable() : network.disconnectCable()),
  );
  followValue(
    () => environment.conditions.wifi,
    (wifi) => {
      phone.setWifiAddress(wifi === 'connected' ? `192.168.1.${hostNumber}` : null);
      phone.setWifiEnabled(wifi !== 'off');
    },
  );
  followValue(
    () => environment.conditions.deniedPermission,
    (permission) => (phone.link.isLocalNetworkDenied = permission === 'localNetwork'),
  );
  followValue(
    () => environment.conditions.fault,
    (fault) => applyFault(phone, fault),
  );

  const { link, localNetwork, discovery, directWifi, usbPort } = phone;
  const openWifiSettings = async (): Promise<void> => environment.phone.conditions.setState({ wifi: 'connected' });
  return { link, localNetwork: { ...localNetwork, openWifiSettings }, discovery, directWifi, usbPort };
}
