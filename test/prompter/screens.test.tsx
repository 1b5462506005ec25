import { act, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { getRenderedLines, openTeleprompter } from '@/test/prompter/openTeleprompter';
import { createNumberedWords } from '@/test/prompter/scriptSamples';
import { layOutView } from '@/test/renderMonitor';
import { addTimedTakes } from '@/test/takes/addTimedTakes';

const PRO_PROMPT = 'The free teleprompter stops after word 150.';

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

  test('the list of sections marks what is filmed', async () => {
    const { monitor, pressControl, runAction } = await openTeleprompter({
      bodies: ['# A\nOne.\n# B\nTwo. Three.\n# C\nFour.'],
    });
    await runAction(() => addTimedTakes(monitor, [0, 1]));

    await pressControl('Sections');

    const labels = screen.getAllByLabelText(/filmed$/).map(({ props }) => props['aria-label']);
    expect(labels).toEqual(['100% filmed', '50% filmed']);
  });

  test('the Pro prompt is 48 dp high even on one line', async () => {
    const { prompterController, runAction } = await openTeleprompter();

    await runAction(() => prompterController.stepLine(1000));

    expect(screen.getByLabelText('Get Pro')).toHaveStyle({ minHeight: 48 });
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

  test('the reading marker counts the lead-in', async () => {
    const { pressControl } = await openTeleprompter();

    await pressControl('Record');

    expect(screen.getByTestId('reading-marker')).toContainElement(screen.getByLabelText('Starts in 2'));
  });

  test('the controls stay collapsed when the script ends during a take', async () => {
    const { pressControl, advanceTime } = await openTeleprompter({ bodies: ['One two three.'], isPro: true });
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

  test('Retake keeps its width when a message crowds a paused script, so Say again stays in position', async () => {
    const { camera, pressControl, runAction } = await openTeleprompter({ isPro: true });
    layOutView(screen.getByTestId('monitor-stage'), 400, 480);
    await pressControl('Record');
    await runAction(() => camera.system.setStatus({ thermalLevel: 2 }), 500);

    await pressControl('Pause script');

    expect(screen.getByLabelText('Script controls')).toBeOnTheScreen();
    expect(screen.getByText('Retake')).toBeOnTheScreen();
  });

  test('the settings drawer hides a paused script', async () => {
    const { pressControl } = await openTeleprompter({ isPro: true });

    await pressControl('Camera settings');

    expect(screen.queryByTestId('script-viewport')).toBeNull();
  });

  test('"Pause when I pause" opens the Paywall in a free session', async () => {
    const { pressControl, getPathname } = await openTeleprompter();

    await pressControl('Teleprompter options');
    await pressControl(/Pause when I pause/, 'radio');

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

    expect(screen.getByText('This script takes 25:00. The camera has space for 14:00.')).toBeOnTheScreen();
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
