import { isSameMicrophone, listDifferingSettings } from '@/services/looks/lookDifferences';
import { compareLight, measureMidtoneLuma } from '@/services/looks/sceneLight';
import { DEFAULT_CAMERA_SETTINGS } from '@/services/protocol/cameraSettings';
import { ROUND_TRIP_MS } from '@/test/connectPhones';
import { connectWithLook } from '@/test/looks/connectWithLook';

const SAVED_LIGHT = { cameraId: 'camera', lensId: 'main', midtoneLuma: 100, exposure: 1000 };

async function startMatching() {
  const session = await connectWithLook({ zoom: 2 });
  session.monitor.controller.setMatching(true);
  await session.clock.advanceTime(3000);
  return { ...session, getFlow: session.monitor.stores.lookFlow.getState };
}

test.each([
  [{ midtoneLuma: 108 }, 'same'],
  [{ midtoneLuma: 85 }, 'darker'],
  [{ midtoneLuma: 0 }, 'darker'],
  [{ midtoneLuma: 115 }, 'brighter'],
  [{ exposure: 2000 }, 'darker'],
  [{ exposure: 2000, midtoneLuma: 137 }, 'same'],
  [{ exposure: 2000, lensId: 'telephoto' }, 'same'],
  [{ exposure: 2000, cameraId: 'other' }, 'same'],
  [{ exposure: null, midtoneLuma: 115 }, 'brighter'],
])('light that changes by %j is %s', (changes, expectedChange) => {
  expect(compareLight(SAVED_LIGHT, { ...SAVED_LIGHT, ...changes })).toBe(expectedChange);
});

test('the midtone luma ignores black and clipped pixels', () => {
  const pixels = Uint8Array.of(255, 40, 0, 50, 255, 60, 0, 70);

  expect(measureMidtoneLuma({ width: 8, height: 1, pixels })).toBe(55);
});

test.each([
  ['builtIn', 'Pixel 9', 'builtIn', 'iPhone Microphone', true],
  ['usb', 'Lavalier', 'usb', 'Lavalier', true],
  ['usb', 'Lavalier', 'usb', 'Shotgun', false],
  ['wired', 'Pixel 9', 'builtIn', 'Pixel 9', false],
] as const)('%s "%s" and %s "%s" are the same microphone: %s', (kind, name, otherKind, otherName, expected) => {
  expect(isSameMicrophone({ kind, name }, { kind: otherKind, name: otherName })).toBe(expected);
});

test('a rounded value is not a difference', () => {
  const saved = { ...DEFAULT_CAMERA_SETTINGS, iso: 400, shutterNs: 41_666_667 };

  expect(listDifferingSettings(saved, { ...saved, iso: 320, shutterNs: 41_666_666 })).toEqual(['iso']);
});

test('Match reports a darker room that automatic exposure has compensated', async () => {
  const { camera, clock, getFlow } = await startMatching();

  camera.fakes.camera.reportSensorValues({ iso: 1600 });
  await clock.advanceTime(4000);

  expect(getFlow().lightChange).toBe('darker');
});

test('Match ignores a brief shadow', async () => {
  const { monitor, clock, getFlow } = await startMatching();

  monitor.fakes.videoDecoder.pictureLuma = 20;
  await clock.advanceTime(600);

  expect(getFlow().lightChange).toBe('same');
});

test.each([
  ['a take', ({ monitor }) => monitor.controller.startRecording()],
  ['deleting the look', ({ monitor, look }) => monitor.runtime.lookLibrary.deleteLook(look.id)],
  ['Disconnect', ({ monitor }) => monitor.controller.disconnect()],
])('%s ends Match and its luma images', async (_name, runAction) => {
  const session = await startMatching();

  runAction(session);
  await session.clock.advanceTime(ROUND_TRIP_MS);

  expect([session.getFlow().isMatching, session.monitor.fakes.videoDecoder.isLumaEnabled]).toEqual([false, false]);
});

test('ending Match leaves the luma images to the histogram', async () => {
  const { monitor } = await startMatching();
  monitor.runtime.lumaFeed.subscribe(() => {});

  monitor.controller.setMatching(false);

  expect(monitor.fakes.videoDecoder.isLumaEnabled).toBe(true);
});
