import * as fc from 'fast-check';

import { updateChunks } from '@/services/scriptText/textChunks';

const TEXT = Array.from({ length: 20 }, (_, index) => `${index}`.padEnd(249, '.')).join('\n');
const CHUNKS = updateChunks([], TEXT);

/** Offsets at and beside the line breaks, where an edit can join or split chunks. */
const offset = fc.tuple(fc.nat(20), fc.constantFrom(-1, 0, 1)).map(([lineIndex, shift]) => lineIndex * 250 + shift);
const editedText = fc
  .tuple(offset, offset, fc.constantFrom('', 'x', '\n', TEXT))
  .map(([start, end, insertion]) => TEXT.slice(0, start) + insertion + TEXT.slice(end));

function getChunkTexts(text) {
  return updateChunks(CHUNKS, text).map((chunk) => chunk.text);
}

test('the chunks of an edited text join to that text', () => {
  fc.assert(
    fc.property(editedText, (text) => {
      expect(getChunkTexts(text).join('')).toBe(text);
    }),
  );
});

test('no line is divided between two chunks', () => {
  fc.assert(
    fc.property(editedText, (text) => {
      const innerTexts = getChunkTexts(text).slice(0, -1);
      expect(innerTexts.filter((chunkText) => !chunkText.endsWith('\n'))).toEqual([]);
    }),
  );
});

test('a keystroke replaces one chunk', () => {
  const chunks = updateChunks(CHUNKS, `${TEXT.slice(0, 2000)}x${TEXT.slice(2000)}`);

  expect(chunks.filter((chunk) => !CHUNKS.includes(chunk))).toHaveLength(1);
});
