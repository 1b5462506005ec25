import { createTestPhone, restartPhone } from '@/test/createTestPhone';

test('keeps the device id across a restart', async () => {
  const phone = await createTestPhone();

  expect((await restartPhone(phone)).deviceId).toBe(phone.deviceId);
});

test('keeps a changed preference across a restart', async () => {
  const phone = await createTestPhone();

  await phone.runtime.preferences.updateSection('overlays', { zebra: true, zebraThreshold: 80 });

  expect((await restartPhone(phone)).stores.prefs.getState().overlays).toMatchObject({
    zebra: true,
    zebraThreshold: 80,
  });
});

test('gives a field that a stored record lacks its default', async () => {
  const phone = await createTestPhone();

  phone.fakes.storage.items.set('prefs/app', '{"version":1,"data":{"defaultFps":60}}');

  expect((await restartPhone(phone)).stores.prefs.getState().app).toMatchObject({ defaultFps: 60, idleTimeoutMin: 2 });
});

test('keeps a copy of an unreadable record before it is overwritten', async () => {
  const phone = await createTestPhone();
  phone.fakes.storage.items.set('prefs/app', '{"version":9');

  await (await restartPhone(phone)).runtime.preferences.updateSection('app', { defaultFps: 24 });

  expect(phone.fakes.storage.items.get('unreadable/prefs/app')).toBe('{"version":9');
});

test('applies a change whose write fails, and reports the failure', async () => {
  const phone = await createTestPhone();
  phone.fakes.storage.failsWrites = true;

  await phone.runtime.preferences.updateSection('app', { defaultFps: 24 });

  expect(phone.stores.prefs.getState()).toMatchObject({ app: { defaultFps: 24 }, hasSaveFailed: true });
});

test('writes a failed change when it is retried', async () => {
  const phone = await createTestPhone();
  phone.fakes.storage.failsWrites = true;
  await phone.runtime.preferences.updateSection('app', { defaultFps: 24 });

  phone.fakes.storage.failsWrites = false;
  await phone.runtime.preferences.saveChanges();

  expect((await restartPhone(phone)).stores.prefs.getState().app.defaultFps).toBe(24);
});

test.each(['prefs/app', 'prefs/device', 'entitlement', 'pairs/1'])(
  'loads with defaults when %s is damaged and the disk is full',
  async (key) => {
    const phone = await createTestPhone();
    phone.fakes.storage.items.set(key, '{"version":9');
    phone.fakes.storage.failsWrites = true;

    expect((await restartPhone(phone)).stores.prefs.getState().app.idleTimeoutMin).toBe(2);
  },
);
