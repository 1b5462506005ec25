import { createExcerpt, deriveTitle, fitToLine } from '@/services/scripts/scriptExcerpts';

test.each([
  ['puts the text on one line', ' Back\n lens ', 'Back lens'],
  ['cuts after a whole word', 'Back lens basics', 'Back lens'],
  ['cuts text without spaces', '語'.repeat(20), '語'.repeat(11)],
  ['cuts a long token outside a surrogate pair', '😀'.repeat(20), '😀'.repeat(5)],
])('fitToLine %s', (_description, text, expectedTitle) => {
  expect(fitToLine(text, 11)).toBe(expectedTitle);
});

test.each([
  ['headings', '# Hook\nStop buying it.\n\n# Tip\nMake your own.', 'Stop buying it. Make your own.'],
  ['cues', 'Look. [Hold the jar up, close to the lens] It is full.', 'Look. It is full.'],
  ['the delimiters of emphasis', 'Add **four cups**.', 'Add four cups.'],
])('createExcerpt leaves out %s', (_description, body, expectedExcerpt) => {
  expect(createExcerpt({ title: 'Cold brew', body }, 30)).toBe(expectedExcerpt);
});

test.each([
  ['leaves out a title that was derived from the body', 'Water matters.', 'Filter it.'],
  ["keeps a first word that is also the user's title", 'Water', 'Water matters. Filter it.'],
])('createExcerpt %s', (_description, title, expectedExcerpt) => {
  expect(createExcerpt({ title, body: 'Water matters.\nFilter it.' }, 30)).toBe(expectedExcerpt);
});

test('deriveTitle takes the first line that has text', () => {
  expect(deriveTitle('\n\nHello there\nSecond line')).toBe('Hello there');
});

test('deriveTitle leaves out the delimiters of a heading and of emphasis', () => {
  expect(deriveTitle('## The **back** lens\nHello')).toBe('The back lens');
});
