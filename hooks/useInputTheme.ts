import { useContext } from 'react';
import { Platform, type TextInputProps } from 'react-native';

import { ThemeContext } from '@/hooks/useColors';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { typography } from '@/styles/designTokens';

/** The props that fit a `TextInput` and its keyboard to the theme and the layout direction. */
export function useInputTheme(): TextInputProps {
  const { colors, isDark, maxFontScale } = useContext(ThemeContext);
  const writingDirection = useLayoutDirection();

  return {
    keyboardAppearance: isDark ? 'dark' : 'light',
    maxFontSizeMultiplier: maxFontScale,
    placeholderTextColor: colors.onSurfaceVariant,
    cursorColor: colors.primary,
    selectionHandleColor: colors.primary,
    // iOS tints the cursor and the selection with this color. Android draws it opaque behind the selected text.
    selectionColor: Platform.OS === 'ios' ? colors.primary : colors.primaryContainer,
    style: {
      color: colors.onSurface,
      fontSize: typography.body.fontSize,
      writingDirection,
      // Unlike a `Text`, a `TextInput` does not take its alignment from the layout direction.
      textAlign: writingDirection === 'rtl' ? 'right' : 'left',
    },
  };
}
