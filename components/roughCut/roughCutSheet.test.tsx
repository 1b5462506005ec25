import { fireEvent, screen } from '@testing-library/react-native';

import { ScriptEditorScreen } from '@/components/scripts/ScriptEditorScreen';
import { createTestPhone } from '@/test/createTestPhone';
import { renderScreen } from '@/test/renderScreen';
import { addTimedTakes } from '@/test/takes/addTimedTakes';

const BODY = '# Hook\nOne. Two.\n# Outro\nThree.';

async function openSheet({
  isPro = true,
  readingLists = [
    [0, 1],
    [0, 1],
  ],
} = {}) {
  const phone = await createTestPhone({ isPro });
  const scriptId = phone.runtime.scriptLibrary.createScript({ title: 'Intro', body: BODY });
  addTimedTakes(phone, ...readingLists);
  const editor = await renderScreen(<ScriptEditorScreen initialScriptId={scriptId} />, phone);
  const pressControl = (role, name) => editor.runAction(() => fireEvent.press(screen.getByRole(role, { name })));
  await pressControl('button', 'Takes and rough cut');
  return { ...editor, phone, pressControl };
}

async function shareWith(sheet, ...buttonNames) {
  for (const name of buttonNames) await sheet.pressControl('button', name);
  await sheet.advanceTime(1000);
  return sheet.phone.system.sharedDocuments.map(({ fileName }) => fileName);
}

test('counts the filmed sections', async () => {
  await openSheet();

  expect(screen.getByText('1 of 2 sections filmed')).toBeOnTheScreen();
});

test.each([
  [[/^Take 1/], /Take 1.*0:08/],
  [[/^Take 1/, /^Automatic/], /Take 2.*0:08/],
])('after choosing %p, the section shows %p', async (optionNames, expectedText) => {
  const sheet = await openSheet();
  await sheet.pressControl('button', /^Hook/);

  for (const name of optionNames) await sheet.pressControl('radio', name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a section with one take does not offer "Automatic"', async () => {
  const sheet = await openSheet({ readingLists: [[0, 1]] });

  await sheet.pressControl('button', /^Hook/);

  expect(screen.getByRole('radio')).toHaveTextContent(/Take 1/);
});

test.each([
  [true, 1],
  [false, 0],
])('with isEstimated %p, has %p notes about estimates', async (isEstimated, expectedCount) => {
  await openSheet({ readingLists: [[{ sentenceIndex: 0, isEstimated }]] });

  expect(screen.queryAllByText(/estimated from scrolling/)).toHaveLength(expectedCount);
});

test.each([
  [[0, 1], 1],
  [[0, 1, 2], 0],
])('with sentences %j filmed, offers "Film what’s missing" %i times', async (sentenceIndices, expectedCount) => {
  await openSheet({ readingLists: [sentenceIndices] });

  expect(screen.queryAllByText('Film what’s missing')).toHaveLength(expectedCount);
});

test('a double tap sends one zip', async () => {
  expect(await shareWith(await openSheet(), 'Send to your editor', 'Send to your editor')).toEqual([
    'Intro_rough-cut.zip',
  ]);
});

test('without Pro, sends no zip', async () => {
  expect(await shareWith(await openSheet({ isPro: false }), 'Send to your editor, Pro')).toEqual([]);
});

test('without Pro, sends the take list', async () => {
  expect(await shareWith(await openSheet({ isPro: false }), 'Take list only (CSV)')).toEqual(['Intro_takes.csv']);
});
