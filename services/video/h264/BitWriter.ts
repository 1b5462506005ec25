/** Writes H.264 syntax elements, most significant bit first. */
export class BitWriter {
  private readonly bytes: number[] = [];
  private bitOffset = 0;

  writeFlag(isSet: boolean): void {
    if (this.bitOffset % 8 === 0) this.bytes.push(0);
    if (isSet) this.bytes[this.bytes.length - 1] |= 0x80 >> (this.bitOffset % 8);
    this.bitOffset++;
  }

  writeBits(value: number, bitCount: number): void {
    for (let shift = bitCount - 1; shift >= 0; shift--) this.writeFlag(((value >>> shift) & 1) === 1);
  }

  /** Writes a ue(v) element. */
  writeExpGolomb(value: number): void {
    const bitCount = 32 - Math.clz32(value + 1);
    this.writeBits(0, bitCount - 1);
    this.writeBits(value + 1, bitCount);
  }

  /** The last byte is padded with zero bits. */
  toBytes(): Uint8Array {
    return Uint8Array.from(this.bytes);
  }
}
