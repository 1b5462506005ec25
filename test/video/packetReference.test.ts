import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { createHmac } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { encodePacket, parsePacket } from '@/services/protocol/packetCodec';
import type { Packet } from '@/services/protocol/packets';
import { DatagramCipher } from '@/services/transport/datagram/DatagramCipher';
import { nodeCipher } from '@/test/network/nodeCipher';

const referenceText = readFileSync(require.resolve('@/docs/protocol.md'), 'utf8');
const readVector = (name: string) => hexToBytes(referenceText.match(new RegExp(`^${name} = (\\w+)$`, 'm'))![1]);

const BODY = hexToBytes('aabbcc');
const PACKETS: Packet[] = [
  { kind: 'body', sequenceNumber: 7, body: BODY },
  {
    kind: 'shard',
    requestsReport: true,
    sequenceNumber: 7,
    bodyLength: 3,
    parityCount: 0,
    shardIndex: 0,
    payload: BODY,
  },
  { kind: 'probe', paddingLength: 0 },
  {
    kind: 'report',
    isReordering: false,
    lossFraction: 0.05,
    highestCounter: 300,
    deliveredSeq: 6,
    deliveredAtMs: 1500,
    newestSeq: 7,
    missingRanges: [{ sequenceNumber: 7, firstIndex: 2, lastIndex: 3 }],
  },
  { kind: 'control', messageNumber: 9, body: hexToBytes('7b7d') },
  { kind: 'controlAck', messageNumber: 9 },
];

describe.each(PACKETS)('the $kind vector', (packet) => {
  test('is what the app sends', () => {
    expect(encodePacket(packet)).toEqual(readVector(packet.kind));
  });

  test('is read by the app', () => {
    expect(parsePacket(readVector(packet.kind))).toEqual(packet);
  });
});

test('the datagram vector is what the app sends', () => {
  const streamKey = readVector('streamKey');
  const cipher = new DatagramCipher(nodeCipher, { sendKey: streamKey, receiveKey: streamKey });

  expect(cipher.encryptDatagrams([readVector('shard')])).toEqual([readVector('datagram')]);
});

test('the key vector follows the stated formula', () => {
  const key = createHmac('sha256', readVector('streamKey')).update('datagram\x01').digest('hex');

  expect(key).toBe(bytesToHex(readVector('datagramKey')));
});
