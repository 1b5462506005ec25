import { EMPTY_LAYOUT } from '@/services/prompter/lineLayout';
import { getViewportLayout } from '@/services/prompter/viewportLayout';

function getLayout({ noteLines = [], ...inputs }) {
  const lineLayout = { ...EMPTY_LAYOUT, lineHeightDp: 100, noteLineHeightDp: 60, noteLines };
  return getViewportLayout(lineLayout, { maxReadingLineTopDp: 100, endCardHeightDp: 0, isPlaying: false, ...inputs });
}

test('a tall viewport shows the previous line', () => {
  expect(getLayout({ heightDp: 400 })).toEqual({ scale: 1, readingLineTopDp: 120 });
});

test('a short viewport drops the previous line first', () => {
  expect(getLayout({ heightDp: 300 })).toEqual({ scale: 1, readingLineTopDp: 0 });
});

test('a viewport with no room for the next line scales the text down', () => {
  expect(getLayout({ heightDp: 160 }).scale).toBe(0.8);
});

test('a playing script keeps its size where only the reading line fits', () => {
  expect(getLayout({ heightDp: 110, isPlaying: true }).scale).toBe(1);
});

test('a cue keeps its room above the reading line', () => {
  expect(getLayout({ heightDp: 130, noteLines: [{ kind: 'cue' }] })).toEqual({ scale: 0.5, readingLineTopDp: 60 });
});

test('a tall end card takes the room of the previous line', () => {
  expect(getLayout({ heightDp: 400, endCardHeightDp: 300 })).toEqual({ scale: 1, readingLineTopDp: 0 });
});

test('an end card that is taller than the viewport is scaled to fit', () => {
  expect(getLayout({ heightDp: 200, endCardHeightDp: 250 }).scale).toBe(0.8);
});
