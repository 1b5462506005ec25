import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { MonitorLiveScreen } from '@/components/monitor/MonitorLiveScreen';
import { createPhones, pairPhones } from '@/test/connectPhones';
import { FULL_CAPABILITIES } from '@/test/FakeCamera';
import { renderScreen } from '@/test/renderScreen';

/** Pairs two phones and renders the monitor's screen `elapsedMs` later. `cameraFake` configures the camera first. */
async function renderMonitor({
  isPro = false,
  mode,
  cameraFake = {},
  cameraStatus = {},
  overlays = {},
  elapsedMs = 1000,
} = {}) {
  const phones = await createPhones({ isPro });
  Object.assign(phones.camera.fakes.camera, cameraFake);
  phones.camera.system.setStatus(cameraStatus);
  await phones.monitor.runtime.preferences.updateSection('overlays', overlays);
  await pairPhones(phones, { mode });
  await phones.clock.advanceTime(elapsedMs);

  const controls = await renderScreen(<MonitorLiveScreen />, phones.monitor);
  // A query by label is several times faster than one by role on a tree of this size.
  const pressLabel = (label) => controls.runAction(() => fireEvent.press(screen.getByLabelText(label)));
  const setWifiEnabled = (isEnabled, durationMs) =>
    controls.runAction(() => phones.monitor.networkPhone.setWifiEnabled(isEnabled), durationMs);
  const fireGesture = async (testId, events) => {
    // Gesture Handler installs the callbacks of a new render in an immediate.
    await new Promise(setImmediate);
    await controls.runAction(() => fireGestureHandler(getByGestureTestId(testId), events));
  };
  return { ...phones, ...controls, pressLabel, setWifiEnabled, fireGesture };
}

async function renderRecordingMonitor(options) {
  const rendered = await renderMonitor(options);
  await rendered.pressLabel('Record');
  return rendered;
}

function getUniforms() {
  return screen.getByTestId('video-view').props.uniforms;
}

function fireAccessibilityAction(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

function layOutView(view, width, height) {
  fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
}

describe('recording', () => {
  test('shows the recording time and the free time together', async () => {
    const { advanceTime } = await renderRecordingMonitor();

    await advanceTime(2100);

    expect(screen.getByText('00:02')).toBeOnTheScreen();
    expect(screen.getByText('9:57 left')).toBeOnTheScreen();
  });

  test('announces the start of a recording', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    await renderRecordingMonitor();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Recording');
  });

  test.each(['Camera settings', 'Monitoring tools', /^Video format/])(
    'stops in one press while %s is open',
    async (label) => {
      const { pressLabel, advanceTime } = await renderRecordingMonitor({ isPro: true });
      await pressLabel(label);
      await advanceTime(2000);

      await pressLabel('Stop recording');

      expect(screen.getByText('Take 1 saved on Pixel 9 · 0:02')).toBeOnTheScreen();
    },
  );

  test('Retake starts the next take', async () => {
    const { pressLabel } = await renderRecordingMonitor();

    await pressLabel('Retake');

    expect(screen.getByText('Take 2')).toBeOnTheScreen();
  });

  test('confirms a photo with its thumbnail', async () => {
    const { pressLabel } = await renderMonitor();

    await pressLabel('Take photo');

    expect(screen.getByTestId('photo-thumbnail')).toHaveProp('source', { uri: 'data:image/jpeg;base64,/9j/2Q==' });
  });

  test('says why the camera refused to record', async () => {
    const { camera, runAction, pressLabel } = await renderMonitor();
    await runAction(() => camera.system.setStatus({ thermalLevel: 3 }));

    await pressLabel('Record');

    expect(screen.getByText('Recording can’t start until the camera phone cools down.')).toBeOnTheScreen();
  });

  test('counts the timer down', async () => {
    const { pressLabel, advanceTime } = await renderMonitor({ isPro: true });
    await pressLabel('Timer: Off');
    await pressLabel('Record');

    await advanceTime(1100);

    expect(screen.getByTestId('countdown')).toHaveTextContent('2');
  });

  test('Cancel ends the countdown without recording', async () => {
    const { camera, pressLabel, advanceTime } = await renderMonitor({ isPro: true });
    await pressLabel('Timer: Off');
    await pressLabel('Record');

    await pressLabel('Cancel');
    await advanceTime(4000);

    expect(camera.gallery.startedRecordingCount).toBe(0);
  });
});

