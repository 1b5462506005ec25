import type { CameraCapabilities, FrameRate, MainsHz, ValueRange } from '@/services/protocol/cameraSettings';

/** The camera settings that a ruler adjusts, in display order. */
const RULER_CONTROLS = ['evBias', 'iso', 'shutterNs', 'wbKelvin', 'focus'] as const;
export type RulerControl = (typeof RULER_CONTROLS)[number];

export const NS_PER_SECOND = 1_000_000_000;

interface RulerStop {
  value: number;
  /** A major stop has a longer tick and a label. */
  isMajor: boolean;
}

const ISO_THIRD_STOPS = [
  25, 32, 40, 50, 64, 80, 100, 125, 160, 200, 250, 320, 400, 500, 640, 800, 1000, 1250, 1600, 2000, 2500, 3200, 4000,
  5000, 6400, 8000, 10000, 12800,
];
/** Includes half a frame at each frame rate, and the flicker-free speeds for 50 Hz and 60 Hz lighting. */
const SHUTTER_DENOMINATORS = [
  24, 25, 30, 40, 48, 50, 60, 80, 100, 120, 160, 200, 250, 320, 400, 500, 640, 800, 1000, 1250, 1600, 2000, 2500, 3200,
  4000, 5000, 6400, 8000,
];
const FAST_MAJOR_SHUTTER_DENOMINATORS = [250, 500, 1000, 2000, 4000, 8000];
const FLICKER_TOLERANCE_PERIODS = 0.01;

function createIntegerRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function createShutterStops(mainsHz: MainsHz): RulerStop[] {
  const majorDenominators = [mainsHz / 2, mainsHz, mainsHz * 2, ...FAST_MAJOR_SHUTTER_DENOMINATORS];
  return SHUTTER_DENOMINATORS.map((denominator) => ({
    value: Math.floor(NS_PER_SECOND / denominator),
    isMajor: majorDenominators.includes(denominator),
  }));
}

const SHUTTER_STOPS_FOR_50_HZ = createShutterStops(50);
const ALL_STOPS: Record<RulerControl, RulerStop[]> = {
  evBias: createIntegerRange(-6, 6).map((thirds) => ({ value: thirds / 3, isMajor: thirds % 3 === 0 })),
  iso: ISO_THIRD_STOPS.map((value, index) => ({ value, isMajor: index % 3 === 0 })),
  shutterNs: createShutterStops(60),
  wbKelvin: createIntegerRange(25, 80).map((hundreds) => ({ value: hundreds * 100, isMajor: hundreds % 5 === 0 })),
  focus: createIntegerRange(0, 50).map((step) => ({ value: step / 50, isMajor: step % 5 === 0 })),
};

function getSupportedRange(control: RulerControl, capabilities: CameraCapabilities, fps: FrameRate): ValueRange | null {
  switch (control) {
    case 'evBias':
      return capabilities.evBiasRange;
    case 'iso':
      return capabilities.isoRange;
    case 'shutterNs': {
      const range = capabilities.shutterNsRange;
      return range && { min: range.min, max: Math.min(range.max, NS_PER_SECOND / fps) };
    }
    case 'wbKelvin':
      return capabilities.wbKelvinRange;
    case 'focus':
      return capabilities.hasManualFocus ? { min: 0, max: 1 } : null;
  }
}

/** Empty for a control that the camera lacks. The shutter is at most one frame at `fps`. */
export function getRulerStops(
  control: RulerControl,
  capabilities: CameraCapabilities,
  fps: FrameRate,
  mainsHz: MainsHz | null = null,
): RulerStop[] {
  const range = getSupportedRange(control, capabilities, fps);
  if (range === null) return [];
  const stops = control === 'shutterNs' && mainsHz === 50 ? SHUTTER_STOPS_FOR_50_HZ : ALL_STOPS[control];
  return stops.filter(({ value }) => value >= range.min && value <= range.max);
}

/** A lamp peaks twice per cycle, so an exposure of whole half cycles gets the same light in every row and frame. */
export function isFlickerFree(shutterNs: number, mainsHz: MainsHz): boolean {
  const periodCount = (shutterNs / NS_PER_SECOND) * mainsHz * 2;
  return periodCount > 0.5 && Math.abs(periodCount - Math.round(periodCount)) < FLICKER_TOLERANCE_PERIODS;
}

export function getSupportedControls(capabilities: CameraCapabilities, fps: FrameRate): RulerControl[] {
  return RULER_CONTROLS.filter((control) => getRulerStops(control, capabilities, fps).length > 1);
}

/** The middle stop when `value` is null, which is an automatic value that the camera does not report. */
export function findNearestStopIndex(stops: RulerStop[], value: number | null): number {
  if (value === null) return Math.floor(stops.length / 2);
  const distances = stops.map((stop) => Math.abs(stop.value - value));
  return distances.indexOf(Math.min(...distances));
}
