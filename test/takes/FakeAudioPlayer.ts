import type { AudioPlayback, AudioPlayer } from '@/services/platform/AudioPlayer';
import type { FileCache } from '@/services/platform/FileCache';
import type { Clock } from '@/services/time/Clock';
import { readFakeAudioDurationMs } from '@/test/takes/FakeVideoFileReader';

const SEEK_DURATION_MS = 20;

/** Plays one file of `FakeVideoFileReader` at a time. Like a real player, it starts late and keeps its own time. */
export class FakeAudioPlayer implements AudioPlayer, AudioPlayback {
  /** From `play` until the position moves. Bluetooth headphones take about 250. */
  outputDelayMs = 40;
  /** The speed of the audio hardware's clock, relative to `Clock`. */
  clockRate = 1.0005;
  private uri = '';
  private durationMs = 0;
  private startPositionMs = 0;
  /** Null while paused. */
  private startedAtMs: number | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly fileCache: FileCache,
  ) {}

  get isPlaying(): boolean {
    return this.startedAtMs !== null && this.getPositionMs() < this.durationMs;
  }

  openFile(uri: string): AudioPlayback {
    this.uri = uri;
    return this;
  }

  play(): void {
    this.startedAtMs ??= this.clock.getMonotonicMs() + this.outputDelayMs;
  }

  pause(): void {
    this.startPositionMs = this.getPositionMs();
    this.startedAtMs = null;
  }

  async seekTo(positionMs: number): Promise<void> {
    this.durationMs ||= readFakeAudioDurationMs(
      this.fileCache.readBytes(this.uri, 0, this.fileCache.getSizeBytes(this.uri)),
    );
    await new Promise<void>((resolve) => this.clock.startTimeout(SEEK_DURATION_MS, resolve));
    this.startPositionMs = positionMs;
  }

  getPositionMs(): number {
    const playedMs = this.startedAtMs === null ? 0 : Math.max(0, this.clock.getMonotonicMs() - this.startedAtMs);
    return Math.min(this.durationMs, this.startPositionMs + playedMs * this.clockRate);
  }

  getDurationMs(): number {
    return this.durationMs;
  }

  close(): void {
    this.pause();
    this.durationMs = 0;
  }
}