describe('a free session', () => {
  test.each(['Timer: Off, Pro', 'Zoom, Pro', 'Monitoring tools, Pro', 'Camera settings, Pro'])(
    '"%s" opens the Paywall',
    async (label) => {
      const { pressLabel, getPathname } = await renderMonitor();

      await pressLabel(label);

      expect(getPathname()).toBe('/paywall');
    },
  );

  test('4K opens the Paywall', async () => {
    const { pressLabel, getPathname } = await renderMonitor();
    await pressLabel(/^Video format/);

    await pressLabel('4K, Pro');

    expect(getPathname()).toBe('/paywall');
  });

  test('can change the frame rate', async () => {
    const { camera, pressLabel } = await renderMonitor();
    await pressLabel(/^Video format/);

    await pressLabel('60 fps');

    expect(camera.fakes.camera.captureFormat).toEqual({ resolution: '1080p', fps: 60 });
  });

  test('applies a stored zebra preference only once Pro is bought', async () => {
    const { monitor, runAction } = await renderMonitor({ overlays: { zebra: true } });
    expect(getUniforms().zebraOpacity).toBe(0);

    await runAction(() => monitor.runtime.entitlements.purchase('lifetime'));

    expect(getUniforms().zebraOpacity).toBe(1);
  });

  test('warns 1 min before the limit', async () => {
    const { advanceTime } = await renderMonitor({ elapsedMs: 9 * 60_000 - 500 });
    expect(screen.queryByText(/^This free session ends/)).toBeNull();

    await advanceTime(1000);

    expect(screen.getByText('This free session ends in 1 min.')).toBeOnTheScreen();
  });

  test('"Start again" begins a new session after the limit', async () => {
    const { advanceTime, pressLabel } = await renderMonitor({ elapsedMs: 10 * 60_000 - 500 });
    await advanceTime(1500);

    await pressLabel('Start again');

    expect(screen.getByLabelText('10:00 left')).toBeOnTheScreen();
  });
});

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
      'Grid',
      'Flip picture',
      'Monitoring tools',
      'Disconnect',
      'Teleprompter',
    ]);
  });
});

