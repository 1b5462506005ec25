import * as NetInfo from '@react-native-community/netinfo';

import { createDirectWifi } from '@/platform/link/createDirectWifi';
import { createLocalNetwork } from '@/platform/link/createLocalNetwork';
import { createUsbPort } from '@/platform/link/createUsbPort';
import { NativeDiscovery } from '@/platform/link/NativeDiscovery';
import { NativeLink } from '@/platform/link/NativeLink';
import { createFakeNativeModule, createRejectingFunction } from '@/test/createFakeNativeModule';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));

const ADDRESS = { kind: 'address', host: '192.168.1.10', port: 4700 };
const CONNECT_OPTIONS = { streamName: 'control', timeoutMs: 3000 };

function createLinkModule(overrides = {}) {
  const names =
    'connectToAddress connectToService writeSocket closeSocket stopListener startBrowsing stopBrowsing openUsb closeUsb';
  return createFakeNativeModule({
    ...Object.fromEntries(names.split(' ').map((name) => [name, jest.fn(async () => {})])),
    getFeatures: () => ({ canHostGroup: true, hasPeerToPeer: false, hasUsbAccessory: true }),
    startListener: async (port) => port,
    ...overrides,
  });
}

function collectEvents(subscribe) {
  const events = [];
  subscribe((event) => events.push(event));
  return events;
}

describe('NativeLink', () => {
  test("delivers only its own socket's bytes to a stream", async () => {
    const module = createLinkModule();
    const chunks = collectEvents((await new NativeLink(module).connect(ADDRESS, CONNECT_OPTIONS)).onData);

    module.emit('onSocketData', { socketId: 1, bytes: Uint8Array.of(1) });
    module.emit('onSocketData', { socketId: 2, bytes: Uint8Array.of(2) });

    expect(chunks).toEqual([Uint8Array.of(1)]);
  });

  test('writes nothing after the peer has closed', async () => {
    const module = createLinkModule();
    const stream = await new NativeLink(module).connect(ADDRESS, CONNECT_OPTIONS);

    stream.write(Uint8Array.of(1));
    module.emit('onSocketClosed', { socketId: 1 });
    stream.write(Uint8Array.of(2));

    expect(module.writeSocket.mock.calls).toEqual([[1, Uint8Array.of(1)]]);
  });

  test('connects to a direct Wi-Fi service by name over peer-to-peer', async () => {
    const module = createLinkModule();

    await new NativeLink(module).connect(
      { kind: 'service', deviceId: 'camera-id', transport: 'direct' },
      CONNECT_OPTIONS,
    );

    expect(module.connectToService).toHaveBeenCalledWith(1, '_viewpair._tcp', 'camera-id', 'peerToPeer', 3000);
  });

  test.each(['ERR_CONNECT_TIMEOUT', 'ERR_CONNECTION_REFUSED', 'ERR_LOCAL_NETWORK_DENIED'])(
    'rejects with %s',
    async (code) => {
      const link = new NativeLink(createLinkModule({ connectToAddress: createRejectingFunction(code) }));

      await expect(link.connect(ADDRESS, CONNECT_OPTIONS)).rejects.toMatchObject({ name: 'PlatformError', code });
    },
  );

  test('emits a stream for an accepted socket', async () => {
    const module = createLinkModule();
    const streams = collectEvents((await new NativeLink(module).listen({ preferredPort: 4700 })).onStream);

    module.emit('onSocketAccepted', { socketId: -1 });
    streams[0].write(Uint8Array.of(7));

    expect(module.writeSocket).toHaveBeenCalledWith(-1, Uint8Array.of(7));
  });

  test('closes a socket that was accepted while the listener was closing', async () => {
    const module = createLinkModule();
    (await new NativeLink(module).listen({ preferredPort: 4700 })).close();

    module.emit('onSocketAccepted', { socketId: -1 });

    expect(module.closeSocket).toHaveBeenCalledWith(-1);
  });
});

