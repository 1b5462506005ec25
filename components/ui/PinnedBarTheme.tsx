import { useContext, useMemo, type ReactElement, type ReactNode } from 'react';

import { ThemeContext } from '@/hooks/useColors';

const MAX_PINNED_FONT_SCALE = 1.3;

/** Limits the font scale of bars that do not scroll. At 200% they would fill a small screen. */
export function PinnedBarTheme({ children }: { children: ReactNode }): ReactElement {
  const theme = useContext(ThemeContext);
  const limitedTheme = useMemo(() => ({ ...theme, maxFontScale: MAX_PINNED_FONT_SCALE }), [theme]);
  return <ThemeContext value={limitedTheme}>{children}</ThemeContext>;
}
