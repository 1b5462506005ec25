import { createContext, useContext } from 'react';

import { lightColors, MAX_FONT_SCALE, type Colors } from '@/styles/designTokens';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** The largest system font scale that text follows. */
  maxFontScale: number;
}

export const ThemeContext = createContext<Theme>({ colors: lightColors, isDark: false, maxFontScale: MAX_FONT_SCALE });

export function useColors(): Colors {
  return useContext(ThemeContext).colors;
}
