import { fireEvent, screen } from '@testing-library/react-native';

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

test('a take that has left the cache says where its video is', async () => {
  const { monitor, pressLabel, runAction } = await renderAfterTake();
  await runAction(() => monitor.stores.replay.setState({ mediaByTakeId: {} }));
  await pressLabel('Takes');

  await runAction(() => fireEvent.press(screen.getByText('Take 1')));

  expect(screen.getByText(/Viewpair_T01_\d{8}-\d{4}\.mp4/)).toBeOnTheScreen();
  expect(screen.getByText('No replay on this phone. Watch it in the gallery of Pixel 9.')).toBeOnTheScreen();
});
