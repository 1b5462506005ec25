import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Rectangle } from '@/services/overlays/pictureGeometry';

/** A view's rectangle in its parent, which is empty until the first layout, and the view's `onLayout` handler. */
export function useLayoutRectangle(): [Rectangle, (event: LayoutChangeEvent) => void] {
  const [rectangle, setRectangle] = useState<Rectangle>({ x: 0, y: 0, width: 0, height: 0 });
  return [rectangle, (event) => setRectangle(event.nativeEvent.layout)];
}
