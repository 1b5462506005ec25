import { fireEvent, screen, within } from '@testing-library/react-native';
import isEqual from 'fast-deep-equal';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { RehearseScreen } from '@/components/prompter/RehearseScreen';
import { createTestPhone } from '@/test/createTestPhone';
import { getRenderedLines, openTeleprompter } from '@/test/prompter/openTeleprompter';
import { SCRIPT_SAMPLES } from '@/test/prompter/scriptSamples';
import { renderScreen } from '@/test/renderScreen';

function fireLayout(element, width, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { width, height } } });
}

async function rehearseScript(body, prefs = {}) {
  const phone = await createTestPhone({ isPro: true });
  const scriptId = phone.runtime.scriptLibrary.createScript({ title: 'Draft', body });
  phone.runtime.prompterController.changePrefs(prefs);
  const controls = await renderScreen(<RehearseScreen scriptId={scriptId} />, phone);
  fireLayout(screen.getByTestId('script-lines'), 390, 600);
  return { phone, ...controls };
}

describe('beam-splitter mode', () => {
  test.each([
    ['horizontally', { mirrored: true }, -1, 1],
    ['vertically', { isFlippedVertically: true }, 1, -1],
    ['both ways', { mirrored: true, isFlippedVertically: true }, -1, -1],
  ])('flips %s during a recording', async (_name, prefs, scaleX, scaleY) => {
    const { pressControl } = await openTeleprompter({ prefs: { usesBeamSplitter: true, ...prefs } });

    await pressControl('Record');

    expect(screen.getByTestId('beam-splitter-content')).toHaveStyle({ transform: [{ scaleX }, { scaleY }] });
  });

  test('flips the recording time, the audio meter and warnings with the text', async () => {
    const { camera, pressControl, runAction } = await openTeleprompter({ prefs: { usesBeamSplitter: true } });

    await pressControl('Record');
    await runAction(() => camera.system.setStatus({ thermalLevel: 2 }), 500);

    const flippedContent = within(screen.getByTestId('beam-splitter-content'));
    expect(flippedContent.getByLabelText(/^Recording,/)).toBeOnTheScreen();
    expect(flippedContent.getByLabelText(/microphone/i)).toBeOnTheScreen();
    expect(flippedContent.getByRole('alert')).toBeOnTheScreen();
  });

  test('shows the picture again after the recording', async () => {
    const { pressControl, advanceTime } = await openTeleprompter({ prefs: { usesBeamSplitter: true } });
    await pressControl('Record');
    await advanceTime(2000);

    await pressControl('Stop recording');
    await advanceTime(500);

    expect(screen.queryByTestId('beam-splitter-content')).toBeNull();
  });

  test("the next sentence's line count does not depend on its own height", async () => {
    const { advanceTime } = await openTeleprompter({ bodies: ['One two three.'], prefs: { usesBeamSplitter: true } });
    await advanceTime(1000);
    fireLayout(screen.getByTestId('monitor-stage'), 390, 400);

    fireLayout(screen.getByText(/One two three/), 390, 260);

    expect(screen.getByText(/One two three/)).toHaveProp('numberOfLines', 2);
  });

  test('tells a screen reader that the camera may still be recording after a lost link', async () => {
    const { monitor, pressControl, runAction } = await openTeleprompter({ prefs: { usesBeamSplitter: true } });
    await pressControl('Record');

    await runAction(() => monitor.networkPhone.setWifiEnabled(false), 5000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('may still be recording'),
    );
  });

  test('offers Reconnect when the script ends after a lost link', async () => {
    const { monitor, pressControl, runAction } = await openTeleprompter({
      bodies: ['One two three.'],
      prefs: { usesBeamSplitter: true },
    });
    await pressControl('Record');

    await runAction(() => monitor.networkPhone.setWifiEnabled(false), 35_000);

    expect(screen.getByLabelText('Reconnect')).toBeOnTheScreen();
  });

  test('has no Record or Retake button while mirroring', async () => {
    const { pressControl } = await openTeleprompter({ mode: 'mirror', prefs: { usesBeamSplitter: true } });

    await pressControl('Play script');

    expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
      'Say again',
      'Pause script',
    ]);
  });
});

