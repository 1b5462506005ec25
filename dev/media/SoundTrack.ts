import { AudioSample, AudioSampleSource, Quality } from 'mediabunny';

import { getAudioLevel } from '@/dev/media/microphone';
import type { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';

export const SAMPLE_RATE_HZ = 48_000;
const BLOCK_MS = 20;
const BLOCK_SAMPLE_COUNT = (SAMPLE_RATE_HZ * BLOCK_MS) / 1000;
/** The pitch steps up each second, so that a listener can tell where in a take the sound is. */
const PITCHES_HZ = [200, 250, 300, 350, 400];

/** A recording's sound: a tone at the level that the simulated microphone reports. */
export class SoundTrack {
  /** Chromium on Linux has no AAC encoder. */
  readonly source = new AudioSampleSource({ codec: 'opus', quality: new Quality({ bitrate: 64_000 }) });
  private blockCount = 0;

  constructor(private readonly environment: PhoneEnvironment) {}

  /** `startedAtMs` is the simulation's time at the start of the recording. */
  async writeUntil(elapsedMs: number, startedAtMs: number): Promise<void> {
    const timestamp = (this.blockCount * BLOCK_MS) / 1000;
    const data = new Float32Array((Math.ceil(elapsedMs / BLOCK_MS) - this.blockCount) * BLOCK_SAMPLE_COUNT);
    if (data.length === 0) return;
    for (let offset = 0; offset < data.length; offset += BLOCK_SAMPLE_COUNT) {
      this.fillBlock(data.subarray(offset, offset + BLOCK_SAMPLE_COUNT), startedAtMs);
    }
    const sample = new AudioSample({ data, format: 'f32', numberOfChannels: 1, sampleRate: SAMPLE_RATE_HZ, timestamp });
    await this.source.add(sample);
    sample.close();
  }

  /** Each pitch has a whole number of periods in a block, so blocks join without a click. */
  private fillBlock(block: Float32Array, startedAtMs: number): void {
    const timeMs = this.blockCount++ * BLOCK_MS;
    const amplitude =
      Math.SQRT2 * 10 ** (getAudioLevel(this.environment.conditions, startedAtMs + timeMs).averageDb / 20);
    const radiansPerSample = (2 * Math.PI * PITCHES_HZ[Math.floor(timeMs / 1000) % PITCHES_HZ.length]) / SAMPLE_RATE_HZ;
    for (let index = 0; index < block.length; index++) block[index] = amplitude * Math.sin(index * radiansPerSample);
  }
}
