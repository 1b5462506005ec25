import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutDirection } from '@/hooks/useLayoutDirection';

interface LogicalInsets {
  top: number;
  bottom: number;
  start: number;
  end: number;
}

/** The safe-area insets, with left and right mapped to the current layout direction. */
export function useLogicalInsets(): LogicalInsets {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isRtl = useLayoutDirection() === 'rtl';
  return { top, bottom, start: isRtl ? right : left, end: isRtl ? left : right };
}
