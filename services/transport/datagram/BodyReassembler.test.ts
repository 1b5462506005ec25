import * as fc from 'fast-check';

import type { ShardPacket } from '@/services/protocol/packets';
import { BodyReassembler } from '@/services/transport/datagram/BodyReassembler';
import { ShardSet } from '@/services/transport/datagram/ShardSet';

const MEBIBYTE = 1024 * 1024;

function createShards(sequenceNumber: number, body: Uint8Array, parityCount = 0) {
  const shards = ShardSet.fromBody(body, parityCount);
  return Array.from({ length: shards.dataCount + parityCount }, (_, shardIndex) => {
    const payload = shards.getPayload(shardIndex);
    return { sequenceNumber, bodyLength: body.length, parityCount, shardIndex, payload } as ShardPacket;
  });
}

test('shards in any order and with repeats give each body once and in order', () => {
  const bodies = [1, 1152, 1153, 5000].map((length) => Buffer.alloc(length, `body of ${length} bytes`));
  const shards = bodies.flatMap((body, index) => createShards(index + 1, body, 1));

  fc.assert(
    fc.property(fc.shuffledSubarray([...shards, ...shards], { minLength: 2 * shards.length }), (arrivals) => {
      const reassembler = new BodyReassembler();
      const deliveredBodies = arrivals.flatMap((shard) => {
        reassembler.addShard(shard);
        return reassembler.takeCompleteBodies();
      });
      expect(deliveredBodies.map((body) => Buffer.from(body).toString())).toEqual(bodies.map(String));
    }),
    { seed: 1 },
  );
});

test('a whole body replaces its incomplete shards', () => {
  const reassembler = new BodyReassembler();
  const body = new Uint8Array(1200).fill(7);
  reassembler.addShard(createShards(1, body)[0]);

  reassembler.addBody({ kind: 'body', sequenceNumber: 1, body });

  expect(reassembler.takeCompleteBodies()).toEqual([body]);
});

test('ignores a shard that contradicts the length of its body', () => {
  const reassembler = new BodyReassembler();
  reassembler.addShard(createShards(1, new Uint8Array(1200))[0]);

  reassembler.addShard(createShards(1, new Uint8Array(9000))[1]);

  expect(reassembler.takeCompleteBodies()).toEqual([]);
});

test('lists runs of missing shards, and bodies that are missing whole', () => {
  const reassembler = new BodyReassembler();

  reassembler.addShard(createShards(2, new Uint8Array(5 * 1152))[2]);

  expect(reassembler.listMissingRanges()).toEqual([
    { sequenceNumber: 1, firstIndex: 0, lastIndex: 65_535 },
    { sequenceNumber: 2, firstIndex: 0, lastIndex: 1 },
    { sequenceNumber: 2, firstIndex: 3, lastIndex: 4 },
  ]);
});

describe('memory', () => {
  function createFullReassembler() {
    const reassembler = new BodyReassembler();
    const [shard] = createShards(0, new Uint8Array(MEBIBYTE));
    for (let sequenceNumber = 2; sequenceNumber < 100; sequenceNumber++) {
      reassembler.addShard({ ...shard, sequenceNumber });
    }
    return reassembler;
  }

  test('holds at most 4 MiB of waiting bodies', () => {
    expect(createFullReassembler().newestSeq).toBe(5);
  });

  test('always has room for the next body', () => {
    const reassembler = createFullReassembler();

    reassembler.addShard(createShards(1, Uint8Array.of(7))[0]);

    expect(reassembler.takeCompleteBodies()).toEqual([Uint8Array.of(7)]);
  });

  test.each([
    [128, 128],
    [129, 0],
  ])('after a shard of body %i, newestSeq is %i', (sequenceNumber, expectedSeq) => {
    const reassembler = new BodyReassembler();

    reassembler.addShard(createShards(sequenceNumber, Uint8Array.of(7))[0]);

    expect(reassembler.newestSeq).toBe(expectedSeq);
  });
});
