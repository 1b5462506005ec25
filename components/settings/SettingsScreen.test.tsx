import { fireEvent, screen } from '@testing-library/react-native';

import { AboutScreen } from '@/components/about/AboutScreen';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { createPhones, pairPhones } from '@/test/connectPhones';
import { createPairedPhones } from '@/test/createPairedPhones';
import { createTestPhone, restartPhone } from '@/test/createTestPhone';
import { renderApp, renderScreen } from '@/test/renderScreen';

const FREE_SPACE_SWITCH = 'Show free space on the monitor';

/** Renders Settings on the phone that later becomes the camera. */
async function renderSettings(options?: Parameters<typeof createPhones>[0]) {
  const phones = await createPhones(options);
  const controls = await renderScreen(<SettingsScreen />, phones.camera);

  async function selectOption(rowName: RegExp, optionName: string | RegExp) {
    await controls.pressControl(rowName);
    await controls.pressControl(optionName, 'radio');
  }

  async function typePhoneName(name: string) {
    await controls.pressControl(/This phone’s name/);
    fireEvent.changeText(screen.getByLabelText('Shown on your other phone'), name);
  }

  /** Restarts the app, pairs it, and returns the monitor. */
  async function restartAndPair() {
    screen.unmount();
    const camera = await restartPhone(phones.camera);
    await pairPhones({ ...phones, camera: { ...camera, controller: camera.runtime.cameraController } });
    await phones.clock.advanceTime(1000);
    return phones.monitor;
  }

  return { ...controls, phone: phones.camera, selectOption, typePhoneName, restartAndPair };
}

async function openForgetDialog() {
  const { camera, monitor } = await createPairedPhones();
  const { secretStorage } = monitor.fakes;
  const hasCameraSecret = () => [...secretStorage.items.keys()].some((key) => key.includes(camera.deviceId));
  const controls = await renderScreen(<SettingsScreen />, monitor);
  await controls.pressControl('Forget Pixel 9');
  return { ...controls, secretStorage, hasCameraSecret };
}

describe('a setting takes effect after a restart', () => {
  test('resolution', async () => {
    const { selectOption, restartAndPair } = await renderSettings();
    await selectOption(/Resolution/, '720p');

    const monitor = await restartAndPair();

    expect(monitor.getSession().settings.resolution).toBe('720p');
  });

  test.each([
    [false, '1080p'],
    [true, '4K'],
  ])('4K on a free camera, when the monitor’s isPro is %s, gives %s', async (isPro, expectedResolution) => {
    const { selectOption, restartAndPair } = await renderSettings({ isPro });
    await selectOption(/Resolution/, /4K/);

    const monitor = await restartAndPair();

    expect(monitor.getSession().settings.resolution).toBe(expectedResolution);
  });

  test('frame rate', async () => {
    const { selectOption, restartAndPair } = await renderSettings();
    await selectOption(/Frame rate/, '24 fps');

    const monitor = await restartAndPair();

    expect(monitor.getSession().settings.fps).toBe(24);
  });

  test('idle timeout', async () => {
    const { selectOption, restartAndPair } = await renderSettings();
    await selectOption(/Rest camera after/, '1 min');

    const monitor = await restartAndPair();
    await monitor.clock.advanceTime(60_000);

    expect(monitor.getSession().captureState).toBe('resting');
  });

  test('phone name', async () => {
    const { typePhoneName, pressControl, restartAndPair } = await renderSettings();
    await typePhoneName('  Tripod <2> ');
    await pressControl('Save');

    const monitor = await restartAndPair();

    expect(monitor.getSession().peer?.name).toBe('Tripod <2>');
  });

  test('language', async () => {
    const { phone, selectOption } = await renderSettings();
    await selectOption(/Language/, 'Deutsch');

    const { runtime } = await restartPhone(phone);

    expect(runtime.localization.i18n.language).toBe('de');
  });

  test('free space sharing on an iPhone', async () => {
    const { pressControl, restartAndPair } = await renderSettings({ camera: { platform: 'ios' } });
    await pressControl(FREE_SPACE_SWITCH, 'switch');

    const monitor = await restartAndPair();

    expect(monitor.getSession().cameraStatus?.storageFreeMb).toBe(48_000);
  });

  test('withdrawn free space sharing on an iPhone', async () => {
    const { pressControl, restartAndPair } = await renderSettings({ camera: { platform: 'ios' } });
    await pressControl(FREE_SPACE_SWITCH, 'switch');
    await pressControl(FREE_SPACE_SWITCH, 'switch');

    const monitor = await restartAndPair();

    expect(monitor.getSession().cameraStatus?.storageFreeMb).toBeNull();
  });
});

