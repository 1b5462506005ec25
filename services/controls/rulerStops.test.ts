import {
  findNearestStopIndex,
  getRulerStops,
  getSupportedControls,
  isFlickerFree,
} from '@/services/controls/rulerStops';

const CAPABILITIES = {
  evBiasRange: { min: -2, max: 2 },
  isoRange: { min: 50, max: 3200 },
  shutterNsRange: { min: 1_000_000, max: 500_000_000 },
  wbKelvinRange: { min: 2500, max: 8000 },
  hasManualFocus: true,
};

function getStopValues(control, capabilities = {}, fps = 30) {
  return getRulerStops(control, { ...CAPABILITIES, ...capabilities }, fps).map(({ value }) => value);
}

describe('getRulerStops', () => {
  test("lists the ISO third stops within the sensor's range", () => {
    expect(getStopValues('iso', { isoRange: { min: 55, max: 210 } })).toEqual([64, 80, 100, 125, 160, 200]);
  });

  test('marks each full ISO stop as major', () => {
    const majorStops = getRulerStops('iso', CAPABILITIES, 30).filter(({ isMajor }) => isMajor);

    expect(majorStops.map(({ value }) => value)).toEqual([50, 100, 200, 400, 800, 1600, 3200]);
  });

  test.each([
    [24, 41_666_666],
    [30, 33_333_333],
    [60, 16_666_666],
  ])('caps the shutter at one frame at %i fps', (fps, expectedShutterNs) => {
    expect(getStopValues('shutterNs', {}, fps)[0]).toBe(expectedShutterNs);
  });

  test("ends the shutter at the sensor's shortest exposure", () => {
    expect(getStopValues('shutterNs').at(-1)).toBe(1_000_000);
  });

  test('limits EV to ±2 on a camera with a wider range', () => {
    const values = getStopValues('evBias', { evBiasRange: { min: -8, max: 8 } });

    expect([values[0], values.at(-1)]).toEqual([-2, 2]);
  });

  test('steps white balance by 100 K', () => {
    expect(getStopValues('wbKelvin', { wbKelvinRange: { min: 2850, max: 3200 } })).toEqual([2900, 3000, 3100, 3200]);
  });
});

describe('getSupportedControls', () => {
  test('lists every control of a fully manual camera', () => {
    expect(getSupportedControls(CAPABILITIES, 30)).toEqual(['evBias', 'iso', 'shutterNs', 'wbKelvin', 'focus']);
  });

  test('omits the controls that the camera lacks', () => {
    const capabilities = { ...CAPABILITIES, isoRange: null, shutterNsRange: null, hasManualFocus: false };

    expect(getSupportedControls(capabilities, 30)).toEqual(['evBias', 'wbKelvin']);
  });

  test('omits a control whose range holds one value', () => {
    expect(getSupportedControls({ ...CAPABILITIES, evBiasRange: { min: 0, max: 0 } }, 30)).not.toContain('evBias');
  });
});

describe('findNearestStopIndex', () => {
  const stops = [100, 200, 400].map((value) => ({ value, isMajor: true }));

  test.each([
    [20, 0],
    [290, 1],
    [310, 2],
    [9000, 2],
  ])('maps %i to index %i', (value, expectedIndex) => {
    expect(findNearestStopIndex(stops, value)).toBe(expectedIndex);
  });

  test('returns the middle index for an unknown value', () => {
    expect(findNearestStopIndex(stops, null)).toBe(1);
  });
});

test.each([
  [50, [25, 50, 100]],
  [60, [24, 30, 40, 60, 120]],
])('the flicker-free shutter speeds at %i Hz are 1/%j', (mainsHz, expectedDenominators) => {
  const flickerFreeValues = getStopValues('shutterNs', {}, 24).filter((value) => isFlickerFree(value, mainsHz));

  expect(flickerFreeValues.map((value) => Math.round(1e9 / value))).toEqual(expectedDenominators);
});

test('labels the flicker-free shutter speeds at 50 Hz', () => {
  const majorStops = getRulerStops('shutterNs', CAPABILITIES, 25, 50).filter(({ isMajor }) => isMajor);

  expect(majorStops.map(({ value }) => Math.round(1e9 / value))).toEqual([25, 50, 100, 250, 500, 1000]);
});
