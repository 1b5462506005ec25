import { SHARD_BYTES, type Packet } from '@/services/protocol/packets';
import type { DatagramPath } from '@/services/transport/datagram/DatagramPath';
import { ShardSender } from '@/services/transport/datagram/ShardSender';
import { FakeClock } from '@/test/FakeClock';

const SHARD_COUNT = 16;
const ROUND_TRIP_MS = 20;

/** Sends one body without parity, and resolves when its report is due. `sentPackets` holds what is sent later. */
async function sendBody() {
  const clock = new FakeClock();
  const sentPackets: Packet[] = [];
  const path = {
    sentCounter: 0,
    sendPackets(packets: Packet[]) {
      path.sentCounter += packets.length;
      sentPackets.push(...packets);
    },
  };
  const onRetransmit = jest.fn();
  const sender = new ShardSender(clock, path as DatagramPath, onRetransmit);
  sender.sendBody({ kind: 'body', sequenceNumber: 1, body: new Uint8Array(SHARD_COUNT * SHARD_BYTES) });
  sentPackets.length = 0;
  await clock.advanceTime(ROUND_TRIP_MS);

  /** Reports the body's last `missingCount` shards as missing. */
  function reportLoss(lossFraction: number, missingCount: number, highestCounter = SHARD_COUNT) {
    const missingRanges = [{ sequenceNumber: 1, firstIndex: SHARD_COUNT - missingCount, lastIndex: SHARD_COUNT - 1 }];
    const progress = { deliveredSeq: 0, deliveredAtMs: 0, newestSeq: 1, missingRanges };
    sender.handleReport({ kind: 'report', isReordering: false, lossFraction, highestCounter, ...progress });
  }

  return { clock, sentPackets, onRetransmit, reportLoss };
}

test.each([
  [0.05, 4, 8],
  [0.05, 5, 5],
  [0.3, 1, 4],
  [0.3, 5, 15],
  [0.3, 8, 16],
  [0.3, 14, 14],
])(
  'at a loss of %f, %i missing shards are sent again in %i datagrams',
  async (lossFraction, missingCount, expectedCount) => {
    const { sentPackets, reportLoss } = await sendBody();

    reportLoss(lossFraction, missingCount);

    expect(sentPackets).toHaveLength(expectedCount);
  },
);

test.each([
  [0.05, 15, 0],
  [0.3, 11, 0],
  [0.3, 12, 16],
])(
  'at a loss of %f, a report of datagram %i of 16 causes %i retransmissions',
  async (lossFraction, highestCounter, expectedCount) => {
    const { sentPackets, reportLoss } = await sendBody();

    reportLoss(lossFraction, 8, highestCounter);

    expect(sentPackets).toHaveLength(expectedCount);
  },
);

test('the second copy of a report causes no second retransmission', async () => {
  const { sentPackets, reportLoss } = await sendBody();

  reportLoss(0.3, 1);
  reportLoss(0.3, 1);

  expect(sentPackets).toHaveLength(4);
});

test.each([
  { name: 'a retransmission', lossFraction: 0.05, highestCounter: 16, expectedCount: 5 },
  { name: 'heavy loss in half a burst', lossFraction: 0.3, highestCounter: 8, expectedCount: 5 },
  { name: 'light loss in half a burst', lossFraction: 0.05, highestCounter: 8, expectedCount: 0 },
])(
  '$expectedCount probes follow $name within a round trip',
  async ({ lossFraction, highestCounter, expectedCount }) => {
    const { clock, sentPackets, reportLoss } = await sendBody();
    reportLoss(lossFraction, 8, highestCounter);

    await clock.advanceTime(ROUND_TRIP_MS - 1);

    expect(sentPackets.filter(({ kind }) => kind === 'probe')).toHaveLength(expectedCount);
  },
);

test.each([
  [0.05, 0],
  [0.3, 1],
])('at a loss of %f, a retransmission calls onRetransmit %i times', async (lossFraction, expectedCount) => {
  const { onRetransmit, reportLoss } = await sendBody();

  reportLoss(lossFraction, 1);

  expect(onRetransmit).toHaveBeenCalledTimes(expectedCount);
});
