import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type Action } from '@/components/ui/Button';
import { FLOATING_SHADOW } from '@/styles/designTokens';

/** A screen's main action, raised above its list. The caller positions it. */
export function FloatingButton(action: Action): ReactElement {
  return <Button {...action} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', minHeight: 56, boxShadow: FLOATING_SHADOW },
});
