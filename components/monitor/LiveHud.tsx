import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlPanel, LANDSCAPE_PANEL_HEIGHT } from '@/components/monitor/controls/ControlPanel';
import { RetakeButton } from '@/components/monitor/controls/RetakeButton';
import { ToolRail } from '@/components/monitor/controls/ToolRail';
import { AudioMeter } from '@/components/monitor/status/AudioMeter';
import { HISTOGRAM_WIDTH, HistogramPanel } from '@/components/monitor/status/HistogramPanel';
import { SecondaryChips } from '@/components/monitor/status/SecondaryChips';
import { MIN_WIDTH_FOR_FULL_CHIPS } from '@/components/monitor/status/TopBar';
import { useActiveOverlays } from '@/hooks/monitor/useActiveOverlays';
import type { MonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { MIN_TOUCH_SIZE, spacing } from '@/styles/designTokens';

/** From this width, the histogram fits beside the control panel. */
const MIN_WIDE_LANDSCAPE_WIDTH = 640;
const RAIL_CLEARANCE = MIN_TOUCH_SIZE + spacing.sm;
const PANEL_CLEARANCE = LANDSCAPE_PANEL_HEIGHT + spacing.sm;
const CENTERED_COLUMN = { alignSelf: 'center', width: '100%', maxWidth: 480 } as const;

interface LiveHudProps {
  width: number;
  sheets: MonitorSheets;
  messageStack: ReactElement;
}

/** The meters and controls along the edges of a live picture. In landscape, the meters and messages share a row. */
export function LiveHud({ width, sheets, messageStack }: LiveHudProps): ReactElement {
  const { histogram } = useActiveOverlays();
  const isLandscape = useIsLandscape();
  const isWide = width >= (isLandscape ? MIN_WIDE_LANDSCAPE_WIDTH : MIN_WIDTH_FOR_FULL_CHIPS);
  const isHistogramBesidePanel = histogram && isLandscape && isWide;
  const layout = isLandscape ? landscapeStyles : portraitStyles;

  return (
    <View style={styles.fill}>
      <View style={styles.chips}>
        <SecondaryChips onOpenFormat={() => sheets.openSheet('format')} />
      </View>
      <View style={[styles.rail, layout.rail]}>
        <ToolRail onOpenTools={() => sheets.openSheet('tools')} />
      </View>
      <View style={[styles.fill, layout.body]}>
        <View style={[styles.meters, layout.meters, isHistogramBesidePanel && styles.loweredMeters]}>
          {histogram && <HistogramPanel />}
          <AudioMeter isCompact={!isWide} />
        </View>
        <View style={[styles.messages, layout.messages]}>
          {messageStack}
          <RetakeButton />
        </View>
      </View>
      <View style={[styles.panelRow, layout.panelRow, isHistogramBesidePanel && styles.besideHistogram]}>
        <ControlPanel onOpenRuler={sheets.openRuler} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'box-none' },
  chips: { paddingEnd: RAIL_CLEARANCE, pointerEvents: 'box-none' },
  rail: { position: 'absolute', end: 0, pointerEvents: 'box-none' },
  meters: { alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  loweredMeters: { marginBottom: -PANEL_CLEARANCE },
  messages: { gap: spacing.sm, pointerEvents: 'box-none' },
  panelRow: { flexDirection: 'row', marginTop: spacing.sm, pointerEvents: 'box-none' },
  besideHistogram: { paddingStart: HISTOGRAM_WIDTH + spacing.sm },
});

const portraitStyles = StyleSheet.create({
  rail: { top: spacing.sm },
  body: { justifyContent: 'flex-end' },
  meters: { flex: 1 },
  messages: CENTERED_COLUMN,
  panelRow: CENTERED_COLUMN,
});

const landscapeStyles = StyleSheet.create({
  rail: { top: 0, bottom: PANEL_CLEARANCE, justifyContent: 'center' },
  // It extends behind the chips, because Yoga clips a message that is taller than its parent.
  body: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    marginTop: -MIN_TOUCH_SIZE,
    paddingEnd: RAIL_CLEARANCE,
  },
  meters: { flexDirection: 'column-reverse' },
  messages: { flex: 1 },
  panelRow: { justifyContent: 'flex-end' },
});
