import type { ScriptContent } from '@/services/scripts/Script';
import { maskNotes, removeEmphasisDelimiters } from '@/services/scriptText/scriptMarks';
import { findTextSpans } from '@/services/scriptText/textSpans';
import { tokenizeText } from '@/services/scriptText/wordCount';

const DERIVED_TITLE_LENGTH = 40;
const MARK_LOOKAHEAD_LENGTH = 500;

/** Returns the whole tokens within the first `maxLength` characters of `text`, on one line. */
export function fitToLine(text: string, maxLength: number): string {
  // The extra character shows whether the last token continues.
  const prefix = text.trimStart().slice(0, maxLength + 1);
  const lastToken = [...tokenizeText(prefix)].filter((token) => token.end <= maxLength).at(-1);
  // A first token that is too long is cut, though not inside a surrogate pair.
  const excerpt = prefix.slice(0, lastToken?.end ?? maxLength).replace(/[\uD800-\uDBFF]$/, '');
  return excerpt.replace(/\s+/g, ' ');
}

/** Returns enough of the start of `body` for `maxLength` characters to remain once its marks are removed. */
function getOpening(body: string, maxLength: number): string {
  return body.trimStart().slice(0, maxLength + MARK_LOOKAHEAD_LENGTH);
}

/**
 * Returns the first spoken words of `body` on one line, after those that a derived `title` already shows. Headings
 * and cues would read as a part of their sentences.
 */
export function createExcerpt({ title, body }: ScriptContent, maxLength: number): string {
  const opening = removeEmphasisDelimiters(getOpening(body, maxLength));
  const spokenText = maskNotes(opening).replace(/\s+/g, ' ');
  const repeatsTitle = spokenText.startsWith(title) && title === deriveTitle(body);
  return fitToLine(repeatsTitle ? spokenText.slice(title.length) : spokenText, maxLength);
}

/** The opening words of `body`, for a script without a title. Empty when `body` is blank. */
export function deriveTitle(body: string): string {
  const [firstLine] = getOpening(body, DERIVED_TITLE_LENGTH).split('\n', 1);
  const shownSpans = findTextSpans(firstLine).filter(({ kind, isDelimiter }) => kind === 'cue' || !isDelimiter);
  return fitToLine(shownSpans.map(({ start, end }) => firstLine.slice(start, end)).join(''), DERIVED_TITLE_LENGTH);
}
