import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';

export type IconName = keyof typeof MaterialIcons.glyphMap;

/** These point along the reading direction, so right to left mirrors them. */
const DIRECTIONAL_ICONS: IconName[] = ['arrow-back', 'arrow-forward', 'chevron-right', 'logout', 'open-in-new', 'undo'];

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
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.onSurface}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
