import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { connectAndRecord, connectPhones, createPhones, showPairingCode } from '@/test/connectPhones';
import { createPairedPhones } from '@/test/createPairedPhones';
import { createTestPhone, restartPhone } from '@/test/createTestPhone';
import { renderApp } from '@/test/renderScreen';

// Reanimated reads the system's reduced motion setting only once, at import.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(() => false),
}));

describe('launch', () => {
  test('opens Home on Retry after the stored data failed to load', async () => {
    const phone = await createTestPhone();
    jest.spyOn(phone.runtime, 'load').mockRejectedValueOnce(new Error('storage is unreadable'));
    const { pressControl } = await renderApp(phone);

    await pressControl('Retry');

    expect(screen.getByText('Use as camera')).toBeOnTheScreen();
  });

  test('returns to Camera live when React remounts during a recording', async () => {
    const { camera } = await connectAndRecord();

    await renderApp(camera);

    expect(screen.getByText('Hold to unlock')).toBeOnTheScreen();
  });
});

describe('app', () => {
  test('saves preferences on Retry after a failed write', async () => {
    const phone = await createTestPhone();
    phone.fakes.storage.failsWrites = true;
    await phone.runtime.preferences.updateSection('app', { idleTimeoutMin: 5 });
    phone.fakes.storage.failsWrites = false;
    const { pressControl } = await renderApp(phone);

    await pressControl('Retry');

    expect(await phone.fakes.storage.getItem('prefs/app')).toContain('"idleTimeoutMin":5');
  });

  test('turns right to left without a restart', async () => {
    const phone = await createTestPhone();
    const { runAction } = await renderApp(phone);

    await runAction(() => phone.runtime.preferences.updateSection('app', { language: 'ar' }));

    expect(screen.getByText('Viewpair')).toHaveStyle({ writingDirection: 'rtl' });
  });

  test('explains an unknown route', async () => {
    const { runAction } = await renderApp(await createTestPhone());

    await runAction(() => router.push('/unknown'));

    expect(screen.getByText('There’s nothing here')).toBeOnTheScreen();
  });

  test('keeps the link while another route is open above Monitor live', async () => {
    const { monitor } = await connectPhones();
    const { runAction, pressControl } = await renderApp(monitor);

    await runAction(() => router.push('/unknown'), 4000);
    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
  });

  test('ignores remote keys while another route is open above Monitor live', async () => {
    const { camera, monitor } = await connectPhones();
    const { runAction, pressControl } = await renderApp(monitor);

    await runAction(() => router.push('/unknown'));
    await runAction(() => monitor.system.pressKey('KeyR'), 1000);
    expect(camera.fakes.camera.isRecording).toBe(false);

    await pressControl('Back');
    await runAction(() => monitor.system.pressKey('KeyR'));
    expect(camera.fakes.camera.isRecording).toBe(true);
  });

  test('locks the script editor to portrait above Monitor live', async () => {
    const { monitor } = await connectPhones();
    const { runAction } = await renderApp(monitor);

    await runAction(() => router.push('/script/new'));

    expect(monitor.system.isRotationAllowed).toBe(false);
  });

  test('allows rotation on Camera live', async () => {
    const { camera } = await connectPhones();

    await renderApp(camera);

    expect(camera.system.isRotationAllowed).toBe(true);
  });

  test('locks to portrait again after Disconnect', async () => {
    const { camera } = await connectPhones();
    const { pressControl } = await renderApp(camera);

    await pressControl('Disconnect');

    expect(camera.system.isRotationAllowed).toBe(false);
  });
});

describe('Home', () => {
  test('explains how it works on the first run', async () => {
    await renderApp(await createTestPhone());

    expect(screen.getByText('How it works')).toBeOnTheScreen();
  });

  test('opens Camera setup from "Use as camera"', async () => {
    const { pressControl } = await renderApp(await createTestPhone());

    await pressControl('Use as camera');

    expect(screen.getByText('Waiting for monitor…')).toBeOnTheScreen();
  });

  test('reaches Monitor live from "Use as monitor" and a scan', async () => {
    const phones = await createPhones();
    const pairingCode = await showPairingCode(phones);
    const { pressControl, scanCode } = await renderApp(phones.monitor);

    await pressControl('Use as monitor');
    await scanCode(pairingCode);

    expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
  });

  test('reconnects to the last camera in one tap', async () => {
    const { monitor } = await createPairedPhones();
    const { pressControl } = await renderApp(monitor);

    await pressControl('Reconnect');

    expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
  });

  test('cancels a pending connection when the user returns to Home', async () => {
    const { monitor, network } = await createPairedPhones();
    network.isolatesClients = true;
    const { pressControl } = await renderApp(monitor);
    await pressControl('Reconnect');

    await pressControl('Back');

    expect(monitor.getSession().role).toBeNull();
  });

  test("shows the last phone's name exactly as typed", async () => {
    const { monitor } = await createPairedPhones({ camera: { name: '{{x}} <b>R&D</b>' } });

    await renderApp(monitor);

    expect(screen.getByText('{{x}} <b>R&D</b>')).toBeOnTheScreen();
  });

  test('reports a recording that was recovered after a crash', async () => {
    const { camera } = await connectAndRecord();

    await renderApp(await restartPhone(camera));

    expect(screen.getByText('1 unfinished video was recovered to your gallery.')).toBeOnTheScreen();
  });

  test('confirms a recording that Disconnect saved', async () => {
    const { camera } = await connectAndRecord();
    const { runAction } = await renderApp(camera);

    await runAction(() => camera.controller.disconnect());

    expect(screen.getByText('The phones were disconnected. Your video was saved.')).toBeOnTheScreen();
  });
});

describe('screen transitions', () => {
  afterEach(() => useReducedMotion.mockReturnValue(false));

  test.each([
    [false, ['fade', 'slide_from_bottom']],
    [true, ['none', 'none']],
  ])('with reduced motion %s, Camera live and the Paywall use %j', async (isMotionReduced, expectedAnimations) => {
    useReducedMotion.mockReturnValue(isMotionReduced);
    const { camera } = await connectPhones();
    const { runAction } = await renderApp(camera);

    await runAction(() => router.push('/paywall'));

    const nativeScreens = screen.UNSAFE_getAllByType('RNSScreen');
    expect(nativeScreens.map(({ props }) => props.stackAnimation)).toEqual(expectedAnimations);
  });
});

test("a double tap on the camera's Disconnect does not reach the tab that replaces it", async () => {
  const { camera } = await connectPhones();
  const { doubleTapControl } = await renderApp(camera);

  await doubleTapControl('Disconnect', 'Scripts');

  expect(screen.getByLabelText('Home')).toBeSelected();
});
