import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getUniforms, layOutView, renderMonitor, renderRecordingMonitor } from '@/test/renderMonitor';

describe('recording', () => {
  test('shows the recording time and the free time together', async () => {
    const { advanceTime } = await renderRecordingMonitor();

    await advanceTime(2100);

    expect(screen.getByText('00:02')).toBeOnTheScreen();
    expect(screen.getByLabelText('9:57 left')).toBeOnTheScreen();
  });

  test('announces the start of a recording', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    await renderRecordingMonitor();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Recording');
  });

  test.each(['Camera settings', 'Monitoring tools', /^ISO/])('stops in one press while %s is open', async (label) => {
    const { pressLabel, advanceTime } = await renderRecordingMonitor({ isPro: true });
    await pressLabel(label);
    await advanceTime(2000);

    await pressLabel('Stop recording');

    expect(screen.getByText('Take 1 saved on Pixel 9 · 0:02')).toBeOnTheScreen();
  });

  test('Retake starts the next take', async () => {
    const { pressLabel, advanceTime } = await renderRecordingMonitor({ isPro: true });
    await advanceTime(1000);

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

test('the Disconnect dialog closes when the session ends', async () => {
  const { pressLabel, setWifiEnabled } = await renderMonitor();
  await pressLabel('Disconnect');

  await setWifiEnabled(false, 35_000);

  expect(screen.queryByText('Disconnect?')).toBeNull();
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

test.each([
  ['becomes a row', () => layOutView(screen.getByTestId('message-stack'), 296, 60)],
  ['moves to clean view', ({ pressLabel }) => pressLabel('Clean view')],
])('a message whose card %s is announced once', async (_change, changeLayout) => {
  const rendered = await renderMonitor();
  AccessibilityInfo.announceForAccessibility.mockClear();
  await rendered.pressLabel('Take photo');

  await changeLayout(rendered);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Photo saved']]);
});

describe('the format picker', () => {
  test('explains how to see the free space that an iPhone withholds', async () => {
    const { pressLabel } = await renderMonitor({ cameraPlatform: 'ios' });

    await pressLabel(/^Video format/);

    expect(screen.getByText(/^Can’t see the camera’s free space.*Show it/)).toBeOnTheScreen();
  });

  test("shows the space left after the iPhone's consent", async () => {
    const { camera, pressLabel, runAction } = await renderMonitor({ cameraPlatform: 'ios' });
    await pressLabel(/^Video format/);

    await runAction(() => camera.controller.answerStorageConsent(true));

    expect(screen.getByText(/^Space for /)).toBeOnTheScreen();
  });
});
