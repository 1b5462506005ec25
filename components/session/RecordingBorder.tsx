import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCameraStore } from '@/hooks/useStores';
import { isRecordingRunning } from '@/services/session/cameraStore';
import { liveColors } from '@/styles/designTokens';

const VISIBLE_WIDTH = 4;
/** The border extends this far past the screen, so that it also fills corners that are squarer than its own. */
const OVERFLOW_WIDTH = 32;

/** A frame around the screen: red while the camera records, amber while it may. Render it last, in a full-screen view. */
export function RecordingBorder(): ReactElement | null {
  const isRecording = useCameraStore(isRecordingRunning);
  const { top, left, right } = useSafeAreaInsets();
  const isInDoubt = useCameraStore((camera) => camera.recordingDoubt !== null);
  if (!isRecording && !isInDoubt) return null;

  // React Native does not report the display's corner radius. The inset of the camera cutout is close to it.
  const displayCornerRadius = Math.max(top, left, right);
  const borderColor = isInDoubt ? liveColors.amber : liveColors.recording;
  return (
    <View testID="recording-border" style={styles.clip}>
      <View style={[styles.border, { borderColor, borderRadius: displayCornerRadius + OVERFLOW_WIDTH }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  border: {
    position: 'absolute',
    inset: -OVERFLOW_WIDTH,
    borderWidth: OVERFLOW_WIDTH + VISIBLE_WIDTH,
  },
});
