import type { Clock } from '@/services/time/Clock';
import { DeadlineTimer } from '@/services/time/DeadlineTimer';

const INITIAL_ROUND_TRIP_MS = 20;
const ROUND_TRIP_GAIN = 0.25;
const REPORT_TIMEOUT_ROUND_TRIPS = 1.5;
const REPORT_TIMEOUT_MARGIN_MS = 3;
const PROBES_PER_ROUND_TRIP = 6;
const MIN_PROBE_INTERVAL_MS = 2;
/** The interval grows so that it adds at most this fraction to the length of an outage. */
const SILENCE_FRACTION = 0.015;

/** Asks for probes in quick succession while a report is overdue, so that the end of an outage is noticed at once. */
export class ProbeTimer {
  /** The smoothed time from sending a burst of datagrams to its report. */
  roundTripMs = INITIAL_ROUND_TRIP_MS;
  silentSinceMs = 0;
  /** Infinity until the current silence has needed a probe. */
  firstProbeAtMs = Infinity;
  private readonly timer: DeadlineTimer;

  constructor(
    private readonly clock: Clock,
    private readonly sendProbe: () => void,
  ) {
    this.timer = new DeadlineTimer(clock, () => this.handleTimeout());
  }

  addRoundTrip(roundTripMs: number): void {
    this.roundTripMs += (roundTripMs - this.roundTripMs) * ROUND_TRIP_GAIN;
  }

  raiseRoundTrip(minRoundTripMs: number): void {
    this.roundTripMs = Math.max(this.roundTripMs, minRoundTripMs);
  }

  /** With `isLossLikely`, the probes start before the report is overdue. */
  expectReport(nowMs: number, isLossLikely: boolean): void {
    this.silentSinceMs = nowMs;
    this.firstProbeAtMs = Infinity;
    const timeoutMs = this.roundTripMs * REPORT_TIMEOUT_ROUND_TRIPS + REPORT_TIMEOUT_MARGIN_MS;
    this.timer.setDeadline(nowMs + (isLossLikely ? this.getProbeIntervalMs(nowMs) : timeoutMs));
  }

  suspend(): void {
    this.timer.setDeadline(null);
  }

  stop(): void {
    this.timer.stop();
  }

  private getProbeIntervalMs(nowMs: number): number {
    return Math.max(
      MIN_PROBE_INTERVAL_MS,
      this.roundTripMs / PROBES_PER_ROUND_TRIP,
      (nowMs - this.silentSinceMs) * SILENCE_FRACTION,
    );
  }

  private handleTimeout(): void {
    const nowMs = this.clock.getMonotonicMs();
    this.timer.setDeadline(nowMs + this.getProbeIntervalMs(nowMs));
    this.sendProbe();
    this.firstProbeAtMs = Math.min(this.firstProbeAtMs, this.clock.getMonotonicMs());
  }
}
