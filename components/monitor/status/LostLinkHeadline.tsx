import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Headline } from '@/components/monitor/status/Headline';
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
  const text = t(recordingDoubt === null ? 'monitor.link.none' : DOUBT_HEADLINE_KEYS[recordingDoubt]);

  return <Headline icon="link-off" text={text} style={styles.centered} />;
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
});
