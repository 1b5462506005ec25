import { RemoteControl } from '@/services/remote/RemoteControl';
import { createTestPrompter } from '@/test/prompter/createTestPrompter';
import { createNumberedWords } from '@/test/prompter/scriptSamples';

function openAtLineFive() {
  const prompter = createTestPrompter({ bodies: [createNumberedWords(100)] });
  prompter.controller.openPrompter();
  prompter.controller.stepLine(5);
  const monitor = { reportActivity: () => {}, toggleRecording: jest.fn(), keepTake: jest.fn() };
  const onKeyPress = jest.spyOn(prompter.context.platform.hardwareKeys, 'onKeyPress');
  const releaseKeys = new RemoteControl(prompter.context, { prompter: prompter.controller, monitor }).captureKeys();
  return { ...prompter, monitor, releaseKeys, usedMediaKeys: onKeyPress.mock.lastCall[1] };
}

describe('a presentation remote', () => {
  test.each([
    ['PageUp', 4],
    ['PageDown', 6],
  ])('%s steps from line 5 to line %i', (keyCode, expectedLineIndex) => {
    const { keys, getState } = openAtLineFive();

    keys.emit(keyCode);

    expect(getState().lineIndex).toBe(expectedLineIndex);
  });

  test('F5 and Escape in turn play and pause, and the teleprompter stays open', async () => {
    const { keys, clock, getState } = openAtLineFive();

    keys.emit('F5');
    expect(getState().isPlaying).toBe(true);
    await clock.advanceTime(300);
    keys.emit('Escape');

    expect(getState()).toMatchObject({ isPlaying: false, isOpen: true });
  });
});

test.each([
  ['Space', { isPlaying: true }],
  ['ArrowUp', { lineIndex: 4 }],
  ['ArrowDown', { lineIndex: 6 }],
  ['Home', { lineIndex: 0 }],
  ['KeyQ', { lineIndex: 5, isPlaying: false }],
])('%s at line 5 results in %j', (keyCode, expectedState) => {
  const { keys, getState } = openAtLineFive();

  keys.emit(keyCode);

  expect(getState()).toMatchObject(expectedState);
});

test.each([
  ['ArrowLeft', 130],
  ['Minus', 130],
  ['ArrowRight', 150],
  ['Equal', 150],
])('%s changes 140 wpm to %i', (keyCode, expectedWpm) => {
  const { keys, stores } = openAtLineFive();

  keys.emit(keyCode);

  expect(stores.prefs.getState().prompter.speedWpm).toBe(expectedWpm);
});

test('a playback key does nothing while the teleprompter is closed', () => {
  const { controller, keys, getState } = openAtLineFive();
  controller.closePrompter();

  keys.emit('Space');

  expect(getState().isPlaying).toBe(false);
});

test('releasing the keys leaves no listener', () => {
  const { keys, releaseKeys } = openAtLineFive();

  releaseKeys();

  expect(keys.listenerCount).toBe(0);
});

test('a shutter button that sends two keys toggles the recording once', () => {
  const { keys, monitor } = openAtLineFive();

  keys.emit('Enter');
  keys.emit('AudioVolumeUp');

  expect(monitor.toggleRecording).toHaveBeenCalledTimes(1);
});

test.each([
  [250, 1],
  [1000, 2],
])('two presses of the Keep key %i ms apart toggle the star %i time(s)', async (intervalMs, expectedCount) => {
  const { keys, clock, monitor } = openAtLineFive();

  keys.emit('KeyK');
  await clock.advanceTime(intervalMs);
  keys.emit('KeyK');

  expect(monitor.keepTake).toHaveBeenCalledTimes(expectedCount);
});

test('a shutter button that was taught to play sends two keys and plays', () => {
  const { keys, stores, getState } = openAtLineFive();
  stores.prefs.setState({ remote: { learnedKeys: { Enter: 'togglePlayback', AudioVolumeUp: 'togglePlayback' } } });

  keys.emit('Enter');
  keys.emit('AudioVolumeUp');

  expect(getState().isPlaying).toBe(true);
});

test('takes only the volume key that has an action from the system', () => {
  const { usedMediaKeys } = openAtLineFive();

  expect(usedMediaKeys.filter((keyCode) => keyCode.startsWith('Audio'))).toEqual(['AudioVolumeUp']);
});

test.each([
  [['BracketRight'], 'script0'],
  [['BracketRight', 'BracketRight'], 'script2'],
  [['BracketRight', 'BracketLeft'], 'script0'],
  [['BracketRight', 'BracketRight', 'BracketLeft'], 'script0'],
])('in the last section, the keys %j show %s', (keyCodes, expectedScriptId) => {
  const { context, controller, keys, getState } = createTestPrompter({ bodies: ['First tip.', '', 'Second tip.'] });
  controller.openPrompter();
  new RemoteControl(context, { prompter: controller, monitor: { reportActivity: () => {} } }).captureKeys();

  keyCodes.forEach((keyCode) => keys.emit(keyCode));

  expect(getState().script.id).toBe(expectedScriptId);
});
