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

/** Returns the opening of `body` on one line, without the delimiters of headings and emphasis. */
export function createExcerpt(body: string, maxLength: number): string {
  // The extra length covers the delimiters, and closes a mark that starts within `maxLength`.
  const opening = body.trimStart().slice(0, maxLength + MARK_LOOKAHEAD_LENGTH);
  const shownSpans = findTextSpans(opening).filter(({ kind, isDelimiter }) => kind === 'cue' || !isDelimiter);
  return fitToLine(shownSpans.map(({ start, end }) => opening.slice(start, end)).join(''), maxLength);
}

/** The opening words of `body`, for a script without a title. Empty when `body` is blank. */
export function deriveTitle(body: string): string {
  const [firstLine] = body.trimStart().split('\n', 1);
  return createExcerpt(firstLine, DERIVED_TITLE_LENGTH);
}
