// Big-endian, and exact below 2^53. `DataView`'s own 64-bit methods allocate a BigInt for each value.

const WORD_RANGE = 2 ** 32;

export function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * WORD_RANGE + view.getUint32(offset + 4);
}

export function writeUint64(view: DataView, offset: number, value: number): void {
  view.setUint32(offset, Math.floor(value / WORD_RANGE));
  view.setUint32(offset + 4, value % WORD_RANGE);
}
