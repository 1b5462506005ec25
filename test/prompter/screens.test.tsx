import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { MonitorLiveScreen } from '@/components/monitor/MonitorLiveScreen';
import { RehearseScreen } from '@/components/prompter/RehearseScreen';
import { connectPhones } from '@/test/connectPhones';
import { createTestPhone } from '@/test/createTestPhone';
import { createNumberedWords, SCRIPT_SAMPLES } from '@/test/prompter/scriptSamples';
import { renderScreen } from '@/test/renderScreen';

const PRO_PROMPT = 'The free teleprompter stops after word 150.';

function fireLayout(element, width, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { width, height } } });
}

/** Without the direction mark that begins each line. */
function getRenderedLines() {
  return screen.getAllByTestId('script-line').map((line) => line.props.children.slice(1));
}

async function openTeleprompter({ bodies = [createNumberedWords(300)], prefs = {}, ...pairOptions } = {}) {
  const phones = await connectPhones(pairOptions);
  const { scriptLibrary, prompterController } = phones.monitor.runtime;
  const ids = bodies.map((body, index) => scriptLibrary.createScript({ title: `Script ${index + 1}`, body }));
  prompterController.changePrefs({ lastScriptId: ids[0] ?? null, ...prefs });
  const controls = await renderScreen(<MonitorLiveScreen />, phones.monitor);
  await controls.pressControl('Teleprompter');
  return { ...phones, ...controls, prompterController };
}

async function rehearseScript(body, prefs = {}) {
  const phone = await createTestPhone({ isPro: true });
  const scriptId = phone.runtime.scriptLibrary.createScript({ title: 'Draft', body });
  phone.runtime.prompterController.changePrefs(prefs);
  const controls = await renderScreen(<RehearseScreen scriptId={scriptId} />, phone);
  fireLayout(screen.getByTestId('script-lines'), 390, 600);
  return { phone, ...controls };
}

