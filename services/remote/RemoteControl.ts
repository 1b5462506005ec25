import type { Unsubscribe } from '@/services/events/EventChannel';
import type { RecordingFlowState } from '@/services/monitor/recordingFlowStore';
import { MEDIA_KEY_CODES } from '@/services/platform/HardwareKeys';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { PrefsState } from '@/services/preferences/prefsStore';
import { isPrompterActive, type PrompterState } from '@/services/prompter/prompterStore';
import { findKeyAction } from '@/services/remote/keyBindings';
import type { RemoteAction, RemoteTargets } from '@/services/remote/remoteActions';
import { isReplaying, type ReplayState } from '@/services/replay/replayStore';
import { DOUBLE_TAP_MS } from '@/services/time/doubleTap';

/** One button of a shutter remote can send both Enter and AudioVolumeUp. */
const SAME_PRESS_MS = 100;

interface Press {
  action: RemoteAction;
  keyCode: string;
  atMs: number;
}

function isSamePress(first: Press, second: Press): boolean {
  if (first.action !== second.action) return false;
  const intervalMs = second.atMs - first.atMs;
  // A double press would undo a `monitor` action, whereas a `script` action is repeated on purpose.
  if (second.action.group === 'monitor') return intervalMs < DOUBLE_TAP_MS;
  return first.keyCode !== second.keyCode && intervalMs < SAME_PRESS_MS;
}

/** Turns the keys of a remote or keyboard into the actions of `REMOTE_ACTIONS`. */
export class RemoteControl {
  private lastPress: Press | null = null;

  constructor(
    private readonly context: ServiceContext<{
      prefs: PrefsState;
      prompter: PrompterState;
      recordingFlow: RecordingFlowState;
      replay: ReplayState;
    }>,
    private readonly targets: RemoteTargets,
  ) {}

  /** Call this only for a focused screen: a captured key does not reach a text field. */
  captureKeys(isDialogOpen: () => boolean = () => false): Unsubscribe {
    const usedMediaKeys = MEDIA_KEY_CODES.filter((keyCode) => {
      const action = this.findAction(keyCode);
      return action !== undefined && this.isOnCurrentScreen(action);
    });
    return this.context.platform.hardwareKeys.onKeyPress(
      (keyCode) => this.handleKey(keyCode, isDialogOpen()),
      usedMediaKeys,
    );
  }

  private handleKey(keyCode: string, isDialogOpen: boolean): void {
    this.targets.monitor.reportActivity();
    const action = this.findAction(keyCode);
    if (action === undefined || !this.isOnCurrentScreen(action)) return;

    const press = { action, keyCode, atMs: this.context.platform.clock.getMonotonicMs() };
    if (this.lastPress !== null && isSamePress(this.lastPress, press)) return;
    this.lastPress = press;
    if (isDialogOpen) this.answerCapacityDialog(action);
    else this.runAction(action);
  }

  /** The only dialog that a key opens, and so the only one that keys answer. */
  private answerCapacityDialog(action: RemoteAction): void {
    if (this.context.stores.recordingFlow.getState().capacityShortfall === null) return;
    if (action.id === 'toggleRecording') action.run(this.targets);
    else if (action.group === 'script') this.targets.monitor.dismissShortfall();
  }

  private runAction(action: RemoteAction): void {
    const { prompter, replay } = this.context.stores;
    if (action.group === 'monitor') {
      action.run(this.targets);
    } else if (isReplaying(replay.getState())) {
      if ('runInReplay' in action) action.runInReplay(this.targets);
    } else if (isPrompterActive(prompter.getState())) {
      action.run(this.targets);
    }
  }

  private findAction(keyCode: string): RemoteAction | undefined {
    return findKeyAction(keyCode, this.context.stores.prefs.getState().remote.learnedKeys);
  }

  private isOnCurrentScreen(action: RemoteAction): boolean {
    return action.group === 'script' || !this.context.stores.prompter.getState().isRehearsing;
  }
}
