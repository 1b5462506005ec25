import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AudioMeter } from '@/components/monitor/status/AudioMeter';
import { FreeTime } from '@/components/monitor/status/FreeTime';
import { LostLinkHeadline } from '@/components/monitor/status/LostLinkHeadline';
import { StatusItem } from '@/components/monitor/status/StatusItem';
import { RecordingTimeChip } from '@/components/session/RecordingTimeChip';
import { useDoubtMessage } from '@/components/session/useDoubtMessage';
import { Icon } from '@/components/ui/Icon';
import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCameraStore, useTakesStore } from '@/hooks/useStores';
import { isRecordingRunning } from '@/services/session/cameraStore';
import { findRunningTake } from '@/services/takes/takesStore';
import { darkColors, spacing } from '@/styles/designTokens';

function RunningTake(): ReactElement {
  const { t } = useTranslation();
  const takeNumber = useCameraStore((camera) => camera.takeNumber);
  const isStarred = useTakesStore((log) => findRunningTake(log)?.isStarred);

  return (
    <>
      <StatusItem value={t('session.take', { takeNumber })} />
      {isStarred && (
        <View accessible role="img" aria-label={t('takes.keep')}>
          <Icon name="star" color={darkColors.primary} />
        </View>
      )}
    </>
  );
}

function LostLink(): ReactElement {
  const { t } = useTranslation();
  const description = useDoubtMessage() ?? t('monitor.link.none');
  useAnnouncement(description);

  return (
    <View accessible aria-label={description} style={styles.headline}>
      <LostLinkHeadline />
    </View>
  );
}

/** The line above the script. A lost link's headline is here, where it takes no height from the script. */
export function ReadingStatus(): ReactElement {
  const isConnected = useIsConnected();
  const isRecording = useCameraStore(isRecordingRunning);

  return (
    <View testID="reading-status" style={styles.line}>
      <RecordingTimeChip size="distant" />
      {isConnected ? (
        <>
          {isRecording && <RunningTake />}
          <FreeTime isCompact />
          <AudioMeter />
        </>
      ) : (
        <LostLink />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Its minimum height keeps the reading line still when the recording time appears.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 64,
    padding: spacing.sm,
  },
  headline: { flexGrow: 1, flexBasis: 280, maxWidth: 380 },
});
