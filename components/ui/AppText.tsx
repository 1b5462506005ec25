import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { ThemeContext } from '@/hooks/useColors';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { fontFamilies, typography, type ColorRole, type FontWeight, type TextVariant } from '@/styles/designTokens';

/** Arabic, Devanagari, Thai and Vietnamese letters, whose stacked marks a Latin line height clips. */
const TALL_LETTER_PATTERN = /[\u0620-\u064A\u0904-\u0939\u0E01-\u0E2E\u1EA0-\u1EF9]/;
const TALL_LINE_HEIGHT_RATIO = 1.6;
/** Like the system's own titles, these grow less than body text, so that one word still fits on a line. */
const VARIANT_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { headline: 1.3, title: 1.5 };

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Gives every digit the same width, for a number that changes. */
  isTabular?: boolean;
}

function hasTallLetters(content: ReactNode): boolean {
  return typeof content === 'string' && TALL_LETTER_PATTERN.test(content);
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  weight,
  isCentered,
  isTabular,
  maxFontSizeMultiplier = VARIANT_MAX_FONT_SCALES[variant],
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, maxFontScale } = useContext(ThemeContext);
  const writingDirection = useLayoutDirection();

  return (
    <Text
      maxFontSizeMultiplier={Math.min(maxFontScale, maxFontSizeMultiplier ?? maxFontScale)}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], writingDirection },
        hasTallLetters(textProps.children) && { lineHeight: typography[variant].fontSize * TALL_LINE_HEIGHT_RATIO },
        weight && { fontFamily: fontFamilies[weight] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
