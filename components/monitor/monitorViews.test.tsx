import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { getUniforms, layOutView, renderMonitor, renderRecordingMonitor } from '@/test/renderMonitor';

const getButtonLabels = () => screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
const layOutStage = () => layOutView(screen.getByTestId('monitor-stage'), 640, 360);
/** The top line, which comes first in the tree, can hold the same text. */
const getHeadline = (text) => screen.getAllByText(text, { includeHiddenElements: true }).at(-1);

function openScript({ runtime: { scriptLibrary, prompterController } }) {
  scriptLibrary.createScript({ title: 'Light', body: 'Find a window [point] and turn. Then wait.' });
  prompterController.openPrompter();
}

async function renderMonitorUnderGlass() {
  const rendered = await renderMonitor();
  await rendered.runAction(() => {
    openScript(rendered.monitor);
    rendered.monitor.runtime.prompterController.setBeamSplitter(true);
  });
  return rendered;
}

async function renderMonitorWithLook() {
  const rendered = await renderMonitor({ isPro: true });
  const { monitor, runAction } = rendered;
  layOutStage();
  await runAction(() => monitor.controller.captureLookDraft(), 5000);
  await runAction(() => monitor.controller.saveLookDraft('Course'));
  return rendered;
}

describe('Match with a paused script', () => {
  async function renderMatchingMonitor() {
    const rendered = await renderMonitorWithLook();
    const { monitor, runAction } = rendered;
    await runAction(() => {
      openScript(monitor);
      monitor.controller.setMatching(true);
    });
    return rendered;
  }

  test('hides the script', async () => {
    await renderMatchingMonitor();

    expect(screen.queryByLabelText('Play script')).toBeNull();
  });

  test('shows the script again when it ends', async () => {
    const { pressLabel } = await renderMatchingMonitor();

    await pressLabel('End Match');

    expect(screen.getByLabelText('Play script')).toBeOnTheScreen();
  });

  test('ends on a tap on Teleprompter', async () => {
    const { pressLabel } = await renderMatchingMonitor();

    await pressLabel('Teleprompter');

    expect(screen.queryByLabelText('End Match')).toBeNull();
  });
});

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

describe('with a script open', () => {
  async function renderMonitorWithScript(stageWidth, stageHeight) {
    const rendered = await renderMonitor();
    layOutView(screen.getByTestId('monitor-stage'), stageWidth, stageHeight);
    await rendered.runAction(() => openScript(rendered.monitor));
    return rendered;
  }

  test('a tall screen keeps the view tools', async () => {
    await renderMonitorWithScript(390, 680);

    expect(getButtonLabels()).toEqual(expect.arrayContaining(['Grid', 'Flip picture', 'Clean view']));
  });

  test('a short screen reaches clean view through the teleprompter options', async () => {
    const { pressLabel } = await renderMonitorWithScript(320, 460);
    await pressLabel('Teleprompter options');

    await pressLabel('Clean view');

    expect(getButtonLabels()).toContain('Show controls');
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

  test('while reading in the glass', async () => {
    const { pressLabel, setWifiEnabled } = await renderMonitorUnderGlass();
    await pressLabel('Record');

    await setWifiEnabled(false, 4000);

    expect(screen.getByTestId('beam-splitter-content')).toContainElement(getHeadline('Still recording?'));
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

describe('between takes in the glass', () => {
  test('mirrors the next sentence and the battery together', async () => {
    await renderMonitorUnderGlass();

    const stage = screen.getByTestId('monitor-stage');
    expect(stage).toHaveStyle({ transform: [{ scaleX: -1 }, { scaleY: 1 }] });
    expect(stage).toHaveTextContent(/82%.*Next · 140 wpmFind a window and turn\./);
  });

  test('mirrors the card of an ended session', async () => {
    const { camera, runAction } = await renderMonitorUnderGlass();

    await runAction(() => camera.controller.disconnect(), 1000);

    const stage = screen.getByTestId('monitor-stage');
    expect(stage).toHaveStyle({ transform: [{ scaleX: -1 }, { scaleY: 1 }] });
    expect(stage).toHaveTextContent(/Start again/);
  });

  test('shows nothing beside the card of an ended session', async () => {
    const { camera, runAction } = await renderMonitorUnderGlass();

    await runAction(() => camera.controller.disconnect(), 1000);

    expect(screen.getByTestId('monitor-stage')).not.toHaveTextContent(/82%|Find a window/);
  });

  test('leaves an ended session with Close', async () => {
    const { camera, monitor, pressLabel, runAction } = await renderMonitorUnderGlass();
    await runAction(() => camera.controller.disconnect(), 1000);

    await pressLabel('Close');

    expect(monitor.getSession().role).toBeNull();
  });

  test('mirrors the picture in the shader', async () => {
    await renderMonitorUnderGlass();

    expect(getUniforms().viewToFrame).toEqual([-1, -0, 0, 1]);
  });

  test('Show controls reaches the script settings', async () => {
    const { pressLabel } = await renderMonitorUnderGlass();

    await pressLabel('Show controls');

    expect(screen.getByLabelText('Teleprompter options')).toBeOnTheScreen();
  });
});
