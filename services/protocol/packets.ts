// What the video stream's frames and the datagrams carry. docs/protocol.md gives the layouts.

/** The payload of every shard but a body's last. A multiple of 4, so that parity is computed on 32-bit words. */
export const SHARD_BYTES = 1152;

/** A whole video body, on the stream. */
export interface BodyPacket {
  kind: 'body';
  /** From 1 on each connection. */
  sequenceNumber: number;
  body: Uint8Array;
}

/** Part of a video body, or parity for it, in a datagram. */
export interface ShardPacket {
  kind: 'shard';
  requestsReport: boolean;
  sequenceNumber: number;
  bodyLength: number;
  parityCount: number;
  /** The data shards come first, then the parity shards. */
  shardIndex: number;
  payload: Uint8Array;
}

/** Requests a report. */
export interface ProbePacket {
  kind: 'probe';
  paddingLength: number;
}

export interface MissingRange {
  sequenceNumber: number;
  firstIndex: number;
  /** Inclusive. It can exceed the index of the body's last data shard. */
  lastIndex: number;
}

/** The receiver's whole state, so that any report replaces those before it. */
export interface ReportPacket {
  kind: 'report';
  isReordering: boolean;
  lossFraction: number;
  highestCounter: number;
  /** Every body up to this one is complete. */
  deliveredSeq: number;
  /** When `deliveredSeq` was reached, in the receiver's link time. */
  deliveredAtMs: number;
  /** Nothing has arrived of the bodies after this one. */
  newestSeq: number;
  missingRanges: MissingRange[];
}

/** A copy of a frame of the control stream, in a datagram. */
export interface ControlPacket {
  kind: 'control';
  /** From 1 on each connection. */
  messageNumber: number;
  body: Uint8Array;
}

export interface ControlAckPacket {
  kind: 'controlAck';
  /** Every message up to this one has arrived. */
  messageNumber: number;
}

/** The next bytes of the sound that `take.media.request` asked for. */
export interface AudioChunk {
  transferId: number;
  bytes: Uint8Array;
}

/** On the video stream only. */
interface AudioPacket extends AudioChunk {
  kind: 'audio';
}

export type Packet =
  BodyPacket | ShardPacket | ProbePacket | ReportPacket | ControlPacket | ControlAckPacket | AudioPacket;

export function countDataShards(bodyLength: number): number {
  return Math.ceil(bodyLength / SHARD_BYTES);
}

/** A parity shard is as long as the first data shard. */
export function getShardLength(bodyLength: number, shardIndex: number): number {
  const remainingLength = bodyLength - shardIndex * SHARD_BYTES;
  return Math.min(SHARD_BYTES, remainingLength > 0 ? remainingLength : bodyLength);
}
