import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useColors } from '@/hooks/useColors';
import { motion } from '@/styles/designTokens';

const PRESSED_LAYER_OPACITY = 0.14;

interface PressableSurfaceProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The color of the pressed layer; normally that of the content. */
  layerColor?: string;
  /** Fits the pressed layer to a shape that is smaller than the touch target. */
  layerStyle?: StyleProp<ViewStyle>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A `Pressable` with Material's state layer, which every control uses to show a press. */
export function PressableSurface({
  layerColor,
  layerStyle,
  style,
  children,
  onPressIn,
  onPressOut,
  ...pressableProps
}: PressableSurfaceProps): ReactElement {
  const colors = useColors();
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
        layerOpacity.set(PRESSED_LAYER_OPACITY);
        onPressIn?.(event);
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
