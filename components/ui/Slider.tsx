import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { DirectionView } from '@/components/ui/DirectionView';
import { useColors } from '@/hooks/useColors';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '@/styles/designTokens';

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** What a screen reader says for `value`, with its unit. */
  valueText: string;
  onChange(value: number): void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Like the rulers, it increases to the right in every language. */
export function Slider({
  label,
  value,
  min,
  max,
  step,
  valueText,
  onChange,
  isDisabled,
  style,
}: SliderProps): ReactElement {
  const colors = useColors();
  return (
    <DirectionView direction="ltr" style={[styles.container, isDisabled && styles.disabled, style]}>
      <NativeSlider
        role="slider"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        disabled={isDisabled}
        onValueChange={onChange}
        tapToSeek
        thumbSize={18}
        thumbTintColor={colors.onSurface}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        style={styles.slider}
      />
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  slider: { height: MIN_TOUCH_SIZE },
  disabled: { opacity: DISABLED_OPACITY },
});
