import {
  countDataShards,
  getShardLength,
  type MissingRange,
  type Packet,
  type ReportPacket,
  type ShardPacket,
} from '@/services/protocol/packets';
import { ProtocolError } from '@/services/protocol/ProtocolError';
import { readUint64, writeUint64 } from '@/services/protocol/uint64';

/** A packet's first byte is its index in this list. */
const KINDS = ['body', 'shard', 'probe', 'report', 'control', 'controlAck', 'audio'] as const;

export const HEADER_BYTES = { body: 5, shard: 14, probe: 1, report: 28, control: 5, controlAck: 5, audio: 5 };
const RANGE_BYTES = 8;
const MAX_BODY_BYTES = 4 * 1024 * 1024;
const REQUESTS_REPORT_FLAG = 0x01;
const REORDERING_FLAG = 0x01;
const LOSS_SCALE = 10_000;

export function encodePacket(packet: Packet): Uint8Array {
  switch (packet.kind) {
    case 'body':
      return encodeNumberedPacket('body', packet.sequenceNumber, packet.body);
    case 'shard':
      return encodeShard(packet);
    case 'probe':
      return allocatePacket('probe', packet.paddingLength);
    case 'report':
      return encodeReport(packet);
    case 'control':
      return encodeNumberedPacket('control', packet.messageNumber, packet.body);
    case 'controlAck':
      return encodeNumberedPacket('controlAck', packet.messageNumber, new Uint8Array());
    case 'audio':
      return encodeNumberedPacket('audio', packet.transferId, packet.bytes);
  }
}

/** Returns null for an unknown kind. Throws `ProtocolError`. The result shares its memory with `bytes`. */
export function parsePacket(bytes: Uint8Array): Packet | null {
  if (bytes.length === 0) throw new ProtocolError('the packet is empty');
  const kind = KINDS.at(bytes[0]);
  if (kind === undefined) return null;
  if (bytes.length < HEADER_BYTES[kind]) {
    throw new ProtocolError(`${kind} packet length ${bytes.length} is less than its ${HEADER_BYTES[kind]}-byte header`);
  }

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const payload = bytes.subarray(HEADER_BYTES[kind]);
  switch (kind) {
    case 'body':
      return { kind, sequenceNumber: view.getUint32(1), body: payload };
    case 'shard':
      return parseShard(view, payload);
    case 'probe':
      return { kind, paddingLength: payload.length };
    case 'report':
      return parseReport(view);
    case 'control':
      return { kind, messageNumber: view.getUint32(1), body: payload };
    case 'controlAck':
      return { kind, messageNumber: view.getUint32(1) };
    case 'audio':
      return { kind, transferId: view.getUint32(1), bytes: payload };
  }
}

function allocatePacket(kind: Packet['kind'], payloadLength: number): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES[kind] + payloadLength);
  bytes[0] = KINDS.indexOf(kind);
  return bytes;
}

function encodeNumberedPacket(kind: Packet['kind'], number: number, payload: Uint8Array): Uint8Array {
  const bytes = allocatePacket(kind, payload.length);
  new DataView(bytes.buffer).setUint32(1, number);
  bytes.set(payload, HEADER_BYTES[kind]);
  return bytes;
}

function encodeShard(shard: ShardPacket): Uint8Array {
  const bytes = allocatePacket('shard', shard.payload.length);
  const view = new DataView(bytes.buffer);
  view.setUint8(1, shard.requestsReport ? REQUESTS_REPORT_FLAG : 0);
  view.setUint32(2, shard.sequenceNumber);
  view.setUint32(6, shard.bodyLength);
  view.setUint16(10, shard.parityCount);
  view.setUint16(12, shard.shardIndex);
  bytes.set(shard.payload, HEADER_BYTES.shard);
  return bytes;
}

function parseShard(view: DataView, payload: Uint8Array): ShardPacket {
  const requestsReport = (view.getUint8(1) & REQUESTS_REPORT_FLAG) !== 0;
  const sequenceNumber = view.getUint32(2);
  const bodyLength = view.getUint32(6);
  const parityCount = view.getUint16(10);
  const shardIndex = view.getUint16(12);

  const dataCount = countDataShards(bodyLength);
  if (bodyLength > MAX_BODY_BYTES) throw new ProtocolError(`bodyLength ${bodyLength} exceeds ${MAX_BODY_BYTES}`);
  if (parityCount > dataCount) throw new ProtocolError(`parityCount ${parityCount} exceeds dataCount ${dataCount}`);
  if (shardIndex >= dataCount + parityCount || payload.length !== getShardLength(bodyLength, shardIndex)) {
    throw new ProtocolError(`bodyLength ${bodyLength} has no shardIndex ${shardIndex} of length ${payload.length}`);
  }
  return { kind: 'shard', requestsReport, sequenceNumber, bodyLength, parityCount, shardIndex, payload };
}

function encodeReport(report: ReportPacket): Uint8Array {
  const bytes = allocatePacket('report', report.missingRanges.length * RANGE_BYTES);
  const view = new DataView(bytes.buffer);
  view.setUint8(1, report.isReordering ? REORDERING_FLAG : 0);
  view.setUint16(2, Math.round(report.lossFraction * LOSS_SCALE));
  writeUint64(view, 4, report.highestCounter);
  view.setUint32(12, report.deliveredSeq);
  writeUint64(view, 16, Math.round(report.deliveredAtMs * 1000));
  view.setUint32(24, report.newestSeq);
  report.missingRanges.forEach(({ sequenceNumber, firstIndex, lastIndex }, index) => {
    const offset = HEADER_BYTES.report + index * RANGE_BYTES;
    view.setUint32(offset, sequenceNumber);
    view.setUint16(offset + 4, firstIndex);
    view.setUint16(offset + 6, lastIndex);
  });
  return bytes;
}

function parseReport(view: DataView): ReportPacket {
  const missingRanges: MissingRange[] = [];
  for (let offset = HEADER_BYTES.report; offset + RANGE_BYTES <= view.byteLength; offset += RANGE_BYTES) {
    missingRanges.push({
      sequenceNumber: view.getUint32(offset),
      firstIndex: view.getUint16(offset + 4),
      lastIndex: view.getUint16(offset + 6),
    });
  }
  return {
    kind: 'report',
    isReordering: (view.getUint8(1) & REORDERING_FLAG) !== 0,
    lossFraction: view.getUint16(2) / LOSS_SCALE,
    highestCounter: readUint64(view, 4),
    deliveredSeq: view.getUint32(12),
    deliveredAtMs: readUint64(view, 16) / 1000,
    newestSeq: view.getUint32(24),
    missingRanges,
  };
}
