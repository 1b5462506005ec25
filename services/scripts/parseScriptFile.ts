import { assertFileSize, assertTextLength } from '@/services/documents/documentLimits';
import { extractDocumentText, getFileExtension } from '@/services/documents/documentText';
import { readPlainText } from '@/services/documents/plainText';
import { ScriptFileError } from '@/services/documents/ScriptFileError';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH, type ScriptContent } from '@/services/scripts/Script';
import { deriveTitle, fitToLine } from '@/services/scripts/scriptExcerpts';

function createContent(name: string, text: string): ScriptContent {
  const body = text.trim();
  if (body === '') throw new ScriptFileError('empty', 'text is empty');
  assertTextLength(body.length, MAX_BODY_LENGTH);
  return { title: fitToLine(name, MAX_TITLE_LENGTH) || deriveTitle(body), body };
}

/** Reads a .txt, .md, .docx, .odt or .rtf file, and takes the title from its name. Throws `ScriptFileError`. */
export function parseScriptFile(fileName: string, bytes: Uint8Array): ScriptContent {
  if (bytes.length === 0) throw new ScriptFileError('empty', `${fileName} is empty`);
  assertFileSize(bytes.length);
  const name = fileName.slice(0, fileName.length - getFileExtension(fileName).length);
  return createContent(name, extractDocumentText(fileName, bytes, MAX_BODY_LENGTH));
}

/** Reads pasted or shared text, and takes the title from its opening words. Throws `ScriptFileError`. */
export function parseScriptText(text: string): ScriptContent {
  return createContent('', readPlainText(text, MAX_BODY_LENGTH));
}
