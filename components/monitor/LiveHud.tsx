import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlPanel, LANDSCAPE_PANEL_HEIGHT } from '@/components/monitor/controls/ControlPanel';
import { RetakeButton } from '@/components/monitor/controls/RetakeButton';
import { ToolRail } from '@/components/monitor/controls/ToolRail';
import { AudioMeter } from '@/components/monitor/status/AudioMeter';
import { HistogramPanel } from '@/components/monitor/status/HistogramPanel';
import { SecondaryChips } from '@/components/monitor/status/SecondaryChips';
import { MIN_WIDTH_FOR_FULL_CHIPS } from '@/components/monitor/status/TopBar';
import { useActiveOverlays } from '@/hooks/monitor/useActiveOverlays';
import type { MonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { MIN_TOUCH_SIZE, spacing } from '@/styles/designTokens';

const MIN_WIDTH_FOR_HISTOGRAM_BESIDE_PANEL = 640;
const RAIL_CLEARANCE = MIN_TOUCH_SIZE + spacing.sm;
const PANEL_CLEARANCE = LANDSCAPE_PANEL_HEIGHT + spacing.sm;

interface LiveHudProps {
  width: number;
  sheets: MonitorSheets;
  messageStack: ReactElement;
}

/** The meters and controls along the edges of a live picture. */
export function LiveHud(props: LiveHudProps): ReactElement {
  const isLandscape = useIsLandscape();
  const { openSheet } = props.sheets;

  return (
    <View style={styles.hud}>
      <View style={styles.besideRail}>
        <SecondaryChips onOpenFormat={() => openSheet('format')} />
      </View>
      <View style={[styles.rail, isLandscape && styles.centeredRail]}>
        <ToolRail onOpenTools={() => openSheet('tools')} />
      </View>
      {isLandscape ? <LandscapeControls {...props} /> : <PortraitControls {...props} />}
    </View>
  );
}

function PortraitControls({ width, sheets, messageStack }: LiveHudProps): ReactElement {
  const { histogram } = useActiveOverlays();

  return (
    <>
      <View style={styles.meters}>
        {histogram && <HistogramPanel />}
        <AudioMeter isCompact={width < MIN_WIDTH_FOR_FULL_CHIPS} />
      </View>
      <View style={[styles.footer, styles.portraitFooter]}>
        {messageStack}
        <RetakeButton />
        <View style={styles.row}>
          <ControlPanel onOpenRuler={sheets.openRuler} />
        </View>
      </View>
    </>
  );
}

/** The screen is too short to stack the meters and the messages, so they share a row. */
function LandscapeControls({ width, sheets, messageStack }: LiveHudProps): ReactElement {
  const { histogram } = useActiveOverlays();
  const isWide = width >= MIN_WIDTH_FOR_HISTOGRAM_BESIDE_PANEL;

  return (
    <View style={styles.footer}>
      <View style={[styles.row, styles.besideRail]}>
        <View style={styles.meters}>
          <AudioMeter isCompact={!isWide} />
          {histogram && !isWide && <HistogramPanel />}
        </View>
        <View style={styles.messages}>
          {messageStack}
          <RetakeButton />
        </View>
      </View>
      <View style={styles.row}>
        {histogram && isWide && <HistogramPanel />}
        <ControlPanel onOpenRuler={sheets.openRuler} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hud: { flex: 1, pointerEvents: 'box-none' },
  besideRail: { paddingEnd: RAIL_CLEARANCE, pointerEvents: 'box-none' },
  rail: { position: 'absolute', end: 0, top: spacing.sm, pointerEvents: 'box-none' },
  centeredRail: { top: 0, bottom: PANEL_CLEARANCE, justifyContent: 'center' },
  meters: { alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  footer: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    bottom: 0,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  portraitFooter: { maxWidth: 480 },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  messages: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
});
