import { formatControlValue, getAutomaticSettings, getControlReading } from '@/services/controls/controlReadings';
import { DEFAULT_CAMERA_SETTINGS } from '@/services/protocol/cameraSettings';

const SENSOR_VALUES = { iso: 137, shutterNs: 10_000_000, focus: null, wbKelvin: 5140 };

function getReading(control, settings = {}) {
  return getControlReading(control, { ...DEFAULT_CAMERA_SETTINGS, ...settings }, SENSOR_VALUES);
}

describe('getControlReading', () => {
  test("reports the sensor's value for an automatic control", () => {
    expect(getReading('iso')).toEqual({ mode: 'auto', value: 137 });
  });

  test('reports the setting for a manual control', () => {
    expect(getReading('iso', { iso: 800 })).toEqual({ mode: 'manual', value: 800 });
  });

  test('treats the nearest focus distance as manual', () => {
    expect(getReading('focus', { focus: 0 })).toEqual({ mode: 'manual', value: 0 });
  });

  test('locks the shutter while ISO is manual', () => {
    expect(getReading('shutterNs', { iso: 800 })).toEqual({ mode: 'locked', value: 10_000_000 });
  });

  test.each([
    ['iso', { aeLock: true }],
    ['wbKelvin', { awbLock: true }],
  ])('locks %s with %j', (control, settings) => {
    expect(getReading(control, settings).mode).toBe('locked');
  });

  test.each([{ iso: 800 }, { shutterNs: 1_000_000 }])('disables EV with %j', (settings) => {
    expect(getReading('evBias', settings).mode).toBe('disabled');
  });

  test('treats a nonzero EV as manual', () => {
    expect(getReading('evBias', { evBias: -1 })).toEqual({ mode: 'manual', value: -1 });
  });
});

test('getAutomaticSettings releases the shutter and the AE lock with ISO', () => {
  expect(getAutomaticSettings('iso')).toEqual({ iso: null, shutterNs: null, aeLock: false });
});

test.each([
  ['evBias', 0, '0.0'],
  ['evBias', 1 / 3, '+0.3'],
  ['evBias', -5 / 3, '−1.7'],
  ['iso', 136.6, '137'],
  ['shutterNs', 16_666_666, '1/60'],
  ['shutterNs', 125_000, '1/8000'],
  ['wbKelvin', 5160, '5200K'],
  ['focus', 0.4, '0.40'],
  ['focus', 1, '∞'],
])('formatControlValue formats %s %d as %s', (control, value, expectedText) => {
  expect(formatControlValue(control, value, (number, digits) => number.toFixed(digits))).toBe(expectedText);
});
