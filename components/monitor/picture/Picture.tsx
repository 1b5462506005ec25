import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Guides } from '@/components/monitor/picture/Guides';
import { useActiveOverlays } from '@/hooks/monitor/useActiveOverlays';
import { usePictureStatus } from '@/hooks/monitor/usePictureStatus';
import type { Stage } from '@/hooks/monitor/useStage';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { useRuntime } from '@/hooks/useRuntime';
import { useVideoStore } from '@/hooks/useStores';
import { createOverlayUniforms } from '@/services/overlays/activeOverlays';
import { fitRectangle, getFitTransform, type Size } from '@/services/overlays/pictureGeometry';
import { BACKDROP_COLOR, motion } from '@/styles/designTokens';

const TIMING = { duration: motion.sheetMs };

interface PictureProps {
  viewportSize: Size;
  /** It is at the viewport's top and start edges. */
  stage: Stage;
}

/** The video and its guides. A transform moves and scales it, so the decoder's surface keeps its size. */
export function Picture({ viewportSize, stage }: PictureProps): ReactElement {
  const { VideoView } = useRuntime().platform;
  const isRightToLeft = useLayoutDirection() === 'rtl';
  const overlays = useActiveOverlays();
  const frameLayout = useVideoStore((video) => video.frameLayout);
  const isStale = usePictureStatus() !== 'live';

  const rotationDegrees = frameLayout?.rotationDegrees ?? 0;
  const uniforms = useMemo(
    () => createOverlayUniforms(overlays, { rotationDegrees, isStale }),
    [overlays, rotationDegrees, isStale],
  );

  const { aspectRatio, physicalPicture } = stage;
  const { width, height } = fitRectangle(viewportSize, aspectRatio);
  const stageX = isRightToLeft ? viewportSize.width - stage.size.width : 0;
  const target = { ...physicalPicture, x: stageX + physicalPicture.x };
  const { translateX, translateY, scale } = getFitTransform(viewportSize, target, aspectRatio);
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(translateX, TIMING) },
      { translateY: withTiming(translateY, TIMING) },
      { scale: withTiming(scale, TIMING) },
    ],
  }));

  return (
    <View style={styles.viewport}>
      <Animated.View testID="monitor-picture" style={[{ width, height }, transformStyle]}>
        <VideoView uniforms={uniforms} style={styles.video} />
        {isStale ? <View style={styles.dimmer} /> : <Guides size={{ width, height }} prefs={overlays} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  video: { flex: 1 },
  dimmer: { position: 'absolute', inset: 0, backgroundColor: BACKDROP_COLOR },
});
