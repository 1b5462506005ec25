import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ThemeContext, type Theme } from '@/hooks/useColors';
import { useIsJustMounted } from '@/hooks/useIsJustMounted';
import { useLogicalInsets } from '@/hooks/useLogicalInsets';
import { BACKDROP_COLOR, MAX_CONTENT_WIDTH, motion, spacing } from '@/styles/designTokens';

export interface ModalContent {
  label?: string;
  placement: 'center' | 'bottom';
  theme: Theme;
  onClose(): void;
  /** Ignores a tap on the backdrop, which would discard what the user typed. */
  isBackdropDisabled?: boolean;
  children: ReactNode;
}

interface ModalLayerProps extends ModalContent {
  isOpen: boolean;
  isOnTop: boolean;
}

/** The backdrop, position and animation of one modal. */
export function ModalLayer({
  label,
  placement,
  theme,
  onClose,
  isBackdropDisabled,
  isOpen,
  isOnTop,
  children,
}: ModalLayerProps): ReactElement {
  const insets = useLogicalInsets();
  const isJustMounted = useIsJustMounted();
  const isSheet = placement === 'bottom';
  const progress = useSharedValue(0);
  // The backdrop takes touches until it has faded, so that a double tap on a button does not reach the screen below.
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    display: progress.get() === 0 ? 'none' : 'flex',
  }));
  const contentStyle = useAnimatedStyle(() =>
    isSheet ? { transform: [{ translateY: `${(1 - progress.get()) * 100}%` }] } : { opacity: progress.get() },
  );

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, { duration: motion.sheetMs, easing: Easing.out(Easing.cubic) }));
  }, [isOpen, progress]);

  return (
    <ThemeContext value={theme}>
      <View aria-hidden={!isOnTop} onAccessibilityEscape={onClose} style={styles.layer}>
        <Animated.View style={[styles.backdrop, backdropStyle]} />
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, !isOpen && styles.closed]}>
          <Pressable
            testID="modal-backdrop"
            aria-hidden
            focusable={false}
            disabled={isBackdropDisabled || isJustMounted}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
          <View
            style={[
              styles.frame,
              isSheet ? styles.sheetFrame : [styles.dialogFrame, { marginBottom: insets.bottom }],
              { marginTop: insets.top, marginStart: insets.start, marginEnd: insets.end },
              !isOpen && styles.closed,
            ]}
          >
            <Animated.View
              role="dialog"
              aria-label={label}
              style={[isSheet ? styles.sheet : styles.dialog, contentStyle]}
            >
              {children}
            </Animated.View>
          </View>
        </KeyboardAvoidingView>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  closed: { pointerEvents: 'none' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: BACKDROP_COLOR },
  fill: { flex: 1 },
  frame: { flex: 1, pointerEvents: 'box-none' },
  sheetFrame: { alignItems: 'center', justifyContent: 'flex-end', paddingTop: spacing.xxl },
  dialogFrame: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  sheet: { flexShrink: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  dialog: { flexShrink: 1, width: '100%', maxWidth: 400 },
});
