import type { AudioPlayback } from '@/services/platform/AudioPlayer';
import type { Clock } from '@/services/time/Clock';

const SOUND_POLL_INTERVAL_MS = 100;
/** A player's last position can be slightly short of its duration. */
const SOUND_END_TOLERANCE_MS = 50;
const STALL_TIMEOUT_MS = 2000;

/**
 * `seeking` waits for the player, and `starting` until its position moves. `timer` is for a take without sound, and for
 * the rest of one whose sound ends early.
 */
type ClockMode = 'paused' | 'seeking' | 'starting' | 'sound' | 'timer';

/** The position of a replay. It follows the sound where there is any. */
export class ReplayClock {
  private mode: ClockMode = 'paused';
  private sound: AudioPlayback | null = null;
  /** The position at `anchoredAtMs`. */
  private anchorMs = 0;
  private anchoredAtMs = 0;
  private seekCount = 0;

  constructor(
    private readonly clock: Clock,
    private readonly onSoundFailure: (error: unknown) => void,
  ) {}

  /** True when the sound should be playing and is not, as during a call. */
  get isStalled(): boolean {
    const isWaiting = this.mode === 'seeking' || this.mode === 'starting';
    return isWaiting && this.clock.getMonotonicMs() - this.anchoredAtMs > STALL_TIMEOUT_MS;
  }

  getPositionMs(): number {
    const isPollDue = this.clock.getMonotonicMs() - this.anchoredAtMs >= SOUND_POLL_INTERVAL_MS;
    if (this.mode === 'starting' || (this.mode === 'sound' && isPollDue)) this.followSound();
    const isMoving = this.mode === 'sound' || this.mode === 'timer';
    return isMoving ? this.anchorMs + this.clock.getMonotonicMs() - this.anchoredAtMs : this.anchorMs;
  }

  /** Closes the previous sound. A running clock continues with the new one. */
  setSound(sound: AudioPlayback | null): void {
    const positionMs = this.getPositionMs();
    this.sound?.close();
    this.sound = sound;
    if (this.mode !== 'paused') this.playFrom(positionMs);
  }

  playFrom(positionMs: number): void {
    this.pauseAt(positionMs);
    if (this.sound === null) this.setAnchor('timer', positionMs);
    else void this.startSound(this.sound, positionMs);
  }

  pauseAt(positionMs: number): void {
    this.seekCount += 1;
    this.sound?.pause();
    this.setAnchor('paused', positionMs);
  }

  private async startSound(sound: AudioPlayback, positionMs: number): Promise<void> {
    const { seekCount } = this;
    this.setAnchor('seeking', positionMs);
    try {
      await sound.seekTo(positionMs);
      // A pause, another seek or a recording came first.
      if (seekCount !== this.seekCount) return;
      if (isAtEnd(sound, positionMs)) return this.setAnchor('timer', positionMs);
      sound.play();
      this.setAnchor('starting', positionMs);
    } catch (error) {
      if (seekCount === this.seekCount) this.onSoundFailure(error);
    }
  }

  private followSound(): void {
    if (this.sound === null) return;
    const positionMs = this.sound.getPositionMs();
    if (isAtEnd(this.sound, positionMs)) this.setAnchor('timer', positionMs);
    else if (positionMs > this.anchorMs + 1) this.setAnchor('sound', positionMs);
    else this.mode = 'starting';
  }

  private setAnchor(mode: ClockMode, positionMs: number): void {
    this.mode = mode;
    this.anchorMs = positionMs;
    this.anchoredAtMs = this.clock.getMonotonicMs();
  }
}

function isAtEnd(sound: AudioPlayback, positionMs: number): boolean {
  return positionMs >= sound.getDurationMs() - SOUND_END_TOLERANCE_MS;
}
