import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { PressableSurface } from '@/components/ui/PressableSurface';
import { useColors } from '@/hooks/useColors';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { MIN_TOUCH_SIZE, motion, radius } from '@/styles/designTokens';

const TRACK_WIDTH = 48;
const TRACK_HEIGHT = 28;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - TRACK_HEIGHT;

interface SwitchProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A Material 3 switch. React Native's own has the Material 2 shape on Android and a touch target under 48 dp. */
export function Switch({ label, value, onChange }: SwitchProps): ReactElement {
  const colors = useColors();
  const checkedOffset = useLayoutDirection() === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? checkedOffset : 0, { duration: motion.pressMs }) }],
  }));

  return (
    <PressableSurface
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      layerStyle={styles.pressedLayer}
      style={styles.touchTarget}
    >
      <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.surfaceContainerHighest }]}>
        <Animated.View
          style={[styles.thumb, { backgroundColor: value ? colors.onPrimary : colors.outline }, thumbStyle]}
        />
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  touchTarget: { width: TRACK_WIDTH, height: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: radius.full },
  pressedLayer: { marginVertical: (MIN_TOUCH_SIZE - TRACK_HEIGHT) / 2 },
  track: { height: TRACK_HEIGHT, padding: (TRACK_HEIGHT - THUMB_SIZE) / 2, borderRadius: radius.full },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.full },
});
