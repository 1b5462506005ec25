import { toggleMark } from '@/services/scriptText/markEdits';

/** In `text` and in the result, < and > enclose the selection. */
function toggleInText(text, kind) {
  const selection = { start: text.indexOf('<'), end: text.indexOf('>') - 1 };
  const { body, selection: edited } = toggleMark({ body: text.replace(/[<>]/g, ''), selection }, kind, 'Name');
  return `${body.slice(0, edited.start)}<${body.slice(edited.start, edited.end)}>${body.slice(edited.end)}`;
}

test.each([
  ['heading', 'on an empty line', 'Hi.\n<>', 'Hi.\n# <Name>'],
  ['heading', 'on a short line', 'Key <>light\nHi.', '# Key light<>\nHi.'],
  ['heading', 'inside a paragraph', 'Put it <>here.', '# <Name>\nPut it here.'],
  ['heading', 'at the end of a paragraph', 'Put it here.<>', 'Put it here.\n\n# <Name>'],
  ['heading', 'on a heading', '## Key <>light', 'Key light<>'],
  ['cue', 'at a caret', 'Hi <>', 'Hi [<Name>]'],
  ['cue', 'a second time', 'Hi [<Name>]', 'Hi <>'],
  ['cue', 'on a selection', 'Hi <wave> all', 'Hi [wave]<> all'],
  ['cue', 'inside a cue', 'Hi [wa<>ve] all', 'Hi wave<> all'],
  ['emphasis', 'inside a word', 'the ba<>ck lens', 'the **back**<> lens'],
  ['emphasis', 'on a selection with a space', 'the <back >lens', 'the **back** <>lens'],
  ['emphasis', 'on two lines', '<one\ntwo>', '**one**\n**two**<>'],
  ['emphasis', 'around emphasis', '<a **b** c>', '**a b c**<>'],
  ['emphasis', 'inside emphasis', 'the **<back>** lens', 'the back<> lens'],
])('toggles %s %s', (kind, _description, text, expectedText) => {
  expect(toggleInText(text, kind)).toBe(expectedText);
});
