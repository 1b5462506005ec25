import { tokenizeText } from '@/services/scriptText/wordCount';

const DERIVED_TITLE_LENGTH = 40;

/** Returns the whole tokens within the first `maxLength` characters of `text`, on one line. */
export function fitToLine(text: string, maxLength: number): string {
  // The extra character shows whether the last token continues.
  const prefix = text.trimStart().slice(0, maxLength + 1);
  const lastToken = [...tokenizeText(prefix)].filter((token) => token.end <= maxLength).at(-1);
  // A first token that is too long is cut, though not inside a surrogate pair.
  const excerpt = prefix.slice(0, lastToken?.end ?? maxLength).replace(/[\uD800-\uDBFF]$/, '');
  return excerpt.replace(/\s+/g, ' ');
}

/** The opening words of `body`, for a script without a title. Empty when `body` is blank. */
export function deriveTitle(body: string): string {
  const [firstLine] = body.trimStart().split('\n', 1);
  return fitToLine(firstLine, DERIVED_TITLE_LENGTH);
}
