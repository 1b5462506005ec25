import { strToU8, unzipSync, zipSync } from 'fflate/browser';

import { parseScriptFile } from '@/services/scripts/parseScriptFile';
import { createDocx, createParagraphXml, createRunXml } from '@/test/scripts/createDocx';
import { createOdt } from '@/test/scripts/createOdt';

describe('a .docx file', () => {
  const createRestartedListXml = (listId, firstNumber) =>
    `<w:num w:numId="${listId}"><w:abstractNumId w:val="0"/>
      <w:lvlOverride w:ilvl="0"><w:startOverride w:val="${firstNumber}"/></w:lvlOverride></w:num>`;
  const PARTS = {
    'word/numbering.xml': strToU8(`<w:numbering>
      <w:abstractNum w:abstractNumId="0">
        <w:lvl w:ilvl="0"><w:start w:val="1"/><w:numFmt w:val="decimal"/></w:lvl>
        <w:lvl w:ilvl="1"><w:start w:val="1"/><w:numFmt w:val="lowerLetter"/></w:lvl>
        <w:lvl w:ilvl="2"><w:numFmt w:val="bullet"/></w:lvl>
      </w:abstractNum>
      <w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>
      ${createRestartedListXml(2, 5)}${createRestartedListXml(3, 4)}
    </w:numbering>`),
    'word/styles.xml': strToU8(
      '<w:styles><w:style w:styleId="ListNumber"><w:pPr><w:numPr><w:numId w:val="1"/></w:numPr></w:pPr></w:style></w:styles>',
    ),
  };

  function createItemXml(text, { listId = 1, levelIndex = 0 } = {}) {
    const reference = `<w:numPr><w:ilvl w:val="${levelIndex}"/><w:numId w:val="${listId}"/></w:numPr>`;
    return `<w:p><w:pPr>${reference}</w:pPr>${createRunXml(text)}</w:p>`;
  }

  const [item, subitem] = [createItemXml('x'), createItemXml('y', { levelIndex: 1 })];

  test.each([
    ['counts on after a paragraph', [item, createParagraphXml('Text'), item], '1. x\nText\n2. x'],
    ['keeps a countdown', [createItemXml('x', { listId: 2 }), createItemXml('y', { listId: 3 })], '5. x\n4. y'],
    ['counts on after a restart', [createItemXml('x', { listId: 2 }), createItemXml('y', { listId: 2 })], '5. x\n6. y'],
    ['restarts a nested list', [item, subitem, subitem, item, subitem], '1. x\na. y\nb. y\n2. x\na. y'],
    ['numbers by style', [`<w:p><w:pPr><w:pStyle w:val="ListNumber"/></w:pPr>${createRunXml('x')}</w:p>`], '1. x'],
    ['numbers an item whose style comes last', [item.replace('</w:pPr>', '<w:pStyle w:val="Compact"/>$&')], '1. x'],
    ['has no bullet', [createItemXml('x', { levelIndex: 2 })], 'x'],
    ['has no number where numbering is turned off', [createItemXml('x', { listId: 0 })], 'x'],
    ['has no number for an empty item', [item, createItemXml('')], '1. x'],
  ])('%s', (_description, paragraphs, expectedBody) => {
    expect(parseScriptFile('Talk.docx', createDocx(paragraphs.join(''), PARTS)).body).toBe(expectedBody);
  });
});

describe('an .odt file', () => {
  const LIST_STYLE = `<text:list-style style:name="L1">
    <text:list-level-style-number text:level="1" style:num-format="1"/>
    <text:list-level-style-number text:level="2" style:num-format="A"/>
    <text:list-level-style-bullet text:level="3"/>
  </text:list-style>`;

  const createListXml = (itemsXml, attributes = '') =>
    `<text:list text:style-name="L1" ${attributes}>${itemsXml}</text:list>`;
  const createItemXml = (nestedXml = '', attributes = '') =>
    `<text:list-item ${attributes}><text:p>x</text:p>${nestedXml}</text:list-item>`;
  const item = createItemXml();

  test.each([
    ['starts each list at its first number', [createListXml(item + item), createListXml(item)], '1. x\n2. x\n1. x'],
    [
      'continues the latest list',
      [createListXml(item), createListXml(item, 'text:continue-numbering="true"')],
      '1. x\n2. x',
    ],
    [
      'continues a named list',
      [createListXml(item, 'xml:id="a"'), createListXml(item, 'text:continue-list="a"')],
      '1. x\n2. x',
    ],
    [
      'keeps a countdown',
      [createListXml(createItemXml('', 'text:start-value="5"') + createItemXml('', 'text:start-value="4"'))],
      '5. x\n4. x',
    ],
    [
      'labels each nested level in its own format',
      [createListXml(createItemXml(`<text:list>${createItemXml(`<text:list>${item}</text:list>`)}</text:list>`))],
      '1. x\nA. x\nx',
    ],
    ["numbers only an item's first paragraph", [createListXml(createItemXml('<text:p>y</text:p>'))], '1. x\ny'],
  ])('%s', (_description, lists, expectedBody) => {
    expect(parseScriptFile('Talk.odt', createOdt(lists.join(''), LIST_STYLE)).body).toBe(expectedBody);
  });

  test('takes a named list style from styles.xml', () => {
    const styles = strToU8(`<office:document-styles>${LIST_STYLE}</office:document-styles>`);
    const odt = zipSync({ ...unzipSync(createOdt(createListXml(item))), 'styles.xml': styles });

    expect(parseScriptFile('Talk.odt', odt).body).toBe('1. x');
  });
});
