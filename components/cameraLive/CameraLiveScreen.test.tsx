import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { CameraLiveScreen } from '@/components/cameraLive/CameraLiveScreen';
import { connectAndRecord, connectPhones } from '@/test/connectPhones';
import { renderScreen } from '@/test/renderScreen';

async function renderCameraLive(phones) {
  return { ...phones, ...(await renderScreen(<CameraLiveScreen />, phones.camera)) };
}

async function recordWithoutLink() {
  const phones = await connectAndRecord();
  phones.monitor.networkPhone.setWifiEnabled(false);
  await phones.clock.advanceTime(40_000);
  return phones;
}

function getButtonLabels() {
  return screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
}

test('counts the recording time', async () => {
  const { advanceTime } = await renderCameraLive(await connectAndRecord());

  await advanceTime(7_000);

  expect(screen.getByRole('timer')).toHaveTextContent('00:07');
});

test('shows the take number after a retake', async () => {
  const { monitor, runAction } = await renderCameraLive(await connectAndRecord());

  await runAction(() => monitor.controller.retakeRecording());

  expect(screen.getByText('Take 2 · 1080p · 30 fps')).toBeOnTheScreen();
});

test('announces nothing while it records', async () => {
  const { camera, runAction } = await renderCameraLive(await connectAndRecord());
  AccessibilityInfo.announceForAccessibility.mockClear();

  await runAction(() => camera.system.setStatus({ thermalLevel: 2 }));

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('announces why a recording stopped', async () => {
  const { camera, runAction } = await renderCameraLive(await connectAndRecord());

  await runAction(() => camera.system.setStatus({ thermalLevel: 3 }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'The camera phone is too hot. Your video was saved.',
  );
});

test('offers only Disconnect while mirroring', async () => {
  const { pressControl } = await renderCameraLive(await connectPhones({ mode: 'mirror' }));

  await pressControl('Dismiss');

  expect(getButtonLabels()).toEqual(['Disconnect']);
});

test('wakes a resting camera', async () => {
  const phones = await connectPhones();
  await phones.clock.advanceTime(121_000);
  const { pressControl } = await renderCameraLive(phones);
  expect(screen.getByText('Camera resting')).toBeOnTheScreen();

  await pressControl('Wake camera');

  expect(screen.getByText('Standing by')).toBeOnTheScreen();
});

describe('touch lock', () => {
  test('leaves only "Screen off" and the hold while recording', async () => {
    await renderCameraLive(await connectAndRecord());

    expect(getButtonLabels()).toEqual(['Screen off', 'Hold to unlock']);
  });

  test("ignores Android's Back", async () => {
    const { pressBack } = await renderCameraLive(await connectAndRecord());

    await pressBack();

    expect(getButtonLabels()).toEqual(['Screen off', 'Hold to unlock']);
  });

  test('allows Stop after a hold', async () => {
    const { camera, holdControl, pressControl } = await renderCameraLive(await connectAndRecord());

    await holdControl('Hold to unlock');
    await pressControl('Stop recording');

    expect(camera.getSession().lastRecording.endReason).toBe('user');
  });

  test('stays locked while the link is down', async () => {
    await renderCameraLive(await recordWithoutLink());

    expect(getButtonLabels()).toEqual(['Screen off', 'Hold to unlock']);
  });

  test('allows Stop after a hold while the link is down', async () => {
    const { camera, holdControl, pressControl } = await renderCameraLive(await recordWithoutLink());

    await holdControl('Hold to unlock');
    await pressControl('Stop recording');

    expect(camera.getSession().lastRecording.endReason).toBe('user');
  });

  test('asks before Disconnect stops the recording', async () => {
    const { holdControl, pressControl } = await renderCameraLive(await connectAndRecord());

    await holdControl('Hold to unlock');
    await pressControl('Disconnect');

    expect(screen.getByText('The recording will stop, and your video will be saved.')).toBeOnTheScreen();
  });

  test('locks again after 15 s, even over an open confirmation', async () => {
    const { holdControl, pressControl, advanceTime } = await renderCameraLive(await connectAndRecord());
    await holdControl('Hold to unlock');
    await pressControl('Disconnect');

    await advanceTime(15_000);

    expect(getButtonLabels()).toEqual(['Screen off', 'Hold to unlock']);
  });
});

describe('Screen off', () => {
  test('shows no text once its hint has gone', async () => {
    const { pressControl, advanceTime } = await renderCameraLive(await connectAndRecord());

    await pressControl('Screen off');
    await advanceTime(2_500);

    expect(screen.queryAllByText(/./)).toEqual([]);
  });

  test('wakes on a hold', async () => {
    const { pressControl, holdControl } = await renderCameraLive(await connectAndRecord());
    await pressControl('Screen off');

    await holdControl('Hold to wake');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  test('shows the alert when heat stops the recording', async () => {
    const { camera, pressControl, runAction } = await renderCameraLive(await connectAndRecord());
    await pressControl('Screen off');

    await runAction(() => camera.system.setStatus({ thermalLevel: 3 }));

    expect(screen.getByText('The camera phone is too hot. Your video was saved.')).toBeOnTheScreen();
  });
});

test('a touch shows the picture while touches are locked, and leaves them locked', async () => {
  const { runAction } = await renderCameraLive(await connectAndRecord());

  await runAction(() => screen.getByTestId('camera-panel').props.onStartShouldSetResponderCapture());

  expect(getButtonLabels()).toEqual(['Hide picture', 'Screen off', 'Hold to unlock']);
});

test.each([
  ['Show it', true],
  ['Dismiss', false],
])("%s on an iPhone's free space question stores sharesFreeStorage %s", async (label, expectedConsent) => {
  const phones = await connectPhones({ camera: { platform: 'ios' } });
  const { controller, stores } = phones.camera;
  controller.dismissPairingEvent(stores.cameraRole.getState().pairingEvents[0]);
  const { pressControl } = await renderCameraLive(phones);

  await pressControl(label);

  expect(stores.prefs.getState().app.sharesFreeStorage).toBe(expectedConsent);
});

test('names the take that the free limit stopped, without repeating the limit', async () => {
  const phones = await connectAndRecord();
  await phones.clock.advanceTime(10 * 60_000);

  await renderCameraLive(phones);

  expect(screen.getByText('Take 1 saved · 10:00')).toBeOnTheScreen();
});
