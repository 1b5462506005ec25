import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCameraStore } from '@/hooks/useStores';
import { isRecordingRunning } from '@/services/session/cameraStore';
import { liveColors } from '@/styles/designTokens';

const VISIBLE_WIDTH = 4;
/** The border extends this far past the screen, so that it also fills corners that are squarer than its own. */
const OVERFLOW_WIDTH = 32;

/** A red frame around the whole screen while the camera records. Render it last, in a view that fills the screen. */
export function RecordingBorder(): ReactElement | null {
  const isRecording = useCameraStore(isRecordingRunning);
  const { top, left, right } = useSafeAreaInsets();
  if (!isRecording) return null;

  // React Native does not report the display's corner radius. The inset of the camera cutout is close to it.
  const displayCornerRadius = Math.max(top, left, right);
  return (
    <View testID="recording-border" style={styles.clip}>
      <View style={[styles.border, { borderRadius: displayCornerRadius + OVERFLOW_WIDTH }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  border: {
    position: 'absolute',
    inset: -OVERFLOW_WIDTH,
    borderWidth: OVERFLOW_WIDTH + VISIBLE_WIDTH,
    borderColor: liveColors.recording,
  },
});
