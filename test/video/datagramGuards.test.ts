import * as fc from 'fast-check';

import { encodePacket } from '@/services/protocol/packetCodec';
import { DatagramCipher } from '@/services/transport/datagram/DatagramCipher';
import { nodeCipher } from '@/test/network/nodeCipher';
import { FIXED_KEYS } from '@/test/video/createKeyedConnection';
import { startSteadyStream } from '@/test/video/startVideoStream';

const RANDOM_BYTE_ARRAYS = fc.sample(fc.uint8Array({ maxLength: 80, size: 'max' }), { seed: 1, numRuns: 200 });

const startSmallStream = () => startSteadyStream({ cipher: nodeCipher, source: { maxPacketBytes: 3000 } });

/** Sends `plaintexts` before the next datagram of `sender`, under its key and with counters that it has not used. */
function injectPackets({ link }, sender: keyof typeof FIXED_KEYS, plaintexts: Uint8Array[]) {
  const cipher = Object.assign(new DatagramCipher(nodeCipher, FIXED_KEYS[sender]), { sentCounter: 1000 });
  const datagrams = cipher.encryptDatagrams(plaintexts);
  link.transformDatagram = (datagram) => [...(datagram.sender === sender ? datagrams.splice(0) : []), datagram.bytes];
}

test.each<[string, (bytes: Uint8Array, history: Uint8Array[]) => Uint8Array]>([
  ['random', (_, history) => RANDOM_BYTE_ARRAYS[history.length % RANDOM_BYTE_ARRAYS.length]],
  ['altered', (bytes, history) => bytes.map((byte, index) => (index === history.length % bytes.length ? ~byte : byte))],
  ['truncated', (bytes, history) => bytes.subarray(0, history.length % bytes.length)],
  ['duplicated', (bytes) => bytes],
  ['replayed or reflected', (_, history) => history[Math.floor(history.length / 2)]],
])('%s datagrams change nothing that the decoder gets', async (_, createExtraDatagram) => {
  const { clock, link, source, decoder, failedOperations } = await startSmallStream();
  const history: Uint8Array[] = [];
  link.transformDatagram = ({ bytes }) => {
    history.push(bytes);
    return [createExtraDatagram(bytes, history), bytes];
  };
  const sentAccessUnits: Uint8Array[] = [];
  source.onPacket(({ accessUnit }) => sentAccessUnits.push(accessUnit));
  const decodePacket = jest.spyOn(decoder, 'decodePacket');

  await clock.advanceTime(1000);

  const differences = decodePacket.mock.calls.map(([, , bytes], index) =>
    Buffer.compare(bytes, sentAccessUnits[index]),
  );
  expect([differences, failedOperations, link.openStreamCount]).toEqual([Array(30).fill(0), [], 4]);
});

test('a replayed command is carried out once', async () => {
  const { clock, link, cameraEnd, monitorEnd } = await startSmallStream();
  const onMessage = jest.fn();
  cameraEnd.onMessage(onMessage);
  link.transformDatagram = ({ bytes }) => [bytes, bytes];

  monitorEnd.sendMessage({ type: 'photo.take', payload: {} });
  await clock.advanceTime(100);

  expect(onMessage).toHaveBeenCalledTimes(1);
});

test('authentic datagrams with malformed shards leave the picture running', async () => {
  const stream = await startSmallStream();
  const shards = RANDOM_BYTE_ARRAYS.map((bytes) => Uint8Array.of(1, ...bytes));

  injectPackets(stream, 'camera', shards);

  expect((await stream.measurePicture(1000)).fps).toBe(30);
});

test('a report of an unsent body closes the link', async () => {
  const stream = await startSmallStream();
  const arrivals = { isReordering: false, lossFraction: 0, highestCounter: 1 };
  const report = { ...arrivals, deliveredSeq: 5000, deliveredAtMs: 0, newestSeq: 5000, missingRanges: [] };

  injectPackets(stream, 'monitor', [encodePacket({ kind: 'report', ...report })]);
  await stream.clock.advanceTime(100);

  expect([stream.link.openStreamCount, stream.failedOperations]).toEqual([0, ['connection.readFrame video']]);
});
