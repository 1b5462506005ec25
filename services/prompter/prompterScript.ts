import { getTierLimits } from '@/services/billing/proFeatures';
import type { Script } from '@/services/scripts/Script';
import { parseScript, type ParsedScript } from '@/services/scriptText/parseScript';
import { SentenceAnchors } from '@/services/scriptText/SentenceAnchors';
import { maskNotes } from '@/services/scriptText/scriptMarks';
import { clipRanges, type TextRange } from '@/services/scriptText/TextRange';
import type { TextSpan } from '@/services/scriptText/textSpans';
import { countWords, findWordLimit } from '@/services/scriptText/wordCount';

export interface PrompterScript {
  id: string;
  title: string;
  /** The part of the body that the teleprompter shows, with its marks. */
  text: string;
  wordCount: number;
  /** True when the free limit removed words from `text`. */
  isTruncated: boolean;
  /** True when that was the limit on headings and cues. */
  isTruncatedInNote: boolean;
  /** Of the whole body, also past the free limit. */
  parsed: ParsedScript;
  anchors: SentenceAnchors;
  /** The indices of the sentences that the teleprompter leaves out, with their cues. */
  hiddenSentences: ReadonlySet<number>;
}

export function createPrompterScript(
  { id, title, body }: Pick<Script, 'id' | 'title' | 'body'>,
  isPro: boolean,
): PrompterScript {
  const { prompterWordCount } = getTierLimits(isPro);
  const wordLimit = prompterWordCount === null ? null : findWordLimit(body, prompterWordCount);
  const parsed = parseScript(body);
  return {
    id,
    title,
    text: body.slice(0, wordLimit?.wordEnd),
    // Masked first, because the limit can fall inside a cue and leave it unclosed.
    wordCount: countWords(maskNotes(body).slice(0, wordLimit?.wordEnd)),
    isTruncated: wordLimit !== null,
    isTruncatedInNote: wordLimit?.isInNote === true,
    parsed,
    anchors: new SentenceAnchors(parsed),
    hiddenSentences: new Set(),
  };
}

/** The spans within `range` that are drawn, which leaves out the delimiters of marks. */
export function findVisibleSpans({ parsed }: PrompterScript, range: TextRange): TextSpan[] {
  return clipRanges(parsed.spans, range).filter(({ isDelimiter }) => !isDelimiter);
}

export function getVisibleText(script: PrompterScript, range: TextRange): string {
  const parts = findVisibleSpans(script, range).map(({ start, end }) => script.text.slice(start, end));
  return parts.join('').replace(/\s+/g, ' ');
}
