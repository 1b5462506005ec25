import { deriveTitle, fitToLine } from '@/services/scripts/scriptExcerpts';

test.each([
  ['puts the text on one line', ' Back\n lens ', 'Back lens'],
  ['cuts after a whole word', 'Back lens basics', 'Back lens'],
  ['cuts text without spaces', '語'.repeat(20), '語'.repeat(11)],
  ['cuts a long token outside a surrogate pair', '😀'.repeat(20), '😀'.repeat(5)],
])('fitToLine %s', (_description, text, expectedTitle) => {
  expect(fitToLine(text, 11)).toBe(expectedTitle);
});

test('deriveTitle takes the first line that has text', () => {
  expect(deriveTitle('\n\nHello there\nSecond line')).toBe('Hello there');
});

test('deriveTitle leaves out the delimiters of a heading and of emphasis', () => {
  expect(deriveTitle('## The **back** lens\nHello')).toBe('The back lens');
});
