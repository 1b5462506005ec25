import type { Unsubscribe } from '@/services/events/EventChannel';
import type { PhonePlatform } from '@/services/protocol/deviceIdentity';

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

/** iOS passes only keyboard keys to an app. */
export function isKeyDelivered(keyCode: string, platform: PhonePlatform): boolean {
  return platform === 'android' || !(MEDIA_KEY_CODES.includes(keyCode) || keyCode.startsWith('Button'));
}

/** Bluetooth remotes and keyboards. Keys are captured only while there is a listener. */
export interface HardwareKeys {
  /**
   * Emits a W3C `KeyboardEvent.code`, such as "PageDown" or "KeyR", or a gamepad button, such as "ButtonA". Nothing else
   * reacts to a captured key, except that a media key keeps its system function unless it is in `usedMediaKeys`.
   */
  onKeyPress(listener: (keyCode: string) => void, usedMediaKeys?: readonly string[]): Unsubscribe;
}
