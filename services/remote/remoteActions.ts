import type { MonitorController } from '@/services/monitor/MonitorController';
import type { PrompterController } from '@/services/prompter/PrompterController';

export interface RemoteTargets {
  prompter: PrompterController;
  monitor: MonitorController;
}

interface RemoteActionRow {
  /** Stored with the keys that the user taught, so it never changes. */
  id: string;
  /** A `monitor` action needs the live monitor, and a `script` action an open teleprompter. */
  group: 'monitor' | 'script';
  labelKey: string;
  icon: string;
  /** W3C key codes, each in one row only. */
  defaultKeys: readonly string[];
  run(targets: RemoteTargets): void;
  /** What the key does during a replay. Without it, a `script` key does nothing there. */
  runInReplay?(targets: RemoteTargets): void;
}

/**
 * Everything that a remote can do, in the order of "Set up a remote". A presentation remote sends PageUp and PageDown,
 * F5 and Escape in turn from its start button, and Period or KeyB from its blank-screen button. A shutter remote sends
 * AudioVolumeUp or Enter.
 */
export const REMOTE_ACTIONS = [
  {
    id: 'toggleRecording',
    group: 'monitor',
    labelKey: 'remote.actions.toggleRecording',
    icon: 'fiber-manual-record',
    defaultKeys: ['AudioVolumeUp', 'Enter', 'KeyR', 'KeyB', 'Period', 'NumpadEnter', 'ButtonStart'],
    run: ({ monitor }) => monitor.toggleRecording(),
  },
  {
    id: 'retake',
    group: 'monitor',
    labelKey: 'remote.actions.retake',
    icon: 'replay',
    defaultKeys: ['KeyT', 'Backspace', 'NumpadMultiply'],
    run: ({ monitor }) => monitor.retakeRecording(),
  },
  {
    id: 'keepTake',
    group: 'monitor',
    labelKey: 'remote.actions.keepTake',
    icon: 'star',
    defaultKeys: ['KeyK', 'ButtonY'],
    run: ({ monitor }) => monitor.keepTake(),
  },
  {
    id: 'toggleReplay',
    group: 'monitor',
    labelKey: 'remote.actions.toggleReplay',
    icon: 'slideshow',
    defaultKeys: ['KeyP'],
    run: ({ monitor }) => monitor.toggleReplay(),
  },
  {
    id: 'cleanView',
    group: 'monitor',
    labelKey: 'monitor.cleanView.enter',
    icon: 'fullscreen',
    defaultKeys: ['KeyC'],
    run: ({ monitor }) => monitor.toggleCleanView(),
  },
  {
    id: 'togglePlayback',
    group: 'script',
    labelKey: 'remote.actions.togglePlayback',
    icon: 'play-arrow',
    defaultKeys: ['Space', 'F5', 'Escape', 'Numpad5', 'Numpad0', 'MediaPlayPause', 'ButtonA'],
    run: ({ prompter }) => prompter.togglePlayback(),
    runInReplay: ({ monitor }) => monitor.toggleReplayPlayback(),
  },
  {
    id: 'sayAgain',
    group: 'script',
    labelKey: 'prompter.sayAgain',
    icon: 'fast-rewind',
    defaultKeys: ['KeyA', 'Numpad1', 'ButtonX'],
    run: ({ prompter }) => prompter.sayAgain(),
  },
  {
    id: 'previousLine',
    group: 'script',
    labelKey: 'remote.actions.previousLine',
    icon: 'keyboard-arrow-up',
    defaultKeys: ['ArrowUp', 'PageUp', 'Numpad8', 'Numpad9', 'MediaTrackPrevious'],
    run: ({ prompter }) => prompter.stepLine(-1),
    runInReplay: ({ monitor }) => monitor.stepReplay(-1),
  },
  {
    id: 'nextLine',
    group: 'script',
    labelKey: 'remote.actions.nextLine',
    icon: 'keyboard-arrow-down',
    defaultKeys: ['ArrowDown', 'PageDown', 'Numpad2', 'Numpad3', 'MediaTrackNext'],
    run: ({ prompter }) => prompter.stepLine(1),
    runInReplay: ({ monitor }) => monitor.stepReplay(1),
  },
  {
    id: 'previousSection',
    group: 'script',
    labelKey: 'remote.actions.previousSection',
    icon: 'keyboard-double-arrow-up',
    defaultKeys: ['BracketLeft'],
    run: ({ prompter }) => prompter.stepSection(-1),
  },
  {
    id: 'nextSection',
    group: 'script',
    labelKey: 'remote.actions.nextSection',
    icon: 'keyboard-double-arrow-down',
    defaultKeys: ['BracketRight'],
    run: ({ prompter }) => prompter.stepSection(1),
  },
  {
    id: 'slower',
    group: 'script',
    labelKey: 'remote.actions.slower',
    icon: 'remove',
    defaultKeys: ['ArrowLeft', 'Minus', 'Numpad4', 'NumpadSubtract', 'MediaRewind', 'ButtonL1'],
    run: ({ prompter }) => prompter.stepSpeed(-1),
  },
  {
    id: 'faster',
    group: 'script',
    labelKey: 'remote.actions.faster',
    icon: 'add',
    defaultKeys: ['ArrowRight', 'Equal', 'Numpad6', 'NumpadAdd', 'MediaFastForward', 'ButtonR1'],
    run: ({ prompter }) => prompter.stepSpeed(1),
  },
  {
    id: 'restart',
    group: 'script',
    labelKey: 'remote.actions.restart',
    icon: 'vertical-align-top',
    defaultKeys: ['Home', 'Numpad7'],
    run: ({ prompter }) => prompter.restartScript(),
  },
] as const satisfies readonly RemoteActionRow[];

export type RemoteAction = (typeof REMOTE_ACTIONS)[number];
