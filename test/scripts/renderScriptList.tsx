import { screen } from '@testing-library/react-native';

import { ScriptsScreen } from '@/components/scripts/ScriptsScreen';
import { createTestPhone } from '@/test/createTestPhone';
import { renderScreen } from '@/test/renderScreen';

/** Call once at the top of a test file that renders the list. */
export function setUpScriptList() {
  // A FlatList updates its window on a timeout, which would otherwise fire outside act().
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'] });

  // The draggable list uses InteractionManager, whose first access prints a deprecation warning. Take that access here.
  beforeAll(() => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    void jest.requireActual('react-native').InteractionManager;
    warn.mockRestore();
  });
}

export async function createPhoneWithScripts(...titles: string[]) {
  const phone = await createTestPhone();
  phone.runtime.scriptLibrary.addMissingScripts(titles.map((title) => ({ title, body: `Text of ${title}` })));
  return phone;
}

export async function renderList(...titles: string[]) {
  const phone = await createPhoneWithScripts(...titles);
  return { phone, ...(await renderScreen(<ScriptsScreen />, phone)) };
}

export function getTitles() {
  return screen.queryAllByTestId('script-title').map((title) => title.props.children);
}

export async function chooseAction(controls, title: string, action: string) {
  await controls.pressControl(`Options for ${title}`);
  await controls.pressControl(action);
}
