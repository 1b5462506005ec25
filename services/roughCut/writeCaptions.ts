import type { WordBreaker } from '@/services/platform/WordBreaker';
import { layOutLines } from '@/services/prompter/lineLayout';
import { createPrompterScript } from '@/services/prompter/prompterScript';
import { TextSegmenter } from '@/services/prompter/TextSegmenter';
import type { CutSentence } from '@/services/roughCut/createCut';
import { getSpokenTimeMs, type Sequence } from '@/services/roughCut/createSequence';
import { formatTimestamp } from '@/services/roughCut/formatTimestamp';
import { getSpokenText, type ParsedScript } from '@/services/scriptText/parseScript';
import { clipRanges, type TextRange } from '@/services/scriptText/TextRange';
import type { TimeRange } from '@/services/speech/sentenceReadings';
import type { ScriptIndex } from '@/services/takes/ScriptIndex';

const LINES_PER_CAPTION = 2;
/** The start of what a player would take for a tag, an override, a line break, an entity or a time range. */
const MARKUP_OPENING = /<(?=[^<>]*>|\/?[a-z])|\{(?=[^{}]*\})|\\(?=[Nnh])|&(?=#?\w+;)|--(?=>)/gi;
const WORD_JOINER = '\u2060';

interface Caption extends TimeRange {
  text: string;
}

/** SRT has no escape sequences, so an invisible character breaks up the markup. */
function escapeMarkup(text: string): string {
  return text.replace(MARKUP_OPENING, `$&${WORD_JOINER}`);
}

function createCaptions(parsed: ParsedScript, scriptLines: TextRange[], sentence: CutSentence): Caption[] {
  const range = parsed.sentences[sentence.sentenceIndex];
  // Each line runs up to the next, so that punctuation after a cue is not lost.
  const lines = clipRanges(scriptLines, range).map(({ start }, index, sentenceLines) => ({
    start: index === 0 ? range.start : start,
    end: sentenceLines[index + 1]?.start ?? range.end,
  }));
  const captions: Caption[] = [];
  // Grouped from the end, so that a short last line is never a caption of its own.
  for (let endIndex = lines.length; endIndex > 0; endIndex -= LINES_PER_CAPTION) {
    const captionLines = lines.slice(Math.max(0, endIndex - LINES_PER_CAPTION), endIndex);
    captions.unshift({
      startMs: getSpokenTimeMs(parsed, sentence, captionLines[0].start),
      endMs: getSpokenTimeMs(parsed, sentence, lines[endIndex - 1].end),
      text: captionLines.map((line) => getSpokenText(parsed, line)).join('\n'),
    });
  }
  return captions;
}

/** SRT in the script's spelling. Lines break as on the teleprompter at its full width, in any writing system. */
export function writeCaptions({ script, parsed }: ScriptIndex, sequence: Sequence, wordBreaker: WordBreaker): string {
  const { lines } = layOutLines(new TextSegmenter(createPrompterScript(script, true), wordBreaker), 1, Infinity);
  return sequence.sentences
    .flatMap((sentence) => createCaptions(parsed, lines, sentence))
    .map(({ startMs, endMs, text }, index) => {
      const [start, end] = [startMs, endMs].map((timeMs) => formatTimestamp(timeMs).replace('.', ','));
      return `${index + 1}\n${start} --> ${end}\n${escapeMarkup(text)}\n\n`;
    })
    .join('');
}
