/** Offsets into a script's body, in UTF-16 code units. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Binary search for the last item whose `key` is at most `value`; -1 when there is none. */
export function findLastIndexAtMost<Key extends string>(
  sortedItems: Record<Key, number>[],
  key: Key,
  value: number,
): number {
  let low = -1;
  let high = sortedItems.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (sortedItems[middle][key] <= value) low = middle;
    else high = middle - 1;
  }
  return high;
}

/** The index of the range that holds `offset`, or else of the next one; `sortedRanges.length` after the last. */
export function findRangeIndex(sortedRanges: TextRange[], offset: number): number {
  return findLastIndexAtMost(sortedRanges, 'end', offset) + 1;
}

/** The parts of `sortedRanges` that lie within `bounds`. */
export function clipRanges<Range extends TextRange>(sortedRanges: Range[], bounds: TextRange): Range[] {
  const lastIndex = findLastIndexAtMost(sortedRanges, 'start', bounds.end - 1);
  return sortedRanges
    .slice(findRangeIndex(sortedRanges, bounds.start), lastIndex + 1)
    .map((range) => ({ ...range, start: Math.max(range.start, bounds.start), end: Math.min(range.end, bounds.end) }));
}
