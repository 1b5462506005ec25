import type { Unsubscribe } from '@/services/events/EventChannel';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { Preferences } from '@/services/preferences/Preferences';
import { FONT_PT_RANGE, SPEED_WPM_RANGE, stepValue, type PrompterPrefs } from '@/services/preferences/prompterPrefs';
import { getKeyAction, type KeyAction } from '@/services/prompter/keyBindings';
import { findNearestLineIndex } from '@/services/prompter/lineLayout';
import { Playback } from '@/services/prompter/Playback';
import type { PrompterState } from '@/services/prompter/prompterStore';
import { ScriptedRecording, type RecordingCommands } from '@/services/prompter/ScriptedRecording';
import { ScriptLoader } from '@/services/prompter/ScriptLoader';
import { VoicePacer } from '@/services/prompter/VoicePacer';

const KEEP_AWAKE_TAG = 'prompter';

/** The teleprompter, on the monitor and in Rehearse, and recording with a script. */
export class PrompterController {
  private readonly playback: Playback;
  private readonly scriptLoader: ScriptLoader;
  private readonly voicePacer: VoicePacer;
  private readonly recording: ScriptedRecording;
  private isActive = false;

  private readonly keyHandlers: Record<KeyAction, () => void> = {
    togglePlayback: () => this.togglePlayback(),
    previousLine: () => this.stepLine(-1),
    nextLine: () => this.stepLine(1),
    slower: () => this.stepSpeed(-1),
    faster: () => this.stepSpeed(1),
    restart: () => this.restartScript(),
    toggleRecording: () => this.recording.toggleRecording(),
    retake: () => this.retakeRecording(),
  };

  constructor(
    private readonly context: ServiceContext,
    private readonly preferences: Preferences,
    recordingCommands: RecordingCommands,
  ) {
    this.playback = new Playback(context);
    this.scriptLoader = new ScriptLoader(context, this.playback);
    this.voicePacer = new VoicePacer(context, this.playback);
    this.recording = new ScriptedRecording(context, this.playback, recordingCommands);

    context.stores.session.subscribe(({ sessionId, endReason }, previous) => {
      // After a lost link the camera may still be recording, so the reader keeps the script.
      if (endReason !== previous.endReason && endReason !== null && endReason !== 'linkLost') this.playback.pause();
      if (sessionId === null && previous.sessionId !== null) this.closePrompter();
    });
    context.platform.appLifecycle.onForegroundChange((isForeground) => {
      if (!isForeground) this.playback.pause();
    });
  }

  openPrompter(): void {
    this.setVisibility({ isOpen: true });
  }

  closePrompter(): void {
    this.setVisibility({ isOpen: false });
  }

  startRehearsal(scriptId: string): void {
    this.selectScript(scriptId);
    this.setVisibility({ isRehearsing: true });
    this.restartScript();
  }

  /** Rewinds, so that a recording does not begin where the rehearsal stopped. */
  endRehearsal(): void {
    this.setVisibility({ isRehearsing: false });
    this.restartScript();
  }

  selectScript(scriptId: string): void {
    this.changePrefs({ lastScriptId: scriptId });
  }

  setColumnWidth(columnWidthDp: number): void {
    this.scriptLoader.setColumnWidth(columnWidthDp);
  }

  togglePlayback(): void {
    if (this.getState().isPlaying) {
      this.playback.pause();
      return;
    }
    this.playback.rewindIfAtEnd();
    this.playback.play();
  }

  restartScript(): void {
    this.playback.seekToOffset(0);
  }

  stepLine(stepCount: number): void {
    this.playback.seekToLine(this.getState().lineIndex + stepCount);
  }

  seekToLine(lineIndex: number): void {
    if (lineIndex !== this.getState().lineIndex) this.playback.seekToLine(lineIndex);
  }

  /** Holds the script, with the line nearest to `scrollTopDp` as the reading line, until `endDrag`. */
  dragScript(scrollTopDp: number): void {
    this.playback.setDragging(true);
    this.seekToLine(findNearestLineIndex(this.getState().layout, scrollTopDp));
  }

  endDrag(): void {
    this.playback.setDragging(false);
  }

  stepSpeed(stepCount: number): void {
    this.changePrefs({ speedWpm: stepValue(this.getPrefs().speedWpm, stepCount, SPEED_WPM_RANGE) });
  }

  stepFontSize(stepCount: number): void {
    this.changePrefs({ fontPt: stepValue(this.getPrefs().fontPt, stepCount, FONT_PT_RANGE) });
  }

  /** Most glass needs the horizontal flip, so `mirrored` follows the mode unless the vertical flip was chosen. */
  setBeamSplitter(usesBeamSplitter: boolean): void {
    const { mirrored, isFlippedVertically } = this.getPrefs();
    this.changePrefs({ usesBeamSplitter, mirrored: isFlippedVertically ? mirrored : usesBeamSplitter });
  }

  changePrefs(changes: Partial<PrompterPrefs>): void {
    void this.preferences.updateSection('prompter', changes);
  }

  /** Records, unless the script outlasts the camera: then it sets `capacityShortfall` for the user to decide. */
  requestRecording(): void {
    this.recording.requestRecording();
  }

  recordDespiteShortfall(): void {
    this.recording.startRecording();
  }

  dismissShortfall(): void {
    this.recording.dismissShortfall();
  }

  retakeRecording(): void {
    this.recording.retakeRecording();
  }

  /** Call this only for a focused screen: a captured key does not reach a text field. */
  captureKeys(): Unsubscribe {
    return this.context.platform.hardwareKeys.onKeyPress((keyCode) => {
      const action = getKeyAction(keyCode);
      if (action === null) return;
      if (this.isActive || action === 'toggleRecording' || action === 'retake') this.keyHandlers[action]();
    });
  }

  private getState(): PrompterState {
    return this.context.stores.prompter.getState();
  }

  private getPrefs(): PrompterPrefs {
    return this.context.stores.prefs.getState().prompter;
  }

  private setVisibility(changes: Partial<Pick<PrompterState, 'isOpen' | 'isRehearsing'>>): void {
    const { platform, stores } = this.context;
    stores.prompter.setState(changes);
    this.playback.pause();
    const isActive = this.getState().isOpen || this.getState().isRehearsing;
    if (isActive === this.isActive) return;

    this.isActive = isActive;
    if (isActive) {
      this.scriptLoader.start();
      this.voicePacer.start();
    } else {
      this.scriptLoader.stop();
      this.voicePacer.stop();
    }
    platform.display
      .setKeepAwake(KEEP_AWAKE_TAG, isActive)
      .catch((error: unknown) => platform.logError('display.setKeepAwake', error));
  }
}
