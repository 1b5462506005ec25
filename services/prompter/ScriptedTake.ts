import type { Playback } from '@/services/prompter/Playback';
import type { PrompterContext } from '@/services/prompter/PrompterContext';
import {
  getRemainingSec,
  getSentenceStart,
  isAtScriptEnd,
  type PrompterState,
} from '@/services/prompter/prompterStore';
import type { ScriptBookmarks } from '@/services/prompter/ScriptBookmarks';
import { getTakeKey, isRecordingRunning, isTakeUnderway, type CameraState } from '@/services/session/cameraStore';
import type { StoreWriter } from '@/services/state/storeAccess';
import { watchSelection } from '@/services/state/watchSelection';
import { RestartableTimer } from '@/services/time/RestartableTimer';

/** The camera reports `idle` for a moment between the two recordings of a retake. */
const TAKE_END_DELAY_MS = 500;

function getRunningTakeKey(camera: CameraState): string | null {
  return isRecordingRunning(camera) ? getTakeKey(camera) : null;
}

/** The script's side of a recording: where a take starts, and playing and pausing with the camera. */
export class ScriptedTake {
  private readonly takeEndTimer: RestartableTimer;

  constructor(
    private readonly context: PrompterContext,
    private readonly prompterWriter: StoreWriter<PrompterState, 'isTakeInProgress'>,
    private readonly playback: Playback,
    private readonly bookmarks: ScriptBookmarks,
  ) {
    const { camera } = context.stores;
    this.takeEndTimer = new RestartableTimer(context.platform.clock);
    watchSelection(camera, isTakeUnderway, (isUnderway) => this.updateTakeProgress(isUnderway));
    watchSelection(camera, getRunningTakeKey, (takeKey) => {
      if (takeKey !== null) this.handleTakeStart();
      else if (this.isFollowingRecording()) playback.pause();
    });
  }

  /** Moves to the position at which the next take starts. */
  prepareTake(): void {
    if (!this.context.stores.prompter.getState().isOpen) return;
    this.playback.rewindIfAtEnd();
    this.seekToSentenceStart();
  }

  /** The time that the rest of the script takes to read, or null while the teleprompter is closed. */
  getRequiredSec(): number | null {
    const prompter = this.context.stores.prompter.getState();
    return prompter.isOpen ? getRemainingSec(prompter) : null;
  }

  rewindToTakeStart(): void {
    const { script } = this.context.stores.prompter.getState();
    this.playback.pause();
    this.playback.seekToOffset(this.bookmarks.findStoredOffset(script, 'takeStart'));
  }

  /** Makes a script that was loaded during a take a part of it. */
  continueTake(): void {
    if (isRecordingRunning(this.context.stores.camera.getState())) this.handleTakeStart();
  }

  private updateTakeProgress(isTakeInProgress: boolean): void {
    const publishProgress = (): void => this.prompterWriter.setState({ isTakeInProgress });
    this.takeEndTimer.cancel();
    if (isTakeInProgress) publishProgress();
    else this.takeEndTimer.restart(TAKE_END_DELAY_MS, publishProgress);
  }

  private handleTakeStart(): void {
    // The script can move during the timer.
    this.seekToSentenceStart();
    this.bookmarks.storeCurrentPosition('takeStart');
    if (this.isFollowingRecording()) this.playback.playAfterLeadIn();
  }

  private seekToSentenceStart(): void {
    const state = this.context.stores.prompter.getState();
    if (state.isOpen && !isAtScriptEnd(state)) this.playback.seekToOffset(getSentenceStart(state, 0));
  }

  private isFollowingRecording(): boolean {
    const { prompter, prefs } = this.context.stores;
    return prompter.getState().isOpen && prefs.getState().prompter.followsRecording;
  }
}
