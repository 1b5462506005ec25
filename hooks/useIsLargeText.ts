import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { ThemeContext } from '@/hooks/useColors';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** True when the system font, within the theme's limit, is too large for labels to sit side by side. */
export function useIsLargeText(): boolean {
  const { maxFontScale } = useContext(ThemeContext);
  return Math.min(useWindowDimensions().fontScale, maxFontScale) > MAX_REGULAR_FONT_SCALE;
}
