import type { ParseKeys, TFunction } from 'i18next';

const NAME_KEYS: Partial<Record<string, ParseKeys>> = {
  Space: 'remote.keys.space',
  AudioVolumeUp: 'remote.keys.volumeUp',
  AudioVolumeDown: 'remote.keys.volumeDown',
  AudioVolumeMute: 'remote.keys.mute',
  MediaPlayPause: 'remote.keys.playPause',
  MediaTrackNext: 'remote.keys.nextTrack',
  MediaTrackPrevious: 'remote.keys.previousTrack',
};

/** What is printed on the key. */
const LEGENDS: Partial<Record<string, string>> = {
  ArrowUp: '↑',
  ArrowDown: '↓',
  ArrowLeft: '←',
  ArrowRight: '→',
  Escape: 'Esc',
  PageUp: 'Page Up',
  PageDown: 'Page Down',
  Period: '.',
  Comma: ',',
  Minus: '−',
  Equal: '=',
  BracketLeft: '[',
  BracketRight: ']',
  Slash: '/',
  Add: '+',
  Subtract: '−',
  Multiply: '*',
  Divide: '/',
  Decimal: '.',
  MediaRewind: '◁◁',
  MediaFastForward: '▷▷',
  MediaStop: '■',
};

export function formatKeyName(t: TFunction, keyCode: string): string {
  const nameKey = NAME_KEYS[keyCode];
  if (nameKey) return t(nameKey);
  const suffix = keyCode.replace(/^(?:Key|Digit|Numpad|Button)/, '');
  const key = LEGENDS[suffix] ?? suffix;
  if (keyCode.startsWith('Numpad')) return t('remote.keys.keypad', { key });
  // A key without a W3C code arrives as the platform's number.
  return /^(?:Button|\d)/.test(keyCode) ? t('remote.keys.button', { key }) : key;
}
