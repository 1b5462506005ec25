import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Headline } from '@/components/monitor/status/Headline';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useCameraStore } from '@/hooks/useStores';
import type { RecordingDoubt } from '@/services/session/cameraStore';

const DOUBT_HEADLINE_KEYS: Record<RecordingDoubt, ParseKeys> = {
  linkLost: 'monitor.headlines.mayBeRecording',
  cameraClosed: 'monitor.headlines.checkCamera',
};

/** What a lost link means for the take, in words that read from three metres. */
export function LostLinkHeadline(): ReactElement {
  const { t } = useTranslation();
  const recordingDoubt = useCameraStore((camera) => camera.recordingDoubt);
  const [{ width }, handleLayout] = useLayoutSize();
  const text = t(recordingDoubt === null ? 'monitor.link.none' : DOUBT_HEADLINE_KEYS[recordingDoubt]);

  return (
    <View onLayout={handleLayout}>
      <Headline icon="link-off" text={text} availableWidth={width} style={styles.centered} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
});
