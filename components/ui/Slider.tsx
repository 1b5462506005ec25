import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createAdjustableProps } from '@/components/ui/createAdjustableProps';
import { DirectionView } from '@/components/ui/DirectionView';
import { useColors } from '@/hooks/useColors';
import { clampToRange } from '@/services/math/clampToRange';
import { MIN_TOUCH_SIZE } from '@/styles/designTokens';

/** How many screen reader steps span a slider that has no `step`. */
const CONTINUOUS_STEP_COUNT = 20;

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** What a screen reader says for `value`, with its unit. */
  valueText: string;
  onChange(value: number): void;
}

/** Like the rulers, it increases to the right in every language. */
export function Slider({ label, value, min, max, step, valueText, onChange }: SliderProps): ReactElement {
  const colors = useColors();

  function stepValue(stepCount: number): void {
    const stepSize = step ?? (max - min) / CONTINUOUS_STEP_COUNT;
    onChange(clampToRange(value + stepCount * stepSize, { min, max }));
  }

  // The wrapper is the accessible control, because the library's iOS view does not let VoiceOver adjust its UISlider.
  return (
    <View {...createAdjustableProps(label, valueText, stepValue)} style={styles.container}>
      <DirectionView aria-hidden direction="ltr">
        <NativeSlider
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onValueChange={onChange}
          tapToSeek
          thumbSize={18}
          thumbTintColor={colors.onSurface}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          style={styles.slider}
        />
      </DirectionView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  slider: { height: MIN_TOUCH_SIZE },
});
