import { useMemo, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { LookReference } from '@/services/looks/Look';
import { fitRectangle, getUprightAspectRatio, type Size } from '@/services/overlays/pictureGeometry';

interface ReferencePictureProps {
  reference: LookReference;
  bounds: Size;
  style?: StyleProp<ViewStyle>;
}

/** A look's picture, upright, fitted to `bounds` and centered over its parent. */
export function ReferencePicture({ reference, bounds, style }: ReferencePictureProps): ReactElement {
  const { jpegBase64, frameLayout } = reference;
  const source = useMemo(() => ({ uri: `data:image/jpeg;base64,${jpegBase64}` }), [jpegBase64]);
  const { width, height } = fitRectangle(bounds, getUprightAspectRatio(frameLayout));
  const unrotatedSize = frameLayout.rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
  const transform = [{ rotate: `${frameLayout.rotationDegrees}deg` }];

  return (
    <View testID="reference-picture" style={[styles.frame, style]}>
      <Image source={source} resizeMode="stretch" style={[unrotatedSize, { transform }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
