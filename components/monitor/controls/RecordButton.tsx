import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { PressableSurface } from '@/components/ui/PressableSurface';
import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore } from '@/hooks/useStores';
import { getRecordControlState } from '@/services/monitor/RecordingFlow';
import { DISABLED_OPACITY, liveColors, motion, radius } from '@/styles/designTokens';

const RING_DIAMETER = 72;
const CIRCLE_DIAMETER = 58;
const SQUARE_SCALE = 0.52;
const TIMING = { duration: motion.sheetMs };

const LABEL_KEYS = {
  ready: 'monitor.record',
  countingDown: 'monitor.cancelTimer',
  recording: 'session.stopRecording',
  saving: 'monitor.saving',
} as const;

export function RecordButton({ onRecord }: { onRecord?(): void }): ReactElement {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const state = useCameraStore(getRecordControlState);
  const isDisabled = !useIsConnected() || state === 'saving';
  const isSquare = state !== 'ready';

  const shapeStyle = useAnimatedStyle(() => ({
    borderRadius: withTiming(isSquare ? radius.control : CIRCLE_DIAMETER / 2, TIMING),
    transform: [{ scale: withTiming(isSquare ? SQUARE_SCALE : 1, TIMING) }],
  }));

  function handlePress(): void {
    if (state === 'ready') onRecord?.();
    monitorController.toggleRecording();
  }

  return (
    <PressableSurface
      aria-label={t(LABEL_KEYS[state])}
      aria-busy={state === 'saving'}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.ring, isDisabled && styles.disabled]}
    >
      <Animated.View style={[styles.shape, shapeStyle]} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    borderWidth: 4,
    borderRadius: radius.full,
    borderColor: liveColors.onBackground,
  },
  shape: { width: CIRCLE_DIAMETER, height: CIRCLE_DIAMETER, backgroundColor: liveColors.recording },
  disabled: { opacity: DISABLED_OPACITY },
});
