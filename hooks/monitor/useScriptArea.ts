import { useWindowDimensions } from 'react-native';

import { useLensEdge } from '@/hooks/prompter/useLensEdge';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { usePrompterStore } from '@/hooks/useStores';
import { clampToRange } from '@/services/math/clampToRange';
import { isSideEdge, type ScriptArea, type StageEdge } from '@/services/overlays/stageLayout';
import { hasHeadings, hasScriptText } from '@/services/prompter/prompterStore';
import { SECTION_LABEL_HEIGHT } from '@/styles/designTokens';

const VISIBLE_LINE_COUNT = 4.2;
const MIN_BAND_HEIGHT = 168;
const EMPTY_STATE_HEIGHT = 260;
/** Of the window, so that a sheet beside the script does not change its line breaks. */
const COLUMN_WIDTH_FRACTION = 0.44;
const MAX_BAND_HEIGHT_FRACTION = 0.38;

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
  const contentHeight = usePrompterStore((state) =>
    hasScriptText(state)
      ? state.layout.lineHeightDp * VISIBLE_LINE_COUNT + (hasHeadings(state) ? SECTION_LABEL_HEIGHT : 0)
      : EMPTY_STATE_HEIGHT,
  );
  if (isLandscape && isSideEdge(edge)) return { edge, length: Math.round(width * COLUMN_WIDTH_FRACTION) };

  const bandHeight = clampToRange(contentHeight, { min: MIN_BAND_HEIGHT, max: height * MAX_BAND_HEIGHT_FRACTION });
  return { edge: edge === 'bottom' ? 'bottom' : 'top', length: Math.round(bandHeight) };
}
