import type { Unsubscribe } from '@/services/events/EventChannel';
import type { RecognitionEndReason } from '@/services/platform/SpeechRecognizer';
import { findLineIndexAtOffset } from '@/services/prompter/lineLayout';
import { LEAD_IN_SEC, type Playback } from '@/services/prompter/Playback';
import type { PrompterContext } from '@/services/prompter/PrompterContext';
import type { PrompterScript } from '@/services/prompter/prompterScript';
import type { PrompterState } from '@/services/prompter/prompterStore';
import { ContinuousRecognition } from '@/services/speech/ContinuousRecognition';
import type { SentenceReading } from '@/services/speech/sentenceReadings';
import { SpeechAligner } from '@/services/speech/SpeechAligner';
import type { SpokenScript } from '@/services/speech/SpokenScript';
import type { Transcript } from '@/services/speech/TranscriptTracker';
import { RestartableTimer } from '@/services/time/RestartableTimer';

const NOT_HEARING_DELAY_MS = 3000;
/** About one word, which either confirms a jump or takes it back before the text has moved. */
const JUMP_DELAY_MS = 400;

/** What was read, in `Clock` time, while the script followed the voice without a break. */
export interface ListeningSpan {
  script: PrompterScript;
  readings: SentenceReading[];
}

interface ListeningOptions {
  script: PrompterScript;
  spokenScript: SpokenScript;
  locale: string;
  onFailure(reason: RecognitionEndReason): void;
}

/** Moves the playback to the words that are heard, from construction until `stop`. */
export class ListeningSession {
  private readonly aligner: SpeechAligner;
  private readonly recognition: ContinuousRecognition;
  private readonly hearingTimer: RestartableTimer;
  private readonly jumpTimer: RestartableTimer;
  private readonly unsubscribe: Unsubscribe;
  private reachedOffset = 0;

  constructor(
    private readonly context: PrompterContext,
    private readonly playback: Playback,
    readonly options: ListeningOptions,
  ) {
    const { clock, speechRecognizer } = context.platform;
    this.hearingTimer = new RestartableTimer(clock);
    this.jumpTimer = new RestartableTimer(clock);
    this.aligner = new SpeechAligner(options.spokenScript);
    this.unsubscribe = playback.onSeek(() => this.followPlayback());
    this.followPlayback();
    this.expectResult(this.getState().leadInRemainingSec * 1000);
    this.recognition = new ContinuousRecognition(speechRecognizer, clock, options.locale, {
      onSessionStart: () => this.aligner.endUtterance(),
      onTranscript: (transcript) => this.handleTranscript(transcript),
      onFailure: options.onFailure,
    });
  }

  stop(): void {
    this.recognition.stop();
    this.unsubscribe();
    this.hearingTimer.cancel();
    this.jumpTimer.cancel();
  }

  getSpan(): ListeningSpan {
    return { script: this.options.script, readings: this.aligner.getReadings() };
  }

  private getState(): PrompterState {
    return this.context.stores.prompter.getState();
  }

  private followPlayback(): void {
    this.jumpTimer.cancel();
    this.aligner.seekToOffset(this.getState().characterOffset);
  }

  private expectResult(afterMs: number): void {
    this.hearingTimer.restart(afterMs + NOT_HEARING_DELAY_MS, () => this.playback.setVoiceStatus('notHearing'));
  }

  private handleTranscript(transcript: Transcript): void {
    const offset = this.aligner.alignTranscript(transcript);
    this.expectResult(0);
    this.playback.setVoiceStatus(this.aligner.isOffScript ? 'offScript' : 'listening');

    const { isDragging, leadInRemainingSec, layout, lineIndex } = this.getState();
    // In the first second after Say again, results still hold the end of the abandoned sentence.
    if (isDragging || leadInRemainingSec === LEAD_IN_SEC) {
      this.followPlayback();
      return;
    }

    this.reachedOffset = this.aligner.isFinished ? this.options.script.text.length : offset;
    const lineChange = findLineIndexAtOffset(layout, this.reachedOffset) - lineIndex;
    if (lineChange === 0 || lineChange === 1) this.showReachedOffset();
    else if (!this.jumpTimer.isPending) this.jumpTimer.restart(JUMP_DELAY_MS, () => this.showReachedOffset());
  }

  private showReachedOffset(): void {
    this.jumpTimer.cancel();
    this.playback.moveToSpokenOffset(this.reachedOffset);
  }
}
