import type { Clock } from '@/services/time/Clock';
import { RestartableTimer } from '@/services/time/RestartableTimer';

/** The full bitrate of 720p. With less, 1080p shows compression noise instead of detail. */
const MIN_DETAIL_BITRATE_BPS = 4_000_000;
const LINK_CHECK_INTERVAL_MS = 1000;

/** The monitor's request for a 1080p stream. A slow link ends it for good, so that the stream never restarts in a loop. */
export class DetailRequest {
  private readonly linkCheckTimer: RestartableTimer;

  constructor(
    clock: Clock,
    private readonly stream: { readonly bitrateBps: number },
    private readonly onWithdrawn: () => void,
  ) {
    this.linkCheckTimer = new RestartableTimer(clock);
  }

  get isActive(): boolean {
    return this.linkCheckTimer.isPending;
  }

  setRequested(isRequested: boolean): void {
    if (!isRequested || this.stream.bitrateBps < MIN_DETAIL_BITRATE_BPS) return this.linkCheckTimer.cancel();
    this.linkCheckTimer.restart(LINK_CHECK_INTERVAL_MS, () => this.renewRequest());
  }

  private renewRequest(): void {
    this.setRequested(true);
    if (!this.isActive) this.onWithdrawn();
  }
}
