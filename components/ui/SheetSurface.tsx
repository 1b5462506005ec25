import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ModalTitle } from '@/components/ui/ModalTitle';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useColors } from '@/hooks/useColors';
import { motion, radius, spacing } from '@/styles/designTokens';

const CLOSE_DISTANCE = 64;
const CLOSE_VELOCITY = 800;

interface SheetSurfaceProps {
  title?: string;
  onClose(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A sheet that blocks nothing around it. A tap on its handle, or a drag down, closes it. */
export function SheetSurface({ title, onClose, style, children }: SheetSurfaceProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
      else dragOffset.set(withTiming(0, { duration: motion.sheetMs }));
    });

  return (
    <Animated.View style={[styles.sheet, { backgroundColor: colors.sheet }, style, dragStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <PressableSurface
            layerColor="transparent"
            aria-label={t('common.close')}
            hitSlop={spacing.md}
            onPress={() => onClose()}
            style={styles.handleTarget}
          >
            <View style={[styles.handle, { backgroundColor: colors.outline }]} />
          </PressableSurface>
          {title !== undefined && (
            <ModalTitle variant="subtitle" numberOfLines={2} style={styles.title}>
              {title}
            </ModalTitle>
          )}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopStartRadius: radius.sheet, borderTopEndRadius: radius.sheet },
  handleTarget: { height: spacing.xl, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 36, height: 4, borderRadius: radius.full, opacity: 0.6 },
  title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
