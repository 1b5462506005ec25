import type { FileCache } from '@/services/platform/FileCache';
import { PlatformError } from '@/services/platform/PlatformError';
import type { VideoFileReader } from '@/services/platform/VideoFileReader';
import type { Clock } from '@/services/time/Clock';
import type { FakeGallery } from '@/test/FakeGallery';

/** 256 kbit/s. */
const AUDIO_BYTES_PER_MS = 32;

/** Each 32-bit word holds the number of words from it to the end, so that a lost or misplaced chunk shows. */
function createFakeAudio(durationMs: number): Uint8Array {
  const wordCount = (Math.round(durationMs) * AUDIO_BYTES_PER_MS) / 4;
  const words = new Uint32Array(wordCount);
  for (let index = 0; index < wordCount; index++) words[index] = wordCount - index;
  return new Uint8Array(words.buffer);
}

/** Throws unless `bytes` is a whole file from `FakeVideoFileReader`. */
export function readFakeAudioDurationMs(bytes: Uint8Array): number {
  const words = new Uint32Array(bytes.buffer);
  for (let index = 0; index < words.length; index += 64) {
    if (words[index] !== words.length - index) throw new Error(`the audio is damaged at word ${index}`);
  }
  return bytes.length / AUDIO_BYTES_PER_MS;
}

export class FakeVideoFileReader implements VideoFileReader {
  /** The time that an extraction takes for each minute of sound. */
  extractionMsPerMinute = 100;
  failsExtraction = false;
  private abortExtraction: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly gallery: FakeGallery,
    private readonly fileCache: FileCache,
  ) {}

  get isExtracting(): boolean {
    return this.abortExtraction !== null;
  }

  async extractAudio(videoUri: string, outputUri: string): Promise<void> {
    const audioDurationMs = this.gallery.videos.find((video) => video.readableUri === videoUri)?.audioDurationMs;
    // An export on iOS fails when its output exists.
    if (!audioDurationMs || this.failsExtraction || this.isExtracting || this.fileCache.getSizeBytes(outputUri) > 0) {
      throw new PlatformError('ERR_UNEXPECTED', `cannot extract the audio of videoUri ${videoUri}`);
    }
    await new Promise<void>((resolve, reject) => {
      this.clock.startTimeout((audioDurationMs / 60_000) * this.extractionMsPerMinute, resolve);
      this.abortExtraction = () => reject(new PlatformError('ERR_UNEXPECTED', 'the extraction was cancelled'));
    }).finally(() => (this.abortExtraction = null));
    this.fileCache.appendBytes(outputUri, createFakeAudio(audioDurationMs));
  }

  cancelExtraction(): void {
    this.abortExtraction?.();
  }

  async createThumbnail(): Promise<string> {
    return '/9j/2Q==';
  }
}
