import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import {
  getButtonLabels,
  getHeadline,
  getUniforms,
  layOutStage,
  renderMonitor,
  renderMonitorWithLook,
  renderRecordingMonitor,
} from '@/test/renderMonitor';

describe('the menu of the look in use', () => {
  async function openLookMenu() {
    const rendered = await renderMonitorWithLook();
    await rendered.pressLabel('Camera settings');
    await rendered.pressLabel('Course');
    return rendered;
  }

  test('has no Apply', async () => {
    await openLookMenu();

    expect(screen.getByText('Update')).toBeOnTheScreen();
    expect(screen.queryByText('Apply')).toBeNull();
  });

  test('keeps Rename open through a lost link', async () => {
    const { runAction, setWifiEnabled } = await openLookMenu();
    await runAction(() => fireEvent.press(screen.getByText('Rename')), 500);

    await setWifiEnabled(false, 5000);

    expect(screen.getByDisplayValue('Course')).toBeOnTheScreen();
  });
});

describe('the magnifier', () => {
  async function renderMagnifiedMonitor() {
    const rendered = await renderMonitor({ isPro: true });
    layOutStage();
    await rendered.pressLabel(/^Focus/);
    await rendered.pressLabel('Magnifier');
    await rendered.advanceTime(100);
    return rendered;
  }

  test('enlarges the picture without zooming the camera', async () => {
    const { camera } = await renderMagnifiedMonitor();

    expect(getUniforms().viewToFrame).toEqual([0.4, 0, 0, 0.4]);
    expect(screen.getByText('Magnified 2.5×')).toBeOnTheScreen();
    expect(camera.fakes.camera).toMatchObject({ controls: { zoom: 1 }, streamFormat: { shortSidePx: 1080 } });
  });

  test('a tap after a drag focuses on what is under the finger', async () => {
    const { camera, fireGesture } = await renderMagnifiedMonitor();
    await fireGesture('picture-drag', [{ translationX: 0 }, { translationX: 0 }, { translationX: 160 }]);

    await fireGesture('focus-tap', [{ state: State.ACTIVE, x: 160, y: 180 }]);

    expect(camera.fakes.camera.focusPoint).toEqual({ x: expect.closeTo(0.3), y: expect.closeTo(0.38) });
  });

  test('ends when a recording starts', async () => {
    const { camera, pressLabel, advanceTime } = await renderMagnifiedMonitor();

    await pressLabel('Record');
    await advanceTime(100);

    expect(getUniforms().viewToFrame).toEqual([1, 0, 0, 1]);
    expect(camera.fakes.camera.streamFormat.shortSidePx).toBe(720);
  });
});

test.each([/^ISO/, 'Camera settings'])('a double tap that closes %s does not refocus', async (label) => {
  const { camera, pressLabel, fireGesture } = await renderMonitor({ isPro: true });
  layOutStage();
  await pressLabel(label);

  await fireGesture('focus-tap', [{ state: State.ACTIVE, x: 320, y: 180 }]);
  await fireGesture('focus-tap', [{ state: State.ACTIVE, x: 320, y: 180 }]);

  expect(screen.getByLabelText('Zoom')).toBeOnTheScreen();
  expect(camera.fakes.camera.focusPoint).toBeNull();
});

describe('clean view', () => {
  test.each([
    ['its button', ({ pressLabel }) => pressLabel('Clean view')],
    ['a swipe', ({ fireGesture }) => fireGesture('picture-drag', [{ translationY: 0 }, { translationY: 90 }])],
    ['the C key', ({ monitor, runAction }) => runAction(() => monitor.system.pressKey('KeyC'))],
  ])('%s leaves only Stop and the way back', async (_input, enterCleanView) => {
    await enterCleanView(await renderRecordingMonitor());

    expect(getButtonLabels()).toEqual(['Stop recording', 'Show controls']);
  });

  test("Android's Back brings the controls back", async () => {
    const { pressLabel, pressBack } = await renderMonitor();
    await pressLabel('Clean view');

    await pressBack();

    expect(getButtonLabels()).toContain('Take photo');
  });

  test('keeps the clock, the meter and a warning with its headline', async () => {
    const { camera, pressLabel, runAction } = await renderRecordingMonitor();
    await pressLabel('Clean view');

    await runAction(() => camera.system.setStatus({ thermalLevel: 2 }));

    expect(screen.getByLabelText(/^Recording, /)).toBeOnTheScreen();
    expect(screen.getByLabelText('Microphone: Built-in')).toBeOnTheScreen();
    expect(getHeadline('Camera hot')).toHaveStyle({ fontSize: 36 });
  });
});

describe('a lost link reads from three metres', () => {
  test('while standing by', async () => {
    const { setWifiEnabled } = await renderMonitor();

    await setWifiEnabled(false, 4000);

    expect(getHeadline('No signal')).toHaveStyle({ fontSize: 36 });
  });

  test.each([4000, 35_000])('%i ms into an outage during a take', async (outageMs) => {
    const { setWifiEnabled } = await renderRecordingMonitor();

    await setWifiEnabled(false, outageMs);

    expect(getHeadline('Still recording?')).toHaveStyle({ fontSize: 36 });
  });
});

describe('the watermark', () => {
  const findWatermark = () => screen.queryByLabelText('Free recordings have this watermark');

  test.each([
    [false, 'end'],
    [true, 'start'],
  ])('with isVideoFlipped %s, it is in the bottom %s corner', async (isVideoFlipped, side) => {
    await renderMonitor({ overlays: { isVideoFlipped } });

    layOutStage();

    expect(findWatermark().props.style).toContainEqual({ [side]: expect.closeTo(12.6), bottom: expect.closeTo(12.6) });
  });

  test('stays after a purchase until the watermarked take ends', async () => {
    const { monitor, runAction, pressLabel } = await renderRecordingMonitor();
    await runAction(() => monitor.runtime.entitlements.purchase('lifetime'), 1000);
    expect(findWatermark()).toBeOnTheScreen();

    await pressLabel('Stop recording');

    expect(findWatermark()).toBeNull();
  });

  test('is not drawn on a mirrored screen', async () => {
    await renderMonitor({ mode: 'mirror' });

    expect(findWatermark()).toBeNull();
  });
});
