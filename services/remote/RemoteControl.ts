import type { Unsubscribe } from '@/services/events/EventChannel';
import type { RecordingFlowState } from '@/services/monitor/recordingFlowStore';
import { MEDIA_KEY_CODES } from '@/services/platform/HardwareKeys';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { PrefsState } from '@/services/preferences/prefsStore';
import { isPrompterActive, type PrompterState } from '@/services/prompter/prompterStore';
import { findKeyAction } from '@/services/remote/keyBindings';
import type { RemoteAction, RemoteTargets } from '@/services/remote/remoteActions';
import { isReplaying, type ReplayState } from '@/services/replay/replayStore';

/** One button of a shutter remote can send both Enter and AudioVolumeUp. */
const SAME_PRESS_MS = 100;

interface Press {
  action: RemoteAction;
  keyCode: string;
  atMs: number;
}

function isSamePress(first: Press, second: Press): boolean {
  return first.action === second.action && first.keyCode !== second.keyCode && second.atMs - first.atMs < SAME_PRESS_MS;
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
    if (!action || !this.isAvailable(action, isDialogOpen)) return;

    const press = { action, keyCode, atMs: this.context.platform.clock.getMonotonicMs() };
    if (this.lastPress !== null && isSamePress(this.lastPress, press)) return;
    this.lastPress = press;
    if (action.group === 'monitor' || !isReplaying(this.context.stores.replay.getState())) action.run(this.targets);
    else if ('runInReplay' in action) action.runInReplay(this.targets);
  }

  private findAction(keyCode: string): RemoteAction | undefined {
    return findKeyAction(keyCode, this.context.stores.prefs.getState().remote.learnedKeys);
  }

  private isOnCurrentScreen(action: RemoteAction): boolean {
    return action.group === 'script' || !this.context.stores.prompter.getState().isRehearsing;
  }

  private isAvailable(action: RemoteAction, isDialogOpen: boolean): boolean {
    const { prompter, recordingFlow, replay } = this.context.stores;
    // The record key opens the capacity dialog, so it must be able to answer it from across the room.
    if (isDialogOpen) return action.id === 'toggleRecording' && recordingFlow.getState().capacityShortfall !== null;
    if (isReplaying(replay.getState())) return true;
    return action.group === 'script' ? isPrompterActive(prompter.getState()) : this.isOnCurrentScreen(action);
  }
}
