import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordingClock } from '@/components/cameraLive/RecordingClock';
import { Level } from '@/components/session/Level';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraRoleStore } from '@/hooks/useStores';
import { createOverlayUniforms } from '@/services/overlays/activeOverlays';
import { fitRectangle, getUprightAspectRatio, getViewMapping } from '@/services/overlays/pictureGeometry';
import { overlayPrefsSchema } from '@/services/preferences/preferenceSchemas';
import type { FrameLayout } from '@/services/video/videoStore';
import { darkColors, spacing } from '@/styles/designTokens';

const NO_OVERLAYS = overlayPrefsSchema.parse({});
/** A phone's sensor is mounted in landscape. */
const PORTRAIT_LAYOUT: FrameLayout = { width: 1280, height: 720, rotationDegrees: 90 };

/** The stream's rotation follows gravity. A screen that is locked in portrait does not, and neither may its picture. */
function alignWithScreen(layout: FrameLayout | null, isLandscape: boolean): FrameLayout {
  if (isLandscape) return layout ?? { ...PORTRAIT_LAYOUT, rotationDegrees: 0 };
  return layout !== null && getUprightAspectRatio(layout) < 1 ? layout : PORTRAIT_LAYOUT;
}

/** The camera's own picture with the level, as large as the space allows, above a compact clock. */
export function CameraViewfinder(): ReactElement {
  const { t } = useTranslation();
  const { cameraController, platform } = useRuntime();
  const { VideoView } = platform;
  const [areaSize, handleLayout] = useLayoutSize();
  const streamLayout = useCameraRoleStore((cameraRole) => cameraRole.viewfinderLayout);
  const layout = alignWithScreen(streamLayout, useIsLandscape());
  const mapping = getViewMapping(layout.rotationDegrees, false);
  const uniforms = createOverlayUniforms(NO_OVERLAYS, { mapping, isStale: false });
  const { width, height } = fitRectangle(areaSize, getUprightAspectRatio(layout));

  return (
    <View style={styles.viewfinder}>
      <View onLayout={handleLayout} style={styles.pictureArea}>
        <View testID="viewfinder-picture" style={[styles.picture, { width, height }]}>
          <VideoView uniforms={uniforms} style={styles.video} />
          {streamLayout === null ? (
            <View style={styles.placeholder}>
              <Spinner />
              <AppText variant="bodySmall" color="onSurfaceVariant" isCentered>
                {t('monitor.status.waiting')}
              </AppText>
            </View>
          ) : (
            <Level />
          )}
        </View>
      </View>
      <View style={styles.footer}>
        <RecordingClock isCompact />
        <IconButton
          icon="close-fullscreen"
          variant="tonal"
          label={t('cameraLive.viewfinder.hide')}
          onPress={() => cameraController.closeViewfinder()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flexGrow: 1, gap: spacing.sm },
  pictureArea: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', minHeight: 120 },
  picture: { position: 'absolute' },
  video: { flex: 1 },
  placeholder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    backgroundColor: darkColors.surfaceContainer,
  },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
