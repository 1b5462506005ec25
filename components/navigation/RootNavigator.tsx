import { DarkTheme, DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { useContext, useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { SessionFrame } from '@/components/navigation/SessionFrame';
import { ThemeContext } from '@/hooks/useColors';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { useConnectionStore } from '@/hooks/useStores';
import { getSessionScreen } from '@/services/session/connectionStore';

const GUARDED_ROUTE_PATTERN = /^(\(tabs\)|camera\/|monitor\/)/;

/** Every route without a guard can open during a take. */
function renderScreenLayout({ route, children }: { route: { name: string }; children: ReactElement }): ReactElement {
  return GUARDED_ROUTE_PATTERN.test(route.name) ? children : <SessionFrame>{children}</SessionFrame>;
}

/**
 * The session decides which screen is at the bottom of the stack: when a guard turns false, its screens are removed
 * and the first permitted one opens. Routes with no guard, such as the Paywall, open above any of them.
 */
export function RootNavigator(): ReactElement {
  const sessionScreen = useConnectionStore(getSessionScreen);
  const direction = useLayoutDirection();
  const isMotionReduced = useReducedMotion();
  const { colors, isDark } = useContext(ThemeContext);
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.surface } };
  }, [colors, isDark]);
  const liveScreenOptions = { animation: isMotionReduced ? 'none' : 'fade' } as const;

  return (
    <LocaleProvider direction={direction}>
      <ThemeProvider value={navigationTheme}>
        <Stack
          screenLayout={renderScreenLayout}
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        >
          <Stack.Protected guard={sessionScreen === null}>
            <Stack.Screen name="(tabs)" options={{ animationTypeForReplace: 'pop' }} />
            <Stack.Screen name="monitor/scan" />
          </Stack.Protected>
          <Stack.Protected guard={sessionScreen === 'cameraSetup'}>
            <Stack.Screen name="camera/setup" />
          </Stack.Protected>
          <Stack.Protected guard={sessionScreen === 'cameraLive'}>
            <Stack.Screen name="camera/live" options={liveScreenOptions} />
          </Stack.Protected>
          <Stack.Protected guard={sessionScreen === 'monitorLive'}>
            <Stack.Screen name="monitor/live" options={liveScreenOptions} />
          </Stack.Protected>
          <Stack.Screen name="paywall" options={{ animation: isMotionReduced ? 'none' : 'slide_from_bottom' }} />
        </Stack>
      </ThemeProvider>
    </LocaleProvider>
  );
}
