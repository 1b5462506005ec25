import type { ViewStyle } from 'react-native';

import { usePrefsStore } from '@/hooks/useStores';
import { getVerticalScale } from '@/services/preferences/prompterPrefs';

/** Each scale is -1 while the script is flipped along that axis, and otherwise 1. */
export function useFlipScales(): { scaleX: number; scaleY: number } {
  const scaleX = usePrefsStore(({ prompter }) => (prompter.mirrored ? -1 : 1));
  const scaleY = usePrefsStore(({ prompter }) => getVerticalScale(prompter));
  return { scaleX, scaleY };
}

export function useFlipStyle(): ViewStyle {
  const { scaleX, scaleY } = useFlipScales();
  return { transform: [{ scaleX }, { scaleY }] };
}
