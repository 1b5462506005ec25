import type { LayoutDirection } from '@/services/i18n/languages';
import { getTextDirection, hasRtlLetter } from '@/services/scripts/textDirection';

const RIGHT_TO_LEFT_ISOLATE = '\u2067';
/** Left to right, unless the first strong character is a right-to-left mark, as in an Arabic date or price. */
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';
const ISOLATE_PATTERN = /[\u2066-\u2069]/g;
/** Digits and separators, Arabic ones included. Isolated separately, the two numbers of "1:58" would swap. */
const NUMBER_PATTERN = /^[\d.,\u0660-\u0669\u066B\u066C]*$/;

/** Keeps the text around `value` from reordering it: after an Arabic word, "$19.99" is drawn as "19.99$". */
export function isolateValue(value: string, layoutDirection: LayoutDirection): string {
  const canBeReordered = layoutDirection === 'rtl' ? !NUMBER_PATTERN.test(value) : hasRtlLetter(value);
  if (!canBeReordered) return value;
  const isolate = getTextDirection(value) === 'rtl' ? RIGHT_TO_LEFT_ISOLATE : FIRST_STRONG_ISOLATE;
  return isolate + value + POP_ISOLATE;
}

/** For translated `text` that is stored or exported instead of drawn. */
export function removeIsolates(text: string): string {
  return text.replace(ISOLATE_PATTERN, '');
}
