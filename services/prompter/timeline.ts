/** The position as a function of time. The UI thread follows it without further messages from JavaScript. */
export interface Timeline {
  /** At `originMs`: the index of the line being read, plus the elapsed fraction of that line's duration. */
  linePosition: number;
  /** `Clock` time. */
  originMs: number;
  lineCount: number;
  lineDurationMs: number;
  isAdvancing: boolean;
}

export const EMPTY_TIMELINE: Timeline = {
  linePosition: 0,
  originMs: 0,
  lineCount: 0,
  lineDurationMs: 0,
  isAdvancing: false,
};

export function getLinePosition(timeline: Timeline, nowMs: number): number {
  if (!timeline.isAdvancing) return timeline.linePosition;
  return Math.min(timeline.lineCount, timeline.linePosition + (nowMs - timeline.originMs) / timeline.lineDurationMs);
}

export function getRemainingMs({ lineCount, lineDurationMs }: Timeline, linePosition: number): number {
  return (lineCount - linePosition) * lineDurationMs;
}
