import type { Unsubscribe } from '@/services/events/EventChannel';

/** Only Android delivers these, and gamepad buttons, to an app. */
export const MEDIA_KEY_CODES = [
  'AudioVolumeUp',
  'AudioVolumeDown',
  'AudioVolumeMute',
  'MediaPlayPause',
  'MediaStop',
  'MediaTrackNext',
  'MediaTrackPrevious',
  'MediaRewind',
  'MediaFastForward',
];

/** Bluetooth remotes and keyboards. Keys are captured only while there is a listener. */
export interface HardwareKeys {
  /**
   * Emits a W3C `KeyboardEvent.code`, such as "PageDown" or "KeyR", or a gamepad button, such as "ButtonA". Nothing else
   * reacts to a captured key, except that a media key keeps its system function unless it is in `usedMediaKeys`.
   */
  onKeyPress(listener: (keyCode: string) => void, usedMediaKeys?: readonly string[]): Unsubscribe;
}
