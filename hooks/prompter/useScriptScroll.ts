import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useRuntime } from '@/hooks/useRuntime';
import { usePrefsStore, usePrompterStore } from '@/hooks/useStores';
import { getVerticalScale } from '@/services/preferences/prompterPrefs';
import { getLineTopDp } from '@/services/prompter/lineLayout';
import { getLinePosition, getRemainingMs, type Timeline } from '@/services/prompter/timeline';

const MAX_EASING_MS = 420;
/** Part of each line's duration is left for the line to rest on the reading line. */
const MAX_EASING_FRACTION = 0.7;
/** A longer move, such as a restart, would pass lines that are not rendered, so only its end is eased. */
const MAX_EASED_LINE_COUNT = 3;
const DRAG_THRESHOLD_DP = 8;

interface ScriptScroll {
  /** The distance from the top of the first line to the reading line. */
  scrollTopDp: SharedValue<number>;
  /** Drag to reposition; tap to play or pause. */
  gesture: ComposedGesture;
}

/**
 * Runs `timeline` on the UI thread, so that lines advance on time while JavaScript is busy. Each new `lineIndex`
 * aligns the animation with `Clock` again.
 */
function useLinePosition(timeline: Timeline, lineIndex: number): SharedValue<number> {
  const { clock } = useRuntime().platform;
  const linePosition = useSharedValue(lineIndex);

  useEffect(() => {
    const startPosition = Math.max(lineIndex, getLinePosition(timeline, clock.getMonotonicMs()));
    linePosition.set(startPosition);
    if (!timeline.isAdvancing) return;
    const duration = getRemainingMs(timeline, startPosition);
    // This animation is a clock: under reduced motion it would otherwise jump to the end of the script.
    linePosition.set(
      withTiming(timeline.lineCount, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [clock, lineIndex, linePosition, timeline]);

  return linePosition;
}

export function useScriptScroll(renderedLineIndices: number[]): ScriptScroll {
  const { prompterController } = useRuntime();
  const layout = usePrompterStore((state) => state.layout);
  const timeline = usePrompterStore((state) => state.timeline);
  const lineIndex = usePrompterStore((state) => state.lineIndex);
  const isDragging = usePrompterStore((state) => state.isDragging);
  const verticalScale = usePrefsStore(({ prompter }) => getVerticalScale(prompter));
  const linePosition = useLinePosition(timeline, lineIndex);
  const scrollTopDp = useSharedValue(getLineTopDp(layout, lineIndex));
  /** The position in the script under the finger. Null without a drag. */
  const dragAnchorDp = useSharedValue<number | null>(null);

  // A worklet copies what it captures, so these capture numbers and never the whole layout or the controller.
  const { endTopDp, lineHeightDp } = layout;
  const firstLineIndex = renderedLineIndices[0];
  const lineTopsDp = renderedLineIndices.map((index) => getLineTopDp(layout, index));
  const easingMs = Math.min(MAX_EASING_MS, timeline.lineDurationMs * MAX_EASING_FRACTION);
  const dragScript = (topDp: number): void => prompterController.dragScript(topDp);
  const endDrag = (): void => prompterController.endDrag();
  const togglePlayback = (): void => prompterController.togglePlayback();

  // A rotation can unmount the view in the middle of a drag.
  useEffect(() => () => prompterController.endDrag(), [prompterController]);

  // The drag ends only once the timeline holds the released position; otherwise the text would first move back.
  useEffect(() => {
    if (!isDragging) dragAnchorDp.set(null);
  }, [dragAnchorDp, isDragging, timeline]);

  useAnimatedReaction(
    () => (dragAnchorDp.get() !== null ? undefined : lineTopsDp[Math.floor(linePosition.get()) - firstLineIndex]),
    (targetDp, previousTargetDp) => {
      if (targetDp === undefined || targetDp === previousTargetDp) return;
      const maxDistanceDp = lineHeightDp * MAX_EASED_LINE_COUNT;
      scrollTopDp.set(clamp(scrollTopDp.get(), targetDp - maxDistanceDp, targetDp + maxDistanceDp));
      scrollTopDp.set(withTiming(targetDp, { duration: easingMs }));
    },
  );

  // Platforms differ in whether relative coordinates follow a flipped view; `absoluteY` never does.
  const dragGesture = Gesture.Pan()
    .activeOffsetY([-DRAG_THRESHOLD_DP, DRAG_THRESHOLD_DP])
    .onUpdate(({ absoluteY }) => {
      const y = absoluteY * verticalScale;
      const anchorDp = dragAnchorDp.get() ?? scrollTopDp.get() + y;
      dragAnchorDp.set(anchorDp);
      scrollTopDp.set(clamp(anchorDp - y, 0, endTopDp));
      scheduleOnRN(dragScript, scrollTopDp.get());
    })
    .onEnd(() => scheduleOnRN(endDrag));
  const tapGesture = Gesture.Tap()
    .maxDistance(DRAG_THRESHOLD_DP)
    .onStart(() => scheduleOnRN(togglePlayback));

  return { scrollTopDp, gesture: Gesture.Race(dragGesture, tapGesture) };
}
