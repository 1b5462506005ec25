import { CleanupList } from '@/services/events/CleanupList';
import { TimedTake } from '@/services/monitor/TimedTake';
import { getSentenceIndex, isAtScriptEnd, type PrompterState } from '@/services/prompter/prompterStore';
import type { VoiceFollower } from '@/services/prompter/VoiceFollower';
import { isRecordingRunning } from '@/services/session/cameraStore';
import type { RoleContext } from '@/services/session/RoleContext';
import { watchSelection } from '@/services/state/watchSelection';
import type { TakeLog } from '@/services/takes/TakeLog';
import { findRunningTake, type TakesState } from '@/services/takes/takesStore';

/** Logs when each sentence of a take is read. It writes after each sentence, so a crash loses at most one. */
export class ReadingTracker {
  private timedTake: TimedTake | null = null;

  constructor(
    private readonly context: RoleContext<{ prompter: PrompterState; takes: TakesState }>,
    private readonly takeLog: TakeLog,
    private readonly voiceFollower: VoiceFollower,
  ) {}

  start(): void {
    const { audio, camera, prompter, takes } = this.context.stores;
    const subscriptions = new CleanupList();
    subscriptions.add(
      // The camera's state and its report of the take arrive in either order.
      camera.subscribe(() => this.followRunningTake()),
      takes.subscribe(() => this.followRunningTake()),
      audio.subscribe(({ level }, previous) => {
        if (level !== null && level !== previous.level) this.timedTake?.addLevel(level.averageDb, this.getNowMs());
      }),
      prompter.subscribe(() => this.timedTake?.applyPrompterState(prompter.getState(), this.getNowMs())),
      this.voiceFollower.onReadings((span) => this.timedTake?.addListeningSpan(span)),
      watchSelection(
        prompter,
        (state) => [getSentenceIndex(state), isAtScriptEnd(state)],
        () => this.saveTimes(this.timedTake),
      ),
    );
    this.context.cleanup.add(() => {
      subscriptions.runAll();
      this.replaceTake(null);
    });
  }

  private getNowMs(): number {
    return this.context.platform.clock.getMonotonicMs();
  }

  private followRunningTake(): void {
    const { camera, prompter, takes } = this.context.stores;
    const { recordingStartedAtMs } = camera.getState();
    const take = isRecordingRunning(camera.getState()) ? findRunningTake(takes.getState()) : null;
    if (take?.id === this.timedTake?.take.id) return;
    this.replaceTake(take === null || recordingStartedAtMs === null ? null : new TimedTake(take, recordingStartedAtMs));
    this.timedTake?.applyPrompterState(prompter.getState(), this.getNowMs());
  }

  private replaceTake(nextTake: TimedTake | null): void {
    const endedTake = this.timedTake;
    // Assigned before saving, because a change of the log calls `followRunningTake`.
    this.timedTake = nextTake;
    endedTake?.finishEstimates(this.getNowMs());
    this.saveTimes(endedTake);
  }

  private saveTimes(timedTake: TimedTake | null): void {
    if (timedTake === null) return;
    this.takeLog.setTimes(timedTake.take.id, timedTake.getTimes(this.voiceFollower.getOngoingSpan()));
  }
}
