import { countDataShards, getShardLength, SHARD_BYTES } from '@/services/protocol/packets';

const SHARD_WORDS = SHARD_BYTES / Int32Array.BYTES_PER_ELEMENT;
const ZERO_WORDS = new Int32Array(SHARD_WORDS);

/**
 * The shards of one body. Parity shard p is the XOR of the data shards whose index is p modulo `parityCount`, so it
 * restores any one of them, and a run of up to `parityCount` lost shards is restored whole.
 */
export class ShardSet {
  readonly dataCount: number;
  /** Every shard, padded with zeros to `SHARD_BYTES`. */
  private readonly bytes: Uint8Array;
  private readonly isPresent: boolean[];
  private missingDataCount: number;

  constructor(
    readonly bodyLength: number,
    readonly parityCount: number,
  ) {
    this.dataCount = countDataShards(bodyLength);
    this.bytes = new Uint8Array((this.dataCount + parityCount) * SHARD_BYTES);
    this.isPresent = new Array<boolean>(this.dataCount + parityCount).fill(false);
    this.missingDataCount = this.dataCount;
  }

  static fromBody(body: Uint8Array, parityCount: number): ShardSet {
    const shards = new ShardSet(body.length, parityCount);
    shards.bytes.set(body);
    for (let groupIndex = 0; groupIndex < parityCount; groupIndex++) {
      shards.computeShard(shards.dataCount + groupIndex, shards.listGroup(groupIndex));
    }
    shards.isPresent.fill(true);
    shards.missingDataCount = 0;
    return shards;
  }

  /** Null while a data shard is missing. */
  get body(): Uint8Array | null {
    return this.missingDataCount === 0 ? this.bytes.subarray(0, this.bodyLength) : null;
  }

  hasShard(shardIndex: number): boolean {
    return this.isPresent[shardIndex];
  }

  getPayload(shardIndex: number): Uint8Array {
    const offset = shardIndex * SHARD_BYTES;
    return this.bytes.subarray(offset, offset + getShardLength(this.bodyLength, shardIndex));
  }

  addShard(shardIndex: number, payload: Uint8Array): void {
    if (this.isPresent[shardIndex]) return;
    this.bytes.set(payload, shardIndex * SHARD_BYTES);
    this.isPresent[shardIndex] = true;
    const isData = shardIndex < this.dataCount;
    if (isData) this.missingDataCount--;
    if (this.parityCount > 0) this.repairGroup(isData ? shardIndex % this.parityCount : shardIndex - this.dataCount);
  }

  private repairGroup(groupIndex: number): void {
    if (!this.isPresent[this.dataCount + groupIndex]) return;
    const group = this.listGroup(groupIndex);
    const missingIndexes = group.filter((shardIndex) => !this.isPresent[shardIndex]);
    if (missingIndexes.length !== 1) return;
    this.computeShard(missingIndexes[0], group);
    this.isPresent[missingIndexes[0]] = true;
    this.missingDataCount--;
  }

  /** The indexes of a parity shard and its data shards. */
  private listGroup(groupIndex: number): number[] {
    const group = [this.dataCount + groupIndex];
    for (let shardIndex = groupIndex; shardIndex < this.dataCount; shardIndex += this.parityCount) {
      group.push(shardIndex);
    }
    return group;
  }

  /** Sets the shard at `targetIndex`, which is still zero, to the XOR of the rest of its `group`. */
  private computeShard(targetIndex: number, group: number[]): void {
    const target = this.getWords(targetIndex);
    const sources = group.filter((index) => index !== targetIndex).map((index) => this.getWords(index));
    // Without a JIT, four sources in one pass take half the time of four passes.
    while (sources.length > 0) {
      const [first, second = ZERO_WORDS, third = ZERO_WORDS, fourth = ZERO_WORDS] = sources.splice(0, 4);
      for (let index = SHARD_WORDS - 1; index >= 0; index--) {
        target[index] ^= first[index] ^ second[index] ^ third[index] ^ fourth[index];
      }
    }
  }

  private getWords(shardIndex: number): Int32Array {
    return new Int32Array(this.bytes.buffer, shardIndex * SHARD_BYTES, SHARD_WORDS);
  }
}
