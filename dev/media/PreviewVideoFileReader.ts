import { BlobSource, BufferTarget, CanvasSink, Conversion, Input, MP4, Mp4OutputFormat, Output } from 'mediabunny';

import { encodeScaledJpeg } from '@/dev/media/canvas';
import type { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';
import type { FileCache } from '@/services/platform/FileCache';
import { PlatformError } from '@/services/platform/PlatformError';
import type { VideoFileReader } from '@/services/platform/VideoFileReader';

async function openVideo(videoUri: string): Promise<Input> {
  const response = await fetch(videoUri);
  return new Input({ source: new BlobSource(await response.blob()), formats: [MP4] });
}

/** Reads the preview's gallery files, whose URIs are blob URLs. */
export class PreviewVideoFileReader implements VideoFileReader {
  private conversion: Conversion | null = null;

  constructor(
    private readonly environment: PhoneEnvironment,
    private readonly fileCache: FileCache,
  ) {}

  async extractAudio(videoUri: string, outputUri: string): Promise<void> {
    await this.environment.waitWhileFault('soundExtractionHangs');
    this.environment.throwOnFault('soundExtractionFails', 'ERR_UNEXPECTED');
    const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
    const input = await openVideo(videoUri);
    this.conversion = await Conversion.init({ input, output, video: { discard: true }, showWarnings: false });
    await this.conversion.execute().finally(() => (this.conversion = null));
    this.fileCache.appendBytes(outputUri, new Uint8Array(output.target.buffer ?? []));
  }

  cancelExtraction(): void {
    void this.conversion?.cancel();
  }

  async createThumbnail(videoUri: string, timeMs: number, sizePx: number): Promise<string> {
    const track = await (await openVideo(videoUri)).getPrimaryVideoTrack();
    const frame = track && (await new CanvasSink(track).getCanvas(timeMs / 1000));
    if (!frame) throw new PlatformError('ERR_UNEXPECTED', `videoUri ${videoUri} has no frame at timeMs ${timeMs}`);
    const scale = sizePx / Math.max(frame.canvas.width, frame.canvas.height);
    return encodeScaledJpeg(frame.canvas, { width: frame.canvas.width * scale, height: frame.canvas.height * scale });
  }
}
