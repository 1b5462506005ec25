import { ShardSet } from '@/services/transport/datagram/ShardSet';

/** Ten data shards, the last of 5 bytes. */
const BODY = Uint8Array.from({ length: 9 * 1152 + 5 }, (_, index) => index % 251);
const PARITY_COUNT = 3;

function receiveBody(lostIndexes: number[]) {
  const sentShards = ShardSet.fromBody(BODY, PARITY_COUNT);
  const receivedShards = new ShardSet(BODY.length, PARITY_COUNT);
  for (let shardIndex = 0; shardIndex < 13; shardIndex++) {
    if (!lostIndexes.includes(shardIndex)) receivedShards.addShard(shardIndex, sentShards.getPayload(shardIndex));
  }
  return receivedShards.body;
}

test.each([
  ['no shard', []],
  ['the short last shard', [9]],
  ['a run as long as the parity', [4, 5, 6]],
  ['all the parity', [10, 11, 12]],
])('restores the body after losing %s', (_, lostIndexes) => {
  expect(Buffer.compare(receiveBody(lostIndexes)!, BODY)).toBe(0);
});

test.each([
  ['two data shards of one group', [1, 4]],
  ['a data shard and its parity', [1, 11]],
])('has no body after losing %s', (_, lostIndexes) => {
  expect(receiveBody(lostIndexes)).toBeNull();
});

test('a repeated shard does not count as another', () => {
  const shards = new ShardSet(2000, 0);

  shards.addShard(0, new Uint8Array(1152));
  shards.addShard(0, new Uint8Array(1152));

  expect(shards.body).toBeNull();
});
