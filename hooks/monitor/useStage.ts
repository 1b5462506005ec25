import type { LayoutChangeEvent } from 'react-native';

import type { CleanView } from '@/hooks/monitor/useCleanView';
import type { MonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import { usePictureStatus } from '@/hooks/monitor/usePictureStatus';
import { useScriptArea } from '@/hooks/monitor/useScriptArea';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useLogicalInsets } from '@/hooks/useLogicalInsets';
import { useShallowState } from '@/hooks/useShallowState';
import {
  useCameraStore,
  useConnectionStore,
  useLookFlowStore,
  usePrompterStore,
  useReplayStore,
  useVideoStore,
} from '@/hooks/useStores';
import { getUprightAspectRatio, type Rectangle, type Size } from '@/services/overlays/pictureGeometry';
import { hasPicture } from '@/services/overlays/pictureStatus';
import { getStageLayout, type StageLayout } from '@/services/overlays/stageLayout';
import type { CoveredHeights } from '@/services/overlays/uncoverFace';
import { hasScriptText } from '@/services/prompter/prompterStore';
import { isReplaying } from '@/services/replay/replayStore';
import { hasSessionEndedOnBothPhones } from '@/services/session/connectionStore';
import { spacing } from '@/styles/designTokens';

/** The decoder needs a surface before it can report the first frame's size. */
const INITIAL_ASPECT_RATIO = 9 / 16;

/** The part of the monitor that neither a sheet nor the capture bar takes. */
export interface Stage extends StageLayout {
  size: Size;
  aspectRatio: number;
  /** `picture` with `x` from the left edge in every layout direction, as touches and transforms are measured. */
  physicalPicture: Rectangle;
  handleLayout(event: LayoutChangeEvent): void;
  setLineHeights(heights: CoveredHeights): void;
}

/** A paused script gives way to whatever needs the picture, and one without text to any sheet. */
function useIsScriptShown({ activeSheet, isAdjustingPicture }: MonitorSheets): boolean {
  const isSessionOver = useConnectionStore(hasSessionEndedOnBothPhones);
  const isMatching = useLookFlowStore((flow) => flow.isMatching);
  const isReplay = useReplayStore(isReplaying);
  const isPlaying = usePrompterStore((prompter) => prompter.isPlaying);
  const hasText = usePrompterStore(hasScriptText);
  // Only one `ScriptViewport` may be mounted, and Rehearse has its own.
  const isOpen = usePrompterStore((prompter) => prompter.isOpen && !prompter.isRehearsing);
  if (!isOpen || isSessionOver) return false;
  if (isPlaying) return true;

  const needsPicture = isReplay || isMatching || isAdjustingPicture || activeSheet === 'takes';
  return !needsPicture && (hasText || activeSheet === null);
}

export function useStage(sheets: MonitorSheets, { isInGlass }: CleanView): Stage {
  const [size, handleLayout] = useLayoutSize();
  const [lineHeights, setLineHeights] = useShallowState({ top: 0, bottom: 0 });
  const insets = useLogicalInsets();
  const isLandscape = useIsLandscape();
  const isRightToLeft = useLayoutDirection() === 'rtl';
  const scriptArea = useScriptArea();
  const isMirroring = useCameraStore((camera) => camera.mode === 'mirror');
  const pictureStatus = usePictureStatus();
  const hasScript = useIsScriptShown(sheets) && !isInGlass;
  const aspectRatio = useVideoStore(({ frameLayout }) =>
    frameLayout === null ? INITIAL_ASPECT_RATIO : getUprightAspectRatio(frameLayout),
  );

  const layout = getStageLayout({
    stage: size,
    aspectRatio,
    bottomInset: Math.max(spacing.xs, isLandscape ? insets.bottom : 0),
    script: hasScript ? scriptArea : null,
    isSheetOpen: sheets.activeSheet !== null,
    hasPicture: hasPicture(pictureStatus),
    isMirroring,
    lineHeights,
  });
  const { picture } = layout;
  const physicalPicture = isRightToLeft ? { ...picture, x: size.width - picture.x - picture.width } : picture;
  return { ...layout, size, aspectRatio, physicalPicture, handleLayout, setLineHeights };
}
