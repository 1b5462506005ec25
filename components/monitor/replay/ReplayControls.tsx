import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SeekBar } from '@/components/monitor/replay/SeekBar';
import { BottomRow } from '@/components/monitor/stage/BottomRow';
import { ActionPill } from '@/components/ui/ActionPill';
import { IconButton } from '@/components/ui/IconButton';
import { useRetakeAction } from '@/hooks/monitor/useRetakeAction';
import type { Stage } from '@/hooks/monitor/useStage';
import { useRuntime } from '@/hooks/useRuntime';
import { useConnectionStore, useReplayStore } from '@/hooks/useStores';
import { hasSessionEnded } from '@/services/session/connectionStore';
import type { Take } from '@/services/takes/Take';

/** The widths from which Keep and Retake have room for their labels. */
const MIN_LABELED_WIDTHS = { singleRow: 600, twoRows: 360 };

/** The bottom line of a replay. */
export function ReplayControls({ take, stage }: { take: Take; stage: Stage }): ReactElement {
  const { t } = useTranslation();
  const { monitorController, takeLog } = useRuntime();
  const hasEnded = useConnectionStore(hasSessionEnded);
  const retakeAction = useRetakeAction();
  const isPlaying = useReplayStore((replay) => replay.isPlaying);
  const { panel, hasSingleBottomRow } = stage;
  const isCompact = panel.width < MIN_LABELED_WIDTHS[hasSingleBottomRow ? 'singleRow' : 'twoRows'];
  const seekBar = <SeekBar take={take} />;

  /** The live view shows the progress of the attempt, and its failure. */
  function reconnectCamera(): void {
    monitorController.closeReplay();
    void monitorController.restartSession();
  }

  return (
    <>
      {!hasSingleBottomRow && <BottomRow>{seekBar}</BottomRow>}
      <BottomRow>
        <IconButton
          icon={isPlaying ? 'pause' : 'play-arrow'}
          label={t(isPlaying ? 'replay.pause' : 'replay.play')}
          variant="tonal"
          onPress={() => monitorController.toggleReplayPlayback()}
        />
        {hasSingleBottomRow ? seekBar : <View style={styles.spacer} />}
        <ActionPill
          icon={take.isStarred ? 'star' : 'star-border'}
          label={t('takes.keep')}
          isCompact={isCompact}
          isSelected={take.isStarred}
          onPress={() => takeLog.toggleStar(take.id)}
        />
        {hasEnded ? (
          <ActionPill
            icon="link"
            label={t('monitor.status.reconnect')}
            isCompact={isCompact}
            onPress={reconnectCamera}
          />
        ) : (
          <ActionPill {...retakeAction} isCompact={isCompact} />
        )}
      </BottomRow>
    </>
  );
}

const styles = StyleSheet.create({
  spacer: { flex: 1, pointerEvents: 'none' },
});
