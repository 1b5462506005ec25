/** Narrower lines are verse or a list, and wider ones were not wrapped at a column. */
const WRAP_COLUMN_RANGE = { min: 30, max: 140 };
/** Verse is rarely this wide, so less evidence is enough from here on. */
const WIDE_COLUMN = 55;
const MIN_NARROW_CONTINUATION_COUNT = 3;
/** Some tools break a wide line before it is full, to even out the right edge. */
const WIDE_FILL_RATIO = 0.9;
/** Wrapped prose has far more, even in German with its capitalized nouns. */
const MIN_CONTINUATION_RATIO = 1 / 3;

/** Chinese and Japanese characters take two columns, and no space separates them. */
const UNSPACED_PATTERN = /[\u2E80-\u30FF\u3400-\u9FFF\uF900-\uFAFF\uFF00-\uFF60]/;
const DOUBLE_WIDTH_PATTERN = new RegExp(`${UNSPACED_PATTERN.source}|[\\uAC00-\\uD7A3]`, 'g');
const COMBINING_MARK_PATTERN = /[\u0300-\u036F]/g;
/** A heading, list item, quotation, table row, cue or speaker's name. */
const BLOCK_START_PATTERN =
  /^\s*(?:#+\s|[-*+•–—]\s|\d{1,3}[.)]\s|[>|]|\[[^\]]*\](?::|$)|\p{Lu}[\p{L}\d]*(?: [\p{Lu}\d]\S*)?:\s)/u;
/** A heading, a line that is one cue, or a line that ends in Markdown's hard break. */
const WHOLE_LINE_PATTERN = /^#+\s|^\s*\[[^\]]*\]$|(?: {2}|\\)$/;
const SENTENCE_END_PATTERN = /[.!?…:。！？：؟।][\p{Pe}\p{Pf}\p{Pi}"'*_]*$/u;
const WORD_END_PATTERN = /[\p{L}\p{M}\p{N}]$/u;

interface LineBreak {
  lineIndex: number;
  lineWidth: number;
  /** The width of the line with the first word of the next line added. */
  extendedWidth: number;
  isSentenceEnd: boolean;
  /** The sentence visibly runs on: the next line starts without a capital, and no pause precedes it. */
  isContinuation: boolean;
}

function measureWidth(text: string): number {
  return text.replace(COMBINING_MARK_PATTERN, '').length + (text.match(DOUBLE_WIDTH_PATTERN)?.length ?? 0);
}

/** Returns null for a break that wrapping cannot have made. */
function describeBreak(lines: string[], lineIndex: number): LineBreak | null {
  const line = lines[lineIndex];
  const nextLine = (lines[lineIndex + 1] ?? '').trim();
  if (line.trim() === '' || nextLine === '' || line.length > WRAP_COLUMN_RANGE.max) return null;
  if (WHOLE_LINE_PATTERN.test(line) || BLOCK_START_PATTERN.test(nextLine)) return null;

  const [firstWord] = UNSPACED_PATTERN.test(nextLine[0]) ? nextLine : nextLine.split(' ', 1);
  const lineWidth = measureWidth(line);
  const lineEnd = line.slice(-8);
  const startsInLowerCase = /^\p{Ll}/u.test(nextLine);
  return {
    lineIndex,
    lineWidth,
    extendedWidth: lineWidth + 1 + measureWidth(firstWord),
    isSentenceEnd: SENTENCE_END_PATTERN.test(lineEnd),
    isContinuation: WORD_END_PATTERN.test(lineEnd)
      ? !/^\p{Lu}/u.test(nextLine)
      : lineEnd.endsWith(',') && startsInLowerCase,
  };
}

/** Groups the possible wraps by the run of adjacent lines that they belong to. */
function findBlocks(lines: string[]): LineBreak[][] {
  const blocks: LineBreak[][] = [[]];
  for (let lineIndex = 0; lineIndex < lines.length; lineIndex++) {
    const lineBreak = describeBreak(lines, lineIndex);
    const block = blocks[blocks.length - 1];
    if (lineBreak) block.push(lineBreak);
    else if (block.length > 0) blocks.push([]);
  }
  return blocks;
}

/** Returns the width that a full line could not take another word within, or null when nothing shows wrapping. */
function estimateColumn(continuations: LineBreak[]): number | null {
  const widths = continuations
    .map(({ lineWidth }) => lineWidth)
    .filter((width) => width >= WRAP_COLUMN_RANGE.min)
    .sort((first, second) => first - second);
  const medianWidth = widths[Math.floor((widths.length - 1) / 2)];
  if (medianWidth >= WIDE_COLUMN) return medianWidth * WIDE_FILL_RATIO;
  return widths.length >= MIN_NARROW_CONTINUATION_COUNT ? widths[widths.length - 1] : null;
}

function findWraps(lines: string[]): LineBreak[] {
  const blocks = findBlocks(lines);
  const column = estimateColumn(blocks.flat().filter(({ isContinuation }) => isContinuation));
  if (column === null) return [];

  const isFull = ({ extendedWidth }: LineBreak): boolean => extendedWidth > column;
  // Verse has short lines that stop in mid-sentence. In prose only a title on the first line does.
  const isProse = (block: LineBreak[]): boolean => block.slice(1).every((item) => isFull(item) || item.isSentenceEnd);
  const wraps = blocks.filter(isProse).flat().filter(isFull);
  const continuationCount = wraps.filter(({ isContinuation }) => isContinuation).length;
  return continuationCount >= wraps.length * MIN_CONTINUATION_RATIO ? wraps : [];
}

/** Joins the lines of paragraphs that were wrapped at a fixed column. Every other line break stays. */
export function reflowText(text: string): string {
  const lines = text.split('\n');
  const wrappedIndexes = new Set(findWraps(lines).map(({ lineIndex }) => lineIndex));
  return lines
    .map((line, index) => {
      if (!wrappedIndexes.has(index - 1)) return index === 0 ? line : `\n${line}`;
      const continuation = line.trimStart();
      const isUnspaced = UNSPACED_PATTERN.test(lines[index - 1].slice(-1)) && UNSPACED_PATTERN.test(continuation[0]);
      return isUnspaced ? continuation : ` ${continuation}`;
    })
    .join('');
}
