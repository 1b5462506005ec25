import type { PhonePair } from '@/test/connectPhones';
import { restartPhone } from '@/test/createTestPhone';

/** Restarts both apps. With `isPro`, the monitor owns Pro afterwards. */
export async function restartPhones(previous: PhonePair, { isPro = true } = {}): Promise<PhonePair> {
  const camera = await restartPhone(previous.camera);
  const monitor = await restartPhone(previous.monitor, { isPro });
  return {
    ...previous,
    camera: { ...camera, controller: camera.runtime.cameraController },
    monitor: { ...monitor, controller: monitor.runtime.monitorController },
  };
}

/** Restarts the camera's app, opens Camera setup, and waits until the monitor's retry has reached it. */
export async function crashAndReopenCamera({ camera, clock }: PhonePair) {
  const relaunchedCamera = await restartPhone(camera);
  await clock.advanceUntilResolved(relaunchedCamera.runtime.cameraController.openSetup());
  await clock.advanceTime(10_000);
  return relaunchedCamera;
}
