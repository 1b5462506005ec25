import { connectPhones, createPhones, pairPhones, showPairingCode } from '@/test/connectPhones';
import { restartPhone } from '@/test/createTestPhone';
import { createLinkFixture } from '@/test/link/createLinkFixture';

async function openSetup() {
  const phones = await createPhones();
  await showPairingCode(phones);
  return phones;
}

const getStatus = (camera) => camera.stores.advertising.getState().status;

describe('while the start of direct Wi-Fi hangs', () => {
  async function hangDirectWifi() {
    const phones = await openSetup();
    phones.camera.networkPhone.directWifi.setHanging(true);
    void phones.camera.controller.selectTransport('direct');
    await phones.clock.advanceTime(3000);
    return phones;
  }

  test('Wi-Fi can be chosen at once', async () => {
    const { camera, clock } = await hangDirectWifi();

    await clock.advanceUntilResolved(camera.controller.selectTransport('wifi'), 100);

    expect(getStatus(camera)).toBe('waiting');
  });

  test('setup reports a failure after 20 s', async () => {
    const { camera, clock } = await hangDirectWifi();

    await clock.advanceTime(17_000);

    expect(getStatus(camera)).toBe('failed');
  });

  test('a group that starts after the user has left is stopped', async () => {
    const { camera, clock } = await hangDirectWifi();
    await clock.advanceUntilResolved(camera.controller.disconnect());

    camera.networkPhone.directWifi.setHanging(false);
    await clock.advanceTime(1000);

    expect(camera.networkPhone.directWifi.hostedGroup).toBeNull();
  });
});

describe('while the start of the camera hangs', () => {
  async function hangCamera() {
    const phones = await createPhones();
    const fakeCamera = phones.camera.fakes.camera;
    const openCamera = fakeCamera.open.bind(fakeCamera);
    let finishOpening;
    jest
      .spyOn(fakeCamera, 'open')
      .mockImplementationOnce(() => new Promise((resolve) => (finishOpening = resolve)).then(openCamera));
    void phones.camera.controller.openSetup();
    await phones.clock.advanceTime(1000);
    return { ...phones, finishOpening };
  }

  test('mirroring can be chosen at once', async () => {
    const { camera, clock } = await hangCamera();

    await clock.advanceUntilResolved(camera.controller.selectMode('mirror'), 100);

    expect(getStatus(camera)).toBe('waiting');
  });

  test('setup reports a failure after 15 s', async () => {
    const { camera, clock } = await hangCamera();

    await clock.advanceTime(14_000);

    expect(camera.stores.cameraRole.getState().preparation).toEqual({ status: 'failed' });
  });

  test('a camera that opens after mirroring was chosen is closed', async () => {
    const { camera, clock, finishOpening } = await hangCamera();
    await clock.advanceUntilResolved(camera.controller.selectMode('mirror'));

    finishOpening();
    await clock.advanceTime(1000);

    expect([camera.fakes.camera.isOpen, camera.fakes.screenCapture.isOpen]).toEqual([false, true]);
  });
});

test.each(['android', 'ios'])('an %s camera with Wi-Fi on and no network reports noNetwork', async (platform) => {
  const { camera } = createLinkFixture({ cameraPlatform: platform });
  camera.network.setWifiAddress(null);

  await camera.showCode();

  expect(camera.getStatus()).toBe('noNetwork');
});

test.each([
  ['localNetworkDenied', ({ link }, hasFault) => (link.isLocalNetworkDenied = hasFault)],
  ['wifiOff', (phone, hasFault) => phone.setWifiEnabled(!hasFault)],
  ['noNetwork', (phone, hasFault) => phone.setWifiAddress(hasFault ? null : '192.168.1.11')],
])('the monitor shows %s until its cause is gone, then connects by itself', async (reason, setFault) => {
  const phones = await createPhones();
  const { monitor, clock } = phones;
  setFault(monitor.networkPhone, true);
  await pairPhones(phones);
  await clock.advanceTime(5000);
  expect(monitor.stores.connect.getState().failureReason).toBe(reason);

  setFault(monitor.networkPhone, false);
  await clock.advanceTime(1100);

  expect(monitor.getSession().connectionState).toBe('live');
});

test('Camera setup returns to mirroring after a restart', async () => {
  const { camera, clock } = await connectPhones({ mode: 'mirror' });
  await clock.advanceTime(1000);
  const restartedCamera = await restartPhone(camera);

  await clock.advanceUntilResolved(restartedCamera.runtime.cameraController.openSetup());

  expect(restartedCamera.getSession().mode).toBe('mirror');
});
