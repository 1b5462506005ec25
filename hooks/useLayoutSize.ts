import type { LayoutChangeEvent } from 'react-native';

import { useShallowState } from '@/hooks/useShallowState';
import type { Size } from '@/services/overlays/pictureGeometry';

/** A view's size, which is 0 × 0 until the first layout, and the view's `onLayout` handler. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useShallowState<Size>({ width: 0, height: 0 });
  return [size, ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })];
}
