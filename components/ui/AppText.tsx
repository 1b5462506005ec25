import { useContext, type ReactElement, type Ref } from 'react';
import { StyleSheet, Text, useWindowDimensions, type TextProps } from 'react-native';

import { ThemeContext } from '@/hooks/useColors';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { typography, type ColorRole, type FontWeight, type TextVariant } from '@/styles/designTokens';
import { getFontStyle } from '@/styles/getFontStyle';

/** Arabic, Devanagari, Thai and Vietnamese letters, whose stacked marks a Latin line height clips. */
const TALL_LETTER_PATTERN = /[\u0620-\u064A\u0904-\u0939\u0E01-\u0E2E\u1EA0-\u1EF9]/;
const TALL_LINE_HEIGHT_RATIO = 1.6;
/** Like the system's own titles, these grow less than body text, so that one word still fits on a line. */
const VARIANT_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { headline: 1.3, title: 1.5 };

export interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: ColorRole;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Gives every digit the same width, for a number that changes. */
  isTabular?: boolean;
}

function getLineHeight(text: string, variant: TextVariant): number {
  const { fontSize, lineHeight } = typography[variant];
  return TALL_LETTER_PATTERN.test(text) ? fontSize * TALL_LINE_HEIGHT_RATIO : lineHeight;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  weight = typography[variant].weight,
  isCentered,
  isTabular,
  allowFontScaling = true,
  maxFontSizeMultiplier = VARIANT_MAX_FONT_SCALES[variant],
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useContext(ThemeContext);
  const writingDirection = useLayoutDirection();
  const { fontScale } = useWindowDimensions();
  const text = typeof textProps.children === 'string' ? textProps.children : '';
  const { fontSize = typography[variant].fontSize, lineHeight = getLineHeight(text, variant) } =
    StyleSheet.flatten(style) ?? {};

  // Android applies `maxFontSizeMultiplier` to `fontSize` but not to `lineHeight`, so both are capped here instead.
  const maxFontScale = Math.min(theme.maxFontScale, maxFontSizeMultiplier ?? Infinity);
  const isCapped = allowFontScaling && fontScale > maxFontScale;
  const sizeMultiplier = isCapped ? maxFontScale : 1;

  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      allowFontScaling={allowFontScaling && !isCapped}
      style={[
        getFontStyle(text, weight),
        { color: theme.colors[color], writingDirection },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
        { fontSize: fontSize * sizeMultiplier, lineHeight: lineHeight * sizeMultiplier },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