describe('rows', () => {
  test.each([
    [false, 1],
    [true, 0],
  ])('with isPro %s, the resolution picker has %d Pro badge', async (isPro, expectedBadgeCount) => {
    const { pressControl } = await renderSettings({ camera: { isPro } });

    await pressControl(/Resolution/);

    expect(screen.queryAllByText('Pro')).toHaveLength(expectedBadgeCount);
  });

  test('the language follows the system by default', async () => {
    const { pressControl } = await renderSettings();

    await pressControl(/Language/);

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/^System/);
  });

  test('an Android phone has no switch for free space', async () => {
    await renderSettings();

    expect(screen.queryByRole('switch')).toBeNull();
  });

  test.each([
    ['   ', 'Enter a name.'],
    ['x'.repeat(41), 'Use at most 40 characters.'],
  ])('rejects the phone name "%s"', async (name, expectedMessage) => {
    const { typePhoneName } = await renderSettings();

    await typePhoneName(name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('the Pro card opens the Paywall', async () => {
    const { pressControl, getPathname } = await renderSettings();

    await pressControl(/Get Viewpair Pro/);

    expect(getPathname()).toBe('/paywall');
  });

  test('a later purchase clears the message of an empty Restore', async () => {
    const { phone, pressControl, runAction } = await renderSettings();
    await pressControl('Restore purchase');
    expect(screen.getByText(/doesn’t have Pro/)).toBeOnTheScreen();

    await runAction(() => phone.runtime.entitlements.purchase('lifetime'));

    expect(screen.queryByText(/doesn’t have Pro/)).toBeNull();
  });

  test('Restore shows the restored plan', async () => {
    const { phone, pressControl } = await renderSettings();
    await phone.fakes.billing.purchase('yearly');

    await pressControl('Restore purchase');

    expect(screen.getByText('Pro is restored.')).toBeOnTheScreen();
    expect(screen.getByText('Yearly')).toBeOnTheScreen();
  });
});

describe('Forget', () => {
  test('removes the phone and its secret after a confirmation', async () => {
    const { pressControl, hasCameraSecret } = await openForgetDialog();

    await pressControl('Forget');

    expect(screen.getByText('No paired phones yet')).toBeOnTheScreen();
    expect(hasCameraSecret()).toBe(false);
  });

  test('keeps the secret when it is cancelled', async () => {
    const { pressControl, hasCameraSecret } = await openForgetDialog();

    await pressControl('Cancel');

    expect(hasCameraSecret()).toBe(true);
  });

  test('reports a storage failure', async () => {
    const { pressControl, secretStorage } = await openForgetDialog();
    secretStorage.failsWrites = true;

    await pressControl('Forget');

    expect(screen.getByText('Pixel 9 couldn’t be forgotten. Try again.')).toBeOnTheScreen();
  });
});

describe('About', () => {
  test('shows the version', async () => {
    await renderScreen(<AboutScreen />, await createTestPhone());

    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  });

  test('loads the license catalog only when its page opens', async () => {
    const isCatalogLoaded = () => require.resolve('@/assets/licenses.json') in require.cache;
    const { pressControl } = await renderApp(await createTestPhone());
    await pressControl('Settings');
    await pressControl(/About/);
    expect(isCatalogLoaded()).toBe(false);

    await pressControl('Licenses');

    expect(isCatalogLoaded()).toBe(true);
  });
});