describe('the top bar', () => {
  test.each([
    [40, 'Good connection · 40 ms'],
    [200, 'Fair connection · 200 ms'],
  ])('reports a network delay of %i ms as "%s"', async (delayMs, expectedLabel) => {
    const { network, runAction } = await renderMonitor();

    await runAction(() => (network.delayMs = delayMs), 2000);

    expect(screen.getByLabelText(expectedLabel)).toHaveTextContent(`${delayMs} ms`, { exact: false });
  });

  test('warns once the latency has been over 250 ms for 5 s', async () => {
    const { network, runAction, advanceTime } = await renderMonitor();
    await runAction(() => (network.delayMs = 300), 4000);
    expect(screen.getByLabelText('Weak connection · 300 ms')).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByLabelText('The picture is delayed · 300 ms')).toBeOnTheScreen();
  });

  test.each([
    [{ batteryPercent: 47 }, '47%'],
    [{ thermalLevel: 1 }, 'Warm'],
    [{ storageFreeMb: 1907 }, '14 min'],
  ])('shows the camera status %j as "%s"', async (cameraStatus, expectedText) => {
    await renderMonitor({ cameraStatus });

    layOutView(screen.getByTestId('monitor-stage'), 560, 640);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('reports that the camera has started charging', async () => {
    const { camera, runAction } = await renderMonitor();

    await runAction(() => camera.system.setStatus({ isCharging: true }), 5000);

    expect(screen.getByLabelText('Camera battery: 82% · Charging · Temperature: Normal')).toBeOnTheScreen();
  });
});

describe('meters and warnings', () => {
  test('the histogram reports clipped highlights', async () => {
    const { monitor, runAction } = await renderMonitor({ isPro: true, overlays: { histogram: true } });

    await runAction(() =>
      monitor.fakes.videoDecoder.emitLumaImage({ width: 2, height: 1, pixels: Uint8Array.of(128, 255) }),
    );

    expect(screen.getByLabelText('Histogram · Highlights are clipped')).toBeOnTheScreen();
  });

  test('turning the histogram off stops the luma images', async () => {
    const { monitor, pressLabel } = await renderMonitor({ isPro: true, overlays: { histogram: true } });
    await pressLabel('Monitoring tools');
    expect(monitor.fakes.videoDecoder.isLumaEnabled).toBe(true);

    fireEvent.press(screen.getByRole('switch', { name: 'Histogram' }));

    expect(monitor.fakes.videoDecoder.isLumaEnabled).toBe(false);
  });

  test('names an external microphone', async () => {
    const { camera, runAction } = await renderMonitor();

    await runAction(() => camera.fakes.camera.setAudioInput({ kind: 'usb', name: 'Lavalier <2>' }));

    expect(screen.getByText('Lavalier <2>')).toBeOnTheScreen();
  });

  test('labels clipped audio', async () => {
    await renderMonitor({ cameraFake: { audioLevel: { averageDb: -6, peakDb: 0 } } });

    expect(screen.getByText('Too loud')).toBeOnTheScreen();
  });

  test('warns when the microphone changes during a recording', async () => {
    const { camera, runAction } = await renderRecordingMonitor();

    await runAction(() => camera.fakes.camera.setAudioInput({ kind: 'usb', name: 'Lavalier' }));

    expect(screen.getByText('The microphone changed. Check your sound.')).toBeOnTheScreen();
  });

  test('shows a dismissed warning again when its condition returns', async () => {
    const { camera, runAction, pressLabel } = await renderMonitor();
    const setThermalLevel = (thermalLevel) => runAction(() => camera.system.setStatus({ thermalLevel }));
    await setThermalLevel(2);
    await pressLabel('Dismiss');
    expect(screen.queryByText(/is hot/)).toBeNull();

    await setThermalLevel(0);
    await setThermalLevel(2);

    expect(screen.getByText(/is hot/)).toBeOnTheScreen();
  });
});

describe('without a live picture', () => {
  test('waits for the first frame', async () => {
    await renderMonitor({ cameraFake: { isPaused: true } });

    expect(screen.getByText('Waiting for the picture…')).toBeOnTheScreen();
  });

  test('draws a stale picture in grayscale', async () => {
    const { camera, runAction } = await renderMonitor();

    await runAction(() => (camera.fakes.camera.isPaused = true), 2000);

    expect(getUniforms().saturation).toBe(0);
  });

  test('says that a stale picture is frozen', async () => {
    const { camera, runAction } = await renderMonitor();

    await runAction(() => (camera.fakes.camera.isPaused = true), 2000);

    expect(screen.getByText('Picture frozen. Waiting for the camera…')).toBeOnTheScreen();
  });

  test('explains a locked phone while mirroring', async () => {
    const { camera, runAction } = await renderMonitor({ mode: 'mirror' });

    await runAction(() => camera.fakes.screenCapture.setLocked(true));

    expect(screen.getByText('The camera phone is locked')).toBeOnTheScreen();
  });

  test('wakes a resting camera', async () => {
    const { camera, advanceTime, pressLabel } = await renderMonitor({ isPro: true });
    await advanceTime(2 * 60_000);

    await pressLabel('Wake camera');

    expect(camera.getSession().captureState).toBe('active');
  });

  test('Retry restarts a camera that failed', async () => {
    const { camera, monitor, runAction, pressLabel } = await renderMonitor();
    camera.fakes.camera.failures = { startCapture: 'ERR_CAMERA_UNAVAILABLE' };
    await runAction(() => monitor.controller.changeSettings({ fps: 60 }));
    camera.fakes.camera.failures = {};

    await pressLabel('Retry');

    expect(screen.queryByText('The camera stopped')).toBeNull();
  });

  test('explains that the camera disconnected', async () => {
    const { camera, runAction } = await renderMonitor();

    await runAction(() => camera.controller.disconnect());

    expect(screen.getByText(/^The camera phone disconnected/)).toBeOnTheScreen();
  });

  test('says why "Start again" failed', async () => {
    const { camera, runAction, pressLabel, advanceTime } = await renderMonitor();
    await runAction(() => camera.controller.disconnect(), 1000);

    await pressLabel('Start again');
    await advanceTime(10_000);

    expect(screen.getByText('The camera isn’t ready')).toBeOnTheScreen();
  });

  test('"Start again" connects after a failed attempt, once the camera is ready', async () => {
    const { camera, monitor, runAction, pressLabel, advanceTime } = await renderMonitor();
    await runAction(() => camera.controller.disconnect(), 1000);
    await pressLabel('Start again');
    await advanceTime(10_000);
    await runAction(() => void camera.controller.openSetup());

    await pressLabel('Start again');

    expect(monitor.getSession().connectionState).toBe('live');
  });

  test('says that the camera keeps recording while reconnecting', async () => {
    const { setWifiEnabled } = await renderRecordingMonitor();

    await setWifiEnabled(false, 4000);

    expect(screen.getByText('Pixel 9 keeps recording without the link.')).toBeOnTheScreen();
  });

  test('says that the camera may still be recording after the retries end', async () => {
    const { setWifiEnabled } = await renderRecordingMonitor();

    await setWifiEnabled(false, 35_000);

    expect(screen.getByText('Pixel 9 may still be recording.')).toBeOnTheScreen();
  });

  test('Reconnect rejoins the running recording', async () => {
    const { setWifiEnabled, pressLabel } = await renderRecordingMonitor();
    await setWifiEnabled(false, 35_000);
    await setWifiEnabled(true, 1000);

    await pressLabel('Reconnect');

    expect(screen.getByText('00:36')).toBeOnTheScreen();
  });
});

describe("Android's Back", () => {
  test('closes an open sheet', async () => {
    const { pressLabel, pressBack } = await renderMonitor();
    await pressLabel(/^Video format/);

    await pressBack();

    expect(screen.queryByTestId('monitor-sheet')).toBeNull();
    expect(screen.queryByText('Disconnect?')).toBeNull();
  });

  test('asks before disconnecting', async () => {
    const { monitor, pressBack } = await renderMonitor();

    await pressBack();

    expect(screen.getByText('Disconnect?')).toBeOnTheScreen();
    expect(monitor.getSession().connectionState).toBe('live');
  });
});
