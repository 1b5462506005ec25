import { screen } from '@testing-library/react-native';

import { MonitorLiveScreen } from '@/components/monitor/MonitorLiveScreen';
import { connectPhones } from '@/test/connectPhones';
import { createNumberedWords } from '@/test/prompter/scriptSamples';
import { renderScreen } from '@/test/renderScreen';

export async function openTeleprompter({ bodies = [createNumberedWords(300)], prefs = {}, ...pairOptions } = {}) {
  const phones = await connectPhones(pairOptions);
  const { scriptLibrary, prompterController } = phones.monitor.runtime;
  const ids = bodies.map((body, index) => scriptLibrary.createScript({ title: `Script ${index + 1}`, body }));
  prompterController.changePrefs({ lastScriptId: ids[0] ?? null, ...prefs });
  const controls = await renderScreen(<MonitorLiveScreen />, phones.monitor);
  await controls.pressControl('Teleprompter');
  return { ...phones, ...controls, prompterController };
}

/** Without the direction mark that begins each line. */
export function getRenderedLines() {
  return screen.getAllByTestId('script-line').map((line) => line.props.children.slice(1));
}
