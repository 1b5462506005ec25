import { fireEvent, screen, within } from '@testing-library/react-native';

import { renderRecordingMonitor } from '@/test/renderMonitor';

async function renderAfterTake(options) {
  const rendered = await renderRecordingMonitor(options);
  await rendered.advanceTime(4000);
  rendered.camera.fakes.camera.audioLevel = { averageDb: -22, peakDb: -14 };
  await rendered.pressLabel('Stop recording');
  await rendered.advanceTime(1000);
  return rendered;
}

test('the saved message names what went wrong, and when', async () => {
  await renderAfterTake({ cameraFake: { audioLevel: { averageDb: -120, peakDb: -120 } } });

  expect(screen.getByText('Take 1 saved on Pixel 9 · 0:04 No sound 0:00–0:04')).toBeOnTheScreen();
});

test('a replay is labelled, and hides the controls of the live camera', async () => {
  const { pressLabel } = await renderAfterTake();

  await pressLabel('Replay last take');

  expect(screen.getByText('Replay')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Take photo')).toBeNull();
});

test('a double tap on Keep keeps the take', async () => {
  const { pressLabel, doubleTapControl } = await renderAfterTake();
  await pressLabel('Replay last take');

  await doubleTapControl('Keep');

  expect(screen.getByLabelText('Keep')).toBeSelected();
});

test('a replay says that the link is lost', async () => {
  const { pressLabel, setWifiEnabled } = await renderAfterTake();
  await pressLabel('Replay last take');

  await setWifiEnabled(false, 5000);

  expect(screen.getByText('The camera isn’t connected')).toBeOnTheScreen();
});

test('Reconnect leads from a replay to the live camera after the session has ended', async () => {
  const { pressLabel, setWifiEnabled, advanceTime } = await renderAfterTake();
  await pressLabel('Replay last take');
  await setWifiEnabled(false, 35_000);
  await setWifiEnabled(true, 0);

  await pressLabel('Reconnect');
  await advanceTime(1000);

  expect(screen.getByLabelText('Take photo')).toBeEnabled();
});

describe('the list of takes', () => {
  async function renderList() {
    const rendered = await renderAfterTake();
    const { monitor, pressLabel, runAction } = rendered;
    await runAction(() => monitor.runtime.scriptLibrary.createScript({ title: 'Cold brew', body: 'Add water.' }));
    await pressLabel('Teleprompter');
    await runAction(() => monitor.controller.startRecording(), 1000);
    await runAction(() => monitor.controller.retakeRecording(), 1000);
    await runAction(() => monitor.controller.stopRecording(), 1000);
    await pressLabel('Replay last take');
    await runAction(() => fireEvent.press(screen.getByText('Takes')));
    return rendered;
  }

  test('names the script above its takes', async () => {
    await renderList();

    const sheet = within(screen.getByTestId('monitor-sheet'));
    const texts = sheet.getAllByText(/^(Cold brew|Without a script|Take \d)$/).map(({ props }) => props.children);
    expect(texts).toEqual(['Cold brew', 'Take 2', 'Take 1', 'Without a script', 'Take 1']);
  });

  test("leaves the replay to film what a script's rough cut lacks", async () => {
    const { monitor, pressLabel } = await renderList();

    await pressLabel('Rough cut');
    await pressLabel('Film what’s missing');

    expect(monitor.stores.replay.getState().takeId).toBeNull();
  });
});

test('a take that has left the cache says where its video is', async () => {
  const { monitor, pressLabel, runAction } = await renderAfterTake();
  await runAction(() => monitor.stores.replay.setState({ mediaByTakeId: {} }));
  await pressLabel('Takes');

  await runAction(() => fireEvent.press(screen.getByText('Take 1')));

  expect(screen.getByText(/Viewpair_T01_\d{8}-\d{4}\.mp4/)).toBeOnTheScreen();
  expect(screen.getByText('No replay on this phone. Watch it in the gallery of Pixel 9.')).toBeOnTheScreen();
});
