import { useMemo, type ReactElement, type ReactNode } from 'react';

import { SystemBars } from '@/components/ui/SystemBars';
import { ThemeContext } from '@/hooks/useColors';
import { liveThemeColors, MAX_FONT_SCALE } from '@/styles/designTokens';

interface LiveThemeProps {
  maxFontScale?: number;
  children: ReactNode;
}

/** Forces the dark roles on black, whatever the phone's setting. */
export function LiveTheme({ maxFontScale = MAX_FONT_SCALE, children }: LiveThemeProps): ReactElement {
  const theme = useMemo(() => ({ colors: liveThemeColors, isDark: true, maxFontScale }), [maxFontScale]);
  return (
    <ThemeContext value={theme}>
      <SystemBars />
      {children}
    </ThemeContext>
  );
}
