import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ToolButton } from '@/components/monitor/controls/ToolButton';
import { ViewTools } from '@/components/monitor/controls/ViewTools';
import { TakeTitle } from '@/components/takes/TakeTitle';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import type { MonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import type { Stage } from '@/hooks/monitor/useStage';
import { useRuntime } from '@/hooks/useRuntime';
import { useReplayStore } from '@/hooks/useStores';
import { TOP_ROW_HEIGHT } from '@/services/overlays/stageLayout';
import { getReplayedMedia } from '@/services/replay/replayStore';
import type { Take } from '@/services/takes/Take';
import { darkColors, radius, spacing } from '@/styles/designTokens';

const SOUND_KEYS = {
  ready: 'replay.sound.ready',
  loading: 'replay.sound.loading',
  needsLink: 'replay.sound.needsLink',
  absent: 'replay.sound.absent',
  unavailable: 'replay.sound.unavailable',
} as const;

interface ReplayTopLineProps {
  take: Take;
  stage: Stage;
  sheets: MonitorSheets;
}

function SoundStatusText(): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const soundStatus = useReplayStore((replay) => getReplayedMedia(replay)?.soundStatus ?? 'loading');
  const status = soundStatus === 'loading' && !isConnected ? 'needsLink' : soundStatus;

  return (
    <AppText
      variant="caption"
      color={status === 'ready' || status === 'loading' ? 'onSurface' : 'caution'}
      numberOfLines={2}
    >
      {t(SOUND_KEYS[status])}
    </AppText>
  );
}

/** Names the take and says that it is not live. A narrow panel puts the tools in a second row. */
export function ReplayTopLine({ take, stage, sheets }: ReplayTopLineProps): ReactElement {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const tools = sheets.activeSheet === null && (
    <>
      <ToolButton icon="video-library" label={t('takes.title')} onPress={() => sheets.openSheet('takes')} />
      <ViewTools onOpenTools={() => sheets.openSheet('tools')} />
    </>
  );

  return (
    <>
      <View style={styles.row}>
        <IconButton icon="arrow-back" label={t('takes.backToLive')} onPress={() => monitorController.closeReplay()} />
        <View style={styles.texts}>
          <TakeTitle take={take} />
          <SoundStatusText />
        </View>
        {stage.hasSingleTopRow && tools}
        <View style={styles.badge}>
          <AppText variant="label" color="onPrimaryContainer" style={styles.badgeText}>
            {t('replay.badge')}
          </AppText>
        </View>
      </View>
      {!stage.hasSingleTopRow && tools && <View style={[styles.row, styles.toolRow]}>{tools}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOP_ROW_HEIGHT,
    paddingHorizontal: spacing.xs,
    pointerEvents: 'box-none',
  },
  toolRow: { justifyContent: 'flex-end', paddingEnd: spacing.md },
  texts: { flex: 1, paddingVertical: spacing.xs },
  badge: {
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radius.full,
    backgroundColor: darkColors.primaryContainer,
  },
  badgeText: { textTransform: 'uppercase' },
});
