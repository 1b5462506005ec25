import type { LanguageCode } from '@/services/i18n/languages';
import type { Preferences } from '@/services/preferences/Preferences';
import {
  FONT_PT_RANGE,
  isMirroredInBeamSplitter,
  SPEED_WPM_RANGE,
  stepValue,
  type Pacing,
  type PrompterPrefs,
} from '@/services/preferences/prompterPrefs';
import { findNearestLineIndex } from '@/services/prompter/lineLayout';
import { Playback } from '@/services/prompter/Playback';
import type { PrompterContext } from '@/services/prompter/PrompterContext';
import {
  getScriptSpeedWpm,
  isAtScriptEnd,
  isPrompterActive,
  type PrompterState,
  type PrompterStore,
} from '@/services/prompter/prompterStore';
import { ScriptBookmarks } from '@/services/prompter/ScriptBookmarks';
import { ScriptedTake } from '@/services/prompter/ScriptedTake';
import { ScriptLoader } from '@/services/prompter/ScriptLoader';
import { ScriptNavigator } from '@/services/prompter/ScriptNavigator';
import { VoiceFollower } from '@/services/prompter/VoiceFollower';
import { VoicePacer } from '@/services/prompter/VoicePacer';
import { VoiceSetup } from '@/services/prompter/VoiceSetup';
import { findNextScript } from '@/services/scripts/scriptsStore';
import { DOUBLE_TAP_MS } from '@/services/time/doubleTap';

const KEEP_AWAKE_TAG = 'prompter';

/** The teleprompter, on the monitor and in Rehearse. */
export class PrompterController {
  readonly bookmarks: ScriptBookmarks;
  readonly scriptedTake: ScriptedTake;
  readonly voiceSetup: VoiceSetup;
  readonly voiceFollower: VoiceFollower;
  private readonly playback: Playback;
  private readonly navigator: ScriptNavigator;
  private readonly scriptLoader: ScriptLoader;
  private readonly voicePacer: VoicePacer;
  private isActive = false;
  /** Of the call to `continueWithScript` that loaded the current script. */
  private continuation: { atMs: number; previousScriptId?: string } | null = null;
  /** Of a call to `filmRemainder` that waits for a session. */
  private pendingScriptId: string | null = null;

  constructor(
    private readonly context: PrompterContext,
    private readonly store: PrompterStore,
    private readonly preferences: Preferences,
  ) {
    this.playback = new Playback(context, store);
    this.bookmarks = new ScriptBookmarks(context, store);
    this.navigator = new ScriptNavigator(context, this.playback);
    this.scriptLoader = new ScriptLoader(context, this.playback, this.bookmarks);
    this.voicePacer = new VoicePacer(context, this.playback);
    this.voiceSetup = new VoiceSetup(context, store);
    this.voiceFollower = new VoiceFollower(context, store, this.playback, this.voiceSetup);
    this.scriptedTake = new ScriptedTake(context, store, this.playback, this.bookmarks);

    context.stores.connection.subscribe(({ role, sessionId, endReason }, previous) => {
      // After a lost link the camera may still be recording, so the reader keeps the script.
      if (endReason !== previous.endReason && endReason !== null && endReason !== 'linkLost') this.playback.pause();
      if (sessionId === null && previous.sessionId !== null) {
        this.closePrompter();
        this.setUnfilmedOnly(false);
      }
      if (sessionId !== null && role === 'monitor' && this.pendingScriptId !== null)
        this.filmRemainder(this.pendingScriptId);
    });
    context.platform.appLifecycle.onForegroundChange((isForeground) => {
      if (!isForeground) this.playback.pause();
    });
  }

  /** Call it after the library has loaded. */
  load(): Promise<void> {
    return this.bookmarks.load();
  }

  openPrompter(): void {
    this.setVisibility({ isOpen: true });
  }

  closePrompter(): void {
    this.setVisibility({ isOpen: false });
  }

  startRehearsal(scriptId: string): void {
    this.selectScript(scriptId);
    this.setEditing(false);
    this.setVisibility({ isRehearsing: true });
    this.playback.rewindIfAtEnd();
  }

  /** Returns to the stored position, so that a recording does not begin where the rehearsal stopped. */
  endRehearsal(): void {
    this.playback.seekToOffset(this.bookmarks.findStoredOffset(this.getState().script, 'readingPosition'));
    this.setVisibility({ isRehearsing: false });
    if (!this.getState().isOpen) this.setUnfilmedOnly(false);
  }

  selectScript(scriptId: string): void {
    this.continuation = null;
    this.changePrefs({ lastScriptId: scriptId });
  }

  /** Loads the script that follows a finished one. A take that is running continues with it. */
  continueWithScript(scriptId: string): void {
    const previousScriptId = this.getState().script?.id;
    this.selectScript(scriptId);
    this.continuation = { atMs: this.context.platform.clock.getMonotonicMs(), previousScriptId };
    this.playback.rewindIfAtEnd();
    this.scriptedTake.continueTake();
  }

  /** Opens the teleprompter on the sentences of `scriptId` that are not filmed, now or when a session begins. */
  filmRemainder(scriptId: string): void {
    const hasSession = this.context.stores.connection.getState().sessionId !== null;
    this.pendingScriptId = hasSession ? null : scriptId;
    if (!hasSession) return;
    this.selectScript(scriptId);
    this.openPrompter();
    this.setUnfilmedOnly(true);
  }

