import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EdgeGradient } from '@/components/monitor/stage/EdgeGradient';
import type { Stage } from '@/hooks/monitor/useStage';
import type { Size } from '@/services/overlays/pictureGeometry';
import { FACE_ZONE } from '@/services/overlays/uncoverFace';

/** Layout rounds to whole pixels, so a line that only meets the picture can seem to overlap it by this much. */
const ROUNDING_TOLERANCE = 1;

interface LineGradientsProps {
  stage: Stage;
  /** Null for a line that never needs a gradient. */
  topLineSize: Size | null;
  bottomLineSize: Size | null;
}

/** A gradient behind each line that is drawn over the picture. */
export function LineGradients({ stage, topLineSize, bottomLineSize }: LineGradientsProps): ReactElement | null {
  const { size, picture, script, isPanelBesidePicture } = stage;
  if (isPanelBesidePicture) return null;

  const bottomBandHeight = script?.edge === 'bottom' ? script.length : 0;
  const clearTop = topLineSize?.height ?? 0;
  const clearBottom = size.height - bottomBandHeight - (bottomLineSize?.height ?? 0);
  const faceTop = picture.y + picture.height * FACE_ZONE.top;
  const faceBottom = picture.y + picture.height * FACE_ZONE.bottom;

  return (
    <View style={[styles.layer, { bottom: bottomBandHeight }]}>
      {topLineSize && clearTop - picture.y > ROUNDING_TOLERANCE && (
        <EdgeGradient edge="top" size={topLineSize} faceDistance={faceTop - clearTop} />
      )}
      {bottomLineSize && picture.y + picture.height - clearBottom > ROUNDING_TOLERANCE && (
        <EdgeGradient edge="bottom" size={bottomLineSize} faceDistance={clearBottom - faceBottom} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
});
