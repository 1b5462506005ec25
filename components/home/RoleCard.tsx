import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useColors } from '@/hooks/useColors';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { lightColors, radius, spacing } from '@/styles/designTokens';

/** The brand's purple, which stays the same in the dark theme. */
const EMPHASIZED_PALETTE = {
  container: lightColors.primary,
  icon: lightColors.onPrimary,
  title: lightColors.onPrimary,
  description: lightColors.primaryContainer,
};
const MAX_ILLUSTRATION_WIDTH = 132;
const MAX_CARD_HEIGHT = 208;
const CARD_TO_WINDOW_HEIGHT_RATIO = 0.21;
const MIN_TEXT_WIDTH = 172;
/** The tilt moves the illustration's lower corner toward the text. */
const TEXT_MARGIN_TO_ILLUSTRATION_RATIO = 1.25;

interface RoleCardProps {
  icon: IconName;
  title: string;
  description: string;
  /** An upright phone that fills a view twice as tall as it is wide. Large text takes its space. */
  illustration: ReactElement;
  isEmphasized?: boolean;
  onPress(): void;
}

export function RoleCard({
  icon,
  title,
  description,
  illustration,
  isEmphasized,
  onPress,
}: RoleCardProps): ReactElement {
  const colors = useColors();
  const window = useWindowDimensions();
  const illustrationWidth = Math.min(MAX_ILLUSTRATION_WIDTH, (window.width - MIN_TEXT_WIDTH) / 2);
  const minHeight = Math.min(MAX_CARD_HEIGHT, window.height * CARD_TO_WINDOW_HEIGHT_RATIO);
  const hasIllustration = !useIsLargeText();
  const rotate = useLayoutDirection() === 'rtl' ? '-8deg' : '8deg';
  const palette = isEmphasized
    ? EMPHASIZED_PALETTE
    : {
        container: colors.surfaceContainerHighest,
        icon: colors.primary,
        title: colors.onSurface,
        description: colors.onSurfaceVariant,
      };

  return (
    <PressableSurface
      aria-label={title}
      accessibilityHint={description}
      onPress={onPress}
      layerColor={palette.title}
      style={[styles.card, { minHeight, backgroundColor: palette.container }]}
    >
      {hasIllustration && (
        <View aria-hidden style={styles.illustrationColumn}>
          <View style={styles.spacer} />
          <View style={{ width: illustrationWidth, height: illustrationWidth * 2, transform: [{ rotate }] }}>
            {illustration}
          </View>
        </View>
      )}
      <Icon name={icon} size={28} color={palette.icon} />
      <View
        style={[styles.texts, hasIllustration && { marginEnd: illustrationWidth * TEXT_MARGIN_TO_ILLUSTRATION_RATIO }]}
      >
        <AppText variant="title" style={{ color: palette.title }}>
          {title}
        </AppText>
        <AppText variant="bodySmall" style={{ color: palette.description }}>
          {description}
        </AppText>
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  // The card's lower edge crops the phone, however tall the text makes the card.
  illustrationColumn: { position: 'absolute', top: 20, bottom: -spacing.xxl, end: 18 },
  spacer: { flex: 1 },
  texts: { alignSelf: 'stretch' },
});
