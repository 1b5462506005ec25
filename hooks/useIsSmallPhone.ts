import { useWindowDimensions } from 'react-native';

import { MIN_REGULAR_WINDOW_HEIGHT } from '@/styles/designTokens';

/** True on a phone that is short even in portrait, however it is held. */
export function useIsSmallPhone(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.max(width, height) < MIN_REGULAR_WINDOW_HEIGHT;
}
