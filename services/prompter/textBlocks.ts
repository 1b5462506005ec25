import type { PrompterScript } from '@/services/prompter/prompterScript';
import { getTextDirection, type TextDirection } from '@/services/scripts/textDirection';
import { findCuedSentenceIndex } from '@/services/scriptText/parseScript';
import { findNotes, maskNotes } from '@/services/scriptText/scriptMarks';
import { clipRanges, findRangeIndex, type TextRange } from '@/services/scriptText/TextRange';
import type { TextSpan } from '@/services/scriptText/textSpans';

const PARAGRAPH_PATTERN = /\S.*/g;
const LEADING_PUNCTUATION_PATTERN = /^[.,;:!?…،؟。、，！？"”)]*/;

/** Text that starts on a new line: a sentence or its part after a cue, a heading, or a cue. */
export interface TextBlock extends TextRange {
  kind: TextSpan['kind'];
  direction: TextDirection;
  opensParagraph: boolean;
}

type BlockOpening = Pick<TextBlock, 'start' | 'kind'>;

function findBlockOpenings({ parsed: { body, sentences } }: PrompterScript): BlockOpening[] {
  const kindsByStart = new Map<number, TextBlock['kind']>([[0, 'speech']]);
  for (const { start } of sentences) kindsByStart.set(start, 'speech');
  for (const { start, end, kind } of findNotes(body)) {
    kindsByStart.set(start, kind);
    if (kindsByStart.has(end)) continue;
    // In "Hello [wave], all" the comma stays on the line of the cue.
    const punctuationLength = LEADING_PUNCTUATION_PATTERN.exec(body.slice(end, end + 4))?.[0].length ?? 0;
    kindsByStart.set(end + punctuationLength, 'speech');
  }
  return Array.from(kindsByStart, ([start, kind]) => ({ start, kind })).sort((a, b) => a.start - b.start);
}

/** A heading is hidden with the last sentence of its section. */
function isHidden({ parsed, hiddenSentences }: PrompterScript, { start, kind }: BlockOpening): boolean {
  if (hiddenSentences.size === 0) return false;
  if (kind !== 'heading') return hiddenSentences.has(findCuedSentenceIndex(parsed, start));
  const section = parsed.sections[findRangeIndex(parsed.sections, start)];
  const firstIndex = findRangeIndex(parsed.sentences, section.start);
  return clipRanges(parsed.sentences, section).every((_, index) => hiddenSentences.has(firstIndex + index));
}

/** A block may be blank. Each sentence opens one, so that a return to its start shows none of the sentence before. */
export function findTextBlocks(script: PrompterScript): TextBlock[] {
  const { body } = script.parsed;
  const spokenText = maskNotes(body);
  const ranges = findBlockOpenings(script).map(({ start, kind }, index, openings) => ({
    start,
    end: openings[index + 1]?.start ?? body.length,
    kind,
  }));
  const shownRanges = ranges.filter((range) => !isHidden(script, range));
  return [...script.text.matchAll(PARAGRAPH_PATTERN)].flatMap((match) => {
    const paragraph = { start: match.index, end: match.index + match[0].length };
    const speechDirection = getTextDirection(spokenText.slice(paragraph.start, paragraph.end).trimStart());
    return clipRanges(shownRanges, paragraph).map(({ start, end, kind }) => ({
      start,
      end,
      kind,
      direction: kind === 'speech' ? speechDirection : getTextDirection(body.slice(start, end)),
      opensParagraph: start === paragraph.start,
    }));
  });
}
