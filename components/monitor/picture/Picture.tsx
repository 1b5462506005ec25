import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MatchOverlay } from '@/components/looks/MatchOverlay';
import { Guides } from '@/components/monitor/picture/Guides';
import { Level } from '@/components/session/Level';
import { useActiveOverlays } from '@/hooks/monitor/useActiveOverlays';
import type { CleanView } from '@/hooks/monitor/useCleanView';
import { useViewMapping, type Magnifier } from '@/hooks/monitor/useMagnifier';
import { usePictureStatus } from '@/hooks/monitor/usePictureStatus';
import type { Stage } from '@/hooks/monitor/useStage';
import { useFlipScales } from '@/hooks/prompter/useFlipStyle';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore, useReplayStore } from '@/hooks/useStores';
import { createOverlayUniforms, getCleanViewOverlays } from '@/services/overlays/activeOverlays';
import { fitRectangle, flipViewMapping, getFitTransform, type Size } from '@/services/overlays/pictureGeometry';
import { isReplaying } from '@/services/replay/replayStore';
import { BACKDROP_COLOR, motion } from '@/styles/designTokens';

const TIMING = { duration: motion.sheetMs };
const NO_FLIP = { scaleX: 1, scaleY: 1 };

interface PictureProps {
  viewportSize: Size;
  /** It is at the viewport's top and start edges. */
  stage: Stage;
  magnifier: Magnifier;
  cleanView: CleanView;
}

/** The video and its guides. A transform moves and scales it, so the decoder's surface keeps its size. */
export function Picture({ viewportSize, stage, magnifier, cleanView }: PictureProps): ReactElement {
  const { VideoView } = useRuntime().platform;
  const isRightToLeft = useLayoutDirection() === 'rtl';
  const activeOverlays = useActiveOverlays();
  const mapping = useViewMapping(magnifier);
  const isReplay = useReplayStore(isReplaying);
  const isStale = usePictureStatus() !== 'live' && !isReplay;
  const isCountingDown = useCameraStore((camera) => camera.countdown !== null);
  const isCleanView = cleanView.isActive && !isReplay;
  const showsAimingAids = !isStale && !magnifier.isActive && !isCleanView && !isReplay;
  const flipScales = useFlipScales();
  // The shader flips the picture for the glass, because Android's `SurfaceView` does not mirror with a transform.
  const { scaleX, scaleY } = cleanView.isInGlass ? flipScales : NO_FLIP;

  const overlays = useMemo(
    () => (isCleanView ? getCleanViewOverlays(activeOverlays) : activeOverlays),
    [activeOverlays, isCleanView],
  );
  const uniforms = useMemo(
    () => createOverlayUniforms(overlays, { mapping: flipViewMapping(mapping, scaleX, scaleY), isStale }),
    [overlays, mapping, scaleX, scaleY, isStale],
  );

  const { aspectRatio, physicalPicture } = stage;
  const { width, height } = fitRectangle(viewportSize, aspectRatio);
  const stageX = isRightToLeft ? viewportSize.width - stage.size.width : 0;
  const target = { ...physicalPicture, x: stageX + physicalPicture.x };
  const { translateX, translateY, scale } = getFitTransform(viewportSize, target, aspectRatio);
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(translateX * scaleX, TIMING) },
      { translateY: withTiming(translateY * scaleY, TIMING) },
      { scale: withTiming(scale, TIMING) },
    ],
  }));

  return (
    <View style={styles.viewport}>
      <Animated.View testID="monitor-picture" style={[{ width, height }, transformStyle]}>
        <VideoView uniforms={uniforms} style={styles.video} />
        {(isStale || isCountingDown) && <View style={styles.dimmer} />}
        {showsAimingAids && <MatchOverlay size={{ width, height }} isFlipped={overlays.isVideoFlipped} />}
        {!isStale && !magnifier.isActive && <Guides size={{ width, height }} prefs={overlays} />}
        {showsAimingAids && <Level isFlipped={overlays.isVideoFlipped} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  video: { flex: 1 },
  dimmer: { position: 'absolute', inset: 0, backgroundColor: BACKDROP_COLOR },
});
