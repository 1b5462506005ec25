import * as KeepAwake from 'expo-keep-awake';
import * as ScreenOrientation from 'expo-screen-orientation';
import { setImmediate } from 'node:timers/promises';
import { AppState } from 'react-native';

import { PhoneDisplay } from '@/platform/device/PhoneDisplay';
import { FakeSystem } from '@/test/FakeSystem';

const mockScreen = { brightness: 0, ignoresChanges: false };
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockScreen.brightness,
  setBrightnessAsync: async (brightness) => {
    if (!mockScreen.ignoresChanges) mockScreen.brightness = brightness;
  },
}));
jest.mock('expo-device', () => ({ DeviceType: { PHONE: 1, TABLET: 2 }, deviceType: 1 }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  lockAsync: jest.fn(),
  OrientationLock: { DEFAULT: 'default', PORTRAIT_UP: 'portrait' },
}));

function createDisplay() {
  jest.clearAllMocks();
  Object.assign(mockScreen, { brightness: 0.7, ignoresChanges: false });
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
  const system = new FakeSystem();
  const { appLifecycle, logError } = system.createInterfaces();
  const setForeground = async (isForeground) => {
    system.setForeground(isForeground);
    await setImmediate();
  };
  const setAppState = async (state) => {
    addAppStateListener.mock.lastCall[1](state);
    await setImmediate();
  };
  return { display: new PhoneDisplay(appLifecycle, logError), setForeground, setAppState };
}

test("restores the user's brightness after being dimmed twice", async () => {
  const { display } = createDisplay();

  await Promise.all([display.setDimmed(true), display.setDimmed(true), display.setDimmed(false)]);

  expect(mockScreen.brightness).toBe(0.7);
});

test('leaves other apps undimmed', async () => {
  const { display, setForeground } = createDisplay();
  await display.setDimmed(true);

  await setForeground(false);

  expect(mockScreen.brightness).toBe(0.7);
});

test('restores the brightness as soon as the app is inactive', async () => {
  const { display, setAppState } = createDisplay();
  await display.setDimmed(true);

  await setAppState('inactive');

  expect(mockScreen.brightness).toBe(0.7);
});

test("still knows the user's brightness after the system ignored a restore in the background", async () => {
  const { display, setForeground } = createDisplay();
  await display.setDimmed(true);
  mockScreen.ignoresChanges = true;
  await setForeground(false);
  mockScreen.ignoresChanges = false;
  await setForeground(true);

  await display.setDimmed(false);

  expect(mockScreen.brightness).toBe(0.7);
});

test('dims again on return to the foreground', async () => {
  const { display, setForeground } = createDisplay();
  await display.setDimmed(true);
  await setForeground(false);

  await setForeground(true);

  expect(mockScreen.brightness).toBe(0);
});

test('activates keep-awake again on return to the foreground', async () => {
  const { display, setForeground } = createDisplay();
  await display.setKeepAwake('session', true);

  await setForeground(true);

  expect(KeepAwake.activateKeepAwakeAsync.mock.calls).toEqual([['session'], ['session']]);
});

test.each([
  [true, 'default'],
  [false, 'portrait'],
])('setRotationAllowed(%s) applies the %s orientation lock', async (isAllowed, expectedLock) => {
  await createDisplay().display.setRotationAllowed(isAllowed);

  expect(ScreenOrientation.lockAsync).toHaveBeenCalledWith(expectedLock);
});
