import { toBase64 } from '@exodus/bytes/base64.js';
import * as fc from 'fast-check';

import { ConnectError } from '@/services/pairing/ConnectError';
import { parsePairingPayload, serializePairingPayload } from '@/services/pairing/pairingPayload';
import { removeUnsafeCharacters } from '@/services/protocol/deviceIdentity';

const PAYLOAD = {
  v: 1,
  deviceId: '11111111-1111-4111-8111-111111111111',
  name: 'Pixel 9',
  secret: 'AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh8=',
  host: '192.168.1.10',
  port: 28473,
  transport: 'wifi',
  mode: 'camera',
};
const CODE = JSON.stringify(PAYLOAD);

function getFailureReason(text) {
  try {
    parsePairingPayload(text);
    return null;
  } catch (error) {
    if (error instanceof ConnectError) return error.reason;
    throw error;
  }
}

test('parses what it serializes, for any name, secret and address', () => {
  const changesArbitrary = fc.record({
    name: fc.string({ unit: 'binary', maxLength: 19 }).map((text) => `<${removeUnsafeCharacters(text)}>`),
    secret: fc.uint8Array({ minLength: 32, maxLength: 32 }).map((bytes) => toBase64(bytes)),
    host: fc.oneof(fc.ipV4(), fc.constantFrom(null, 'fd00::5')),
  });
  fc.assert(
    fc.property(changesArbitrary, (changes) => {
      const payload = { ...PAYLOAD, ...changes };

      expect(parsePairingPayload(serializePairingPayload(payload))).toEqual(payload);
    }),
  );
});

test('escapes a name to ASCII', () => {
  expect(serializePairingPayload({ ...PAYLOAD, name: 'é📷' })).toContain('"name":"\\u00e9\\ud83d\\udcf7"');
});

test('ignores unknown fields', () => {
  expect(parsePairingPayload(JSON.stringify({ ...PAYLOAD, lens: 'wide' }))).toEqual(PAYLOAD);
});

test.each(['', 'https://menu.test', 'WIFI:S:Cafe;T:WPA;P:secret;;', 'null', '{"v":1,"name":"Ticket"}'])(
  'reports %j as an unrelated code',
  (text) => {
    expect(getFailureReason(text)).toBe('unrelatedCode');
  },
);

test.each([
  { secret: 'AAAA' },
  { secret: 'AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh9=' },
  { secret: undefined },
  { deviceId: '../prefs' },
  { name: ' ' },
  { host: 'camera.test' },
  { host: '010.0.0.1' },
  { host: '167772161' },
  { port: 0 },
  { port: 65_536 },
  { transport: 7 },
  { v: '1' },
  { ssid: 'DIRECT-vp-Viewpair' },
  { ssid: 'Cafe', passphrase: 'password' },
])('reports a code with %o as invalid', (changes) => {
  expect(getFailureReason(JSON.stringify({ ...PAYLOAD, ...changes }))).toBe('invalid');
});

test('reports a truncated code as invalid', () => {
  expect(getFailureReason(CODE.slice(0, -40))).toBe('invalid');
});

test('reports another version before validating the other fields', () => {
  expect(getFailureReason(JSON.stringify({ ...PAYLOAD, v: 2, port: 'auto' }))).toBe('version');
});

test.each([{ mode: 'timelapse' }, { transport: 'bluetooth' }])(
  'reports a code with %o as another version',
  (changes) => {
    expect(getFailureReason(JSON.stringify({ ...PAYLOAD, ...changes }))).toBe('version');
  },
);

test('strips control and direction characters from the name', () => {
  expect(parsePairingPayload(JSON.stringify({ ...PAYLOAD, name: '\u202ePixel\n 9' })).name).toBe('Pixel 9');
});

test('reports arbitrary text as an unrelated code', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (text) => {
      expect(getFailureReason(text)).toBe('unrelatedCode');
    }),
  );
});

test('still recognizes a code with any character replaced', () => {
  fc.assert(
    fc.property(fc.nat(CODE.length - 1), fc.string({ maxLength: 3 }), (index, replacement) => {
      expect(getFailureReason(CODE.slice(0, index) + replacement + CODE.slice(index + 1))).not.toBe('unrelatedCode');
    }),
  );
});
