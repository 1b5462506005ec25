import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlPanel, LANDSCAPE_PANEL_HEIGHT } from '@/components/monitor/controls/ControlPanel';
import { RetakeButton } from '@/components/monitor/controls/RetakeButton';
import { ToolRail } from '@/components/monitor/controls/ToolRail';
import { AUDIO_METER_MAX_WIDTH, AudioMeter } from '@/components/monitor/status/AudioMeter';
import { HISTOGRAM_WIDTH, HistogramPanel } from '@/components/monitor/status/HistogramPanel';
import { SecondaryChips } from '@/components/monitor/status/SecondaryChips';
import { MIN_REGULAR_WIDTH } from '@/components/monitor/status/TopBar';
import { useActiveOverlays } from '@/hooks/monitor/useActiveOverlays';
import type { MonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { MIN_TOUCH_SIZE, spacing } from '@/styles/designTokens';

/** From this width in landscape, the meters are beside the control panel instead of under the chips. */
const MIN_WIDE_WIDTH = 640;
const RAIL_CLEARANCE = MIN_TOUCH_SIZE + spacing.sm;
const PANEL_CLEARANCE = LANDSCAPE_PANEL_HEIGHT + spacing.sm;

interface LiveHudProps {
  width: number;
  sheets: MonitorSheets;
  messageStack: ReactElement;
}

/** The meters and controls along the edges of a live picture. */
export function LiveHud({ width, sheets, messageStack }: LiveHudProps): ReactElement {
  const { histogram } = useActiveOverlays();
  const isLandscape = useIsLandscape();
  const isWide = isLandscape && width >= MIN_WIDE_WIDTH;

  return (
    <View style={styles.hud}>
      <View style={styles.besideRail}>
        <SecondaryChips onOpenFormat={() => sheets.openSheet('format')} />
      </View>
      <View style={[styles.meters, isWide && styles.cornerMeters, isWide && !histogram && styles.abovePanel]}>
        {histogram && <HistogramPanel />}
        <AudioMeter isCompact={width < MIN_REGULAR_WIDTH} />
      </View>
      <View style={[styles.rail, isLandscape && styles.centeredRail]}>
        <ToolRail onOpenTools={() => sheets.openSheet('tools')} />
      </View>
      <View style={[styles.footer, !isLandscape && styles.portraitFooter]}>
        <View style={[styles.messages, isLandscape && styles.besideRail, isWide && styles.besideAudioMeter]}>
          {messageStack}
          <RetakeButton />
        </View>
        <View style={[styles.panelRow, isWide && histogram && styles.besideHistogram]}>
          <ControlPanel onOpenRuler={sheets.openRuler} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hud: { flex: 1, pointerEvents: 'box-none' },
  besideRail: { paddingEnd: RAIL_CLEARANCE, pointerEvents: 'box-none' },
  meters: { alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  cornerMeters: { position: 'absolute', start: 0, bottom: 0, flexDirection: 'column-reverse' },
  abovePanel: { bottom: PANEL_CLEARANCE },
  rail: { position: 'absolute', end: 0, top: spacing.sm, pointerEvents: 'box-none' },
  centeredRail: { top: 0, bottom: PANEL_CLEARANCE, justifyContent: 'center' },
  footer: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    bottom: 0,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  portraitFooter: { maxWidth: 480 },
  messages: { gap: spacing.sm, pointerEvents: 'box-none' },
  besideAudioMeter: { paddingStart: AUDIO_METER_MAX_WIDTH + spacing.sm },
  panelRow: { flexDirection: 'row', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  besideHistogram: { paddingStart: HISTOGRAM_WIDTH + spacing.sm },
});
