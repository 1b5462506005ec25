import { utf8fromString } from '@exodus/bytes/utf8.js';
import * as fc from 'fast-check';

import { payloadSchemas } from '@/services/protocol/controlMessages';
import { decodeMessage, encodeMessage } from '@/services/protocol/messageCodec';
import { ProtocolError } from '@/services/protocol/ProtocolError';
import { z } from 'zod';

const decodeText = (text) => decodeMessage(utf8fromString(text), payloadSchemas);

function isDecodedOrRejected(body) {
  try {
    const message = decodeMessage(body, payloadSchemas);
    return message === null || payloadSchemas[message.type].safeParse(message.payload).success;
  } catch (error) {
    return error instanceof ProtocolError;
  }
}

test('preserves any text, including lone surrogates', () => {
  const schemas = { note: z.object({ text: z.string() }) };
  const codeUnitArbitrary = fc.nat(0xffff).map((codeUnit) => String.fromCharCode(codeUnit));
  fc.assert(
    fc.property(fc.string({ unit: codeUnitArbitrary }), fc.nat(), (text, seq) => {
      const message = decodeMessage(encodeMessage('note', seq, { text }), schemas);

      expect(message).toEqual({ type: 'note', seq, payload: { text } });
    }),
  );
});

test('ignores unknown fields', () => {
  const message = decodeText('{"type":"entitlement","seq":3,"payload":{"pro":true,"tier":2},"trace":1}');

  expect(message).toEqual({ type: 'entitlement', seq: 3, payload: { pro: true } });
});

test.each(['lens.switch', 'constructor', '__proto__'])('ignores the unknown type %s', (type) => {
  expect(decodeText(`{"type":"${type}","seq":1,"payload":{}}`)).toBeNull();
});

test.each([
  ['a payload of the wrong type', '{"type":"entitlement","seq":1,"payload":{"pro":"yes"}}'],
  ['a missing seq', '{"type":"record.stop","payload":{}}'],
  ['an infinite number', '{"type":"ping","seq":1,"payload":{"sentAtMs":1e999}}'],
  ['256 KiB of nested arrays', '['.repeat(131_072) + ']'.repeat(131_072)],
])('throws ProtocolError for %s', (_description, text) => {
  expect(() => decodeText(text)).toThrow(ProtocolError);
});

test('throws only ProtocolError for arbitrary bytes', () => {
  fc.assert(fc.property(fc.uint8Array(), isDecodedOrRejected));
});

test('returns a valid message or throws ProtocolError for an arbitrary payload', () => {
  const bodyArbitrary = fc
    .tuple(fc.constantFrom(...Object.keys(payloadSchemas)), fc.jsonValue())
    .map(([type, payload]) => encodeMessage(type, 1, payload));
  fc.assert(fc.property(bodyArbitrary, isDecodedOrRejected));
});
