import { createCut } from '@/services/roughCut/createCut';
import { summarizeCut } from '@/services/roughCut/summarizeCut';
import { ScriptIndex } from '@/services/takes/ScriptIndex';
import { createTimedTake } from '@/test/takes/createTimedTake';

const BODY = '# Hook\nOne. Two.\n# Outro\nThree. Four.';
const createIndex = (body) => new ScriptIndex({ id: 'id', title: 'Title', body });
const createTake = (readings, changes) => createTimedTake(createIndex(BODY), 1, readings, changes);

function summarizeSections(takes, body = BODY) {
  const index = createIndex(body);
  return summarizeCut(index, takes, createCut(index, takes)).sections;
}

function getUnfilmedReasons(takes, body) {
  return summarizeSections(takes, body).map(({ unfilmedReason }) => unfilmedReason);
}

test('lists the unfilmed sentences and the takes of each section', () => {
  const takes = [createTake([0, 1, 2]), createTake([1])];

  expect(summarizeSections(takes)).toMatchObject([
    { title: 'Hook', unfilmedIndices: [], usedTakes: takes, options: [{ sentenceCount: 1 }, { sentenceCount: 2 }] },
    { title: 'Outro', unfilmedIndices: [3], usedTakes: [takes[0]], options: [{ sentenceCount: 1 }] },
  ]);
});

describe('unfilmedReason', () => {
  const partialReading = { sentenceIndex: 2, isComplete: false };

  test.each([
    ['an unsaved take', [createTake([0, 1], { status: 'unsaved' })], ['unsaved', null]],
    ['an unsaved take of two sections', [createTake([1, 2], { status: 'unsaved' })], ['unsaved', 'unsaved']],
    ['an unsaved take without readings', [createTake([], { status: 'unsaved' })], ['unsaved', null]],
    ['an unsaved take that was filmed again', [createTake([0], { status: 'unsaved' }), createTake([0])], [null, null]],
    ['a take whose end was not reported', [createTake([2], { status: 'recording' })], [null, 'recording']],
    ['a partly recognized sentence', [createTake([0, 1, partialReading])], [null, 'incomplete']],
    ['a scroll into the next section', [createTake([0, 1, { ...partialReading, isEstimated: true }])], [null, null]],
  ])('after %s', (_description, takes, expectedReasons) => {
    expect(getUnfilmedReasons(takes)).toEqual(expectedReasons);
  });

  test.each([
    ['One', ['reworded', null]],
    ['Two', ['reworded', null]],
    ['Three', [null, 'reworded']],
  ])('after "%s" is reworded', (word, expectedReasons) => {
    expect(getUnfilmedReasons([createTake([0, 1, 2, 3])], BODY.replace(word, 'New'))).toEqual(expectedReasons);
  });

  test('a deleted sentence says nothing about the next section', () => {
    expect(getUnfilmedReasons([createTake([0, 1])], BODY.replace(' Two.', ''))).toEqual([null, null]);
  });
});

test('lists only the faults that the cut keeps', () => {
  const leadInFault = { kind: 'clipping', startMs: 100, endMs: 200 };
  const keptFault = { kind: 'noSound', startMs: 3000, endMs: 8000 };

  const [section] = summarizeSections([createTake([0, 1], { faults: [leadInFault, keptFault] })]);

  expect(section.faults).toEqual([keptFault]);
});
