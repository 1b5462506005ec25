import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { connectAndRecord } from '@/test/connectPhones';
import { renderMonitor, renderRecordingMonitor } from '@/test/renderMonitor';
import { renderApp } from '@/test/renderScreen';

async function loseLinkDuringTimer() {
  const rendered = await renderMonitor({ isPro: true });
  await rendered.runAction(() => rendered.monitor.controller.changeSettings({ timerSec: 10 }));
  await rendered.pressLabel('Record');
  await rendered.setWifiEnabled(false, 4_000);
  return rendered;
}

async function openDuringTake(pathname: string) {
  const phones = await connectAndRecord();
  const { id } = phones.monitor.runtime.scriptLibrary.createScript({ title: 'Intro', body: 'Hello there.' });
  const controls = await renderApp(phones.monitor);
  await controls.runAction(() => router.push(pathname.replace('[id]', id)));
  return { ...phones, ...controls };
}

describe('a link that is lost during the timer', () => {
  test('shows that the camera may be recording', async () => {
    await loseLinkDuringTimer();

    expect(screen.getByText('Pixel 9 may still be recording.')).toBeOnTheScreen();
  });

  test('makes Disconnect say where to stop the recording', async () => {
    const { pressLabel } = await loseLinkDuringTimer();

    await pressLabel('Disconnect');

    expect(screen.getByText('The camera may still be recording. Stop it on the camera phone.')).toBeOnTheScreen();
  });
});

test('the recording clock does not run without a link', async () => {
  const { setWifiEnabled } = await renderRecordingMonitor();

  await setWifiEnabled(false, 4_000);

  expect(screen.getByText('\u200E?:??\u200E')).toBeOnTheScreen();
});

test('one message says why a take stopped and that it has no sound', async () => {
  const { camera, runAction } = await renderRecordingMonitor({ cameraFake: { lostAudioMs: Infinity } });
  await runAction(() => {}, 2_000);

  await runAction(() => camera.fakes.camera.abortRecording('error'));

  expect(screen.getByText(/The saved video has no sound/)).toHaveTextContent(/^The recording stopped unexpectedly/);
});

test('the recording clock stops during a slow save', async () => {
  const { camera, advanceTime, pressLabel } = await renderRecordingMonitor();
  await advanceTime(2_200);
  camera.fakes.camera.callDurationMs = 5_000;

  await pressLabel('Stop recording');
  await advanceTime(3_000);

  expect(screen.getByText('00:02')).toBeOnTheScreen();
});

test('"Retake clean" replaces a take that started before Pro', async () => {
  const { camera, monitor, runAction } = await renderRecordingMonitor();
  await runAction(() => monitor.runtime.entitlements.purchase('lifetime'), 1_000);

  await runAction(() => fireEvent.press(screen.getByText('Retake clean')));

  expect(camera.getSession()).toMatchObject({ recordingPhase: 'recording', isWatermarked: false });
});

test.each([
  ['Apply', { kind: 'lookOffered', lookId: 'course', name: 'Course' }],
  ['Retake clean', 'watermarkedTake'],
])('a message offers "%s" only while the link is live', async (label, message) => {
  const { monitor, runAction, setWifiEnabled } = await renderMonitor({ isPro: true });
  const showMessage = () => runAction(() => monitor.stores.notices.setState({ messages: [message] }), 0);
  await showMessage();
  expect(screen.getByText(label)).toBeOnTheScreen();

  await setWifiEnabled(false, 4_000);
  await showMessage();

  expect(screen.queryByText(label)).toBeNull();
});

test.each(['/paywall', '/rehearse/[id]'])('%s can stop a take', async (pathname) => {
  const { camera, pressControl } = await openDuringTake(pathname);

  await pressControl('Stop recording');

  expect(camera.gallery.videos).toHaveLength(1);
});

test('the Paywall shows a warning during a take', async () => {
  const { camera, runAction } = await openDuringTake('/paywall');

  await runAction(() => camera.fakes.camera.setAudioInput(null));

  expect(screen.getByText('A call or another app is using the microphone.')).toBeOnTheScreen();
});
