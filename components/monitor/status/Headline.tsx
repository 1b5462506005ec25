import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { getCharacterMetrics, SPACE_WIDTH_EM } from '@/services/prompter/characterMetrics';
import { liveColors, spacing, typography } from '@/styles/designTokens';

const ICON_SIZE = 32;
/** The character metrics are those of a semibold font, and a headline is bold. */
const BOLD_WIDTH_RATIO = 1.03;

interface HeadlineProps {
  icon: IconName;
  text: string;
  /** 0 before the first layout. When it is too small, the icon is omitted first, and then the text shrinks. */
  availableWidth: number;
  style?: StyleProp<ViewStyle>;
}

function estimateTextWidth(text: string): number {
  const widthEm = [...text]
    .map((character) => (character === ' ' ? SPACE_WIDTH_EM : getCharacterMetrics(character).widthEm))
    .reduce((sum, characterWidthEm) => sum + characterWidthEm, 0);
  return widthEm * BOLD_WIDTH_RATIO * typography.distant.fontSize;
}

/** A word or two that read from three metres. Screen readers get the full sentence next to it instead. */
export function Headline({ icon, text, availableWidth, style }: HeadlineProps): ReactElement {
  const textWidth = estimateTextWidth(text);
  const hasIcon = textWidth + ICON_SIZE + spacing.sm <= availableWidth;
  const fontSize = typography.distant.fontSize * (availableWidth > 0 ? Math.min(1, availableWidth / textWidth) : 1);

  return (
    <View aria-hidden style={[styles.row, style]}>
      {hasIcon && <Icon name={icon} size={ICON_SIZE} color={liveColors.amber} />}
      <AppText
        variant="distant"
        color="caution"
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.text, { fontSize }]}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1, letterSpacing: -0.8 },
});
