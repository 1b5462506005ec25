import type { BodyPacket, MissingRange, ShardPacket } from '@/services/protocol/packets';
import { ShardSet } from '@/services/transport/datagram/ShardSet';

const MAX_BODIES_AHEAD = 128;
const MAX_WAITING_BODY_BYTES = 4 * 1024 * 1024;
/** Keeps a report within one datagram. */
const MAX_MISSING_RANGES = 128;
const LAST_SHARD_INDEX = 0xffff;

/** Turns shards and whole bodies, in any order and with repeats, into each body once and in order. */
export class BodyReassembler {
  deliveredSeq = 0;
  private readonly waitingBodies = new Map<number, ShardSet>();

  /** The last body of which anything has arrived. */
  get newestSeq(): number {
    return Math.max(this.deliveredSeq, ...this.waitingBodies.keys());
  }

  addBody({ sequenceNumber, body }: BodyPacket): void {
    if (this.canStoreBody(sequenceNumber, body.length)) {
      this.waitingBodies.set(sequenceNumber, ShardSet.fromBody(body, 0));
    }
  }

  addShard({ sequenceNumber, bodyLength, parityCount, shardIndex, payload }: ShardPacket): void {
    if (!this.waitingBodies.has(sequenceNumber) && this.canStoreBody(sequenceNumber, bodyLength)) {
      this.waitingBodies.set(sequenceNumber, new ShardSet(bodyLength, parityCount));
    }
    const shards = this.waitingBodies.get(sequenceNumber);
    if (shards?.bodyLength === bodyLength && shards.parityCount === parityCount) shards.addShard(shardIndex, payload);
  }

  /** Returns the bodies after `deliveredSeq` up to the first incomplete one, and advances `deliveredSeq`. */
  takeCompleteBodies(): Uint8Array[] {
    const body = this.waitingBodies.get(this.deliveredSeq + 1)?.body;
    if (!body) return [];
    this.waitingBodies.delete(++this.deliveredSeq);
    return [body, ...this.takeCompleteBodies()];
  }

  /** The data shards that are missing up to `newestSeq`, oldest first. */
  listMissingRanges(): MissingRange[] {
    const { deliveredSeq, newestSeq } = this;
    const ranges: MissingRange[] = [];
    for (let sequenceNumber = deliveredSeq + 1; sequenceNumber <= newestSeq; sequenceNumber++) {
      ranges.push(...this.listMissingRangesOfBody(sequenceNumber));
    }
    return ranges.slice(0, MAX_MISSING_RANGES);
  }

  private listMissingRangesOfBody(sequenceNumber: number): MissingRange[] {
    const shards = this.waitingBodies.get(sequenceNumber);
    if (!shards) return [{ sequenceNumber, firstIndex: 0, lastIndex: LAST_SHARD_INDEX }];

    const ranges: MissingRange[] = [];
    for (let shardIndex = 0; shardIndex < shards.dataCount; shardIndex++) {
      if (shards.hasShard(shardIndex)) continue;
      const lastRange = ranges.at(-1);
      if (lastRange?.lastIndex === shardIndex - 1) lastRange.lastIndex = shardIndex;
      else ranges.push({ sequenceNumber, firstIndex: shardIndex, lastIndex: shardIndex });
    }
    return ranges;
  }

  /** The next body always has room, so the limits cannot stop the stream. A refused one is reported missing. */
  private canStoreBody(sequenceNumber: number, bodyLength: number): boolean {
    const distance = sequenceNumber - this.deliveredSeq;
    if (distance < 1 || distance > MAX_BODIES_AHEAD) return false;
    const waitingBytes = [...this.waitingBodies.values()].reduce((total, shards) => total + shards.bodyLength, 0);
    return distance === 1 || waitingBytes + bodyLength <= MAX_WAITING_BODY_BYTES;
  }
}
