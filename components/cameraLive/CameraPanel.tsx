import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CameraActions } from '@/components/cameraLive/CameraActions';
import { CameraActivity } from '@/components/cameraLive/CameraActivity';
import { CameraAlerts } from '@/components/cameraLive/CameraAlerts';
import { CameraStatusCards } from '@/components/cameraLive/CameraStatusCards';
import { CameraViewfinder } from '@/components/cameraLive/CameraViewfinder';
import { MonitorCard } from '@/components/cameraLive/MonitorCard';
import { StorageConsentBanner } from '@/components/cameraLive/StorageConsentBanner';
import { PairingBanners } from '@/components/session/PairingBanners';
import { RecordingBorder } from '@/components/session/RecordingBorder';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useIsSmallPhone } from '@/hooks/useIsSmallPhone';
import { useIsViewfinderShown } from '@/hooks/useIsViewfinderShown';
import { useLogicalInsets } from '@/hooks/useLogicalInsets';
import { useRuntime } from '@/hooks/useRuntime';
import { useTouchLock } from '@/hooks/useTouchLock';
import { liveColors, MAX_CONTENT_WIDTH, spacing } from '@/styles/designTokens';

/** Camera live with the screen on: one column in portrait and two in landscape. The actions never scroll away. */
export function CameraPanel(): ReactElement {
  const insets = useLogicalInsets();
  const isLandscape = useIsLandscape();
  const isSmallPhone = useIsSmallPhone();
  const { isLocked, unlockTouches } = useTouchLock();
  const { cameraController } = useRuntime();
  const hasViewfinder = useIsViewfinderShown();
  const safeAreaStyle = {
    paddingTop: Math.max(insets.top + spacing.sm, spacing.lg),
    paddingBottom: Math.max(insets.bottom, spacing.lg),
    paddingStart: Math.max(insets.start, spacing.lg),
    paddingEnd: Math.max(insets.end, spacing.lg),
  };

  /** Sees every touch and takes none, so it also works while touches are locked. */
  function reportTouch(): boolean {
    cameraController.reportTouch();
    return false;
  }

  // In landscape the viewfinder needs the whole first column, so this moves to the second.
  const header = (
    <>
      <MonitorCard />
      <CameraAlerts isLocked={isLocked} />
      {!isLocked && <PairingBanners />}
      {!isLocked && <StorageConsentBanner />}
    </>
  );

  return (
    <View testID="camera-panel" style={styles.screen} onStartShouldSetResponderCapture={reportTouch}>
      <View style={[isLandscape ? styles.landscapeLayout : styles.portraitLayout, safeAreaStyle]}>
        <ScrollView alwaysBounceVertical={false} style={styles.scrollView} contentContainerStyle={styles.summary}>
          {!(isLandscape && hasViewfinder) && header}
          {hasViewfinder ? <CameraViewfinder /> : <CameraActivity />}
          {!isLandscape && !hasViewfinder && <CameraStatusCards />}
        </ScrollView>
        <View style={isLandscape ? styles.secondColumn : !isSmallPhone && styles.spacedActions}>
          {isLandscape && (
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.summary}>
              {hasViewfinder ? header : <CameraStatusCards />}
            </ScrollView>
          )}
          <CameraActions isLocked={isLocked} onUnlock={unlockTouches} />
        </View>
      </View>
      <RecordingBorder />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: liveColors.background },
  portraitLayout: { flex: 1, alignSelf: 'center', gap: spacing.sm, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  landscapeLayout: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  scrollView: { flex: 1 },
  summary: { flexGrow: 1, gap: spacing.sm },
  spacedActions: { marginTop: spacing.lg },
  secondColumn: { flex: 1, gap: spacing.md },
});
