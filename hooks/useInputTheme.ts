import { useContext } from 'react';
import type { TextInputProps } from 'react-native';

import { ThemeContext } from '@/hooks/useColors';

/** The props that fit a `TextInput` and its keyboard to the theme. */
export function useInputTheme(): TextInputProps {
  const { colors, isDark, maxFontScale } = useContext(ThemeContext);
  return {
    keyboardAppearance: isDark ? 'dark' : 'light',
    maxFontSizeMultiplier: maxFontScale,
    cursorColor: colors.primary,
    placeholderTextColor: colors.onSurfaceVariant,
  };
}
