import { screen } from '@testing-library/react-native';

import { RemoteSetupScreen } from '@/components/remote/RemoteSetupScreen';
import { connectPhones } from '@/test/connectPhones';
import { createTestPhone, restartPhone } from '@/test/createTestPhone';
import { renderApp, renderScreen } from '@/test/renderScreen';

async function renderSetup(phoneOptions = {}) {
  const phone = await createTestPhone(phoneOptions);
  const controls = await renderScreen(<RemoteSetupScreen />, phone);
  const pressKeys = (...keyCodes) =>
    controls.runAction(() => keyCodes.forEach((keyCode) => phone.system.pressKey(keyCode)));
  return { ...controls, phone, pressKeys, getLearnedKeys: () => phone.stores.prefs.getState().remote.learnedKeys };
}

async function teachRetake(...keyCodes) {
  const setup = await renderSetup();
  await setup.pressControl(/^Retake/);
  await setup.pressKeys(...keyCodes);
  return setup;
}

test('keeps a learned button across a restart', async () => {
  const { phone } = await teachRetake('AudioVolumeDown');

  expect((await restartPhone(phone)).stores.prefs.getState().remote.learnedKeys).toEqual({ AudioVolumeDown: 'retake' });
});

test('does not learn the modifier that comes with a key', async () => {
  const { getLearnedKeys } = await teachRetake('ShiftLeft', 'F5');

  expect(getLearnedKeys()).toEqual({ F5: 'retake' });
});

test('names the action that a learned button no longer has, also after a double press', async () => {
  await teachRetake('PageDown', 'PageDown');

  expect(screen.getByText('“Page Down” now does this instead of “Next line”.')).toBeOnTheScreen();
});

test('Undo gives a button back to its former action', async () => {
  const { pressControl, getLearnedKeys } = await teachRetake('PageDown');

  await pressControl('Undo');

  expect(getLearnedKeys()).toEqual({});
});

test('shows what a pressed button does', async () => {
  const { pressKeys } = await renderSetup();

  await pressKeys('Numpad2');

  expect(screen.getByText('Num 2 · Next line')).toBeOnTheScreen();
});

test('forgets learned buttons after a confirmed reset', async () => {
  const { pressControl, getLearnedKeys } = await teachRetake('KeyZ');
  await pressControl('Done');

  await pressControl('Reset buttons');
  await pressControl('Reset buttons');

  expect(getLearnedKeys()).toEqual({});
});

test('says which remotes an iPhone can use', async () => {
  await renderSetup({ platform: 'ios' });

  expect(screen.getByText(/^An iPhone works with/)).toBeOnTheScreen();
});

test('lists no volume key on an iPhone', async () => {
  await renderSetup({ platform: 'ios' });

  expect(screen.queryByText('Volume +')).toBeNull();
});

test('Enter does not record behind the Disconnect dialog', async () => {
  const { camera, monitor } = await connectPhones();
  const app = await renderApp(monitor);
  await app.pressBack();

  await app.runAction(() => monitor.system.pressKey('Enter'), 1000);

  expect(camera.getSession().recordingPhase).toBe('idle');
});