describe('NativeDiscovery', () => {
  test.each([
    [{ host: '192.168.1.10', port: 4700, interfaceTypes: [] }, [ADDRESS]],
    [{ host: null, port: null, interfaceTypes: ['wired', 'wifi'] }, [{ transport: 'wifi' }, { transport: 'usb' }]],
  ])('maps the service %j to its endpoints', (service, expectedEndpoints) => {
    const module = createLinkModule();
    const peerLists = collectEvents((listener) => new NativeDiscovery(module, jest.fn()).watchPeers(listener));

    module.emit('onServicesChange', { services: [{ name: 'camera-id', ...service }] });

    expect(peerLists.at(-1).map(({ endpoint }) => endpoint)).toMatchObject(expectedEndpoints);
  });

  test('browses until its last listener has unsubscribed', () => {
    const module = createLinkModule();
    const discovery = new NativeDiscovery(module, jest.fn());
    const unsubscribeFirst = discovery.watchPeers(() => {});
    const unsubscribeSecond = discovery.watchPeers(() => {});

    unsubscribeFirst();
    expect(module.stopBrowsing).not.toHaveBeenCalled();
    unsubscribeSecond();

    expect(module.stopBrowsing).toHaveBeenCalledTimes(1);
  });
});

describe('createLocalNetwork', () => {
  test("turns off NetInfo's reachability probe", () => {
    createLocalNetwork(createLinkModule());

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  test.each([
    ['wlan0', 'wifi', 'wifi'],
    ['swlan0', 'unknown', 'hotspot'],
    ['bridge100', 'unknown', 'hotspot'],
    ['p2p-wlan0-0', 'unknown', 'direct'],
    ['rmnet_data1', 'unknown', 'cellular'],
    ['utun3', 'unknown', 'vpn'],
    ['awdl0', 'unknown', 'other'],
  ])('classifies %s with networkType %s as %s', async (interfaceName, networkType, kind) => {
    const getInterfaceAddresses = async () => [{ interfaceName, networkType, address: '10.0.0.1', prefixLength: 24 }];

    const addresses = await createLocalNetwork(createLinkModule({ getInterfaceAddresses })).getAddresses();

    expect(addresses).toEqual([{ address: '10.0.0.1', prefixLength: 24, kind }]);
  });

  test.each([
    [{ isWifiEnabled: false }, false],
    [{}, null],
  ])('maps the NetInfo state %j to isWifiEnabled %s', async (state, expected) => {
    NetInfo.fetch.mockResolvedValue(state);

    expect(await createLocalNetwork(createLinkModule()).isWifiEnabled()).toBe(expected);
  });
});

describe('createDirectWifi', () => {
  test.each([
    [{ canHostGroup: true }, 'group'],
    [{ hasPeerToPeer: true }, 'peerToPeer'],
    [{}, 'unsupported'],
  ])('maps the features %j to hostingMethod %s', (features, hostingMethod) => {
    expect(createDirectWifi(createLinkModule({ getFeatures: () => features })).hostingMethod).toBe(hostingMethod);
  });

  test('keeps ERR_WIFI_OFF from a failed group', async () => {
    const directWifi = createDirectWifi(createLinkModule({ startWifiGroup: createRejectingFunction('ERR_WIFI_OFF') }));

    await expect(directWifi.startGroup({ ssid: 'DIRECT-vp', passphrase: 'passphrase' })).rejects.toMatchObject({
      code: 'ERR_WIFI_OFF',
    });
  });
});

describe('createUsbPort', () => {
  test('emits each change of the cable once', () => {
    const module = createLinkModule();
    const port = createUsbPort(module);
    const changes = collectEvents(port.onAttachChange);
    port.open();

    for (const isAttached of [true, true, false]) module.emit('onUsbAttachChange', { isAttached });

    expect(changes).toEqual([true, false]);
  });

  test('ignores an attach event that arrives after close', () => {
    const module = createLinkModule();
    const port = createUsbPort(module);
    port.open();
    port.close();

    module.emit('onUsbAttachChange', { isAttached: true });

    expect(port.isAttached()).toBe(false);
  });
});