describe('on the monitor', () => {
  test('acceptance 6: a free 300-word script stops after word 150, and the Pro prompt appears', async () => {
    const { pressControl, advanceTime } = await openTeleprompter({ prefs: { speedWpm: 300 } });
    expect(screen.queryByText(PRO_PROMPT)).toBeNull();

    await pressControl('Play script');
    await advanceTime(35_000);

    expect(getRenderedLines().at(-1)).toMatch(/word150$/);
    expect(screen.getByText(PRO_PROMPT)).toBeOnTheScreen();
  });

  test('acceptance 7: Mirror flips the text horizontally', async () => {
    const { pressControl } = await openTeleprompter();
    expect(screen.getByTestId('script-viewport')).toHaveStyle({ transform: [{ scaleX: 1 }, { scaleY: 1 }] });

    await pressControl('Mirror text');

    expect(screen.getByTestId('script-viewport')).toHaveStyle({ transform: [{ scaleX: -1 }, { scaleY: 1 }] });
  });

  test('the Pro prompt opens the Paywall', async () => {
    const { prompterController, runAction, pressControl, getPathname } = await openTeleprompter();
    await runAction(() => prompterController.seekToLine(1000));

    await pressControl('Get Pro');

    expect(getPathname()).toBe('/paywall');
  });

  test("the camera phone's Pro shows the script to its end", async () => {
    const { prompterController, runAction } = await openTeleprompter({ camera: { isPro: true } });

    await runAction(() => prompterController.seekToLine(1000));

    expect(getRenderedLines().at(-1)).toMatch(/word300$/);
    expect(screen.getByText('End of script')).toBeOnTheScreen();
  });

  test('offers a new script when there is none', async () => {
    const { pressControl, getPathname } = await openTeleprompter({ bodies: [] });

    await pressControl('New script');

    expect(getPathname()).toBe('/script/new');
  });

  test('explains an empty script', async () => {
    await openTeleprompter({ bodies: [' \n'] });

    expect(screen.getByText('This script is empty')).toBeOnTheScreen();
  });

  test('the end card loads the next script', async () => {
    const { pressControl, runAction, prompterController, monitor } = await openTeleprompter({ bodies: ['First text'] });
    await runAction(() => monitor.runtime.scriptLibrary.addMissingScripts([{ title: 'Outro', body: 'Second text' }]));
    await runAction(() => prompterController.stepLine(1));

    await pressControl('Next: Outro');

    expect(getRenderedLines()).toEqual(['Second text']);
  });

  test('a double tap on the sample adds it once and shows it', async () => {
    const { pressControl, advanceTime, monitor } = await openTeleprompter({ bodies: [] });

    await pressControl('Try a sample');
    await pressControl('Try a sample');
    await advanceTime(300);

    expect(screen.getByText('1 of 3 · Welcome')).toBeOnTheScreen();
    expect(monitor.runtime.scriptLibrary.scripts).toHaveLength(1);
  });

  test('the picker changes the script', async () => {
    const { pressControl } = await openTeleprompter({ bodies: ['First text', 'Second text'] });

    await pressControl('Choose a script. Current: Script 1');
    await pressControl(/Script 2/, 'radio');

    expect(getRenderedLines()).toEqual(['Second text']);
  });

  test('the controls stay collapsed when the script ends during a take', async () => {
    const { pressControl, advanceTime } = await openTeleprompter({ bodies: ['One two three.'] });
    await pressControl('Record');

    await advanceTime(5000);

    expect(screen.getByText('0:00 left')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Mirror text')).toBeNull();
  });

  test('a pause during a take expands the controls', async () => {
    const { pressControl } = await openTeleprompter();
    await pressControl('Record');

    await pressControl('Pause script');

    expect(screen.getByLabelText('Slower')).toBeOnTheScreen();
  });

  test('the settings drawer hides a paused script', async () => {
    const { pressControl } = await openTeleprompter({ isPro: true });

    await pressControl('Camera settings');

    expect(screen.queryByTestId('script-viewport')).toBeNull();
  });

  test('"Pause when I pause" opens the Paywall in a free session', async () => {
    const { pressControl, getPathname } = await openTeleprompter();

    await pressControl('Teleprompter options');
    await pressControl(/Pause when I pause/, 'switch');

    expect(getPathname()).toBe('/paywall');
  });

  test('the capacity dialog names both durations', async () => {
    const { camera, runAction, pressControl } = await openTeleprompter({
      prefs: { speedWpm: 60 },
      bodies: [createNumberedWords(1500)],
      isPro: true,
    });
    await runAction(() => camera.system.setStatus({ storageFreeMb: 1907 }), 10_000);

    await pressControl('Record');

    expect(screen.getByText(/This script takes 25\smin. The camera has space for 14\smin./)).toBeOnTheScreen();
  });

  test("the Back that Android sends after a remote's Escape does not leave the screen", async () => {
    const { monitor, runAction, pressBack } = await openTeleprompter();

    await runAction(() => monitor.system.pressKey('Escape'));
    await pressBack();

    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });

  test('Back asks to disconnect again 1 s after Escape', async () => {
    const { monitor, runAction, pressBack } = await openTeleprompter();

    await runAction(() => monitor.system.pressKey('Escape'), 1000);
    await pressBack();

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
  });
});

describe('the lens edge', () => {
  const PORTRAIT_WINDOW = Dimensions.get('window');
  const LANDSCAPE_WINDOW = { ...PORTRAIT_WINDOW, width: PORTRAIT_WINDOW.height, height: PORTRAIT_WINDOW.width };

  function setWindow(window) {
    act(() => Dimensions.set({ window }));
  }

  /** Jest computes no layout. The script is a first child, so a reversed direction puts it at the bottom or right. */
  function getAncestorFlexDirections({ parent }) {
    return parent ? [StyleSheet.flatten(parent.props.style)?.flexDirection, ...getAncestorFlexDirections(parent)] : [];
  }

  afterEach(() => setWindow(PORTRAIT_WINDOW));

  test.each([
    ['Bottom', 'portrait', PORTRAIT_WINDOW, 'column-reverse'],
    ['Right', 'landscape', LANDSCAPE_WINDOW, 'row-reverse'],
  ])('"%s" moves the script to that edge in %s', async (edgeLabel, _orientation, window, expectedDirection) => {
    setWindow(window);
    const { pressControl, pressBack } = await openTeleprompter();
    expect(getAncestorFlexDirections(screen.getByTestId('script-viewport'))).not.toContain(expectedDirection);
    await pressControl('Teleprompter options');

    await pressControl(edgeLabel, 'radio');
    await pressBack();

    expect(getAncestorFlexDirections(screen.getByTestId('script-viewport'))).toContain(expectedDirection);
  });

  test('is remembered for each orientation', async () => {
    const { pressControl } = await openTeleprompter();
    await pressControl('Teleprompter options');
    await pressControl('Bottom', 'radio');
    setWindow(LANDSCAPE_WINDOW);
    await pressControl('Right', 'radio');

    setWindow(PORTRAIT_WINDOW);
    expect(screen.getByRole('radio', { name: 'Bottom' })).toBeChecked();

    setWindow(LANDSCAPE_WINDOW);
    expect(screen.getByRole('radio', { name: 'Right' })).toBeChecked();
  });
});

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

    await pressControl('Stop recording');
    await advanceTime(500);

    expect(screen.queryByTestId('beam-splitter-content')).toBeNull();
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
