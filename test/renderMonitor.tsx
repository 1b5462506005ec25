import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { MonitorLiveScreen } from '@/components/monitor/MonitorLiveScreen';
import { createPhones, pairPhones } from '@/test/connectPhones';
import { renderScreen } from '@/test/renderScreen';

/** Pairs two phones and renders the monitor's screen `elapsedMs` later. `cameraFake` configures the camera first. */
export async function renderMonitor({
  isPro = false,
  mode,
  cameraPlatform = 'android',
  cameraFake = {},
  cameraStatus = {},
  overlays = {},
  elapsedMs = 1000,
} = {}) {
  const phones = await createPhones({ isPro, camera: { platform: cameraPlatform } });
  Object.assign(phones.camera.fakes.camera, cameraFake);
  phones.camera.system.setStatus(cameraStatus);
  await phones.monitor.runtime.preferences.updateSection('overlays', overlays);
  await pairPhones(phones, { mode });
  await phones.clock.advanceTime(elapsedMs);

  const controls = await renderScreen(<MonitorLiveScreen />, phones.monitor);
  // A query by label is several times faster than one by role on a tree of this size.
  const pressLabel = (label) => controls.runAction(() => fireEvent.press(screen.getByLabelText(label)));
  const setWifiEnabled = (isEnabled, durationMs) =>
    controls.runAction(() => phones.monitor.networkPhone.setWifiEnabled(isEnabled), durationMs);
  const fireGesture = async (testId, events) => {
    // Gesture Handler installs the callbacks of a new render in an immediate.
    await new Promise(setImmediate);
    await controls.runAction(() => fireGestureHandler(getByGestureTestId(testId), events));
  };
  return { ...phones, ...controls, pressLabel, setWifiEnabled, fireGesture };
}

export async function renderRecordingMonitor(options) {
  const rendered = await renderMonitor(options);
  await rendered.pressLabel('Record');
  return rendered;
}

export async function renderMonitorWithLook() {
  const rendered = await renderMonitor({ isPro: true });
  const { monitor, runAction } = rendered;
  layOutStage();
  await runAction(() => monitor.controller.captureLookDraft(), 5000);
  await runAction(() => monitor.controller.saveLookDraft('Course'));
  return rendered;
}

export function getButtonLabels() {
  return screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
}

/** The top line, which comes first in the tree, can hold the same text. */
export function getHeadline(text) {
  return screen.getAllByText(text, { includeHiddenElements: true }).at(-1);
}

export function getUniforms() {
  return screen.getByTestId('video-view').props.uniforms;
}

export function fireAccessibilityAction(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

export function layOutView(view, width, height) {
  fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
}

export function layOutStage() {
  layOutView(screen.getByTestId('monitor-stage'), 640, 360);
}
