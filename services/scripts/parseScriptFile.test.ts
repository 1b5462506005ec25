import { strToU8, zipSync } from 'fflate/browser';

import { parseScriptFile } from '@/services/scripts/parseScriptFile';
import { ScriptFileError } from '@/services/documents/ScriptFileError';
import { createDocx, createParagraphXml } from '@/test/scripts/createDocx';
import { createOdt } from '@/test/scripts/createOdt';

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
    ['Episode 1.2', 'Episode 1.2'],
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

  test('keeps a replacement character that the file holds', () => {
    expect(parseScriptFile('Talk.txt', strToU8('Caf\uFFFD')).body).toBe('Caf\uFFFD');
  });

  test('drops a stray control character', () => {
    expect(parseScriptFile('Talk.txt', strToU8(`${TEXT}\0`)).body).toBe(TEXT);
  });

  test('keeps markup as text', () => {
    expect(parseScriptFile('Talk.txt', strToU8('# <b>*Hi*</b> &amp;')).body).toBe('# <b>*Hi*</b> &amp;');
  });

  test('accepts 50,000 characters', () => {
    expect(parseScriptFile('Talk.txt', strToU8('é'.repeat(50_000))).body).toHaveLength(50_000);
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
    ['truncated RTF', 'a.rtf', strToU8('{\\rtf1 Hello {\\b there}'), 'damaged'],
    ['RTF in an unknown code page', 'a.rtf', strToU8("{\\rtf1\\ansicpg437 Caf\\'82}"), 'undecodable'],
    ['10 MB of carriage returns', 'a.txt', new Uint8Array(10_000_000).fill(13), 'tooLong'],
    ['100,000 paragraphs', 'a.docx', createDocx('<w:p/>'.repeat(100_000)), 'tooLong'],
    ['100,000 Markdown paragraphs', 'a.md', strToU8('a\n\n'.repeat(100_000)), 'tooLong'],
    ['300 nested paragraphs', 'a.docx', createDocx('<w:p>'.repeat(300) + '</w:p>'.repeat(300)), 'damaged'],
    ['a billion spaces', 'a.odt', createOdt('<text:p>a<text:s text:c="1000000000"/></text:p>'), 'tooLong'],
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

describe('an archive with 21 MB of content', () => {
  const archive = zipSync({ 'word/document.xml': new Uint8Array(21 * 1024 * 1024) }, { level: 1 });

  test('is refused by its declared size', () => {
    expect(getRejectionReason('Talk.docx', archive)).toBe('tooLarge');
  });

  test('is refused when it declares 1,000 bytes', () => {
    expect(getRejectionReason('Talk.docx', setDeclaredSize(archive, 1000))).toBe('tooLarge');
  });
});
