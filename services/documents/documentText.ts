import { DOCX_BODY_PATTERN, readDocx } from '@/services/documents/docxText';
import { readMarkdown } from '@/services/documents/markdownText';
import { ODT_BODY_PATTERN, readOdt } from '@/services/documents/odtText';
import { decodeText, normalizeText, readPlainText } from '@/services/documents/plainText';
import { readRtf } from '@/services/documents/rtfText';
import { ScriptFileError } from '@/services/documents/ScriptFileError';
import { ScriptTextBuilder } from '@/services/documents/ScriptTextBuilder';
import { XmlArchive } from '@/services/documents/XmlArchive';

/** An extension starts with a letter, so "Episode 1.2" has none. */
const EXTENSION_PATTERN = /\.[a-z][a-z\d]*$/i;
/** Another app can share a file under a name without an extension. */
const PLAIN_TEXT_EXTENSIONS = ['.txt', '.text', ''];
const MARKDOWN_EXTENSIONS = ['.md', '.markdown'];
const FORMATTED_EXTENSIONS = ['.docx', '.odt', '.rtf'];

/** The container of a .doc file, and of a .docx file that has a password. */
const COMPOUND_FILE_SIGNATURE = '\xD0\xCF\x11\xE0';
/** Matches what precedes the outermost group. */
const RTF_START_PATTERN = /^(?:\xEF\xBB\xBF)?\s*(?=\{\\rtf)/;

export function getFileExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[0].toLowerCase() ?? '';
}

function readArchive(bytes: Uint8Array, body: ScriptTextBuilder): void {
  const archive = new XmlArchive(bytes);
  if (archive.hasEntry(DOCX_BODY_PATTERN)) readDocx(archive, body);
  else if (archive.hasEntry(ODT_BODY_PATTERN)) readOdt(archive, body);
  else throw new RangeError('archive has neither word/document.xml nor content.xml');
}

function buildText(maxLength: number, readDocument: (body: ScriptTextBuilder) => void): string {
  const body = new ScriptTextBuilder(maxLength);
  try {
    readDocument(body);
  } catch (error) {
    if (error instanceof ScriptFileError) throw error;
    throw new ScriptFileError('damaged', 'document is damaged', { cause: error });
  }
  return normalizeText(body.getText());
}

/**
 * Returns a file's words, with its headings and bold text as script marks. Throws `ScriptFileError`, as early as it
 * can tell that the text exceeds `maxLength`; the caller still checks the length of the result.
 */
export function extractDocumentText(fileName: string, bytes: Uint8Array, maxLength: number): string {
  const extension = getFileExtension(fileName);
  const signature = String.fromCharCode(...bytes.subarray(0, 16));
  // Word processors also save RTF under .doc and .txt.
  const rtfOffset = RTF_START_PATTERN.exec(signature)?.[0].length;
  if (rtfOffset !== undefined) return buildText(maxLength, (body) => readRtf(bytes.subarray(rtfOffset), body));
  if (extension === '.doc' || (signature.startsWith(COMPOUND_FILE_SIGNATURE) && extension === '.docx')) {
    throw new ScriptFileError('legacyWord', `${fileName} is a legacy .doc file or a password-protected .docx file`);
  }
  if (FORMATTED_EXTENSIONS.includes(extension) || (extension === '' && signature.startsWith('PK\x03\x04'))) {
    return buildText(maxLength, (body) => readArchive(bytes, body));
  }
  if (!signature.startsWith('%PDF-')) {
    if (PLAIN_TEXT_EXTENSIONS.includes(extension)) return readPlainText(decodeText(bytes), maxLength);
    if (MARKDOWN_EXTENSIONS.includes(extension))
      return buildText(maxLength, (body) => readMarkdown(decodeText(bytes), body));
  }
  throw new ScriptFileError(
    'unsupportedType',
    `${fileName} has an unsupported type; expected .txt, .md, .docx, .odt or .rtf`,
  );
}
