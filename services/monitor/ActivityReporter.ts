import { CleanupList } from '@/services/events/CleanupList';
import type { PrompterState } from '@/services/prompter/prompterStore';
import type { RoleContext } from '@/services/session/RoleContext';
import { watchSelection } from '@/services/state/watchSelection';

const TOUCH_REPORT_INTERVAL_MS = 1_000;
/** Well inside the shortest idle timeout, which is one minute. */
const PROMPTER_REPORT_INTERVAL_MS = 15_000;

/** Keeps the camera from resting while the user touches the monitor or its teleprompter plays. */
export class ActivityReporter {
  private lastReportAtMs = -Infinity;

  constructor(
    private readonly context: RoleContext<{ prompter: PrompterState }>,
    private readonly sendWake: () => void,
  ) {
    const prompterTimers = new CleanupList();
    const unsubscribe = watchSelection(
      context.stores.prompter,
      (prompter) => prompter.isPlaying,
      (isPlaying) => {
        prompterTimers.runAll();
        if (!isPlaying) return;
        this.reportActivity();
        prompterTimers.add(context.platform.clock.startInterval(PROMPTER_REPORT_INTERVAL_MS, sendWake));
      },
    );
    context.cleanup.add(unsubscribe, () => prompterTimers.runAll());
  }

  reportActivity(): void {
    const nowMs = this.context.platform.clock.getMonotonicMs();
    if (nowMs - this.lastReportAtMs < TOUCH_REPORT_INTERVAL_MS) return;
    this.lastReportAtMs = nowMs;
    this.sendWake();
  }
}