  cancelPendingScript(): void {
    this.pendingScriptId = null;
  }

  setUnfilmedOnly(isEnabled: boolean): void {
    this.scriptLoader.setUnfilmedOnly(isEnabled);
    if (isEnabled) this.restartScript();
  }

  setEditing(isEditing: boolean): void {
    this.scriptLoader.setEditing(isEditing);
  }

  setColumnWidth(columnWidthDp: number): void {
    this.scriptLoader.setColumnWidth(columnWidthDp);
  }

  togglePlayback(): void {
    const nowMs = this.context.platform.clock.getMonotonicMs();
    // The next script's text replaces the end card's button, and so receives the second tap of a double tap.
    if (this.continuation !== null && nowMs - this.continuation.atMs < DOUBLE_TAP_MS) return;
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

  sayAgain(): void {
    this.navigator.sayAgain();
  }

  /** A step forward from the end of a script loads the next one, and a step back from that one's start returns. */
  stepSection(direction: 1 | -1): void {
    const state = this.getState();
    const nextScript = findNextScript(this.context.stores.scripts.getState(), state.script?.id);
    const previousScriptId = this.continuation?.previousScriptId;
    if (direction === 1 && isAtScriptEnd(state) && nextScript) this.continueWithScript(nextScript.id);
    else if (direction === -1 && state.lineIndex === 0 && previousScriptId) this.selectScript(previousScriptId);
    else this.navigator.stepSection(direction);
  }

  seekToSection(sectionIndex: number): void {
    this.navigator.seekToSection(sectionIndex);
  }

  seekToSentence(sentenceIndex: number): void {
    this.playback.seekToOffset(this.getState().script?.parsed.sentences[sentenceIndex].start ?? 0);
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
    const state = this.getState();
    const speedWpm = getScriptSpeedWpm(state, state.script?.id, this.getPrefs().speedWpm);
    this.changePrefs({ speedWpm: stepValue(speedWpm, stepCount, SPEED_WPM_RANGE) });
  }

  stepFontSize(stepCount: number): void {
    this.changePrefs({ fontPt: stepValue(this.getPrefs().fontPt, stepCount, FONT_PT_RANGE) });
  }

  choosePacing(pacing: Pacing): void {
    if (pacing === 'followVoice') this.voiceSetup.requestPermission();
    this.changePrefs({ pacing });
  }

  setSpokenLanguage(languageCode: LanguageCode): void {
    const { script } = this.getState();
    if (script !== null) this.bookmarks.setSpokenLanguage(script.id, languageCode);
  }

  copyScriptSettings(sourceScriptId: string, targetScriptId: string): void {
    this.bookmarks.copySettings(sourceScriptId, targetScriptId);
  }

  /** The mode returns to the flips that it had last, and leaves none behind. */
  setBeamSplitter(usesBeamSplitter: boolean): void {
    const prefs = this.getPrefs();
    if (usesBeamSplitter === prefs.usesBeamSplitter) return;
    if (usesBeamSplitter) this.changePrefs({ usesBeamSplitter, mirrored: isMirroredInBeamSplitter(prefs) });
    else this.changePrefs({ usesBeamSplitter, mirrored: false, wasMirroredInBeamSplitter: prefs.mirrored });
  }

  /** Glass reverses one axis, so the vertical flip replaces the horizontal one. Together they turn the text by 180°. */
  toggleVerticalFlip(): void {
    const { mirrored, isFlippedVertically } = this.getPrefs();
    this.changePrefs({ mirrored: !mirrored, isFlippedVertically: !isFlippedVertically });
  }

  /** A speed applies to the script that is shown, and to scripts that have never been shown. */
  changePrefs(changes: Partial<PrompterPrefs>): void {
    void this.preferences.updateSection('prompter', changes);
    const { script } = this.getState();
    if (changes.speedWpm === undefined || script === null || !this.isActive) return;
    this.bookmarks.setSpeed(script.id, changes.speedWpm);
    this.playback.applySpeedChange();
  }

  private getState(): PrompterState {
    return this.context.stores.prompter.getState();
  }

  private getPrefs(): PrompterPrefs {
    return this.context.stores.prefs.getState().prompter;
  }

  private setVisibility(changes: Partial<Pick<PrompterState, 'isOpen' | 'isRehearsing'>>): void {
    const { platform } = this.context;
    this.store.setState(changes);
    this.playback.pause();
    const isActive = isPrompterActive(this.getState());
    if (isActive === this.isActive) return;

    this.isActive = isActive;
    if (isActive) {
      this.scriptLoader.start();
      this.voicePacer.start();
      this.voiceSetup.start();
      this.voiceFollower.start();
    } else {
      this.scriptLoader.stop();
      this.voicePacer.stop();
      this.voiceSetup.stop();
      this.voiceFollower.stop();
      void this.bookmarks.saveChanges();
    }
    platform.display
      .setKeepAwake(KEEP_AWAKE_TAG, isActive)
      .catch((error: unknown) => platform.logError('display.setKeepAwake', error));
  }
}