describe('a remote under glass', () => {
  const MIRRORED_STYLE = { transform: [{ scaleX: -1 }, { scaleY: 1 }] };

  async function openUnderGlass() {
    const opened = await openTeleprompter({ isPro: true, prefs: { usesBeamSplitter: true, mirrored: true } });
    const pressKey = (keyCode) => opened.runAction(() => opened.monitor.system.pressKey(keyCode), 1000);
    return { ...opened, pressKey };
  }

  function isMirrored(element) {
    if (element === null) return false;
    return (
      isEqual(StyleSheet.flatten(element.props.style)?.transform, MIRRORED_STYLE.transform) ||
      isMirrored(element.parent)
    );
  }

  test('the capacity dialog is mirrored', async () => {
    const { monitor, runAction } = await openUnderGlass();
    const capacityShortfall = { resource: 'storage', requiredSec: 1200, availableSec: 600 };

    await runAction(() => monitor.stores.recordingFlow.setState({ capacityShortfall }));

    expect(isMirrored(screen.getByText('Record anyway'))).toBe(true);
  });

  test("the dialog that a remote's Back opens is mirrored", async () => {
    const { pressBack } = await openUnderGlass();

    await pressBack();

    expect(isMirrored(screen.getByText('Disconnect?'))).toBe(true);
  });

  test('a speed key shows the new speed while reading', async () => {
    const { pressKey } = await openUnderGlass();
    await pressKey('Space');

    await pressKey('ArrowRight');

    expect(screen.getByText(/150 wpm/)).toBeOnTheScreen();
  });

  test('the Keep key shows a star during the take', async () => {
    const { pressKey } = await openUnderGlass();
    await pressKey('Enter');

    await pressKey('KeyK');

    expect(screen.getByRole('img', { name: 'Keep' })).toBeOnTheScreen();
  });

  test('a sheet that was left open does not return after reading', async () => {
    const { pressControl, pressKey } = await openUnderGlass();
    await pressKey('KeyC');
    await pressControl('Teleprompter options');

    await pressKey('Space');
    await pressKey('Space');

    expect(screen.getByTestId('monitor-stage')).toHaveStyle(MIRRORED_STYLE);
  });

  test('a camera that has cooled down is no longer called too hot', async () => {
    const { camera, pressKey, runAction } = await openUnderGlass();
    await pressKey('Enter');
    await runAction(() => camera.system.setStatus({ thermalLevel: 3 }), 1000);

    await runAction(() => camera.system.setStatus({ thermalLevel: 0 }), 1000);

    expect(screen.getAllByText(/too hot/i).map((text) => text.props.children)).toEqual(['Stopped: too hot']);
  });

  test('a take that failed has a headline', async () => {
    const { camera, pressKey, runAction } = await openUnderGlass();
    await pressKey('Enter');

    await runAction(() => camera.fakes.camera.abortRecording('error'), 1000);

    expect(screen.getByText('Stopped', { includeHiddenElements: true })).toBeTruthy();
  });

  test("an earlier video's damage is not reported while reading", async () => {
    const { monitor, pressKey, runAction } = await openUnderGlass();
    await runAction(() =>
      monitor.stores.camera.setState(({ recovery }) => ({ recovery: { ...recovery, damagedCount: 1 } })),
    );
    expect(screen.getByRole('alert')).toBeOnTheScreen();

    await pressKey('Space');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('an ended session names the key that reconnects', async () => {
    const { camera, runAction } = await openUnderGlass();

    await runAction(() => camera.controller.disconnect(), 1000);

    expect(screen.getByText('Press Record on your remote to reconnect.')).toBeOnTheScreen();
  });
});

describe('Rehearse', () => {
  test('renders at most 8 lines of a 50,000-character script at 96 pt', async () => {
    await rehearseScript(''.padEnd(50_000, `${SCRIPT_SAMPLES.english} `), { fontPt: 96 });

    expect(getRenderedLines().length).toBeLessThanOrEqual(8);
  });

  test('scales down a line that is wider than the column', async () => {
    await rehearseScript('teleprompter', { fontPt: 96 });

    fireLayout(screen.getByTestId('script-line'), 668, 211);

    expect(screen.getByTestId('script-line')).toHaveStyle({ transform: [{ scale: 0.5 }] });
  });

  test('an Arabic line that begins with a Latin name is drawn right to left', async () => {
    await rehearseScript(SCRIPT_SAMPLES.arabic);

    expect(screen.getByText(/^\u200FViewpair/)).toHaveStyle({ writingDirection: 'rtl' });
  });

  test('a screen reader steps through the lines without a drag', async () => {
    await rehearseScript(SCRIPT_SAMPLES.english);

    fireEvent(screen.getByLabelText('Script'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(screen.getByLabelText('Script')).toHaveAccessibilityValue({ text: 'the wrong camera.' });
  });

  test('the script has the role that iOS makes adjustable', async () => {
    await rehearseScript(SCRIPT_SAMPLES.english);

    expect(screen.getByLabelText('Script')).toHaveProp('accessibilityRole', 'adjustable');
  });

  test('a remote key plays the script', async () => {
    const { phone, runAction } = await rehearseScript(SCRIPT_SAMPLES.english);

    await runAction(() => phone.system.pressKey('Space'));

    expect(screen.getByRole('button', { name: 'Pause script' })).toBeOnTheScreen();
  });
});
