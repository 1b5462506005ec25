import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { estimateTextWidth } from '@/services/prompter/characterMetrics';
import { liveColors, spacing, typography } from '@/styles/designTokens';

const ICON_SIZE = 32;

interface HeadlineProps {
  icon: IconName;
  text: string;
  style?: StyleProp<ViewStyle>;
}

/** The tight letter spacing makes a bold headline about as wide as semibold text. */
function estimateWidth(text: string): number {
  return estimateTextWidth(text, typography.distant.fontSize);
}

/**
 * A word or two that read from three metres. Screen readers get the full sentence next to it instead.
 * Where its parent gives it too little width, it drops the icon, then wraps, and shrinks only to fit a single word.
 */
export function Headline({ icon, text, style }: HeadlineProps): ReactElement {
  const [{ width }, handleLayout] = useLayoutSize();
  const hasIcon = estimateWidth(text) + ICON_SIZE + spacing.sm <= width;
  const maxWordWidth = Math.max(...text.split(' ').map(estimateWidth));
  const fontSize = typography.distant.fontSize * (width > 0 ? Math.min(1, width / maxWordWidth) : 1);

  return (
    <View aria-hidden style={[styles.row, style]} onLayout={handleLayout}>
      {hasIcon && <Icon name={icon} size={ICON_SIZE} color={liveColors.amber} />}
      <AppText variant="distant" color="caution" allowFontScaling={false} style={[styles.text, { fontSize }]}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1, letterSpacing: -0.8 },
});
