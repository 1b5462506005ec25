import * as fc from 'fast-check';

import { intlWordBreaker } from '@/dev/device/intlWordBreaker';
import { layOutLines } from '@/services/prompter/lineLayout';
import { createPrompterScript } from '@/services/prompter/prompterScript';
import { TextSegmenter } from '@/services/prompter/TextSegmenter';
import { SCRIPT_SAMPLES } from '@/test/prompter/scriptSamples';

function layOutText(text, fontPt = 32, columnWidthDp = 330) {
  const script = createPrompterScript({ id: 'script', title: 'Script', body: text }, true);
  return layOutLines(new TextSegmenter(script, intlWordBreaker), fontPt, columnWidthDp);
}

function wrapText(text, fontPt, columnWidthDp) {
  return layOutText(text, fontPt, columnWidthDp).lines.map(({ start, end }) => text.slice(start, end));
}

function wrapAtEverySize(text) {
  return Array.from({ length: 19 }, (_, index) => wrapText(text, 24 + index * 4)).flat();
}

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

test('breaks between words in a paragraph that has only no-break spaces', () => {
  expect(wrapText('Most people film with the wrong camera'.replaceAll(' ', '\u00A0'))).toEqual([
    'Most\u00A0people\u00A0film\u00A0with',
    'the\u00A0wrong\u00A0camera',
  ]);
});

test.each([
  ['Thai', ['บันทึก', 'วิดีโอ', 'ด้วย', 'ไมโครโฟน', 'ของ', 'กล้อง']],
  ['Lao', ['ຂ້ອຍ', 'ມັກ', 'ກິນ', 'ອາຫານ', 'ລາວ', 'ຫຼາຍ']],
  ['Japanese', ['カメラを', '三脚に', '固定して', '照明を', '調整']],
  ['Chinese', ['今天', '我们', '学习', '如何', '使用', '灯光']],
])('breaks %s only between words', (_language, words) => {
  const wholeWordsPattern = new RegExp(`^(${words.join('|')})+$`);
  const lines = [24, 32, 40, 48, 56, 64].flatMap((fontPt) => wrapText(words.join(''), fontPt));

  expect(lines.filter((line) => !wholeWordsPattern.test(line))).toEqual([]);
});

test('starts each sentence on a new line', () => {
  expect(wrapText('Hi. Look here.')).toEqual(['Hi.', 'Look here.']);
});

test('puts a heading and a cue on smaller lines of their own', () => {
  expect(layOutText('# Hook\nHello [wave], all')).toMatchObject({
    noteLines: [
      { kind: 'heading', topDp: 0 },
      { kind: 'cue', topDp: 70 },
    ],
    lines: [{ topDp: 28 }, { topDp: 98 }],
  });
});

test('gives the delimiters of emphasis no width', () => {
  expect(wrapText('**Most** **people** **film** with')).toHaveLength(1);
});

test('scrolls through a script that holds only cues', () => {
  expect(wrapText('[Wave]\n[Smile]')).toEqual(['Wave', 'Smile']);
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
    fc.constantFrom(' ', '\n', '\u00A0', '# ', '[', ']', '**', ...Object.values(SCRIPT_SAMPLES)),
  );
  const anyText = fc.array(fragment).map((fragments) => fragments.join(''));
  const removeDelimiters = (text) => text.replace(/[\s#*[\]:：\u2060]/g, '');

  fc.assert(
    fc.property(
      anyText,
      fc.integer({ min: 24, max: 96 }),
      fc.integer({ min: 1, max: 1200 }),
      (text, fontPt, widthDp) => {
        const { lines, noteLines } = layOutText(text, fontPt, widthDp);
        const allLines = [...lines, ...noteLines].sort((first, second) => first.topDp - second.topDp);
        const shownText = allLines.map(({ start, end }) => text.slice(start, end)).join('');
        expect(removeDelimiters(shownText)).toBe(removeDelimiters(text));
      },
    ),
  );
});
