export type KeyAction =
  'togglePlayback' | 'previousLine' | 'nextLine' | 'slower' | 'faster' | 'restart' | 'toggleRecording' | 'retake';

/**
 * W3C key codes. A presentation remote sends PageUp and PageDown, F5 and Escape in turn from its start button, and
 * Period or KeyB from its blank-screen button. A shutter remote sends Enter.
 */
const KEY_BINDINGS: [action: KeyAction, keyCodes: string[]][] = [
  ['togglePlayback', ['Space', 'F5', 'Escape']],
  ['previousLine', ['ArrowUp', 'PageUp']],
  ['nextLine', ['ArrowDown', 'PageDown']],
  ['slower', ['ArrowLeft', 'Minus']],
  ['faster', ['ArrowRight', 'Equal']],
  ['restart', ['Home']],
  ['toggleRecording', ['KeyR', 'Enter', 'Period', 'KeyB']],
  ['retake', ['KeyT', 'Backspace']],
];

export function getKeyAction(keyCode: string): KeyAction | null {
  return KEY_BINDINGS.find(([, keyCodes]) => keyCodes.includes(keyCode))?.[0] ?? null;
}
