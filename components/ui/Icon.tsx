import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { ICON_FONT_FAMILY } from '@/styles/designTokens';

export type IconName = keyof typeof MaterialIcons.glyphMap;

/** These point along the reading direction, so right to left mirrors them. */
const DIRECTIONAL_ICONS: IconName[] = ['arrow-back', 'arrow-forward', 'chevron-right', 'logout', 'open-in-new'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Hidden from screen readers: the control or text beside it carries the label. */
export function Icon({ name, size = 24, color }: IconProps): ReactElement {
  const colors = useColors();
  const isMirrored = useLayoutDirection() === 'rtl' && DIRECTIONAL_ICONS.includes(name);
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: color ?? colors.onSurface }, isMirrored && styles.mirrored]}
    >
      {String.fromCodePoint(MaterialIcons.glyphMap[name] as number)}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: ICON_FONT_FAMILY },
  mirrored: { transform: [{ scaleX: -1 }] },
});
