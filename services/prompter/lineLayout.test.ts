import * as fc from 'fast-check';

import { layOutLines } from '@/services/prompter/lineLayout';
import { TextSegmenter } from '@/services/prompter/TextSegmenter';
import { SCRIPT_SAMPLES } from '@/test/prompter/scriptSamples';

function layOutText(text, fontPt = 32, columnWidthDp = 330) {
  return layOutLines(new TextSegmenter(text), fontPt, columnWidthDp);
}

function wrapText(text, fontPt, columnWidthDp) {
  return layOutText(text, fontPt, columnWidthDp).lines.map(({ start, end }) => text.slice(start, end));
}

function wrapAtEverySize(text) {
  return Array.from({ length: 19 }, (_, index) => wrapText(text, 24 + index * 4)).flat();
}

const removeWhitespace = (text) => text.replace(/\s/g, '');

test('fills each line with whole words', () => {
  expect(wrapText(SCRIPT_SAMPLES.english)).toEqual([
    'Most people film with',
    'the wrong camera.',
    'Today I’ll show you',
    'what the back lens',
    'can really do.',
  ]);
});

test('separates paragraphs by a gap instead of blank lines', () => {
  const { lines } = layOutText('One\r\n\r\n\r\n  Two\nThree');

  expect(lines.map(({ topDp }) => topDp)).toEqual([0, 55, 110]);
});

test('gives a text of only whitespace no lines', () => {
  expect(wrapText(' \n\t\n')).toEqual([]);
});

test('limits a line to 16 em in a wide column', () => {
  expect(wrapText('字'.repeat(20), 24, 1000)).toEqual(['字'.repeat(16), '字'.repeat(4)]);
});

test('keeps a word whole when it fits at half size', () => {
  expect(wrapText('a teleprompter app', 96)).toEqual(['a', 'teleprompter', 'app']);
});

test('splits a word that does not fit at half size', () => {
  expect(wrapText('Geschwindigkeitsbegrenzung', 64)).toEqual(['Geschwin', 'digkeitsbe', 'grenzung']);
});

test('breaks after a hyphen', () => {
  expect(wrapText('Bluetooth-Fernbedienung')).toEqual(['Bluetooth-', 'Fernbedienung']);
});

test('does not break at a no-break space', () => {
  expect(wrapText('Move it back by 20\u00A0cm')).toEqual(['Move it back by', '20\u00A0cm']);
});

test('keeps spaced French punctuation with its word', () => {
  expect(wrapAtEverySize('Bonjour à tous ! Vous êtes prêts ?').filter((line) => /^[!?]/.test(line))).toEqual([]);
});

test('never starts a Chinese or Japanese line with closing punctuation', () => {
  const lines = wrapAtEverySize(SCRIPT_SAMPLES.chinese + SCRIPT_SAMPLES.japanese);

  expect(lines.filter((line) => /^[。、，！）」ーっょ]/.test(line))).toEqual([]);
});

test('never ends a Chinese or Japanese line with an opening bracket', () => {
  const lines = wrapAtEverySize(SCRIPT_SAMPLES.chinese + SCRIPT_SAMPLES.japanese);

  expect(lines.filter((line) => /[（「]$/.test(line))).toEqual([]);
});

test('keeps a Thai vowel with its consonant', () => {
  expect(wrapAtEverySize(SCRIPT_SAMPLES.thai).filter((line) => /^[ะาำ]|[เแโใไ]$/.test(line))).toEqual([]);
});

test.each(Object.entries(SCRIPT_SAMPLES))('breaks the %s sample only between grapheme clusters', (_name, text) => {
  const boundaries = Array.from(new Intl.Segmenter().segment(text), ({ index }) => index);

  const lineStarts = layOutText(text, 96, 200).lines.map(({ start }) => start);

  expect(boundaries).toEqual(expect.arrayContaining(lineStarts));
});

test.each([
  ['english', 42],
  ['thai', 50],
  ['hindi', 50],
  ['vietnamese', 50],
  ['arabic', 50],
])('gives %s text at 32 pt a line height of %i dp', (name, expectedHeightDp) => {
  expect(layOutText(SCRIPT_SAMPLES[name]).lineHeightDp).toBe(expectedHeightDp);
});

test('an Arabic paragraph with Latin names is right to left beside an English one', () => {
  const { lines } = layOutText(`${SCRIPT_SAMPLES.arabic}\nThanks!`);

  expect(lines.map(({ direction }) => direction)).toEqual(['rtl', 'rtl', 'rtl', 'rtl', 'ltr']);
});

test('keeps every character of any text, in order', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(' ', '\n', '\u00A0', ...Object.values(SCRIPT_SAMPLES)),
  );
  const anyText = fc.array(fragment).map((fragments) => fragments.join(''));

  fc.assert(
    fc.property(
      anyText,
      fc.integer({ min: 24, max: 96 }),
      fc.integer({ min: 1, max: 1200 }),
      (text, fontPt, widthDp) => {
        expect(removeWhitespace(wrapText(text, fontPt, widthDp).join(''))).toBe(removeWhitespace(text));
      },
    ),
  );
});
