import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Headline } from '@/components/monitor/status/Headline';
import { Banner, type BannerProps } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';
import { darkColors, radius, spacing } from '@/styles/designTokens';

const HORIZONTAL_PADDING = spacing.lg + spacing.sm;
const MIN_SINGLE_ROW_WIDTH = 600;

interface WarningCardProps extends Pick<BannerProps, 'message' | 'action' | 'onDismiss'> {
  icon: IconName;
  headline: string;
  width: number;
}

/** A warning whose headline reads from three metres. Its sentence is for the user who then comes closer. */
export function WarningCard({ icon, headline, width, ...bannerProps }: WarningCardProps): ReactElement {
  const isSingleRow = width >= MIN_SINGLE_ROW_WIDTH;

  return (
    <View style={[styles.card, isSingleRow && styles.row]}>
      <Headline
        icon={icon}
        text={headline}
        availableWidth={Math.max(0, width - HORIZONTAL_PADDING)}
        style={[styles.headline, !isSingleRow && styles.stackedHeadline]}
      />
      <Banner {...bannerProps} style={isSingleRow && styles.fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.control, backgroundColor: darkColors.cautionSurface },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  headline: { paddingStart: spacing.lg },
  // It takes the banner's top padding, and `zIndex` keeps its descenders above that banner.
  stackedHeadline: {
    marginTop: spacing.xs,
    marginBottom: -spacing.sm,
    paddingEnd: spacing.sm,
    zIndex: 1,
    pointerEvents: 'none',
  },
});
