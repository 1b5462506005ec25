import { buf as computeCrc32 } from 'crc-32';
import { createView } from '@noble/hashes/utils.js';

import { STREAM_NAMES, type StreamName } from '@/services/protocol/transports';

// Header: magic (4), connectionId (4), kind (1), stream (1), payloadLength (2), CRC-32 of those 12 bytes (4).
// The payload has no checksum: USB has its own, AES-GCM authenticates it, and one in JavaScript would be too slow.
export const HEADER_BYTES = 16;
const CHECKSUM_OFFSET = 12;
/** "VPU1" in ASCII. */
const MAGIC = 0x56505531;
const MAX_PAYLOAD_BYTES = 4096 - HEADER_BYTES;
/** Every bulk packet size is a multiple of this one. */
const MIN_USB_PACKET_BYTES = 64;
const CHUNK_KINDS = ['open', 'data', 'close'] as const;

export interface UsbChunk {
  connectionId: number;
  kind: (typeof CHUNK_KINDS)[number];
  streamName: StreamName;
  payload: Uint8Array;
}

export type UsbChunkHeader = Omit<UsbChunk, 'payload'> & { payloadLength: number };

/**
 * Returns how many of `availableBytes` the next chunk carries. A transfer that ends on a packet boundary can stall
 * until a zero-length packet arrives, so such a chunk leaves its last byte for the next one.
 */
export function getPayloadLength(availableBytes: number): number {
  const payloadLength = Math.min(availableBytes, MAX_PAYLOAD_BYTES);
  return (HEADER_BYTES + payloadLength) % MIN_USB_PACKET_BYTES === 0 ? payloadLength - 1 : payloadLength;
}

export function encodeChunk({ connectionId, kind, streamName, payload }: UsbChunk): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES + payload.length);
  const view = createView(bytes);
  view.setUint32(0, MAGIC);
  view.setUint32(4, connectionId);
  view.setUint8(8, CHUNK_KINDS.indexOf(kind));
  view.setUint8(9, STREAM_NAMES.indexOf(streamName));
  view.setUint16(10, payload.length);
  view.setInt32(CHECKSUM_OFFSET, computeCrc32(bytes.subarray(0, CHECKSUM_OFFSET)));
  bytes.set(payload, HEADER_BYTES);
  return bytes;
}

/** Returns null unless `bytes` starts with a complete, valid header. */
export function decodeHeader(bytes: Uint8Array): UsbChunkHeader | null {
  if (bytes.length < HEADER_BYTES) return null;
  const view = createView(bytes);
  if (view.getUint32(0) !== MAGIC) return null;
  if (view.getInt32(CHECKSUM_OFFSET) !== computeCrc32(bytes.subarray(0, CHECKSUM_OFFSET))) return null;

  const kind = CHUNK_KINDS[view.getUint8(8)];
  const streamName = STREAM_NAMES[view.getUint8(9)];
  const payloadLength = view.getUint16(10);
  if (!kind || !streamName || payloadLength > MAX_PAYLOAD_BYTES) return null;
  return { connectionId: view.getUint32(4), kind, streamName, payloadLength };
}
