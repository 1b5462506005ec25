import type { ReactElement } from 'react';
import { useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';

import { ScriptViewport } from '@/components/prompter/ScriptViewport';

/** Of the window's height. The reading line then lies a little above the center, where a lens behind glass is. */
const READING_LINE_TOP_FRACTION = 0.22;

export function FullScreenScript({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { height } = useWindowDimensions();
  return <ScriptViewport maxReadingLineTopDp={height * READING_LINE_TOP_FRACTION} style={style} />;
}
