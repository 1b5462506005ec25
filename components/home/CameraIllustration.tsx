import type { ReactElement } from 'react';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { darkColors, liveColors } from '@/styles/designTokens';

const LENS_CENTERS_Y = [30, 62];
const LENS_GLINT_COLOR = '#8F84FF';

/** The back of a phone that is recording. */
export function CameraIllustration(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 112 224">
      <Rect width={112} height={224} rx={22} fill={darkColors.onPrimary} />
      <Rect x={10} y={10} width={62} height={72} rx={18} fill={darkColors.primaryContainer} />
      {LENS_CENTERS_Y.map((centerY) => (
        <G key={centerY}>
          <Circle cx={31} cy={centerY} r={12} fill={darkColors.surface} stroke={darkColors.primary} strokeWidth={3} />
          <Circle cx={31} cy={centerY} r={4.5} fill={LENS_GLINT_COLOR} />
        </G>
      ))}
      <Circle cx={58} cy={46} r={5} fill={liveColors.recording} />
    </Svg>
  );
}
