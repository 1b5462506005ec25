/** Splits `bytes` at each of `offsets`, taken modulo its length. */
export function splitBytes(bytes: Uint8Array, offsets: number[]) {
  const starts = [0, ...offsets.map((offset) => offset % (bytes.length + 1))].sort((first, second) => first - second);
  return starts.map((start, index) => bytes.subarray(start, starts[index + 1]));
}
