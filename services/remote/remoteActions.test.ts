import { addActionKey, clearActionKeys, findKeyAction, listActionKeys } from '@/services/remote/keyBindings';
import { REMOTE_ACTIONS } from '@/services/remote/remoteActions';
import { connectAndRecord, connectPhones } from '@/test/connectPhones';
import { createTestPhone, restartPhone } from '@/test/createTestPhone';
import { createNumberedWords } from '@/test/prompter/scriptSamples';
import storedPrefs from '@/test/storedRemotePrefsVersion1.json';

const RESTART = REMOTE_ACTIONS.find(({ id }) => id === 'restart');

async function pressOnMonitor(keyCodes, { learnedKeys = {}, isDialogOpen = false, idleMs = 0 } = {}) {
  const { camera, monitor, clock } = await connectPhones();
  await monitor.runtime.preferences.updateSection('remote', { learnedKeys });
  monitor.runtime.remoteControl.captureKeys(() => isDialogOpen);
  await clock.advanceTime(idleMs);
  keyCodes.forEach((keyCode) => monitor.system.pressKey(keyCode));
  await clock.advanceTime(1000);
  return camera.getSession();
}

test('no key is the default of two actions', () => {
  const keyCodes = REMOTE_ACTIONS.flatMap(({ defaultKeys }) => defaultKeys);

  expect(keyCodes).toEqual([...new Set(keyCodes)]);
});

test('a learned key leaves its default action', () => {
  expect(findKeyAction('Enter', addActionKey(RESTART, 'Enter', {}))).toBe(RESTART);
});

test('clearing an action removes its learned and its default keys', () => {
  expect(listActionKeys(RESTART, clearActionKeys(RESTART, { KeyZ: 'restart' }))).toEqual([]);
});

test.each(['AudioVolumeUp', 'NumpadEnter'])('%s records by default', async (keyCode) => {
  expect((await pressOnMonitor([keyCode])).recordingPhase).toBe('recording');
});

test('a learned gamepad button records', async () => {
  const session = await pressOnMonitor(['ButtonX'], { learnedKeys: { ButtonX: 'toggleRecording' } });

  expect(session.recordingPhase).toBe('recording');
});

test('Enter does not record behind a dialog', async () => {
  expect((await pressOnMonitor(['Enter'], { isDialogOpen: true })).recordingPhase).toBe('idle');
});

test.each([
  [[], 'resting'],
  [['F9'], 'active'],
])('after the idle timeout, the keys %j leave captureState %s', async (keyCodes, captureState) => {
  expect(await pressOnMonitor(keyCodes, { idleMs: 125_000 })).toMatchObject({ captureState });
});

test('the record key starts another session after the free minutes, without recording', async () => {
  const session = await pressOnMonitor(['Enter'], { idleMs: 601_000 });

  expect(session).toMatchObject({ connectionState: 'live', recordingPhase: 'idle' });
});

describe('after the retries have ended during a recording', () => {
  async function pressRecordKey() {
    const { monitor, clock } = await connectAndRecord();
    monitor.runtime.remoteControl.captureKeys();
    monitor.networkPhone.setWifiEnabled(false);
    await clock.advanceTime(60_000);
    monitor.networkPhone.setWifiEnabled(true);
    monitor.system.pressKey('Enter');
    return { monitor, clock };
  }

  test('the record key reconnects to it', async () => {
    const { monitor, clock } = await pressRecordKey();

    await clock.advanceTime(5000);

    expect(monitor.getSession()).toMatchObject({ connectionState: 'live', recordingPhase: 'recording' });
  });

  test('a double press of the record key does not stop it', async () => {
    const { monitor, clock } = await pressRecordKey();
    await clock.advanceTime(600);

    monitor.system.pressKey('Enter');
    await clock.advanceTime(5000);

    expect(monitor.getSession().recordingPhase).toBe('recording');
  });

  test('the press that reconnects is not reported as a lost Stop', async () => {
    const { monitor, clock } = await pressRecordKey();

    await clock.advanceTime(5000);

    expect(monitor.stores.notices.getState().notices).toEqual([]);
  });
});

test.each([
  ['Enter', 'recording'],
  ['Escape', 'idle'],
  ['PageUp', 'idle'],
])('%s answers the capacity dialog with recordingPhase %s', async (keyCode, recordingPhase) => {
  const { monitor, clock } = await connectPhones();
  const { scriptLibrary, prompterController, remoteControl } = monitor.runtime;
  const isDialogOpen = () => monitor.stores.recordingFlow.getState().capacityShortfall !== null;
  remoteControl.captureKeys(isDialogOpen);
  scriptLibrary.createScript({ title: 'Intro', body: createNumberedWords(150) });
  prompterController.openPrompter();
  await clock.advanceTime(570_000);
  monitor.controller.toggleRecording();
  await clock.advanceTime(1000);

  monitor.system.pressKey(keyCode);
  await clock.advanceTime(1000);

  expect([isDialogOpen(), monitor.getSession().recordingPhase]).toEqual([false, recordingPhase]);
});

test('opens the keys stored in version 1', async () => {
  const phone = await createTestPhone();
  phone.fakes.storage.items.set('prefs/remote', JSON.stringify(storedPrefs));

  expect((await restartPhone(phone)).stores.prefs.getState().remote).toEqual(storedPrefs.data);
});
