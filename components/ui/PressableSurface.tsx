import { useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useColors } from '@/hooks/useColors';
import { useTapFilter } from '@/hooks/useTapFilter';
import type { Point } from '@/services/overlays/pictureGeometry';
import { motion } from '@/styles/designTokens';

const PRESSED_LAYER_OPACITY = 0.14;

interface PressableSurfaceProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The color of the pressed layer; normally that of the content. */
  layerColor?: string;
  /** Fits the pressed layer to a shape that is smaller than the touch target. */
  layerStyle?: StyleProp<ViewStyle>;
  /** False counts a double tap as one press. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The `Pressable` of every control. It shows a press with Material's state layer, and applies the `TapFilter`. */
export function PressableSurface({
  layerColor,
  layerStyle,
  isRepeatable = true,
  style,
  children,
  onPress,
  onPressIn,
  onPressOut,
  ...pressableProps
}: PressableSurfaceProps): ReactElement {
  const colors = useColors();
  const acceptTap = useTapFilter({ isRepeatable });
  const touchPoint = useRef<Point | null>(null);
  const layerOpacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: layerOpacity.get() }));
  const shapeStyle = {
    backgroundColor: layerColor ?? colors.onSurface,
    borderRadius: StyleSheet.flatten(style)?.borderRadius,
  };

  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={style}
      onPressIn={(event) => {
        touchPoint.current = { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY };
        layerOpacity.set(PRESSED_LAYER_OPACITY);
        onPressIn?.(event);
      }}
      onPress={(event) => {
        const point = touchPoint.current;
        touchPoint.current = null;
        // TalkBack presses without `onPressIn`, and a scroll calls `onPressIn` without a press.
        if (point === null || acceptTap(point)) onPress?.(event);
      }}
      onPressOut={(event) => {
        layerOpacity.set(withTiming(0, { duration: motion.pressMs }));
        onPressOut?.(event);
      }}
    >
      {children}
      <Animated.View style={[styles.layer, shapeStyle, layerStyle, opacityStyle]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, bottom: 0, start: 0, end: 0, pointerEvents: 'none' },
});
