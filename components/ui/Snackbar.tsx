import { useContext, useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';

import { Banner, type BannerProps } from '@/components/ui/Banner';
import { ThemeContext } from '@/hooks/useColors';
import { useRuntime } from '@/hooks/useRuntime';
import { liveThemeColors } from '@/styles/designTokens';

const TIMEOUT_MS = 4000;
const TIMEOUT_WITH_ACTION_MS = 8000;

interface SnackbarProps extends Omit<BannerProps, 'isFullBleed'> {
  /** Called when the message has been shown long enough. A new `message` restarts the timeout. */
  onTimeout?(): void;
}

/** A brief confirmation, dark in both themes. The caller positions it. */
export function Snackbar({ onTimeout, tone = 'neutral', ...bannerProps }: SnackbarProps): ReactElement {
  const { clock } = useRuntime().platform;
  const { maxFontScale } = useContext(ThemeContext);
  const theme = useMemo(() => ({ colors: liveThemeColors, isDark: true, maxFontScale }), [maxFontScale]);
  const timeoutMs = bannerProps.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS;
  const handleTimeout = useEffectEvent(() => onTimeout?.());

  useEffect(() => clock.startTimeout(timeoutMs, () => handleTimeout()), [clock, timeoutMs, bannerProps.message]);

  return (
    <ThemeContext value={theme}>
      <Banner {...bannerProps} tone={tone} />
    </ThemeContext>
  );
}
