import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useHistogram } from '@/hooks/monitor/useHistogram';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsSmallPhone } from '@/hooks/useIsSmallPhone';
import { createHistogramPath } from '@/services/overlays/histogramPath';
import { liveColors, radius, spacing } from '@/styles/designTokens';

const PLOT_SIZE = { width: 100, height: 40 };
const SMALL_PHONE_SCALE = 0.6;
const CLIPPING_BAR = { y: 0, width: 3, height: PLOT_SIZE.height, rx: 1, fill: liveColors.recording };

export function HistogramPanel(): ReactElement {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const histogram = useHistogram();
  const scale = useIsSmallPhone() ? SMALL_PHONE_SCALE : 1;

  const details = [
    t('monitor.tools.histogram'),
    ...(histogram?.isShadowClipped ? [t('monitor.tools.shadowsClipped')] : []),
    ...(histogram?.isHighlightClipped ? [t('monitor.tools.highlightsClipped')] : []),
  ];

  return (
    <View accessible role="img" aria-label={joinDetails(details)} style={styles.panel}>
      <Svg
        width={PLOT_SIZE.width * scale}
        height={PLOT_SIZE.height * scale}
        viewBox={`0 0 ${PLOT_SIZE.width} ${PLOT_SIZE.height}`}
      >
        {histogram && (
          <Path
            d={createHistogramPath(histogram.binHeights, PLOT_SIZE)}
            fill={liveColors.onBackground}
            fillOpacity={0.85}
          />
        )}
        {histogram?.isShadowClipped && <Rect {...CLIPPING_BAR} x={0} />}
        {histogram?.isHighlightClipped && <Rect {...CLIPPING_BAR} x={PLOT_SIZE.width - CLIPPING_BAR.width} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'flex-start',
    marginVertical: spacing.xs,
    pointerEvents: 'none',
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: liveColors.scrim,
  },
});
