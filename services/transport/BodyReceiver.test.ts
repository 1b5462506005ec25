import { SHARD_BYTES, type Packet } from '@/services/protocol/packets';
import { BodyReceiver } from '@/services/transport/BodyReceiver';
import type { DatagramPath } from '@/services/transport/datagram/DatagramPath';

const PROBE: Packet = { kind: 'probe', paddingLength: 0 };
const FIRST_OF_TWO_SHARDS: Packet = {
  kind: 'shard',
  requestsReport: false,
  sequenceNumber: 1,
  bodyLength: 2 * SHARD_BYTES,
  parityCount: 0,
  shardIndex: 0,
  payload: new Uint8Array(SHARD_BYTES),
};

function createReceiver(lossFraction: number) {
  const sendPackets = jest.fn();
  const path = { sendPackets, arrivalStatistics: { highestCounter: 1, lossFraction, isReordering: false } };
  return { receiver: new BodyReceiver(jest.fn(), path as unknown as DatagramPath), sendPackets };
}

test.each([
  [0.05, 0],
  [0.3, 1],
])('at a loss of %f, a shard that requests no report gets %i answers', (lossFraction, expectedCount) => {
  const { receiver, sendPackets } = createReceiver(lossFraction);

  receiver.receivePackets([FIRST_OF_TWO_SHARDS], 'datagrams', 0);

  expect(sendPackets).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  [0.05, 1],
  [0.3, 2],
])('at a loss of %f, two probes 3 ms apart get %i answers', (lossFraction, expectedCount) => {
  const { receiver, sendPackets } = createReceiver(lossFraction);

  receiver.receivePackets([PROBE], 'datagrams', 0);
  receiver.receivePackets([PROBE], 'datagrams', 3);

  expect(sendPackets).toHaveBeenCalledTimes(expectedCount);
});

test('under heavy loss, a report is not answered with another', () => {
  const { receiver, sendPackets } = createReceiver(0.3);
  receiver.receivePackets([PROBE], 'datagrams', 0);
  const [reports] = sendPackets.mock.lastCall;

  receiver.receivePackets(reports, 'datagrams', 3);

  expect(sendPackets).toHaveBeenCalledTimes(1);
});

test.each([
  [0.05, 1],
  [0.3, 2],
])('at a loss of %f, an answer has %i copies of the report', (lossFraction, expectedCount) => {
  const { receiver, sendPackets } = createReceiver(lossFraction);

  receiver.receivePackets([PROBE], 'datagrams', 0);

  expect(sendPackets.mock.lastCall[0]).toHaveLength(expectedCount);
});
