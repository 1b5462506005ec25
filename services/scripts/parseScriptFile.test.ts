import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate/browser';

import { parseScriptFile } from '@/services/scripts/parseScriptFile';
import { ScriptFileError } from '@/services/scripts/ScriptFileError';
import { createDocumentXml, createDocx, createParagraphXml, createRunXml } from '@/test/scripts/createDocx';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
const TEXT = 'Café — “ready”? 😀\n\n你好\tمرحبا';
const COMPOUND_FILE = Buffer.from('d0cf11e0a1b11ae10000', 'hex');

function getRejectionReason(fileName, bytes) {
  try {
    parseScriptFile(fileName, bytes);
    return null;
  } catch (error) {
    if (error instanceof ScriptFileError) return error.reason;
    throw error;
  }
}

/** Rewrites the unpacked size in the local header and the central directory of a one-entry archive. */
function setDeclaredSize(archive, sizeBytes) {
  const buffer = Buffer.from(archive);
  buffer.writeUInt32LE(sizeBytes, 22);
  buffer.writeUInt32LE(sizeBytes, buffer.lastIndexOf('PK\x01\x02') + 24);
  return buffer;
}

describe('title', () => {
  test.each([
    ['Episode 1.2.TXT', 'Episode 1.2'],
    [`${'x'.repeat(81)}.txt`, 'x'.repeat(80)],
    ['.txt', 'First line'],
  ])('of %s', (fileName, expectedTitle) => {
    expect(parseScriptFile(fileName, strToU8('First line\nSecond line')).title).toBe(expectedTitle);
  });
});

