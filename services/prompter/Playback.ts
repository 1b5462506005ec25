import { EventChannel } from '@/services/events/EventChannel';
import { findLineIndexAtOffset, getLineOffset, type LineLayout } from '@/services/prompter/lineLayout';
import type { PrompterContext } from '@/services/prompter/PrompterContext';
import type { PrompterScript } from '@/services/prompter/prompterScript';
import {
  getScriptSpeedWpm,
  isAtScriptEnd,
  type PrompterState,
  type VoiceStatus,
} from '@/services/prompter/prompterStore';
import { getLinePosition, type Timeline } from '@/services/prompter/timeline';
import { getReadingTimeMs } from '@/services/scriptText/wordCount';
import type { StoreWriter } from '@/services/state/storeAccess';
import { RestartableTimer } from '@/services/time/RestartableTimer';

export const LEAD_IN_SEC = 2;

type PlaybackState = Omit<
  PrompterState,
  | 'isOpen'
  | 'isRehearsing'
  | 'isTakeInProgress'
  | 'speedsByScriptId'
  | 'spokenLanguagesByScriptId'
  | 'voiceAvailability'
  | 'voiceFallbackReason'
>;

/** Moves the reading position through the lines. It alone writes the position and the timeline. */
export class Playback {
  private readonly seeks = new EventChannel();
  readonly onSeek = this.seeks.subscribe;

  private readonly lineTimer: RestartableTimer;
  private readonly leadInTimer: RestartableTimer;

  constructor(
    private readonly context: PrompterContext,
    private readonly prompterWriter: StoreWriter<PlaybackState>,
  ) {
    this.lineTimer = new RestartableTimer(context.platform.clock);
    this.leadInTimer = new RestartableTimer(context.platform.clock);
  }

  /** The same script keeps playing; another one starts paused. */
  setContent(script: PrompterScript | null, layout: LineLayout, characterOffset: number): void {
    const isSameScript = script?.id === this.getState().script?.id;
    if (!isSameScript) this.pause();
    const isOffsetSpoken = isSameScript && this.getState().isOffsetSpoken;
    this.publishState({ script, layout, characterOffset, isOffsetSpoken }, isSameScript ? this.getLineFraction() : 0);
  }

  play(): void {
    this.countDownLeadIn(0);
  }

  playAfterLeadIn(): void {
    this.countDownLeadIn(LEAD_IN_SEC);
  }

  pause(): void {
    this.leadInTimer.cancel();
    this.updateState({ isPlaying: false, leadInRemainingSec: 0 });
  }

  seekToOffset(characterOffset: number): void {
    this.publishState({ characterOffset, isOffsetSpoken: false }, 0);
    this.seeks.emit();
  }

  moveToSpokenOffset(characterOffset: number): void {
    if (characterOffset !== this.getState().characterOffset)
      this.publishState({ characterOffset, isOffsetSpoken: true }, 0);
  }

  seekToLine(lineIndex: number): void {
    this.seekToOffset(getLineOffset(this.getState().layout, Math.max(0, lineIndex)));
  }

  rewindIfAtEnd(): void {
    if (isAtScriptEnd(this.getState())) this.seekToOffset(0);
  }

  setDragging(isDragging: boolean): void {
    if (isDragging !== this.getState().isDragging) this.updateState({ isDragging });
  }

  setWaitingForSpeech(isWaitingForSpeech: boolean): void {
    if (isWaitingForSpeech !== this.getState().isWaitingForSpeech) this.updateState({ isWaitingForSpeech });
  }

  setVoiceStatus(voiceStatus: VoiceStatus | null): void {
    if (voiceStatus !== this.getState().voiceStatus) this.updateState({ voiceStatus });
  }

  applySpeedChange(): void {
    this.updateState({});
  }

  private countDownLeadIn(leadInRemainingSec: number): void {
    this.leadInTimer.cancel();
    if (leadInRemainingSec > 0) {
      const countDown = (): void => this.countDownLeadIn(leadInRemainingSec - 1);
      this.leadInTimer.restart(1000, countDown);
    }
    this.updateState({ isPlaying: true, leadInRemainingSec });
  }

  private getState(): PrompterState {
    return this.context.stores.prompter.getState();
  }

  /** The elapsed part of the current line's duration. It exceeds 1 when the line timer is late. */
  private getLineFraction(): number {
    const { timeline, lineIndex } = this.getState();
    return Math.max(0, getLinePosition(timeline, this.context.platform.clock.getMonotonicMs()) - lineIndex);
  }

  private updateState(changes: Partial<PlaybackState>): void {
    this.publishState(changes, this.getLineFraction());
  }

  /** Applies `changes` and starts a new timeline, `lineFraction` into the line at the character offset. */
  private publishState(changes: Partial<PlaybackState>, lineFraction: number): void {
    const { platform, stores } = this.context;
    const state = { ...this.getState(), ...changes };
    const lineCount = state.layout.lines.length;
    const lineIndex = findLineIndexAtOffset(state.layout, state.characterOffset);
    const isPlaying = state.isPlaying && lineIndex < lineCount;
    // A script of only emoji or punctuation has no words; each of its lines counts as one.
    const wordsPerLine = state.script?.wordCount ? state.script.wordCount / lineCount : 1;
    const speedWpm = getScriptSpeedWpm(state, state.script?.id, stores.prefs.getState().prompter.speedWpm);
    const isHeld = state.leadInRemainingSec > 0 || state.isDragging || state.isWaitingForSpeech;
    const timeline: Timeline = {
      linePosition: Math.min(lineCount, lineIndex + lineFraction),
      originMs: platform.clock.getMonotonicMs(),
      lineCount,
      lineDurationMs: getReadingTimeMs(wordsPerLine, speedWpm),
      isAdvancing: isPlaying && !isHeld && state.voiceStatus === null,
    };
    this.prompterWriter.setState({ ...changes, isPlaying, lineIndex, timeline });
    this.scheduleNextLine();
  }

  /** Each delay is measured from the timeline's origin, so late timers do not add up. */
  private scheduleNextLine(): void {
    this.lineTimer.cancel();
    const { timeline } = this.getState();
    if (!timeline.isAdvancing) return;
    const delayMs = Math.max(0, 1 - this.getLineFraction()) * timeline.lineDurationMs;
    this.lineTimer.restart(delayMs, () => this.advanceLine());
  }

  private advanceLine(): void {
    const { layout, lineIndex: previousLineIndex } = this.getState();
    const lineIndex = previousLineIndex + 1;
    if (lineIndex === layout.lines.length) {
      this.seekToLine(lineIndex);
      return;
    }
    this.prompterWriter.setState({
      lineIndex,
      characterOffset: getLineOffset(layout, lineIndex),
      isOffsetSpoken: false,
    });
    this.scheduleNextLine();
  }
}
