import { clampToRange } from '@/services/math/clampToRange';
import { MAX_FRAME_CREDITS, type VideoSource } from '@/services/platform/VideoSource';

export const CREDIT_CHECK_INTERVAL_MS = 500;
const MIN_EXPECTED_FRAME_FRACTION = 0.75;
/** Time for a grant to reach the encoder's thread before the next frame does. */
const GRANT_MARGIN_MS = 8;
const ENCODE_DELAY_DECAY_PER_FRAME = 0.95;
/** An overloaded encoder turns every credit into delay, so it gets more only if even its fastest frame needed them. */
const CREDIT_LIMIT_RANGE = { min: 3, max: 6 };

export interface EncoderPipeline {
  /** The duration of the frames that are already inside the encoder when it emits a packet. */
  committedMs: number;
  /** How long the link has to drain before a credit granted now adds to its queue. */
  leadMs: number;
}

/**
 * Keeps one stream's encoder supplied with as few credits as its frame rate needs.
 * A credit cannot be revoked, so each spare one puts another frame in the queue of a link that has just slowed.
 */
export class FrameCredits {
  private outstandingCount = 0;
  private peakEncodeDelayMs = 0;
  /** Null before the first packet. */
  private minEncodeDelayMs: number | null = null;
  private spentCountSinceCheck = 0;
  private replacementCountSinceOutput = 0;
  private wasWithheldSinceCheck = false;
  private isWithheld = false;

  constructor(
    private readonly source: VideoSource,
    private readonly fps: number,
  ) {}

  get pipeline(): EncoderPipeline {
    const frameIntervalMs = 1000 / this.fps;
    return {
      committedMs: (this.neededCount - 1) * frameIntervalMs,
      leadMs: Math.max(0, (this.minEncodeDelayMs ?? 0) - this.outstandingCount * frameIntervalMs),
    };
  }

  private get neededCount(): number {
    // Some encoders emit nothing until several frames have entered.
    if (this.minEncodeDelayMs === null) return MAX_FRAME_CREDITS;
    const creditLimit = clampToRange(this.countCreditsForDelay(this.minEncodeDelayMs), CREDIT_LIMIT_RANGE);
    return Math.min(this.countCreditsForDelay(this.peakEncodeDelayMs), creditLimit);
  }

  grantCredits(): void {
    this.isWithheld = false;
    const { neededCount } = this;
    while (this.outstandingCount < neededCount) {
      this.outstandingCount++;
      this.source.grantFrameCredit();
    }
  }

  withholdCredits(): void {
    this.isWithheld = true;
    this.wasWithheldSinceCheck = true;
  }

  recordSpentCredit(): void {
    // A source that resumes after a pause still holds the replacements, so they count as outstanding.
    const heldReplacementCount = Math.min(this.replacementCountSinceOutput, MAX_FRAME_CREDITS);
    this.outstandingCount = Math.max(0, this.outstandingCount - 1, heldReplacementCount - 1);
    this.replacementCountSinceOutput = 0;
    this.spentCountSinceCheck++;
  }

  recordEncodeDelay(encodeDelayMs: number): void {
    this.minEncodeDelayMs = Math.min(encodeDelayMs, this.minEncodeDelayMs ?? Infinity);
    this.peakEncodeDelayMs = Math.max(encodeDelayMs, this.peakEncodeDelayMs * ENCODE_DELAY_DECAY_PER_FRAME);
  }

  /**
   * Call every `CREDIT_CHECK_INTERVAL_MS`. A lost native event takes its credit with it, which slows or stops the
   * encoder. A source that was merely idle ignores the replacements once it holds `MAX_FRAME_CREDITS`.
   */
  replaceLostCredit(): void {
    if (!this.wasWithheldSinceCheck && this.isEncoderUnderused()) {
      // The next frame could refer to a packet that was lost with its event.
      if (this.spentCountSinceCheck === 0) this.source.requestKeyframe();
      this.replacementCountSinceOutput++;
      this.source.grantFrameCredit();
    }
    this.spentCountSinceCheck = 0;
    this.wasWithheldSinceCheck = this.isWithheld;
  }

  private countCreditsForDelay(encodeDelayMs: number): number {
    return Math.ceil(((encodeDelayMs + GRANT_MARGIN_MS) * this.fps) / 1000);
  }

  private isEncoderUnderused(): boolean {
    const outputFps = (this.spentCountSinceCheck * 1000) / CREDIT_CHECK_INTERVAL_MS;
    // An overloaded encoder also has a low frame rate, but it is full, and another credit would lengthen its queue.
    const framesInEncoder = (outputFps * this.peakEncodeDelayMs) / 1000;
    return outputFps < this.fps * MIN_EXPECTED_FRAME_FRACTION && framesInEncoder < CREDIT_LIMIT_RANGE.min - 1;
  }
}
