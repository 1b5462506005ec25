import { useWindowDimensions } from 'react-native';

import { useLensEdge } from '@/hooks/prompter/useLensEdge';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { usePrompterStore } from '@/hooks/useStores';
import { isSideEdge, type ScriptArea, type StageEdge } from '@/services/overlays/stageLayout';
import { hasScriptText, hasSectionLabel, type PrompterState } from '@/services/prompter/prompterStore';
import { getMinViewportHeightDp } from '@/services/prompter/viewportLayout';
import { SECTION_LABEL_HEIGHT, spacing } from '@/styles/designTokens';

/** The first that fits applies. A band of another height would end in a half-faded line. */
const PREFERRED_LINE_COUNTS = [3.7, 3.1];
/** Of the window. A paused script gets less, because its controls are taller. */
const MAX_BAND_FRACTIONS = { playing: 1 / 2, paused: 1 / 3 };
const MIN_BAND_HEIGHT = 150;
const EMPTY_STATE_HEIGHT = 200;
/** Of the window, so that a sheet beside the script does not change its line breaks. */
const COLUMN_WIDTH_FRACTION = 0.44;
/** Of the window, so that the face, the controls and the capture bar stay visible under a tall band. */
const MIN_UNCOVERED_HEIGHT = 500;

/** The edge of the stage that is nearest the lens, in the current layout direction. */
export function useStageLensEdge(): StageEdge {
  const { lensEdge } = useLensEdge();
  const startSide = useLayoutDirection() === 'rtl' ? 'right' : 'left';
  if (lensEdge === 'top' || lensEdge === 'bottom') return lensEdge;
  return lensEdge === startSide ? 'start' : 'end';
}

function getBandHeight(prompter: PrompterState, windowHeight: number): number {
  if (!hasScriptText(prompter)) return EMPTY_STATE_HEIGHT;
  const { layout, isPlaying } = prompter;
  const labelHeight = hasSectionLabel(prompter) ? SECTION_LABEL_HEIGHT : 0;
  const preferredHeights = PREFERRED_LINE_COUNTS.map((lineCount) => labelHeight + lineCount * layout.lineHeightDp);
  const fittingHeight = preferredHeights.find((height) => height <= windowHeight - MIN_UNCOVERED_HEIGHT);
  // Large text keeps its size at the cost of the picture, up to a limit.
  const twoLineHeight = labelHeight + getMinViewportHeightDp(layout) + spacing.xs;
  const maxHeight = windowHeight * MAX_BAND_FRACTIONS[isPlaying ? 'playing' : 'paused'];
  return Math.floor(Math.max(MIN_BAND_HEIGHT, fittingHeight ?? Math.min(twoLineHeight, maxHeight)));
}

/** A column at the side of a sideways monitor, and otherwise a band of a few lines. */
export function useScriptArea(): ScriptArea {
  const { width, height } = useWindowDimensions();
  const edge = useStageLensEdge();
  const isLandscape = useIsLandscape();
  const bandHeight = usePrompterStore((prompter) => getBandHeight(prompter, height));
  if (isLandscape && isSideEdge(edge)) return { edge, length: Math.round(width * COLUMN_WIDTH_FRACTION) };
  return { edge: edge === 'bottom' ? 'bottom' : 'top', length: bandHeight };
}
