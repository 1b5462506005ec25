import { CameraAdvertiser } from '@/services/connection/CameraAdvertiser';
import { CameraConnector } from '@/services/connection/CameraConnector';
import { WifiGroupHost } from '@/services/connection/WifiGroupHost';
import { createAppStores } from '@/services/createAppStores';
import { EventChannel } from '@/services/events/EventChannel';
import { PairedDeviceRepository } from '@/services/pairing/PairedDeviceRepository';
import { parsePairingPayload } from '@/services/pairing/pairingPayload';
import { UsbLink } from '@/services/transport/usb/UsbLink';
import { MemoryStorage } from '@/test/MemoryStorage';
import { nodeCipher } from '@/test/network/nodeCipher';
import { nodeRandom } from '@/test/nodeRandom';

/** Starts `connection` and collects what it emits. */
export function observeConnection(connection) {
  const end = { connection, messages: [], videoBodies: [], closeCount: 0 };
  connection.onMessage((message) => end.messages.push(message));
  connection.onVideoBody((body) => end.videoBodies.push(body));
  connection.onClose(() => (end.closeCount += 1));
  connection.startReceiving();
  return end;
}

/** A phone with only the pairing and transport services. As a camera it serves one monitor at a time. */
export function createLinkPhone({ clock, network, name, platform = 'android', deviceId = nodeRandom.createUuid() }) {
  const foregroundChange = new EventChannel<boolean>();
  const permissionStatuses = { nearbyWifi: 'granted' };
  const getPermissionStatus = async (permissionName) => permissionStatuses[permissionName];
  const loggedErrors = [];
  const { link, localNetwork, discovery, directWifi, usbPort } = network;
  const context = {
    stores: createAppStores({ id: deviceId, name }),
    platform: {
      appLifecycle: { onForegroundChange: foregroundChange.subscribe },
      cipher: nodeCipher,
      clock,
      deviceInfo: { platform, appVersion: '1.0.0' },
      directWifi,
      discovery,
      link,
      localNetwork,
      logError: (_operation, error) => loggedErrors.push(error),
      permissions: { getStatus: getPermissionStatus, request: getPermissionStatus },
      random: { ...nodeRandom },
      secretStorage: new MemoryStorage(),
      storage: new MemoryStorage(),
      usbPort,
    },
  };

  const acceptedEnds = [];
  const isBusyFor = (monitorId) =>
    acceptedEnds.some(({ connection, closeCount }) => closeCount === 0 && connection.peer.deviceId !== monitorId);
  const pairedDevices = new PairedDeviceRepository(context, context.stores.pairedDevices);
  const groupHost = new WifiGroupHost(context.platform, pairedDevices.keychain);
  const usbLink = new UsbLink(context.platform);
  const advertiser = new CameraAdvertiser(context, context.stores.advertising, {
    pairedDevices,
    groupHost,
    usbLink,
    isBusyFor,
  });
  const connector = new CameraConnector(context, context.stores.connect, pairedDevices, usbLink);
  advertiser.onConnection((connection) => acceptedEnds.push(observeConnection(connection)));
  const pairingEvents = [];
  advertiser.onPairingEvent((event) => pairingEvents.push(event));

  return {
    ...context,
    deviceId,
    network,
    pairedDevices,
    advertiser,
    connector,
    acceptedEnds,
    pairingEvents,
    foregroundChange,
    permissionStatuses,
    loggedErrors,
    getStatus: () => context.stores.advertising.getState().status,
    getPayload: () => parsePairingPayload(context.stores.advertising.getState().pairingCode),
    getPairNames: () => context.stores.pairedDevices.getState().devices.map((device) => device.name),
    async showCode(transport = 'wifi') {
      advertiser.setPairingOpen(true);
      await advertiser.start('camera', transport);
    },
    async scanCode(payload, signal = new AbortController().signal) {
      return observeConnection(await connector.connectByPayload(payload, signal));
    },
    async connectToCamera(camera, options = {}) {
      const { signal } = new AbortController();
      return observeConnection(await connector.connectToPair(camera.deviceId, { signal, ...options }));
    },
  };
}
