import type { FileCache } from '@/services/platform/FileCache';
import type { RotationDegrees } from '@/services/platform/VideoSource';
import { findLastIndexAtMost } from '@/services/scriptText/TextRange';
import type { TimeRange } from '@/services/speech/sentenceReadings';

// The file is a series of blocks, each written and read with one call. A block holds whole frames, of which only the
// first can be a keyframe. A frame is a big-endian header and its access unit:
//
//   offset  size  field
//   0       4     length of the access unit
//   4       8     time in milliseconds, as a float
//   12      2     rotation in degrees

const TIME_OFFSET = 4;
const ROTATION_OFFSET = 12;
const HEADER_BYTES = 14;
const TARGET_BLOCK_BYTES = 256 * 1024;
/** Flow control skips a few frames at a time, which shows as a low frame rate and is no gap. */
const MIN_GAP_MS = 1000;

export interface ClipFrame {
  timeMs: number;
  isKeyframe: boolean;
  rotationDegrees: RotationDegrees;
  accessUnit: Uint8Array;
}

interface Block {
  offset: number;
  byteCount: number;
  startMs: number;
  /** The index of the block whose keyframe its frames depend on. */
  keyframeBlockIndex: number;
}

/** The frames that the monitor received during one take, in a cache file. Memory holds one entry per block. */
export class PictureClip {
  /** `addFrame` takes times from the take's origin. Every other method counts from the file's first frame. */
  firstFrameOffsetMs = 0;
  sizeBytes = 0;
  private readonly blocks: Block[] = [];
  /** The spans of time that have frames. */
  private readonly spans: TimeRange[] = [];
  private pendingFrames: ClipFrame[] = [];
  private pendingByteCount = 0;

  constructor(
    private readonly fileCache: FileCache,
    private readonly fileName: string,
    /** Called before each write. It throws when the cache cannot take `byteCount` more bytes. */
    private readonly reserveBytes: (byteCount: number) => void,
  ) {}

  /** The first frame, and the first after missing ones, must be a keyframe. Throws as `flushFrames` does. */
  addFrame(frame: ClipFrame): void {
    if (frame.isKeyframe || this.pendingByteCount >= TARGET_BLOCK_BYTES) this.flushFrames();
    this.pendingFrames.push(frame);
    this.pendingByteCount += HEADER_BYTES + frame.accessUnit.length;
  }

  /** Throws when the frames cannot be stored. The clip then stays readable, but must get no more frames. */
  flushFrames(): void {
    const frames = this.pendingFrames.splice(0);
    if (frames.length === 0) return;
    const bytes = encodeBlock(frames, this.pendingByteCount);
    this.pendingByteCount = 0;
    this.reserveBytes(bytes.length);
    this.fileCache.appendBytes(this.fileName, bytes);

    const [{ timeMs, isKeyframe }] = frames;
    const keyframeBlockIndex = isKeyframe ? this.blocks.length : this.blocks[this.blocks.length - 1].keyframeBlockIndex;
    this.blocks.push({ offset: this.sizeBytes, byteCount: bytes.length, startMs: timeMs, keyframeBlockIndex });
    this.sizeBytes += bytes.length;
    for (const frame of frames) this.extendSpans(frame.timeMs);
  }

  /** The block from which decoding reaches `timeMs`. */
  findKeyframeBlockIndex(timeMs: number): number {
    const index = findLastIndexAtMost(this.blocks, 'startMs', timeMs + this.firstFrameOffsetMs);
    return index === -1 ? 0 : this.blocks[index].keyframeBlockIndex;
  }

  /** Returns no frames past the last block. */
  readBlock(blockIndex: number): ClipFrame[] {
    const block = this.blocks.at(blockIndex);
    if (block === undefined) return [];
    const bytes = this.fileCache.readBytes(this.fileName, block.offset, block.byteCount);
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const frames: ClipFrame[] = [];
    for (let offset = 0; offset < bytes.length;) {
      const endOffset = offset + HEADER_BYTES + view.getUint32(offset);
      frames.push({
        timeMs: view.getFloat64(offset + TIME_OFFSET) - this.firstFrameOffsetMs,
        isKeyframe: offset === 0 && block.keyframeBlockIndex === blockIndex,
        rotationDegrees: view.getUint16(offset + ROTATION_OFFSET) as RotationDegrees,
        accessUnit: bytes.subarray(offset + HEADER_BYTES, endOffset),
      });
      offset = endOffset;
    }
    return frames;
  }

  findGaps(durationMs: number): TimeRange[] {
    const toFileTime = (timeMs: number): number => Math.min(durationMs, Math.max(0, timeMs - this.firstFrameOffsetMs));
    const gapStartsMs = [0, ...this.spans.map(({ endMs }) => toFileTime(endMs))];
    const gapEndsMs = [...this.spans.map(({ startMs }) => toFileTime(startMs)), durationMs];
    return gapStartsMs
      .map((startMs, index) => ({ startMs, endMs: gapEndsMs[index] }))
      .filter(({ startMs, endMs }) => endMs - startMs >= MIN_GAP_MS || this.spans.length === 0);
  }

  private extendSpans(timeMs: number): void {
    const lastSpan = this.spans.at(-1);
    if (lastSpan !== undefined && timeMs - lastSpan.endMs < MIN_GAP_MS) lastSpan.endMs = timeMs;
    else this.spans.push({ startMs: timeMs, endMs: timeMs });
  }
}

function encodeBlock(frames: ClipFrame[], byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  const view = new DataView(bytes.buffer);
  let offset = 0;
  for (const { timeMs, rotationDegrees, accessUnit } of frames) {
    view.setUint32(offset, accessUnit.length);
    view.setFloat64(offset + TIME_OFFSET, timeMs);
    view.setUint16(offset + ROTATION_OFFSET, rotationDegrees);
    bytes.set(accessUnit, offset + HEADER_BYTES);
    offset += HEADER_BYTES + accessUnit.length;
  }
  return bytes;
}
