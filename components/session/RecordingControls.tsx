import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RecordingTimeChip } from '@/components/session/RecordingTimeChip';
import { IconButton } from '@/components/ui/IconButton';
import { PinnedBarTheme } from '@/components/ui/PinnedBarTheme';
import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore } from '@/hooks/useStores';
import { isRecordingRunning } from '@/services/session/cameraStore';
import { spacing } from '@/styles/designTokens';

/** Keeps Stop one tap away on a screen that covers the monitor during a recording. */
export function RecordingControls({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const isConnected = useIsConnected();
  const isRecording = useCameraStore(isRecordingRunning);
  if (!isRecording) return null;

  return (
    <View style={[styles.controls, style]}>
      <PinnedBarTheme>
        <RecordingTimeChip />
      </PinnedBarTheme>
      <IconButton
        icon="stop"
        variant="tonal"
        label={t('session.stopRecording')}
        isDisabled={!isConnected}
        onPress={() => monitorController.stopRecording()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
