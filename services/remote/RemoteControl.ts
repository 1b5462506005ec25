import type { Unsubscribe } from '@/services/events/EventChannel';
import type { MonitorController } from '@/services/monitor/MonitorController';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { PrompterController } from '@/services/prompter/PrompterController';
import { isPrompterActive, type PrompterState } from '@/services/prompter/prompterStore';
import { getKeyAction, type KeyAction } from '@/services/remote/keyBindings';

/** Turns the keys of a remote or keyboard into teleprompter and recording actions. */
export class RemoteControl {
  private readonly handlers: Record<KeyAction, () => void>;

  constructor(
    private readonly context: ServiceContext<{ prompter: PrompterState }>,
    prompter: PrompterController,
    monitor: MonitorController,
  ) {
    this.handlers = {
      togglePlayback: () => prompter.togglePlayback(),
      previousLine: () => prompter.stepLine(-1),
      nextLine: () => prompter.stepLine(1),
      slower: () => prompter.stepSpeed(-1),
      faster: () => prompter.stepSpeed(1),
      restart: () => prompter.restartScript(),
      toggleRecording: () => monitor.toggleRecording(),
      retake: () => monitor.retakeRecording(),
    };
  }

  /** Call this only for a focused screen: a captured key does not reach a text field. */
  captureKeys(): Unsubscribe {
    return this.context.platform.hardwareKeys.onKeyPress((keyCode) => {
      const action = getKeyAction(keyCode);
      if (action !== null && this.isActionAvailable(action)) this.handlers[action]();
    });
  }

  private isActionAvailable(action: KeyAction): boolean {
    const prompter = this.context.stores.prompter.getState();
    const isRecordingAction = action === 'toggleRecording' || action === 'retake';
    return isRecordingAction ? !prompter.isRehearsing : isPrompterActive(prompter);
  }
}
