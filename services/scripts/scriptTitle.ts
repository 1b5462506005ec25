import { MAX_TITLE_LENGTH } from '@/services/scripts/Script';
import { tokenizeText } from '@/services/scripts/wordCount';

const DERIVED_TITLE_LENGTH = 40;

/** Returns `text` on one line, cut after the last whole token that fits `maxLength`. */
export function fitTitle(text: string, maxLength: number = MAX_TITLE_LENGTH): string {
  const line = text.replace(/\s+/g, ' ').trim();
  let end = 0;
  for (const token of tokenizeText(line)) {
    if (token.end > maxLength) break;
    end = token.end;
  }
  if (end > 0) return line.slice(0, end);
  // The first token alone is too long. Cut inside it, but not inside a surrogate pair.
  return line.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

/** The opening words of `body`, for a script without a title. Empty when `body` is blank. */
export function deriveTitle(body: string): string {
  const [firstLine] = body.trimStart().slice(0, MAX_TITLE_LENGTH).split('\n');
  return fitTitle(firstLine, DERIVED_TITLE_LENGTH);
}
