import { parseScript } from '@/services/scriptText/parseScript';
import { SentenceAnchors } from '@/services/scriptText/SentenceAnchors';

function findIndexAfterEdit(body, sentenceIndex, editedBody) {
  const anchor = new SentenceAnchors(parseScript(body)).createAnchor(sentenceIndex);
  return new SentenceAnchors(parseScript(editedBody)).findSentenceIndex(anchor);
}

test.each([
  ['both neighbors change', 'New. Newer. Look here. Newest.', 2],
  ['it moves', 'Look here. One. Two.', 0],
  ['it gains marks and punctuation', 'One. **Look**, [point] here! Two.', 1],
  ['a copy is pasted above', 'Look here. Zero. One. Look here. Two.', 3],
  ['it is reworded', 'One. Look there. Two.', null],
  ['it is deleted', 'One. Two.', null],
])('resolves a unique sentence after %s', (_description, editedBody, expectedIndex) => {
  expect(findIndexAfterEdit('One. Look here. Two.', 1, editedBody)).toBe(expectedIndex);
});

test.each([
  ['an earlier copy is deleted', 'One. Two. Again. Three. Again. Four.', 2],
  ['copies are added on both sides', 'Again. One. Again. Two. Again. Three. Again. Four. Again.', 4],
  ['every other sentence changes', 'Five. Again. Six. Seven. Again. Eight. Again.', 4],
  ['it moves with its neighbors', 'Two. Again. Three. One. Again. Again. Four.', 1],
  ['it is deleted', 'One. Again. Two. Three. Again. Four.', null],
])('resolves a repeated sentence after %s', (_description, editedBody, expectedIndex) => {
  expect(findIndexAfterEdit('One. Again. Two. Again. Three. Again. Four.', 3, editedBody)).toBe(expectedIndex);
});
