import type { LineLayout } from '@/services/prompter/lineLayout';

/** The reading line and the next one. */
const MIN_VISIBLE_LINES = 2;
/** A short viewport drops the lines above the reading line before it shows fewer than these from it. */
const PREFERRED_VISIBLE_LINES = 2.2;
/** A playing script loses its next line rather than get smaller than this. */
const MIN_PLAYING_SCALE = 0.75;
/** In lines. It keeps the previous line visible across a paragraph gap. */
const TOP_MARGIN_LINES = 0.2;

interface ViewportInputs {
  /** 0 before the first layout. */
  heightDp: number;
  /** As many whole lines as fit in this height stay visible above the reading line. */
  maxReadingLineTopDp: number;
  /** 0 unless the card that follows the last line is on the reading line. */
  endCardHeightDp: number;
  isPlaying: boolean;
}

interface ViewportLayout {
  /** Below 1 in a viewport that is too short. Scaling, unlike a smaller font, keeps the line breaks. */
  scale: number;
  /** Before scaling. */
  readingLineTopDp: number;
}

/** A cue that opens a section lies above the reading line, and would never be seen without room there. */
function getCueHeightDp({ noteLines, noteLineHeightDp }: LineLayout): number {
  return noteLines.some(({ kind }) => kind === 'cue') ? noteLineHeightDp : 0;
}

/** The height that shows a cue, the reading line and the next line at the chosen text size. */
export function getMinViewportHeightDp(layout: LineLayout): number {
  return getCueHeightDp(layout) + MIN_VISIBLE_LINES * layout.lineHeightDp;
}

function getScale(layout: LineLayout, { heightDp, endCardHeightDp, isPlaying }: ViewportInputs): number {
  if (heightDp === 0) return 1;
  const cueHeightDp = getCueHeightDp(layout);
  const scale = heightDp / Math.max(getMinViewportHeightDp(layout), cueHeightDp + endCardHeightDp);
  const oneLineScale = heightDp / (cueHeightDp + layout.lineHeightDp);
  return Math.min(1, isPlaying && scale < MIN_PLAYING_SCALE ? oneLineScale : scale);
}

export function getViewportLayout(layout: LineLayout, inputs: ViewportInputs): ViewportLayout {
  const { heightDp, maxReadingLineTopDp, endCardHeightDp } = inputs;
  const { lineHeightDp } = layout;
  const spareHeightDp =
    heightDp - Math.max(PREFERRED_VISIBLE_LINES * lineHeightDp, endCardHeightDp + TOP_MARGIN_LINES * lineHeightDp);
  const previousLineCount = Math.floor(Math.min(maxReadingLineTopDp, spareHeightDp) / lineHeightDp);
  if (previousLineCount > 0) {
    return { scale: 1, readingLineTopDp: Math.round((previousLineCount + TOP_MARGIN_LINES) * lineHeightDp) };
  }
  return { scale: getScale(layout, inputs), readingLineTopDp: getCueHeightDp(layout) };
}
