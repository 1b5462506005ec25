import { useWindowDimensions } from 'react-native';

import { MIN_REGULAR_WINDOW_HEIGHT } from '@/styles/designTokens';

/** True on a small phone, and on any phone in landscape. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
