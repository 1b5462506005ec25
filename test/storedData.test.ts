import { FakeBilling } from '@/dev/FakeBilling';
import { createTestPhone } from '@/test/createTestPhone';
import flipsSample from '@/test/prompter/storedFlipsVersion2.json';
import { relaunchWithRecords } from '@/test/relaunchWithRecords';
import sample from '@/test/storedDataVersion1.json';
import editorChoiceSample from '@/test/storedEditorChoiceVersion1.json';
import pacingSample from '@/test/storedPacingVersion2.json';

const PAIR_ID = '86ce1774-899c-4db2-bd16-c5798254895a';
const SCRIPT_ID = '5b0c7f0e-3d55-4a8e-9a41-2f6d1c9e7b10';

/** Launches offline, so that no store answer replaces the stored entitlement. */
async function launchWithSample(laterRecords = {}) {
  const phone = await createTestPhone();
  const records = { ...sample, storage: { ...sample.storage, ...laterRecords } };
  const billing = new FakeBilling(phone.clock);
  billing.behavior = 'unreachable';
  return relaunchWithRecords(phone, records, { overrides: { billing } });
}

describe('data stored in version 1', () => {
  test.each(['device', 'app', 'overlays'] as const)('opens the %s preferences', async (section) => {
    const { stores } = await launchWithSample();

    expect(stores.prefs.getState()[section]).toMatchObject(sample.storage[`prefs/${section}`].data);
  });

  test('opens the prompter preferences, with the switch followsVoice as a pacing', async () => {
    const { stores } = await launchWithSample();

    const storedPrefs = sample.storage['prefs/prompter'].data;
    expect(stores.prefs.getState().prompter).toEqual({
      ...storedPrefs,
      followsVoice: undefined,
      pacing: 'pauseWithVoice',
    });
  });

  test('opens the entitlement', async () => {
    const { stores } = await launchWithSample();

    expect(stores.entitlement.getState()).toMatchObject(sample.storage.entitlement.data);
  });

  test('opens a script', async () => {
    const { stores } = await launchWithSample();

    expect(stores.scripts.getState().scripts).toMatchObject([sample.storage[`scripts/${SCRIPT_ID}`].data]);
  });

  test('opens a pair', async () => {
    const { runtime } = await launchWithSample();

    expect(runtime.pairedDevices.getPair(PAIR_ID)).toMatchObject(sample.storage[`pairs/${PAIR_ID}`].data);
  });

  test("opens a pair's shared secret", async () => {
    const { runtime } = await launchWithSample();

    expect(await runtime.pairedDevices.keychain.getSharedSecret(PAIR_ID)).toEqual(new Uint8Array(32).fill(1));
  });

  test("opens a pair's direct Wi-Fi credentials", async () => {
    const { runtime } = await launchWithSample();

    expect(await runtime.pairedDevices.keychain.getWifiCredentials(PAIR_ID)).toEqual({
      ssid: 'DIRECT-vp-Viewpair-000000',
      passphrase: 'sample-passphrase',
    });
  });
});

describe('pacing stored in version 2', () => {
  test('opens the prompter preferences', async () => {
    const { stores } = await launchWithSample(pacingSample);

    expect(stores.prefs.getState().prompter).toMatchObject(pacingSample['prefs/prompter'].data);
  });

  test("opens a script's spoken language", async () => {
    const { stores } = await launchWithSample(pacingSample);

    expect(stores.prompter.getState().spokenLanguagesByScriptId.get(SCRIPT_ID)).toBe('de');
  });
});

test('app preferences stored with a videoEditor keep every other value', async () => {
  const { stores } = await launchWithSample(editorChoiceSample);

  expect(stores.prefs.getState().app).toEqual({ ...editorChoiceSample['prefs/app'].data, videoEditor: undefined });
});

test('beam-splitter mode returns to the flips stored in version 2', async () => {
  const { runtime, stores } = await launchWithSample(flipsSample);

  runtime.prompterController.setBeamSplitter(true);

  expect(stores.prefs.getState().prompter).toMatchObject({ mirrored: true, isFlippedVertically: true });
});
