import { BitstreamError } from '@/services/video/h264/BitstreamError';

const MAX_EXP_GOLOMB_PREFIX_BITS = 31;

/** Reads H.264 syntax elements, most significant bit first. */
export class BitReader {
  private nextBitOffset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  get bitOffset(): number {
    return this.nextBitOffset;
  }

  readBits(bitCount: number): number {
    const endBitOffset = this.nextBitOffset + bitCount;
    if (endBitOffset > this.bytes.length * 8) {
      throw new BitstreamError(`bitOffset ${endBitOffset} is past the end of ${this.bytes.length} bytes`);
    }
    let value = 0;
    for (; this.nextBitOffset < endBitOffset; this.nextBitOffset++) {
      const byte = this.bytes[Math.floor(this.nextBitOffset / 8)];
      value = value * 2 + ((byte >> (7 - (this.nextBitOffset % 8))) & 1);
    }
    return value;
  }

  readFlag(): boolean {
    return this.readBits(1) === 1;
  }

  /** Reads a ue(v) element. An se(v) element has the same length, so this also skips one. */
  readExpGolomb(): number {
    let prefixBitCount = 0;
    while (!this.readFlag()) {
      prefixBitCount++;
      if (prefixBitCount > MAX_EXP_GOLOMB_PREFIX_BITS) {
        throw new BitstreamError(`Exp-Golomb code before bitOffset ${this.nextBitOffset} exceeds 32 bits`);
      }
    }
    return 2 ** prefixBitCount - 1 + this.readBits(prefixBitCount);
  }

  readSignedExpGolomb(): number {
    const codeNumber = this.readExpGolomb();
    return codeNumber % 2 === 1 ? (codeNumber + 1) / 2 : -codeNumber / 2;
  }

  skipExpGolombs(elementCount: number): void {
    for (let index = 0; index < elementCount; index++) this.readExpGolomb();
  }
}
