import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useConnectStore } from '@/hooks/useStores';
import { liveColors, MAX_LIVE_FONT_SCALE, spacing } from '@/styles/designTokens';

const MAX_WINDOW_SIZE = 264;
const INSTRUCTION_HEIGHT = 96;
/** The mask is a border around the window, wide enough to reach every edge of a tablet. */
const MASK_WIDTH = 1000;
const CORNER_RADIUS_RATIO = 0.11;
const CORNERS_PATH =
  'M1 24V11A10 10 0 0 1 11 1H24M76 1H89A10 10 0 0 1 99 11V24M99 76V89A10 10 0 0 1 89 99H76M24 99H11A10 10 0 0 1 1 89V76';

/** Dims the scanner's picture. While `isActive`, it leaves a clear window to aim with. */
export function Viewfinder({ isActive }: { isActive: boolean }): ReactElement {
  const { t } = useTranslation();
  const [windowSize, setWindowSize] = useState(MAX_WINDOW_SIZE);
  const isCodeUnrelated = useConnectStore((connect) => connect.failureReason === 'unrelatedCode');
  const instruction = isCodeUnrelated ? t('scan.failure.unrelatedCode') : t('scan.instruction');
  const color = isCodeUnrelated ? liveColors.amber : liveColors.onBackground;
  useAnnouncement(isCodeUnrelated ? instruction : null);

  function fitWindow({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setWindowSize(Math.max(0, Math.min(MAX_WINDOW_SIZE, layout.width * 0.7, layout.height - INSTRUCTION_HEIGHT)));
  }

  return (
    <View onLayout={fitWindow} style={styles.viewfinder}>
      <View style={{ width: windowSize, height: windowSize }}>
        <View
          style={[
            styles.mask,
            isActive ? styles.openMask : styles.closedMask,
            { borderRadius: MASK_WIDTH + windowSize * CORNER_RADIUS_RATIO },
          ]}
        />
        {isActive && (
          <View style={styles.corners}>
            <Svg width="100%" height="100%" viewBox="0 0 100 100">
              <Path d={CORNERS_PATH} fill="none" stroke={color} strokeWidth={2} strokeLinecap="round" />
            </Svg>
          </View>
        )}
      </View>
      {isActive && (
        <AppText variant="subtitle" isCentered maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE} style={{ color }}>
          {instruction}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    // Keeps the window in one position, however many paired phones are listed below it.
    maxHeight: '56%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'none',
  },
  mask: { position: 'absolute', inset: -MASK_WIDTH },
  // Unless a view clips, iOS draws its border into a bitmap, which at this size would take 150 MB.
  openMask: { borderWidth: MASK_WIDTH, borderColor: liveColors.areaScrim, overflow: 'hidden' },
  closedMask: { backgroundColor: liveColors.areaScrim },
  corners: { position: 'absolute', inset: -3 },
});
