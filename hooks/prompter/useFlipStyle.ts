import type { ViewStyle } from 'react-native';

import { usePrefsStore } from '@/hooks/useStores';
import { getVerticalScale } from '@/services/preferences/prompterPrefs';

export function useFlipStyle(): ViewStyle {
  const scaleX = usePrefsStore(({ prompter }) => (prompter.mirrored ? -1 : 1));
  const scaleY = usePrefsStore(({ prompter }) => getVerticalScale(prompter));
  return { transform: [{ scaleX }, { scaleY }] };
}
