import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Button, type Action } from '@/components/ui/Button';
import { FLOATING_SHADOW } from '@/styles/designTokens';

interface FloatingButtonProps extends Action {
  style?: StyleProp<ViewStyle>;
}

/** A screen's main action, raised above its list. The caller positions it. */
export function FloatingButton({ style, ...action }: FloatingButtonProps): ReactElement {
  return <Button {...action} style={[styles.button, style]} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', minHeight: 56, boxShadow: FLOATING_SHADOW },
});
