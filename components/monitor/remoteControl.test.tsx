import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { TELEPHOTO_LENS, ULTRA_WIDE_LENS } from '@/test/connectWithLenses';
import { FULL_CAPABILITIES } from '@/test/FakeCamera';
import { fireAccessibilityAction, layOutView, renderMonitor, renderRecordingMonitor } from '@/test/renderMonitor';

describe('remote control', () => {
  test('the zoom slider reaches the maximum zoom', async () => {
    const { camera, runAction } = await renderMonitor({ isPro: true });

    await runAction(() => fireEvent(screen.getByLabelText('Zoom'), 'change', 1));

    expect(camera.fakes.camera.controls.zoom).toBe(8);
  });

  test('a pinch multiplies the zoom at its start', async () => {
    const { camera, monitor, runAction, fireGesture } = await renderMonitor({ isPro: true });
    await runAction(() => monitor.controller.changeSettings({ zoom: 2 }));

    await fireGesture('zoom-pinch', [{ scale: 1 }, { scale: 1.2 }, { scale: 1.5 }]);

    expect(camera.fakes.camera.controls.zoom).toBe(3);
  });

  test('a tap focuses through letterboxing, rotation and the flip', async () => {
    const { camera, fireGesture } = await renderMonitor({
      isPro: true,
      cameraFake: { rotationDegrees: 90 },
      overlays: { isVideoFlipped: true },
    });
    // The upright 9:16 picture is 360 × 640, with 100 dp of black on each side.
    layOutView(screen.getByTestId('monitor-stage'), 560, 640);

    await fireGesture('focus-tap', [{ state: State.ACTIVE, x: 190, y: 80 }]);

    expect(camera.fakes.camera.focusPoint).toEqual({ x: 0.125, y: 0.25 });
  });

  test("a screen reader's activation focuses on the center", async () => {
    const { camera, runAction } = await renderMonitor({ isPro: true });
    layOutView(screen.getByTestId('monitor-stage'), 360, 640);

    await runAction(() => fireAccessibilityAction('Live picture', 'activate'));

    expect(camera.fakes.camera.focusPoint).toEqual({ x: 0.5, y: 0.5 });
  });

  test("a screen reader steps a ruler from the sensor's automatic value", async () => {
    const { runAction, pressLabel } = await renderMonitor({ isPro: true });
    await pressLabel('ISO · 400 · Auto');

    await runAction(() => fireAccessibilityAction('ISO', 'increment'));

    expect(screen.getByLabelText('ISO · 500 · Manual')).toBeOnTheScreen();
  });

  test('a tap on a ruler selects the stop under it', async () => {
    const { camera, fireGesture, pressLabel } = await renderMonitor({ isPro: true });
    await pressLabel('White balance · 5200K · Auto');
    layOutView(screen.getByLabelText('White balance'), 200, 52);

    // Three stops of 20 dp to the right of the needle.
    await fireGesture('ruler-tap', [{ state: State.ACTIVE, x: 160 }]);

    expect(camera.fakes.camera.controls.wbKelvin).toBe(5500);
  });

  test('Auto releases a manual value', async () => {
    const { camera, monitor, runAction, pressLabel } = await renderMonitor({ isPro: true });
    await runAction(() => monitor.controller.changeSettings({ wbKelvin: 3200 }));
    await pressLabel('White balance · 3200K · Manual');

    await pressLabel('Auto');

    expect(camera.fakes.camera.controls.wbKelvin).toBeNull();
  });

  test('replaces the EV ruler with an explanation during manual exposure', async () => {
    const { monitor, runAction, pressLabel } = await renderMonitor({ isPro: true });
    await runAction(() => monitor.controller.changeSettings({ iso: 800 }));

    await pressLabel(/^Exposure compensation/);

    expect(screen.getByText('EV needs automatic ISO and shutter.')).toBeOnTheScreen();
  });

  test('hides the controls and formats that the camera lacks', async () => {
    const capabilities = {
      ...FULL_CAPABILITIES,
      isoRange: null,
      hasAwbLock: false,
      formats: [{ resolution: '1080p', fps: 30 }],
    };
    const { pressLabel } = await renderMonitor({ isPro: true, cameraFake: { capabilities } });

    await pressLabel('Camera settings');

    expect(screen.getByLabelText('Exposure lock')).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/^(ISO|Color lock|4K|60 fps)/)).toHaveLength(0);
  });

  test('mirroring hides every control that the other app owns', async () => {
    await renderMonitor({ isPro: true, mode: 'mirror' });

    expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
      'Disconnect',
      'Grid',
      'Flip picture',
      'Monitoring tools',
      'Clean view',
      'Teleprompter',
    ]);
  });
});

describe('lenses and stabilization', () => {
  const cameraFake = { otherLenses: [ULTRA_WIDE_LENS, TELEPHOTO_LENS] };

  test('a tap near a stop of the zoom slider selects that lens exactly', async () => {
    const { monitor, fireGesture } = await renderMonitor({ isPro: true, cameraFake });
    layOutView(screen.getByLabelText('Zoom'), 236, 48);

    await fireGesture('zoom-tap', [{ state: State.ACTIVE, x: 160 }]);

    expect(monitor.getSession().settings.zoom).toBe(3);
  });

  test('the stabilization switch says that it waits for the end of the take', async () => {
    const { pressLabel } = await renderRecordingMonitor({ isPro: true });
    await pressLabel('Camera settings');

    await pressLabel('Stabilization');

    expect(screen.getByText('Changes after this take')).toBeOnTheScreen();
  });

  test('the stabilization switch is hidden in a format that lacks it', async () => {
    const { pressLabel } = await renderMonitor({ isPro: true });
    await pressLabel('Camera settings');

    await pressLabel('4K');

    expect(screen.queryByLabelText('Stabilization')).toBeNull();
  });

  test('a tapped focus point reads as held', async () => {
    const { monitor, runAction } = await renderMonitor({ isPro: true });

    await runAction(() => monitor.controller.focusAtPoint({ x: 0.1, y: 0.1 }));

    expect(screen.getByLabelText(/^Focus · Held/)).toBeOnTheScreen();
  });
});

test('the format sheet sets anti-flicker in a free session', async () => {
  const { camera, pressLabel } = await renderMonitor();
  await pressLabel(/^Video format/);

  await pressLabel('50 Hz');

  expect(camera.stores.camera.getState().settings.mainsHz).toBe(50);
});
