import { limitSettings, mergeSettings } from '@/services/camera/settingsRules';
import { DEFAULT_CAMERA_SETTINGS } from '@/services/protocol/cameraSettings';
import { FULL_CAPABILITIES } from '@/test/FakeCamera';

const SENSOR_VALUES = { iso: 640, shutterNs: 20_000_000, focus: null, wbKelvin: null };

function limitForPro(changes: object, capabilities = {}) {
  return limitSettings(
    { ...DEFAULT_CAMERA_SETTINGS, ...changes },
    { capabilities: { ...FULL_CAPABILITIES, ...capabilities }, isPro: true, isThrottled: false },
  );
}

describe('mergeSettings', () => {
  test("a manual ISO freezes the shutter at the sensor's value", () => {
    expect(mergeSettings(DEFAULT_CAMERA_SETTINGS, { iso: 200 }, SENSOR_VALUES)).toMatchObject({
      iso: 200,
      shutterNs: 20_000_000,
    });
  });

  test("a manual shutter freezes the ISO at the sensor's value", () => {
    expect(mergeSettings(DEFAULT_CAMERA_SETTINGS, { shutterNs: 1_000_000 }, SENSOR_VALUES).iso).toBe(640);
  });

  test('an automatic ISO makes the shutter automatic too', () => {
    const manualSettings = { ...DEFAULT_CAMERA_SETTINGS, iso: 200, shutterNs: 1_000_000 };

    expect(mergeSettings(manualSettings, { iso: null }, SENSOR_VALUES).shutterNs).toBeNull();
  });
});

describe('limitSettings', () => {
  test.each([
    [{ zoom: 0.5 }, { zoom: 1 }],
    [{ zoom: 99 }, { zoom: 8 }],
    [{ evBias: 3 }, { evBias: 2 }],
    [{ focus: -1 }, { focus: 0 }],
    [{ wbKelvin: 2000 }, { wbKelvin: 2500 }],
    [{ wbKelvin: 9000 }, { wbKelvin: 8000 }],
    [
      { iso: 9999, shutterNs: 1 },
      { iso: 3200, shutterNs: 125_000 },
    ],
  ])('clamps %j to %j', (changes, expectedSettings) => {
    expect(limitForPro(changes)).toMatchObject(expectedSettings);
  });

  test('caps the shutter at one frame', () => {
    expect(limitForPro({ fps: 60, iso: 100, shutterNs: 40_000_000 }).shutterNs).toBe(16_666_666);
  });

  test('disables EV while exposure is manual', () => {
    expect(limitForPro({ evBias: 1, iso: 100, shutterNs: 1_000_000 }).evBias).toBe(0);
  });

  test('leaves a control that the camera lacks automatic', () => {
    expect(limitForPro({ wbKelvin: 4000 }, { wbKelvinRange: null }).wbKelvin).toBeNull();
  });

  test('keeps the resolution and takes the nearest frame rate that the camera has for it', () => {
    const formats = [
      { resolution: '1080p', fps: 60 },
      { resolution: '4K', fps: 24 },
      { resolution: '4K', fps: 30 },
    ];

    expect(limitForPro({ resolution: '4K', fps: 60 }, { formats })).toMatchObject({ resolution: '4K', fps: 30 });
  });
});
