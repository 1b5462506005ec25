import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeContext } from '@/hooks/useColors';
import { darkColors, lightColors, MAX_FONT_SCALE } from '@/styles/designTokens';

/** Follows the phone's light or dark setting while the app runs. */
export function SystemTheme({ children }: PropsWithChildren): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(
    () => ({ colors: isDark ? darkColors : lightColors, isDark, maxFontScale: MAX_FONT_SCALE }),
    [isDark],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
