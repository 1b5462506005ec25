import type { Size } from '@/services/overlays/pictureGeometry';

/** SVG path data of the area under `binHeights`, each from 0 to 1, with the darkest bin at x = 0. */
export function createHistogramPath(binHeights: readonly number[], { width, height }: Size): string {
  const binSpacing = width / (binHeights.length - 1);
  const lines = binHeights.map((binHeight, index) => {
    return `L${(index * binSpacing).toFixed(1)} ${(height * (1 - binHeight)).toFixed(1)}`;
  });
  return [`M0 ${height}`, ...lines, `V${height}`, 'Z'].join(' ');
}
