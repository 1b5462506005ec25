import type { PrompterState } from '@/services/prompter/prompterStore';
import { findRangeIndex } from '@/services/scriptText/TextRange';
import { isRecordingRunning } from '@/services/session/cameraStore';
import type { RoleContext } from '@/services/session/RoleContext';
import { watchSelection } from '@/services/state/watchSelection';
import type { TakeLog } from '@/services/takes/TakeLog';
import { findRunningTake, type TakesState } from '@/services/takes/takesStore';

/** A longer move is a jump over text that nobody read. */
const MAX_READ_STEP_LINES = 3;

/** Adds to the running take each sentence whose end passes the teleprompter's reading line. */
export class CoverageTracker {
  /** The line to which the running take last advanced, and when. */
  private lastStep: { lineIndex: number; timeMs: number } | null = null;

  constructor(
    private readonly context: RoleContext<{ prompter: PrompterState; takes: TakesState }>,
    private readonly takeLog: TakeLog,
  ) {}

  start(): void {
    const { camera, prompter } = this.context.stores;
    this.context.cleanup.add(
      prompter.subscribe((state, previous) => this.handleMove(state, previous)),
      watchSelection(camera, isRecordingRunning, () => this.finishTake()),
    );
  }

  private handleMove({ layout, lineIndex, isDragging, isRehearsing }: PrompterState, previous: PrompterState): void {
    const { platform, stores } = this.context;
    const { recordingStartedAtMs } = stores.camera.getState();
    const lineCount = layout === previous.layout && !isDragging && !isRehearsing ? lineIndex - previous.lineIndex : 0;
    if (recordingStartedAtMs === null || lineCount < 1 || lineCount > MAX_READ_STEP_LINES) return;
    this.lastStep = { lineIndex, timeMs: Math.round(platform.clock.getMonotonicMs() - recordingStartedAtMs) };
    this.coverLines(previous.lineIndex, lineIndex, this.lastStep.timeMs);
  }

  /** A reader stops the take on its last line, before that line has scrolled away. */
  private finishTake(): void {
    const { lastStep } = this;
    this.lastStep = null;
    if (lastStep?.lineIndex !== this.context.stores.prompter.getState().lineIndex) return;
    this.coverLines(lastStep.lineIndex, lastStep.lineIndex + 1, lastStep.timeMs);
  }

  private coverLines(firstLineIndex: number, endLineIndex: number, endMs: number): void {
    const { script, layout } = this.context.stores.prompter.getState();
    const take = findRunningTake(this.context.stores.takes.getState());
    const lines = layout.lines.slice(firstLineIndex, endLineIndex);
    if (script === null || take?.position?.scriptId !== script.id || lines.length === 0) return;

    const { sentences } = script.parsed;
    const coveredSentences = [...take.coveredSentences];
    const endIndex = findRangeIndex(sentences, lines[lines.length - 1].end);
    for (let index = findRangeIndex(sentences, lines[0].start); index < endIndex; index++) {
      const anchor = script.anchors.createAnchor(index);
      if (!coveredSentences.some((sentence) => sentence.anchor === anchor)) coveredSentences.push({ anchor, endMs });
    }
    this.takeLog.updateTake(take.id, { coveredSentences });
  }
}
