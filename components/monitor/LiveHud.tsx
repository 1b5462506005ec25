import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlPanel } from '@/components/monitor/controls/ControlPanel';
import { RetakeButton } from '@/components/monitor/controls/RetakeButton';
import { ToolRail } from '@/components/monitor/controls/ToolRail';
import { AudioMeter } from '@/components/monitor/status/AudioMeter';
import { HistogramPanel } from '@/components/monitor/status/HistogramPanel';
import { SecondaryChips } from '@/components/monitor/status/SecondaryChips';
import { useActiveOverlays } from '@/hooks/monitor/useActiveOverlays';
import type { MonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import type { Size } from '@/services/overlays/pictureGeometry';
import { spacing } from '@/styles/designTokens';

/** The stage width from which the histogram fits beside the control panel. */
const MIN_WIDE_STAGE_WIDTH = 640;

interface LiveHudProps {
  size: Size;
  sheets: MonitorSheets;
  messageStack: ReactElement;
}

/** The meters and controls along the edges of a live picture. */
export function LiveHud({ size, sheets, messageStack }: LiveHudProps): ReactElement {
  const isLandscape = useIsLandscape();
  const histogram = useActiveOverlays().histogram && <HistogramPanel />;
  const chips = <SecondaryChips onOpenFormat={() => sheets.openSheet('format')} />;
  const toolRail = <ToolRail onOpenTools={() => sheets.openSheet('tools')} />;
  const controlPanel = <ControlPanel onOpenRuler={sheets.openRuler} />;

  if (!isLandscape) {
    return (
      <>
        <View style={styles.body}>
          <View style={styles.column}>
            {chips}
            <View style={styles.meters}>
              {histogram}
              <AudioMeter />
            </View>
          </View>
          <View style={styles.portraitRail}>{toolRail}</View>
        </View>
        {messageStack}
        <RetakeButton />
        {controlPanel}
      </>
    );
  }

  const isWide = size.width >= MIN_WIDE_STAGE_WIDTH;
  return (
    <>
      <View style={styles.body}>
        <View style={styles.column}>
          {chips}
          <View style={styles.meters}>{!isWide && histogram}</View>
          <View style={styles.landscapeFooter}>
            {messageStack}
            <View style={styles.row}>
              <AudioMeter />
              <RetakeButton />
            </View>
          </View>
        </View>
        <View style={styles.landscapeRail}>{toolRail}</View>
      </View>
      <View style={styles.row}>
        {isWide && histogram}
        {controlPanel}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  column: { flex: 1, pointerEvents: 'box-none' },
  meters: { alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  portraitRail: { paddingTop: spacing.sm, pointerEvents: 'box-none' },
  landscapeRail: { justifyContent: 'center', pointerEvents: 'box-none' },
  landscapeFooter: { position: 'absolute', start: 0, end: 0, bottom: 0, gap: spacing.sm, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
