import { ScriptIndex } from '@/services/takes/ScriptIndex';
import { createScriptedLabel, createUnscriptedLabel } from '@/services/takes/takeLabels';
import { script, takeRecord } from '@/test/takes/takesVersion1.json';

/** Take 3 of "Key light", which starts at "Find a window." */
const LOG = { takes: [takeRecord.data] };

function createLabel(body, sentenceIndex, id = script.id) {
  return createScriptedLabel(LOG, new ScriptIndex({ ...script, id, body }), sentenceIndex);
}

test.each([
  ['from another of its sentences', script.body, 2],
  ['after it was renamed', script.body.replace('Key light', 'Window'), 1],
  ['after its first sentence was reworded', script.body.replace('a window', 'some light'), 1],
  ['after a section was added before it', `# Teaser\nWait for it.\n${script.body}`, 2],
])('continues the count of a section %s', (_condition, body, sentenceIndex) => {
  expect(createLabel(body, sentenceIndex).takeNumber).toBe(4);
});

test('starts at 1 in another section', () => {
  expect(createLabel(script.body, 0)).toMatchObject({ namePrefix: 'Lighting-on-a-budget_01-Hook', takeNumber: 1 });
});

test('starts at 1 in another script with the same text', () => {
  expect(createLabel(script.body, 1, 'other').takeNumber).toBe(1);
});

test('names no section in a script without headings', () => {
  expect(createLabel('Hello there.', 0).namePrefix).toBe('Lighting-on-a-budget');
});

test.each([
  [new Date(2027, 0, 9, 23), 4],
  [new Date(2027, 0, 10, 1), 1],
])('counts takes without a script per day: at %s the next is %d', (date, expected) => {
  const takes = [{ ...takeRecord.data, position: null, startedAt: new Date(2027, 0, 9, 8).toISOString() }];

  expect(createUnscriptedLabel({ takes }, date).takeNumber).toBe(expected);
});
