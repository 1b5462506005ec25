import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ViewTools } from '@/components/monitor/controls/ViewTools';
import { ReplayStatusText } from '@/components/monitor/replay/ReplayStatusText';
import { TakeTitle } from '@/components/takes/TakeTitle';
import { ActionPill } from '@/components/ui/ActionPill';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import type { MonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import type { Stage } from '@/hooks/monitor/useStage';
import { useRuntime } from '@/hooks/useRuntime';
import { TOP_ROW_HEIGHT } from '@/services/overlays/stageLayout';
import type { Take } from '@/services/takes/Take';
import { darkColors, radius, spacing } from '@/styles/designTokens';

/** A narrower panel, as beside a sheet on a small phone, has room only for Back and the badge. */
const MIN_WIDTH_FOR_TEXTS = 240;

interface ReplayTopLineProps {
  take: Take;
  stage: Stage;
  sheets: MonitorSheets;
}

/** Names the take and says that it is not live. A narrow panel puts the tools in a second row. */
export function ReplayTopLine({ take, stage, sheets }: ReplayTopLineProps): ReactElement {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const isTooNarrow = stage.panel.width > 0 && stage.panel.width < MIN_WIDTH_FOR_TEXTS;
  const tools = sheets.activeSheet === null && (
    <>
      <View style={styles.takesButton}>
        <ActionPill icon="video-library" label={t('takes.title')} onPress={() => sheets.openSheet('takes')} />
      </View>
      <ViewTools onOpenTools={() => sheets.openSheet('tools')} />
    </>
  );

  return (
    <>
      <View style={styles.row}>
        <IconButton icon="arrow-back" label={t('takes.backToLive')} onPress={() => monitorController.closeReplay()} />
        <View style={styles.texts}>
          {!isTooNarrow && (
            <>
              <TakeTitle take={take} />
              <ReplayStatusText />
            </>
          )}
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
  toolRow: { paddingHorizontal: spacing.md },
  takesButton: { flexShrink: 1, marginEnd: 'auto' },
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
