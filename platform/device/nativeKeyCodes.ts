/** The keys that expo-key-event reports by their platform number, with their W3C codes. */
export const ANDROID_KEY_CODES: Record<string, string> = {
  23: 'Enter', // The center of a directional pad.
  24: 'AudioVolumeUp',
  25: 'AudioVolumeDown',
  164: 'AudioVolumeMute',
  // The headset button, Play/Pause, and the separate Play and Pause that some remotes send in turn from one button.
  79: 'MediaPlayPause',
  85: 'MediaPlayPause',
  126: 'MediaPlayPause',
  127: 'MediaPlayPause',
  86: 'MediaStop',
  87: 'MediaTrackNext',
  88: 'MediaTrackPrevious',
  89: 'MediaRewind',
  90: 'MediaFastForward',
  ...numberKeypadKeys(144, '0 1 2 3 4 5 6 7 8 9 Divide Multiply Subtract Add Decimal Comma Enter Equal'),
};

/** iOS reports USB HID usage numbers. */
export const IOS_KEY_CODES = numberKeypadKeys(84, 'Divide Multiply Subtract Add Enter 1 2 3 4 5 6 7 8 9 0 Decimal');

/** Back, and Tab, with which a keyboard user reaches the screen's controls. */
export const ANDROID_NAVIGATION_KEY_NUMBERS = [4, 61];

function numberKeypadKeys(firstNumber: number, names: string): Record<string, string> {
  return Object.fromEntries(names.split(' ').map((name, index) => [firstNumber + index, `Numpad${name}`]));
}
