import { ThermalOverride } from '@/dev/phone/ThermalOverride';
import { connectAndRecord, ROUND_TRIP_MS } from '@/test/connectPhones';
import { FakeSystem } from '@/test/FakeSystem';

function createOverride() {
  return new ThermalOverride(new FakeSystem().createInterfaces().systemStatus);
}

test('a forced level 3 stops a recording', async () => {
  const systemStatus = createOverride();
  const { monitor, clock } = await connectAndRecord({ camera: { overrides: { systemStatus } } });

  await systemStatus.forceLevel(3);
  await clock.advanceTime(ROUND_TRIP_MS);

  expect(monitor.getSession().lastRecording?.endReason).toBe('thermal');
});

test("reports the phone's level again after the override is cleared", async () => {
  const systemStatus = createOverride();
  await systemStatus.forceLevel(3);

  await systemStatus.forceLevel(null);

  expect((await systemStatus.getStatus()).thermalLevel).toBe(0);
});
