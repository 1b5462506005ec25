import { useWindowDimensions } from 'react-native';

import { useLensEdge } from '@/hooks/prompter/useLensEdge';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { usePrompterStore } from '@/hooks/useStores';
import { isSideEdge, type ScriptArea, type StageEdge } from '@/services/overlays/stageLayout';
import { hasScriptText, hasSectionLabel } from '@/services/prompter/prompterStore';
import { getMinViewportHeightDp } from '@/services/prompter/viewportLayout';
import { SECTION_LABEL_HEIGHT, spacing } from '@/styles/designTokens';

const VISIBLE_LINE_COUNT = 3.7;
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

/** A column at the side of a sideways monitor, and otherwise a band of a few lines. */
export function useScriptArea(): ScriptArea {
  const { width, height } = useWindowDimensions();
  const edge = useStageLensEdge();
  const isLandscape = useIsLandscape();
  const hasText = usePrompterStore(hasScriptText);
  const lineHeight = usePrompterStore((state) => state.layout.lineHeightDp);
  const minTextHeight = usePrompterStore((state) => getMinViewportHeightDp(state.layout));
  const labelHeight = usePrompterStore(hasSectionLabel) ? SECTION_LABEL_HEIGHT : 0;
  if (isLandscape && isSideEdge(edge)) return { edge, length: Math.round(width * COLUMN_WIDTH_FRACTION) };

  const preferredHeight = Math.min(labelHeight + lineHeight * VISIBLE_LINE_COUNT, height - MIN_UNCOVERED_HEIGHT);
  // Large text keeps the next line in view, even at the cost of the picture.
  const twoLineHeight = Math.min(labelHeight + minTextHeight + spacing.xs, height / 2);
  const bandHeight = Math.max(MIN_BAND_HEIGHT, preferredHeight, twoLineHeight);
  return { edge: edge === 'bottom' ? 'bottom' : 'top', length: hasText ? Math.floor(bandHeight) : EMPTY_STATE_HEIGHT };
}
