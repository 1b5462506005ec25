import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { DirectionView } from '@/components/ui/DirectionView';
import { usePrompterStore } from '@/hooks/useStores';
import { darkColors } from '@/styles/designTokens';

/** Fills left to right, like the position slider. Hidden from screen readers, which read the time left instead. */
export function ScriptProgress({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const percent = usePrompterStore(({ lineIndex, layout }) => (100 * lineIndex) / Math.max(1, layout.lines.length));

  return (
    <DirectionView aria-hidden direction="ltr" style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  track: { height: 3, backgroundColor: darkColors.outlineVariant },
  fill: { flex: 1, backgroundColor: darkColors.primary },
});
