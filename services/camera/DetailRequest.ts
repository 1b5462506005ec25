import type { CancelTimer, Clock } from '@/services/time/Clock';

/** The full bitrate of 720p. With less, 1080p shows compression noise instead of detail. */
const MIN_DETAIL_BITRATE_BPS = 4_000_000;
const LINK_CHECK_INTERVAL_MS = 1000;

/** The monitor's request for a 1080p stream. A slow link ends it for good, so that the stream never restarts in a loop. */
export class DetailRequest {
  private cancelLinkCheck: CancelTimer | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly stream: { readonly bitrateBps: number },
    private readonly onWithdrawn: () => void,
  ) {}

  get isActive(): boolean {
    return this.cancelLinkCheck !== null;
  }

  setRequested(isRequested: boolean): void {
    this.cancelLinkCheck?.();
    this.cancelLinkCheck =
      isRequested && this.isLinkFastEnough()
        ? this.clock.startInterval(LINK_CHECK_INTERVAL_MS, () => this.checkLink())
        : null;
  }

  private isLinkFastEnough(): boolean {
    return this.stream.bitrateBps >= MIN_DETAIL_BITRATE_BPS;
  }

  private checkLink(): void {
    if (this.isLinkFastEnough()) return;
    this.setRequested(false);
    this.onWithdrawn();
  }
}
