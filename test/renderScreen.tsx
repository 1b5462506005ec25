import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot, Stack, usePathname } from 'expo-router';
import { inMemoryContext } from 'expo-router/internal/testing';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { App } from '@/components/App';
import { AppProviders } from '@/components/navigation/AppProviders';
import type { AppPlatform } from '@/platform/AppPlatform';
import type { TestPhone } from '@/test/createTestPhone';

type BackListener = () => boolean | null | undefined;

const TOUCH_EVENT = { nativeEvent: { pageX: 0, pageY: 0 } };

/** Adds to the phone's runtime what only screens need, and returns the controls of those additions. */
function createScreenRuntime({ runtime, clock }: TestPhone, overrides: Partial<AppPlatform>) {
  const backListeners = new Set<BackListener>();
  const platform: AppPlatform = {
    ...runtime.platform,
    VideoView: (props) => <View testID="video-view" {...props} />,
    QrScanner: (props) => <View testID="qr-scanner" {...props} />,
    backHandler: {
      addEventListener: (_eventName, listener: BackListener) => {
        backListeners.add(listener);
        return { remove: () => backListeners.delete(listener) };
      },
    },
    screenReader: AccessibilityInfo,
    ...overrides,
  };

  /** Runs `action`, then lets the phones and React process its effects. */
  async function runAction(action: () => unknown, durationMs = 50) {
    await act(async () => {
      action();
      await clock.advanceTime(durationMs);
    });
  }

  const controls = {
    runAction,
    advanceTime: (durationMs: number) => runAction(() => {}, durationMs),
    pressControl: (name: string | RegExp, role = 'button') =>
      runAction(() => fireEvent.press(screen.getByRole(role, { name }))),
    /** Two taps at one point, which is on `firstName` and then on `secondName`. */
    doubleTapControl: async (firstName: string | RegExp, secondName = firstName) => {
      for (const name of [firstName, secondName]) {
        fireEvent(screen.getByLabelText(name), 'pressIn', TOUCH_EVENT);
        await runAction(() => fireEvent.press(screen.getByLabelText(name)), 150);
      }
    },
    holdControl: async (name: string, durationMs = 1000) => {
      await runAction(() => fireEvent(screen.getByRole('button', { name }), 'pressIn', TOUCH_EVENT), 0);
      await runAction(() => {}, durationMs);
    },
    pressBack: () => runAction(() => [...backListeners].findLast((listener) => listener())),
    scanCode: (text: string) => runAction(() => screen.getByTestId('qr-scanner').props.onCodeScanned(text)),
  };
  return { runtime: { ...runtime, platform }, controls };
}

/** Renders `element` as the route "/". Every other route is blank, and `getPathname` tells which one is open. */
export async function renderScreen(element: ReactElement, phone: TestPhone, overrides: Partial<AppPlatform> = {}) {
  const { runtime, controls } = createScreenRuntime(phone, overrides);
  const routes = inMemoryContext({ _layout: TestLayout, index: () => element, '[...path]': () => null });
  render(
    <AppProviders runtime={runtime}>
      <ExpoRoot context={routes} location="/" />
    </AppProviders>,
  );
  await controls.advanceTime(0);
  const getPathname = () => screen.getByTestId('test-layout', { includeHiddenElements: true }).props.nativeID;
  return { ...controls, getPathname };
}

function TestLayout() {
  return (
    <View testID="test-layout" nativeID={usePathname()}>
      <Stack screenOptions={{ headerShown: false }} />
    </View>
  );
}

/** Renders the whole app with its real routes, on the screen that the phone's session requires. */
export async function renderApp(phone: TestPhone, overrides: Partial<AppPlatform> = {}) {
  const { runtime, controls } = createScreenRuntime(phone, overrides);
  render(<App runtime={runtime} />);
  await controls.advanceTime(0);
  return controls;
}
