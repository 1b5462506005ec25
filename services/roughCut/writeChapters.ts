import type { Sequence } from '@/services/roughCut/createSequence';
import { formatTimestamp } from '@/services/roughCut/formatTimestamp';
import type { ParsedScript } from '@/services/scriptText/parseScript';
import type { TimeRange } from '@/services/speech/sentenceReadings';

// YouTube ignores a list that falls below either of these.
const MIN_CHAPTER_MS = 10_000;
const MIN_CHAPTER_COUNT = 3;

interface Chapter extends TimeRange {
  sectionIndex: number;
}

function findChapters(parsed: ParsedScript, sequence: Sequence): Chapter[] {
  const openings = sequence.sentences
    .map(({ sentenceIndex, startMs }) => ({ sectionIndex: parsed.sentences[sentenceIndex].sectionIndex, startMs }))
    .filter(({ sectionIndex }, index, sentences) => sectionIndex !== sentences[index - 1]?.sectionIndex);
  const durationMs = (1000 * sequence.frameCount) / sequence.fps;
  return openings.map((opening, index) => ({ ...opening, endMs: openings[index + 1]?.startMs ?? durationMs }));
}

/** A chapter that is too short becomes the start of the next one, or the end of the last. */
function mergeShortChapters(chapters: Chapter[]): Chapter[] {
  const mergedChapters: Chapter[] = [];
  for (const chapter of chapters) {
    const startMs = mergedChapters.at(-1)?.endMs ?? 0;
    if (chapter.endMs - startMs >= MIN_CHAPTER_MS) mergedChapters.push({ ...chapter, startMs });
  }
  return mergedChapters;
}

/** Lines for a video's description, as "01:05 Key light". A cut too short for a valid list names every section. */
export function writeChapters(parsed: ParsedScript, sequence: Sequence): string {
  const chapters = findChapters(parsed, sequence);
  const mergedChapters = mergeShortChapters(chapters);
  return (mergedChapters.length >= MIN_CHAPTER_COUNT ? mergedChapters : chapters)
    .map(({ sectionIndex, startMs }) => {
      const time = formatTimestamp(startMs).replace(/^00:|\.\d+$/g, '');
      return `${time} ${parsed.sections[sectionIndex].title || sequence.title}\n`;
    })
    .join('');
}