describe('.txt', () => {
  test.each([
    ['UTF-8', Buffer.from(`${TEXT}\n`)],
    ['UTF-8 with a byte-order mark', Buffer.from(`\uFEFF${TEXT}`)],
    ['UTF-16 LE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
    ['UTF-16 BE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
    ['CRLF line ends', Buffer.from(TEXT.replaceAll('\n', '\r\n'))],
    ['CR line ends', Buffer.from(TEXT.replaceAll('\n', '\r'))],
  ])('reads %s', (_description, bytes) => {
    expect(parseScriptFile('Talk.txt', bytes).body).toBe(TEXT);
  });

  test('keeps markup as text', () => {
    expect(parseScriptFile('Talk.txt', strToU8('# <b>*Hi*</b> &amp;')).body).toBe('# <b>*Hi*</b> &amp;');
  });

  test('accepts 50,000 characters', () => {
    expect(parseScriptFile('Talk.txt', strToU8('é'.repeat(50_000))).body).toHaveLength(50_000);
  });
});

describe('.md', () => {
  test.each([
    ['headings', '# One\nText\n\nTwo\n---', 'One\n\nText\n\nTwo'],
    ['emphasis and code', '**Bold**, _italic_, ~~struck~~ and `code`', 'Bold, italic, struck and code'],
    ['characters that are not markup', '2 * 3 < 7 in my_file_name #1', '2 * 3 < 7 in my_file_name #1'],
    ['escapes and entities', 'Hi\\! 1\\. Q&amp;A &copy; &#8212;', 'Hi! 1. Q&A © —'],
    ['links', '[one](https://example.com) [two][2]\n\n[2]: https://example.com', 'one two'],
    ['line breaks', 'one  \ntwo\nthree<br>four', 'one\ntwo\nthree\nfour'],
    ['lists', '- one\n  1. two\n- [x] three\n\nText', 'one\ntwo\nthree\n\nText'],
    ['quotes and rules', '> one\n\n***\n\ntwo', 'one\n\ntwo'],
    ['a code block', '```js\n*one*\n```\ntwo', '*one*\n\ntwo'],
    ['a table', '| Shot | Line |\n|---|---|\n| Wide | Hello |', 'Shot\nLine\nWide\nHello'],
    ['HTML', '<!-- note -->\n<div><p>one</p><p>two</p></div>\n\n<u>three</u>', 'one\ntwo\n\nthree'],
    ['front matter', '---\ntitle: Talk\ntags:\n  - video\n---\nText', 'Text'],
    ['front matter with trailing spaces', '---  \ntitle: Talk  \n---  \nText', 'Text'],
    ['a no-break space after a marker', '#\u00A0One\n-\u00A0two', 'One\n\ntwo'],
    ['dialogue between two rules', '---\nHost: Hello\n\n---\nText', 'Host: Hello\n\nText'],
    [
      'an embedded picture',
      `one\n\n![][image1]\n\ntwo\n\n[image1]: <data:image/png;base64,${'A'.repeat(600_000)}>`,
      'one\n\ntwo',
    ],
  ])('reads %s', (_description, markdown, expectedBody) => {
    expect(parseScriptFile('Talk.md', strToU8(markdown)).body).toBe(expectedBody);
  });
});

describe('.docx', () => {
  const [one, two] = [createRunXml('one'), createRunXml('two')];
  const textBox = `<w:txbxContent>${createParagraphXml('Box')}</w:txbxContent>`;

  test.each([
    ['a word split across runs', `${one}<w:proofErr/>${two}`, 'onetwo'],
    ['entities', createRunXml('Q&amp;A &lt;b&gt; &#x1F600; &amp;lt;'), 'Q&A <b> 😀 &lt;'],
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

  describe('with 21 MB of content', () => {
    const archive = zipSync({ 'word/document.xml': new Uint8Array(21 * 1024 * 1024) }, { level: 1 });

    test('is refused by its declared size', () => {
      expect(getRejectionReason('Talk.docx', archive)).toBe('tooLarge');
    });

    test('is refused when it declares 1,000 bytes', () => {
      expect(getRejectionReason('Talk.docx', setDeclaredSize(archive, 1000))).toBe('tooLarge');
    });
  });
});

describe('refusal', () => {
  const docx = createDocx(createParagraphXml('one'));

  test.each([
    ['a file of no bytes', 'a.docx', new Uint8Array(), 'empty'],
    ['whitespace after a byte-order mark', 'a.txt', strToU8('\uFEFF \r\n'), 'empty'],
    ['markup without words', 'a.md', strToU8('---\n![](a.png)'), 'empty'],
    ['a document without text', 'a.docx', createDocx('<w:p/>'), 'empty'],
    ['50,001 characters', 'a.txt', strToU8('x'.repeat(50_001)), 'tooLong'],
    ['500,001 characters of Markdown', 'a.md', strToU8('*'.repeat(500_001)), 'tooLong'],
    ['one byte over 20 MB', 'a.txt', new Uint8Array(MAX_FILE_BYTES + 1), 'tooLarge'],
    ['Windows-1252 text', 'a.txt', Buffer.from('Café au lait', 'latin1'), 'undecodable'],
    ['UTF-16 without a byte-order mark', 'a.txt', Buffer.from('Hello', 'utf16le'), 'undecodable'],
    ['a .doc file', 'a.doc', COMPOUND_FILE, 'legacyWord'],
    ['a password-protected .docx file', 'a.docx', COMPOUND_FILE, 'legacyWord'],
    ['a PDF', 'a.pdf', strToU8('%PDF-1.7'), 'unsupportedType'],
    ['a PDF named .txt', 'a.txt', strToU8('%PDF-1.7'), 'unsupportedType'],
    ['RTF named .txt', 'a.txt', strToU8('{\\rtf1 Hello}'), 'unsupportedType'],
    ['text named .docx', 'a.docx', strToU8('Hello'), 'damaged'],
    ['a truncated archive', 'a.docx', docx.slice(0, -30), 'damaged'],
    ['an overstated size', 'a.docx', setDeclaredSize(docx, 5000), 'damaged'],
    ['an understated size', 'a.docx', setDeclaredSize(docx, 100), 'damaged'],
    ['an archive without a document', 'a.docx', zipSync({ 'xl/workbook.xml': strToU8('<a/>') }), 'damaged'],
    ['truncated XML', 'a.docx', zipSync({ 'word/document.xml': strToU8('<w:document><w:p><w:t>one') }), 'damaged'],
  ])('names the cause for %s', (_description, fileName, bytes, expectedReason) => {
    expect(getRejectionReason(fileName, bytes)).toBe(expectedReason);
  });

  test('gives the original text or a ScriptFileError when any byte of a .docx file is changed', () => {
    const acceptedBodies = new Set();

    for (const byteIndex of docx.keys()) {
      const bytes = docx.slice();
      bytes[byteIndex] ^= 0b10;
      if (getRejectionReason('a.docx', bytes) === null) acceptedBodies.add(parseScriptFile('a.docx', bytes).body);
    }

    expect([...acceptedBodies]).toEqual(['one']);
  });
});
