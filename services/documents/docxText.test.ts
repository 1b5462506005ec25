import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate/browser';

import { parseScriptFile } from '@/services/scripts/parseScriptFile';
import {
  createBoldRunXml,
  createDocumentXml,
  createDocx,
  createParagraphXml,
  createRunXml,
} from '@/test/scripts/createDocx';

const [one, two] = [createRunXml('one'), createRunXml('two')];
const textBox = `<w:txbxContent>${createParagraphXml('Box')}</w:txbxContent>`;

test.each([
  ['a word split across runs', `${one}<w:proofErr/>${two}`, 'onetwo'],
  ['entities', createRunXml('Q&amp;A &lt;b&gt; &#x1F600; &amp;lt;'), 'Q&A <b> 😀 &lt;'],
  ['bold runs as one emphasis', `${createBoldRunXml('one ')}${createBoldRunXml('two ')}${one}`, '**one two** one'],
  ['bold that is turned off', '<w:r><w:rPr><w:b w:val="0"/></w:rPr><w:t>one</w:t></w:r>', 'one'],
  ['a bold heading as a heading', `<w:pPr><w:pStyle w:val="Heading2"/></w:pPr>${createBoldRunXml('one')}`, '## one'],
  ['a tab', `${one}<w:r><w:tab/></w:r>${two}`, 'one\ttwo'],
  ['a line break', `${one}<w:r><w:br w:type="textWrapping"/></w:r>${two}`, 'one\ntwo'],
  ['hyphens', `${one}<w:r><w:noBreakHyphen/><w:softHyphen/></w:r>${two}`, 'one-two'],
  ['a hyperlink', `<w:hyperlink r:id="rId4">${one}</w:hyperlink>`, 'one'],
  [
    'tracked changes',
    `${one}<w:del><w:r><w:tab/><w:delText>old</w:delText></w:r></w:del><w:ins>${two}</w:ins>`,
    'onetwo',
  ],
  ['a tracked move', `<w:moveFrom>${one}</w:moveFrom>${two}<w:moveTo>${one}</w:moveTo>`, 'twoone'],
  [
    'a field as its result',
    `<w:r><w:fldChar w:fldCharType="begin"/><w:instrText> DATE </w:instrText><w:fldChar w:fldCharType="separate"/></w:r>${one}`,
    'one',
  ],
  ['no hidden text', `<w:r><w:rPr><w:vanish/></w:rPr><w:t>hidden</w:t></w:r>${one}`, 'one'],
  ['text with hiding turned off', '<w:r><w:rPr><w:vanish w:val="0"/></w:rPr><w:t>one</w:t></w:r>', 'one'],
  ['no furigana', `<w:r><w:ruby><w:rt>${one}</w:rt><w:rubyBase>${two}</w:rubyBase></w:ruby></w:r>`, 'two'],
  [
    'a text box once, before its paragraph',
    `${one}<w:r><mc:AlternateContent><mc:Choice>${textBox}</mc:Choice><mc:Fallback>${textBox}</mc:Fallback></mc:AlternateContent></w:r>${two}`,
    'Box\nonetwo',
  ],
  [
    'an emoji once',
    '<w:r><mc:AlternateContent><mc:Choice><w16se:symEx w16se:char="1F60A"/></mc:Choice><mc:Fallback><w:t>😊</w:t></mc:Fallback></mc:AlternateContent></w:r>',
    '😊',
  ],
])('reads %s', (_description, paragraphContent, expectedBody) => {
  expect(parseScriptFile('Talk.docx', createDocx(`<w:p>${paragraphContent}</w:p>`)).body).toBe(expectedBody);
});

test.each([
  ['an empty paragraph as a blank line', `<w:p>${one}</w:p><w:p/><w:p>${two}</w:p>`, 'one\n\ntwo'],
  [
    'a drop cap with its word',
    `<w:p><w:pPr><w:framePr w:dropCap="drop"/></w:pPr>${one}</w:p><w:p>${two}</w:p>`,
    'onetwo',
  ],
  ['a tab stop as no text', `<w:p>${one}</w:p><w:p><w:pPr><w:tabs><w:tab/></w:tabs></w:pPr>${two}</w:p>`, 'one\ntwo'],
  ['a deleted paragraph mark', `<w:p><w:pPr><w:rPr><w:del/></w:rPr></w:pPr>${one}</w:p><w:p>${two}</w:p>`, 'onetwo'],
  [
    'a table cell per line',
    `<w:tbl><w:tr><w:tc><w:p>${one}</w:p></w:tc><w:tc><w:p>${two}</w:p></w:tc></w:tr></w:tbl>`,
    'one\ntwo',
  ],
])('reads %s', (_description, bodyXml, expectedBody) => {
  expect(parseScriptFile('Talk.DOCX', createDocx(bodyXml)).body).toBe(expectedBody);
});

test('reads the main part that Word for the web names document2.xml', () => {
  const archive = zipSync({ 'word/document2.xml': strToU8(createDocumentXml(createParagraphXml('one'))) });

  expect(parseScriptFile('Talk.docx', archive).body).toBe('one');
});

test('reads an archive with its sizes after the data, as Google Docs writes it', () => {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  const entry = new ZipDeflate('word/document.xml');
  zip.add(entry);
  entry.push(strToU8(createDocumentXml(createParagraphXml('one'))), true);
  zip.end();

  expect(parseScriptFile('Talk.docx', Buffer.concat(chunks)).body).toBe('one');
});

test('reads a heading whose style id is translated', () => {
  const styles = '<w:styles><w:style w:styleId="berschrift1"><w:name w:val="heading 1"/></w:style></w:styles>';
  const docx = createDocx(`<w:p><w:pPr><w:pStyle w:val="berschrift1"/></w:pPr>${one}</w:p>`, {
    'word/styles.xml': strToU8(styles),
  });

  expect(parseScriptFile('Talk.docx', docx).body).toBe('# one');
});

test('reads a footnote as a cue', () => {
  const notes = `<w:footnotes><w:footnote w:id="2">${createParagraphXml('See [3]')}</w:footnote></w:footnotes>`;
  const docx = createDocx(`<w:p>${one}<w:r><w:footnoteReference w:id="2"/></w:r></w:p>`, {
    'word/footnotes.xml': strToU8(notes),
  });

  expect(parseScriptFile('Talk.docx', docx).body).toBe('one [See (3)]');
});
