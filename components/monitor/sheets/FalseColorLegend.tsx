import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DirectionView } from '@/components/ui/DirectionView';
import { FALSE_COLOR_BANDS } from '@/services/video/falseColorBands';
import { radius, spacing } from '@/styles/designTokens';

const BAND_NAME_KEYS = {
  crushed: 'monitor.tools.bands.crushed',
  shadows: 'monitor.tools.bands.shadows',
  middleGray: 'monitor.tools.bands.middleGray',
  skin: 'monitor.tools.bands.skin',
  highlights: 'monitor.tools.bands.highlights',
  clipped: 'monitor.tools.bands.clipped',
} as const;

/** What each false color means, from dark to bright like the histogram. */
export function FalseColorLegend(): ReactElement {
  const { t } = useTranslation();

  return (
    <DirectionView direction="ltr" style={styles.legend}>
      {FALSE_COLOR_BANDS.map(({ name, rgb }) => (
        <View key={name} style={styles.band}>
          <View style={[styles.swatch, { backgroundColor: `rgb(${rgb.join(', ')})` }]} />
          <AppText variant="caption" color="onSurfaceVariant" isCentered>
            {t(BAND_NAME_KEYS[name])}
          </AppText>
        </View>
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingVertical: spacing.xs },
  band: { flexGrow: 1, gap: spacing.xs },
  swatch: { height: 6, borderRadius: radius.full },
});
