import type { ViewStyle } from 'react-native';

import { usePrefsStore } from '@/hooks/useStores';

export function useFlipStyle(): ViewStyle {
  const scaleX = usePrefsStore(({ prompter }) => (prompter.mirrored ? -1 : 1));
  const scaleY = usePrefsStore(({ prompter }) => (prompter.usesBeamSplitter && prompter.isFlippedVertically ? -1 : 1));
  return { transform: [{ scaleX }, { scaleY }] };
}
