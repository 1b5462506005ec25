import type { PhoneConditions } from '@/dev/simulation/conditions';
import type { Lens, LensFormat } from '@/services/platform/CameraDevice';
import { FRAME_RATES, RESOLUTIONS } from '@/services/protocol/cameraSettings';

const ALL_FORMATS: LensFormat[] = RESOLUTIONS.flatMap((resolution) =>
  FRAME_RATES.map((fps) => {
    const isFastest = resolution === '4K' && fps > 30;
    return { resolution, fps, isRateVariable: false, isVideoOnly: isFastest, hasStabilization: !isFastest };
  }),
);

const MAIN_LENS: Lens = {
  id: 'main',
  baseZoom: 1,
  minZoom: 1,
  maxZoom: 8,
  innerLensZooms: [],
  formats: ALL_FORMATS,
  evBiasRange: { min: -2, max: 2 },
  isoRange: { min: 50, max: 3200 },
  shutterNsRange: { min: 125_000, max: 250_000_000 },
  wbKelvinRange: { min: 2500, max: 8000 },
  hasManualFocus: true,
  hasPointFocus: true,
  hasAeLock: true,
  hasAwbLock: true,
};

const ULTRA_WIDE_LENS: Lens = {
  ...MAIN_LENS,
  id: 'ultraWide',
  baseZoom: 0.5,
  maxZoom: 4,
  formats: ALL_FORMATS.filter(({ fps }) => fps <= 30),
  isoRange: { min: 50, max: 1600 },
  hasManualFocus: false,
  hasPointFocus: false,
};

const TELEPHOTO_LENS: Lens = {
  ...MAIN_LENS,
  id: 'telephoto',
  baseZoom: 5,
  maxZoom: 1.6,
  isoRange: { min: 50, max: 1000 },
};

const BASIC_LENS: Lens = {
  ...MAIN_LENS,
  formats: ALL_FORMATS.filter(({ resolution, fps }) => resolution !== '4K' && fps <= 30).map((format) => ({
    ...format,
    isRateVariable: format.fps === 25,
    hasStabilization: false,
  })),
  maxZoom: 4,
  isoRange: null,
  shutterNsRange: null,
  wbKelvinRange: null,
  hasManualFocus: false,
};

export const PREVIEW_LENSES: Record<PhoneConditions['cameraHardware'], Lens[]> = {
  full: [MAIN_LENS, ULTRA_WIDE_LENS, TELEPHOTO_LENS],
  basic: [BASIC_LENS],
};
