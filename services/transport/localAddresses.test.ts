import { isLocalHost, selectHost, SHARED_NETWORK_KINDS } from '@/services/transport/localAddresses';

const createAddress = (kind, address, prefixLength = 24) => ({ kind, address, prefixLength });

describe('selectHost', () => {
  test.each([
    ['IPv4 over IPv6', ['fd00::5', '192.168.1.5'], '192.168.1.5'],
    ['an assigned address over a link-local one', ['169.254.1.5', '192.168.1.5'], '192.168.1.5'],
    ['a link-local IPv4 address on a network without DHCP', ['fe80::5', '169.254.1.5'], '169.254.1.5'],
    ['IPv6 on a network without IPv4', ['fe80::5', 'fd00::5'], 'fd00::5'],
    ['nothing from IPv6 link-local addresses', ['fe80::5'], null],
  ])('selects %s', (_description, hosts, expectedHost) => {
    const addresses = hosts.map((host) => createAddress('wifi', host));

    expect(selectHost(addresses, SHARED_NETWORK_KINDS)).toBe(expectedHost);
  });
});

describe('isLocalHost', () => {
  test.each(['10.1.2.3', '172.31.0.1', '192.168.0.9', '169.254.3.4', 'fd12::1', 'fe80::1%wlan0'])(
    'accepts %s',
    (host) => {
      expect(isLocalHost(host, [])).toBe(true);
    },
  );

  test.each(['203.0.113.9', '127.0.0.1', '0.0.0.0', '224.0.0.251', '2001:db8::1', '::ffff:203.0.113.9', 'camera.test'])(
    'rejects %s',
    (host) => {
      expect(isLocalHost(host, [createAddress('wifi', '192.168.1.5')])).toBe(false);
    },
  );

  test('accepts a public address on the Wi-Fi subnet', () => {
    expect(isLocalHost('203.0.113.9', [createAddress('wifi', '203.0.113.5')])).toBe(true);
  });

  test.each(['cellular', 'vpn'])('rejects a public address on the %s subnet', (kind) => {
    expect(isLocalHost('203.0.113.9', [createAddress(kind, '203.0.113.5')])).toBe(false);
  });

  test('ignores an interface that reports a prefix length of 0', () => {
    expect(isLocalHost('203.0.113.9', [createAddress('wifi', '192.168.1.5', 0)])).toBe(false);
  });
});
