import { ScriptFileError } from '@/services/documents/ScriptFileError';

export const MAX_FILE_MB = 20;
const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
/** Bounds the parsing time of a document whose paragraphs are almost empty. */
export const MAX_PARAGRAPH_COUNT = 10_000;
/** Tables nested ten deep reach about 50. */
const MAX_DEPTH = 200;
/** A full-length script with separate formatting on every word has up to 150,000 XML elements or RTF tokens. */
const MAX_MARKUP_COUNT = 500_000;

/** Applies to a script file as it is stored, and again as it is unpacked. */
export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new ScriptFileError('tooLarge', `file is too large: sizeBytes ${sizeBytes} exceeds ${MAX_FILE_MB} MB`);
  }
}

export function assertTextLength(length: number, maxLength: number): void {
  if (length > maxLength) {
    throw new ScriptFileError('tooLong', `text is too long: length ${length} exceeds maxLength ${maxLength}`);
  }
}

export function assertParagraphCount(paragraphCount: number): void {
  if (paragraphCount > MAX_PARAGRAPH_COUNT) {
    throw new ScriptFileError('tooLong', `text is too long: paragraphCount exceeds ${MAX_PARAGRAPH_COUNT}`);
  }
}

/** Bounds the time and memory that markup without text can take. */
export function assertMarkupSize(markupCount: number, depth: number): void {
  if (depth > MAX_DEPTH) throw new ScriptFileError('damaged', `markup depth exceeds ${MAX_DEPTH}`);
  if (markupCount > MAX_MARKUP_COUNT) {
    throw new ScriptFileError('tooLong', `document is too long: markupCount exceeds ${MAX_MARKUP_COUNT}`);
  }
}
