import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { unpackDocxMainPart } from '@/services/scripts/docxArchive';
import { extractDocxText } from '@/services/scripts/docxText';
import { assertFileSize } from '@/services/scripts/fileSizeLimit';
import { extractMarkdownText } from '@/services/scripts/markdownText';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH, type ScriptContent } from '@/services/scripts/Script';
import { ScriptFileError } from '@/services/scripts/ScriptFileError';
import { deriveTitle, fitToLine } from '@/services/scripts/scriptExcerpts';

const EXTENSION_PATTERN = /\.[^.]*$/;
/** The container of a .doc file, and of a .docx file that has a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const PDF_OR_RTF_PATTERN = /^(?:%PDF-|\{\\rtf)/;
/** The decoder writes U+FFFD for invalid bytes. Control characters come from binary data or UTF-16 without its mark. */
const UNDECODABLE_PATTERN = /[\uFFFD\x00-\x08\x0E-\x1F]/;
const LINE_END_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;

export function getFileExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[0].toLowerCase() ?? '';
}

function decodeText(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes);
  if (PDF_OR_RTF_PATTERN.test(text)) throw new ScriptFileError('unsupportedType', 'PDF and RTF content is unsupported');
  const invalidIndex = text.search(UNDECODABLE_PATTERN);
  if (invalidIndex !== -1) {
    throw new ScriptFileError(
      'undecodable',
      `encoding is not UTF-8 or UTF-16: cannot decode character ${invalidIndex}`,
    );
  }
  return text.replace(LINE_END_PATTERN, '\n');
}

function extractText(fileName: string, bytes: Uint8Array): string {
  const extension = getFileExtension(fileName);
  const isCompoundFile = COMPOUND_FILE_SIGNATURE.every((byte, index) => bytes[index] === byte);
  if (extension === '.doc' || (extension === '.docx' && isCompoundFile)) {
    throw new ScriptFileError('legacyWord', `${fileName} is a legacy .doc file or a password-protected .docx file`);
  }
  switch (extension) {
    case '.txt':
      return decodeText(bytes);
    case '.md':
    case '.markdown':
      return extractMarkdownText(decodeText(bytes));
    case '.docx':
      return extractDocxText(decodeText(unpackDocxMainPart(bytes)));
    default:
      throw new ScriptFileError('unsupportedType', `${fileName} has an unsupported type; expected .txt, .md or .docx`);
  }
}

/** Reads a .txt, .md or .docx file, and takes the title from its name. Throws `ScriptFileError`. */
export function parseScriptFile(fileName: string, bytes: Uint8Array): ScriptContent {
  if (bytes.length === 0) throw new ScriptFileError('empty', `${fileName} is empty`);
  assertFileSize(bytes.length);

  const body = extractText(fileName, bytes).trim();
  if (body === '') throw new ScriptFileError('empty', `the text of ${fileName} is empty`);
  if (body.length > MAX_BODY_LENGTH) {
    throw new ScriptFileError('tooLong', `${fileName} is too long: length ${body.length} exceeds ${MAX_BODY_LENGTH}`);
  }
  return { title: fitToLine(fileName.replace(EXTENSION_PATTERN, ''), MAX_TITLE_LENGTH) || deriveTitle(body), body };
}
