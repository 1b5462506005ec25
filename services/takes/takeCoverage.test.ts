import { ScriptIndex } from '@/services/takes/ScriptIndex';
import { getFilmedFraction, getTakeCoverage } from '@/services/takes/takeCoverage';

const SCRIPT = { id: 'id', title: 'Title', body: '# Hook\nOne. Two.\n# Middle\nThree. Four.\n# Outro\nFive.' };

function createTake(sentenceIndices, status = 'saved') {
  const { anchors } = new ScriptIndex(SCRIPT);
  const readings = sentenceIndices.map((index) => ({ anchor: anchors.createAnchor(index), isComplete: true }));
  return { status, readingsByScriptId: { [SCRIPT.id]: readings } };
}

test.each([
  [[], null],
  [[0], { kind: 'sentences', sentenceCount: 1 }],
  [[0, 1], { kind: 'sectionEnd' }],
  [[1, 2, 3], { kind: 'laterSectionEnd', sectionTitle: 'Middle' }],
  [[3, 4], { kind: 'scriptEnd' }],
  [[0, 4], { kind: 'sentences', sentenceCount: 2 }],
])('the sentences %j are described as %j', (sentenceIndices, expected) => {
  expect(getTakeCoverage(SCRIPT, createTake(sentenceIndices))).toEqual(expected);
});

test('a sentence in two takes counts as filmed once', () => {
  expect(getFilmedFraction(SCRIPT, [createTake([0, 1]), createTake([1, 2])])).toBe(0.6);
});

test('a take that is not in the gallery films nothing', () => {
  expect(getFilmedFraction(SCRIPT, [createTake([0, 1], 'unsaved')])).toBe(0);
});

test('a reworded sentence is no longer filmed', () => {
  expect(getFilmedFraction({ ...SCRIPT, body: SCRIPT.body.replace('Two', 'Second') }, [createTake([0, 1])])).toBe(0.2);
});
