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
const PANEL_SIZES = { smallPhone: { width: 76, height: 40 }, regular: { width: 116, height: 56 } };
const CLIPPING_BAR = { y: 0, width: 3, height: PLOT_SIZE.height, rx: 1, fill: liveColors.recording };

/** In a column, it gets flatter when a message needs its room. */
export function HistogramPanel(): ReactElement {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const histogram = useHistogram();
  const isSmallPhone = useIsSmallPhone();

  const details = [
    t('monitor.tools.histogram'),
    ...(histogram?.isShadowClipped ? [t('monitor.tools.shadowsClipped')] : []),
    ...(histogram?.isHighlightClipped ? [t('monitor.tools.highlightsClipped')] : []),
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={joinDetails(details)}
      style={[styles.panel, PANEL_SIZES[isSmallPhone ? 'smallPhone' : 'regular']]}
    >
      <Svg width="100%" height="70%" preserveAspectRatio="none" viewBox={`0 0 ${PLOT_SIZE.width} ${PLOT_SIZE.height}`}>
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
    flexShrink: 1,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginVertical: spacing.xs,
    pointerEvents: 'none',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: liveColors.scrim,
  },
});
