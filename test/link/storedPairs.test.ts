import { createPhones } from '@/test/connectPhones';
import { createTestPhone } from '@/test/createTestPhone';
import protocol2Sample from '@/test/link/storedPairsProtocol2.json';
import { relaunchWithRecords } from '@/test/relaunchWithRecords';
import version1Sample from '@/test/storedDataVersion1.json';

const CAMERA_ID = '11111111-1111-4111-8111-111111111111';

test('phones that paired under protocol 1 connect with no scan', async () => {
  const monitorId = version1Sample.storage['prefs/device'].data.id;
  const cameraId = '86ce1774-899c-4db2-bd16-c5798254895a';
  const swapIds = (text) =>
    text.replace(new RegExp(`${monitorId}|${cameraId}`, 'g'), (id) => (id === cameraId ? monitorId : cameraId));
  const phones = await createPhones();
  const monitor = await relaunchWithRecords(phones.monitor, version1Sample);
  const camera = await relaunchWithRecords(phones.camera, JSON.parse(swapIds(JSON.stringify(version1Sample))));
  await phones.clock.advanceUntilResolved(camera.runtime.cameraController.openSetup());
  await phones.clock.advanceUntilResolved(camera.runtime.cameraController.selectTransport('wifi'));

  await phones.clock.advanceUntilResolved(monitor.runtime.monitorController.connectToPair(cameraId));

  expect(monitor.getSession().connectionState).toBe('live');
});

describe('data stored with protocol 2', () => {
  const launchWithSample = async () => relaunchWithRecords(await createTestPhone(), protocol2Sample);

  test('opens a pair', async () => {
    const { runtime } = await launchWithSample();

    expect(runtime.pairedDevices.getPair(CAMERA_ID)).toEqual(protocol2Sample.storage[`pairs/${CAMERA_ID}`].data);
  });

  test('opens an unconfirmed secret', async () => {
    const { runtime } = await launchWithSample();

    expect(await runtime.pairedDevices.keychain.listSecrets(CAMERA_ID)).toEqual([new Uint8Array(32).fill(2)]);
  });

  test('opens the camera mode', async () => {
    const { stores } = await launchWithSample();

    expect(stores.prefs.getState().app.cameraMode).toBe('mirror');
  });
});
