import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { getGuideGeometry, type GuidePrefs } from '@/services/overlays/guideGeometry';
import type { Rectangle, Size } from '@/services/overlays/pictureGeometry';
import { BACKDROP_COLOR, liveColors } from '@/styles/designTokens';

function createRectanglePath({ x, y, width, height }: Rectangle): string {
  return `M${x} ${y} h${width} v${height} h${-width} Z`;
}

/** A white line with a dark outline, which is visible on a bright scene and on a dark one. */
function GuideLine({ testID, path, dashes }: { testID: string; path: string; dashes?: string }): ReactElement {
  return (
    <G testID={testID} fill="none" strokeDasharray={dashes}>
      <Path d={path} stroke={liveColors.background} strokeOpacity={0.2} strokeWidth={2.5} />
      <Path d={path} stroke={liveColors.onBackground} strokeOpacity={0.7} strokeWidth={1} />
    </G>
  );
}

export function Guides({ size, prefs }: { size: Size; prefs: GuidePrefs }): ReactElement | null {
  const { crop, safeArea, gridLines } = getGuideGeometry(size, prefs);
  if (crop === null && safeArea === null && gridLines.length === 0) return null;

  const picturePath = createRectanglePath({ x: 0, y: 0, ...size });
  const gridPath = gridLines.map(({ from, to }) => `M${from.x} ${from.y} L${to.x} ${to.y}`).join(' ');

  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      {crop && <Path d={`${picturePath} ${createRectanglePath(crop)}`} fill={BACKDROP_COLOR} fillRule="evenodd" />}
      {crop && <GuideLine testID="crop-guide" path={createRectanglePath(crop)} />}
      {safeArea && <GuideLine testID="safe-area-guide" path={createRectanglePath(safeArea)} dashes="6 4" />}
      {gridLines.length > 0 && <GuideLine testID="grid-guide" path={gridPath} />}
    </Svg>
  );
}
