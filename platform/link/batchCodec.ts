import type { Batch } from '@/modules/link';

const LENGTH_BYTES = 2;

export function packBatch(messages: Uint8Array[]): Batch {
  const batch = new Uint8Array(messages.reduce((total, message) => total + LENGTH_BYTES + message.length, 0));
  const view = new DataView(batch.buffer);
  let offset = 0;
  for (const message of messages) {
    view.setUint16(offset, message.length);
    batch.set(message, offset + LENGTH_BYTES);
    offset += LENGTH_BYTES + message.length;
  }
  return batch;
}

/** The returned messages share their memory with `batch`. */
export function unpackBatch(batch: Batch): Uint8Array[] {
  const view = new DataView(batch.buffer, batch.byteOffset, batch.length);
  const messages: Uint8Array[] = [];
  let offset = 0;
  while (offset < batch.length) {
    const endOffset = offset + LENGTH_BYTES + view.getUint16(offset);
    messages.push(batch.subarray(offset + LENGTH_BYTES, endOffset));
    offset = endOffset;
  }
  return messages;
}
