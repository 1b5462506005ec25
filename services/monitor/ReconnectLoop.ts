import { CleanupList } from '@/services/events/CleanupList';
import { ConnectError, type ConnectFailureReason } from '@/services/pairing/ConnectError';
import { RECONNECT_INTERVAL_MS, RECONNECT_WINDOW_MS } from '@/services/session/reconnectTiming';
import type { Clock } from '@/services/time/Clock';

/** The camera answered and said no, so another attempt would get the same answer. */
const REFUSAL_REASONS: ConnectFailureReason[] = ['invalid', 'busy', 'version'];

/** Repeats `attempt`, one at a time, until it is stopped, is refused or runs out of time. */
export class ReconnectLoop {
  private readonly cleanup = new CleanupList();

  constructor(
    private readonly clock: Clock,
    private readonly attempt: (signal: AbortSignal) => Promise<void>,
    private readonly onAttemptFailure: (reason: ConnectFailureReason) => void,
    private readonly onFailure: (refusalReason: ConnectFailureReason | null) => void,
  ) {}

  restart(): void {
    this.stop();
    const controller = new AbortController();
    let isAttemptPending = false;

    const runAttempt = async (): Promise<void> => {
      if (isAttemptPending) return;
      isAttemptPending = true;
      try {
        await this.attempt(controller.signal);
      } catch (error) {
        if (error instanceof ConnectError && !controller.signal.aborted) this.handleAttemptFailure(error.reason);
      }
      isAttemptPending = false;
    };

    this.cleanup.add(
      () => controller.abort(),
      this.clock.startTimeout(RECONNECT_WINDOW_MS, () => this.reportFailure(null)),
      this.clock.startInterval(RECONNECT_INTERVAL_MS, () => void runAttempt()),
    );
    void runAttempt();
  }

  stop(): void {
    this.cleanup.runAll();
  }

  private handleAttemptFailure(reason: ConnectFailureReason): void {
    this.onAttemptFailure(reason);
    if (REFUSAL_REASONS.includes(reason)) this.reportFailure(reason);
  }

  private reportFailure(refusalReason: ConnectFailureReason | null): void {
    this.stop();
    this.onFailure(refusalReason);
  }
}
