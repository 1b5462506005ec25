import { fitRectangle, type Point, type Rectangle, type Size } from '@/services/overlays/pictureGeometry';
import type { OverlayPrefs } from '@/services/preferences/preferenceSchemas';

const CROP_ASPECT_RATIOS = { '9:16': 9 / 16, '4:5': 4 / 5, '1:1': 1, '16:9': 16 / 9 } as const;
const SAFE_AREA_SCALES = { '90': 0.9, '80': 0.8 } as const;

export type GuidePrefs = Pick<OverlayPrefs, 'grid' | 'safeArea' | 'cropGuide'>;

interface LineSegment {
  from: Point;
  to: Point;
}

/** In the picture's coordinates. A guide that is off is null or empty. */
interface GuideGeometry {
  crop: Rectangle | null;
  safeArea: Rectangle | null;
  gridLines: LineSegment[];
}

/** The grid and the safe area follow the crop when there is one, because only the crop is published. */
export function getGuideGeometry(picture: Size, { grid, safeArea, cropGuide }: GuidePrefs): GuideGeometry {
  const crop = cropGuide === 'off' ? null : fitRectangle(picture, CROP_ASPECT_RATIOS[cropGuide]);
  const bounds = crop ?? { x: 0, y: 0, width: picture.width, height: picture.height };
  return {
    crop,
    safeArea: safeArea === 'off' ? null : scaleAroundCenter(bounds, SAFE_AREA_SCALES[safeArea]),
    gridLines: grid ? getThirdsLines(bounds) : [],
  };
}

function scaleAroundCenter(bounds: Rectangle, scale: number): Rectangle {
  const width = bounds.width * scale;
  const height = bounds.height * scale;
  return { x: bounds.x + (bounds.width - width) / 2, y: bounds.y + (bounds.height - height) / 2, width, height };
}

function getThirdsLines({ x, y, width, height }: Rectangle): LineSegment[] {
  return [1, 2].flatMap((thirdCount) => {
    const lineX = x + (width * thirdCount) / 3;
    const lineY = y + (height * thirdCount) / 3;
    return [
      { from: { x: lineX, y }, to: { x: lineX, y: y + height } },
      { from: { x, y: lineY }, to: { x: x + width, y: lineY } },
    ];
  });
}
