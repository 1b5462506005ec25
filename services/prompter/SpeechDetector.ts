/** Speech dips toward the noise floor between words, so the lowest level in this window estimates the floor. */
const NOISE_WINDOW_MS = 3000;
/** Speech begins abruptly. During a pause the floor follows a shorter window, so swelling noise is not an onset. */
const ONSET_WINDOW_MS = 450;
const SPEECH_MARGIN_DB = 6;
/** Keeps hiss above digital silence from counting as speech. */
const MIN_SPEECH_DB = -62;
/** Bridges the gaps between words. */
const HANGOVER_MS = 450;

/** Tells speech from pauses by the microphone level alone. */
export class SpeechDetector {
  /** The time of the latest level that stood out from the noise floor. */
  lastSpeechAtMs = -Infinity;
  private samples: { atMs: number; levelDb: number }[] = [];

  /** Adds one RMS level, and returns whether someone is speaking at `atMs`. */
  detectSpeech(levelDb: number, atMs: number): boolean {
    this.samples = [...this.samples.filter((sample) => atMs - sample.atMs < NOISE_WINDOW_MS), { atMs, levelDb }];
    const windowMs = this.isSpeakingAt(atMs) ? NOISE_WINDOW_MS : ONSET_WINDOW_MS;
    const noiseFloorDb = this.getMinLevelSince(atMs - windowMs);
    if (levelDb >= Math.max(MIN_SPEECH_DB, noiseFloorDb + SPEECH_MARGIN_DB)) this.lastSpeechAtMs = atMs;
    return this.isSpeakingAt(atMs);
  }

  private isSpeakingAt(atMs: number): boolean {
    return atMs - this.lastSpeechAtMs <= HANGOVER_MS;
  }

  private getMinLevelSince(startMs: number): number {
    return Math.min(...this.samples.filter(({ atMs }) => atMs > startMs).map(({ levelDb }) => levelDb));
  }
}
