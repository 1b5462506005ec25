import { fireEvent, screen } from '@testing-library/react-native';

import { getUniforms, layOutView, renderMonitor, renderRecordingMonitor } from '@/test/renderMonitor';

describe('the top line', () => {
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
    expect(screen.getByLabelText(/^Weak connection/)).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByLabelText(/^The picture is delayed/)).toBeOnTheScreen();
  });

  test("shows a slow link's delay once the camera has learned its round trip", async () => {
    const { network, runAction } = await renderMonitor();

    await runAction(() => (network.delayMs = 300), 10_000);

    expect(screen.getByLabelText('The picture is delayed · 300 ms')).toBeOnTheScreen();
  });

  test.each([
    [{ batteryPercent: 47 }, '47%'],
    [{ thermalLevel: 1 }, 'Warm'],
    [{ batteryPercent: 12 }, 'Low'],
    [{ storageFreeMb: 620 }, 'Space left'],
  ])('shows the camera status %j as "%s"', async (cameraStatus, expectedText) => {
    await renderMonitor({ cameraStatus });

    layOutView(screen.getByTestId('monitor-stage'), 560, 640);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows ample space only in the format picker', async () => {
    const { pressLabel } = await renderMonitor({ cameraStatus: { storageFreeMb: 1907 } });
    expect(screen.queryByText(/14 min/)).toBeNull();

    await pressLabel(/^Video format/);

    expect(screen.getByText('Space for 14 min of video')).toBeOnTheScreen();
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

describe('a warning with room for only its headline', () => {
  async function openWarning() {
    const rendered = await renderRecordingMonitor();
    await rendered.runAction(() => rendered.monitor.runtime.entitlements.purchase('lifetime'), 1000);
    layOutView(screen.getByTestId('message-stack'), 296, 60);
    await rendered.pressLabel('This take started before Pro, so it keeps its watermark.');
    return rendered;
  }

  test('shows its sentence after a tap', async () => {
    await openWarning();

    expect(screen.getByTestId('monitor-sheet')).toHaveTextContent(/so it keeps its watermark/);
  });

  test.each(['Retake clean', 'Dismiss'])('closes its sheet after %s', async (label) => {
    const { pressLabel } = await openWarning();

    await pressLabel(label);

    expect(screen.queryByTestId('monitor-sheet')).toBeNull();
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

  test('says that the camera may still be recording while reconnecting', async () => {
    const { setWifiEnabled } = await renderRecordingMonitor();

    await setWifiEnabled(false, 4000);

    expect(screen.getByText('Pixel 9 may still be recording.')).toBeOnTheScreen();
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
