import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

import { assertTextLength } from '@/services/documents/documentLimits';
import { reflowText } from '@/services/documents/reflowText';
import { ScriptFileError } from '@/services/documents/ScriptFileError';

/** Bounds the work on a source. No script that fits is nine tenths markup or white space. */
const MAX_SOURCE_RATIO = 10;

/** More control characters than this mean binary data, or UTF-16 without its byte-order mark. */
const MAX_CONTROL_RATIO = 0.05;
const SAMPLE_LENGTH = 10_000;

const CONTROL_PATTERN = /[\x00-\x08\x0E-\x1F]/g;
const LINE_END_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;

/** Decodes UTF-8, or UTF-16 with a byte-order mark. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ScriptFileError('undecodable', 'encoding is not UTF-8 or UTF-16', { cause: error });
  }
}

/** Returns `text` with `\n` line ends and no other control character but tabs. */
export function normalizeText(text: string): string {
  return text.replace(LINE_END_PATTERN, '\n').replace(CONTROL_PATTERN, '');
}

/** Refuses a source that cannot be a script of `maxLength` characters, and normalizes any other. */
export function prepareSource(source: string, maxLength: number): string {
  const sample = source.slice(0, SAMPLE_LENGTH);
  const controlCount = sample.match(CONTROL_PATTERN)?.length ?? 0;
  if (controlCount > sample.length * MAX_CONTROL_RATIO) {
    throw new ScriptFileError('undecodable', `text starts with ${controlCount} control characters in ${sample.length}`);
  }
  assertTextLength(source.length, maxLength * MAX_SOURCE_RATIO);
  // Each word takes at least one character of the script.
  assertTextLength(source.split(/\s+/, maxLength + 1).length, maxLength);
  return normalizeText(source);
}

export function readPlainText(source: string, maxLength: number): string {
  const lines = prepareSource(source, maxLength).split('\n');
  return reflowText(lines.map((line) => line.trimEnd()).join('\n'));
}
