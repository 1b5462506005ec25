import { connectAndRecord, connectPhones, ROUND_TRIP_MS, type PhonePair } from '@/test/connectPhones';
import { connectWithLook, COURSE_VALUES } from '@/test/looks/connectWithLook';
import { crashAndReopenCamera } from '@/test/restartPhones';
import { interruptLink } from '@/test/takes/recordTake';

/** Calls `sendCommand` before the monitor has detected the outage, and resolves after the reconnection. */
async function dropCommand({ camera, clock }: PhonePair, sendCommand: () => void) {
  camera.networkPhone.setWifiEnabled(false);
  sendCommand();
  await clock.advanceTime(5000);
  camera.networkPhone.setWifiEnabled(true);
  await clock.advanceTime(5000);
}

describe('a photo', () => {
  test('that the link drops is reported as unconfirmed', async () => {
    const phones = await connectPhones();

    await dropCommand(phones, () => phones.monitor.controller.takePhoto());

    expect(phones.monitor.getSession().notices).toEqual([{ kind: 'photoUnconfirmed' }]);
  });

  test('that was answered before the outage is not reported again', async () => {
    const phones = await connectPhones();
    phones.monitor.controller.takePhoto();
    await phones.clock.advanceTime(ROUND_TRIP_MS);

    await interruptLink(phones, 5000);

    expect(phones.monitor.getSession().notices).toEqual([]);
  });

  test('that is saved replaces the report of an unconfirmed one', async () => {
    const phones = await connectPhones();
    await dropCommand(phones, () => phones.monitor.controller.takePhoto());

    phones.monitor.controller.takePhoto();
    await phones.clock.advanceTime(ROUND_TRIP_MS);

    expect(phones.monitor.getSession().notices).toMatchObject([{ kind: 'photoSaved' }]);
  });
});

describe('an unanswered settings request', () => {
  test('is sent again with the changes that were queued behind it', async () => {
    const phones = await connectPhones({ isPro: true });
    const { camera, monitor } = phones;

    await dropCommand(phones, () => {
      monitor.controller.changeSettings({ fps: 60 });
      monitor.controller.changeSettings({ zoom: 2 });
    });

    expect(camera.getSession().settings).toMatchObject({ fps: 60, zoom: 2 });
  });

  test('is sent again for a look', async () => {
    const phones = await connectWithLook();
    await phones.changeSettings({ zoom: 1, iso: 100 });

    await dropCommand(phones, () => phones.monitor.controller.applyLook(phones.look.id));

    expect(phones.camera.getSession().settings).toMatchObject(COURSE_VALUES);
  });

  test("is reported during a take, and the monitor shows the camera's value", async () => {
    const phones = await connectAndRecord({ isPro: true });
    const { monitor } = phones;

    await dropCommand(phones, () => monitor.controller.changeSettings({ zoom: 2 }));

    expect(monitor.getSession()).toMatchObject({ settings: { zoom: 1 }, notices: [{ kind: 'settingsUnconfirmed' }] });
  });

  test('is not reported when the link dropped only its result', async () => {
    const phones = await connectAndRecord({ isPro: true });
    const { camera, monitor, clock } = phones;
    camera.fakes.camera.callDurationMs = 1000;
    monitor.controller.changeSettings({ zoom: 2 });
    await clock.advanceTime(ROUND_TRIP_MS);

    await interruptLink(phones, 5000);

    expect(monitor.getSession()).toMatchObject({ settings: { zoom: 2 }, notices: [] });
  });

  test('is reported, and not sent, in a new session', async () => {
    const phones = await connectPhones({ isPro: true });
    const { monitor, clock } = phones;
    monitor.controller.changeSettings({ zoom: 2 });
    await crashAndReopenCamera(phones);

    await clock.advanceUntilResolved(monitor.controller.restartSession());

    expect(monitor.getSession()).toMatchObject({ settings: { zoom: 1 }, notices: [{ kind: 'settingsUnconfirmed' }] });
  });
});
