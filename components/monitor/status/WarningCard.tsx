import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner, type BannerProps } from '@/components/ui/Banner';
import { Icon, type IconName } from '@/components/ui/Icon';
import { darkColors, liveColors, radius, spacing, typography } from '@/styles/designTokens';

const ICON_SIZE = 32;
const HORIZONTAL_PADDING = spacing.lg + spacing.sm;
const CHARACTER_WIDTH_EM = 0.58;
const MIN_SINGLE_ROW_WIDTH = 600;

interface WarningCardProps extends Pick<BannerProps, 'message' | 'action' | 'onDismiss'> {
  icon: IconName;
  headline: string;
  width: number;
}

/** A warning whose headline reads from three metres. Its sentence is for the user who then comes closer. */
export function WarningCard({ icon, headline, width, ...bannerProps }: WarningCardProps): ReactElement {
  const isSingleRow = width >= MIN_SINGLE_ROW_WIDTH;
  const headlineWidth = headline.length * CHARACTER_WIDTH_EM * typography.distant.fontSize;
  const availableWidth = width - HORIZONTAL_PADDING;
  const hasIcon = headlineWidth + ICON_SIZE + spacing.sm <= availableWidth;
  const fontSize = typography.distant.fontSize * (availableWidth > 0 ? Math.min(1, availableWidth / headlineWidth) : 1);

  return (
    <View style={[styles.card, isSingleRow && styles.row]}>
      <View aria-hidden style={[styles.row, styles.heading, !isSingleRow && styles.stackedHeading]}>
        {hasIcon && <Icon name={icon} size={ICON_SIZE} color={liveColors.amber} />}
        <AppText
          variant="distant"
          color="caution"
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.headline, { fontSize }]}
        >
          {headline}
        </AppText>
      </View>
      <Banner {...bannerProps} style={isSingleRow && styles.fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.control, backgroundColor: darkColors.cautionSurface },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  heading: { gap: spacing.sm, paddingStart: spacing.lg },
  // It takes the banner's top padding, and `zIndex` keeps its descenders above that banner.
  stackedHeading: {
    marginTop: spacing.xs,
    marginBottom: -spacing.sm,
    paddingEnd: spacing.sm,
    zIndex: 1,
    pointerEvents: 'none',
  },
  headline: { flexShrink: 1, letterSpacing: -0.8 },
});
