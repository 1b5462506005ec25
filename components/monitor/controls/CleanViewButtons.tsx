import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordButton } from '@/components/monitor/controls/RecordButton';
import { PlayPauseButton } from '@/components/prompter/PlayPauseButton';
import { IconButton } from '@/components/ui/IconButton';
import type { CleanView } from '@/hooks/monitor/useCleanView';
import { useCameraStore } from '@/hooks/useStores';
import { MIN_TOUCH_SIZE } from '@/styles/designTokens';

/** Record or Stop, and the way back. In the glass, Play starts a script that does not start with the recording. */
export function CleanViewButtons({ cleanView }: { cleanView: CleanView }): ReactElement {
  const { t } = useTranslation();
  const hasCamera = useCameraStore((camera) => camera.mode === 'camera');

  return (
    <>
      {cleanView.isInGlass ? <PlayPauseButton variant="plain" /> : <View style={styles.spacer} />}
      {hasCamera && <RecordButton />}
      <IconButton icon="fullscreen-exit" label={t('monitor.cleanView.leave')} onPress={cleanView.toggleCleanView} />
    </>
  );
}

const styles = StyleSheet.create({
  spacer: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
