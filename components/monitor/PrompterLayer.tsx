import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RetakeButton } from '@/components/monitor/controls/RetakeButton';
import { AudioMeter } from '@/components/monitor/status/AudioMeter';
import { FreeTimeChip } from '@/components/monitor/status/FreeTimeChip';
import { PictureStatusCard } from '@/components/monitor/status/PictureStatusCard';
import { TOP_BAR_HEIGHT } from '@/components/monitor/status/TopBar';
import { PrompterOverlay } from '@/components/prompter/PrompterOverlay';
import { useCenterChip } from '@/hooks/monitor/useCenterChip';
import type { MonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import { usePictureStatus } from '@/hooks/monitor/usePictureStatus';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { hasPicture } from '@/services/overlays/pictureStatus';
import { spacing } from '@/styles/designTokens';

interface PrompterLayerProps {
  bottomInset: number;
  sheets: MonitorSheets;
  messageStack: ReactElement;
}

/** The teleprompter, with the monitor's warnings and meters in the space that its text leaves. */
export function PrompterLayer({ bottomInset, sheets, messageStack }: PrompterLayerProps): ReactElement {
  const status = usePictureStatus();
  const centerChip = useCenterChip();
  const isLandscape = useIsLandscape();
  const isSheetOpen = sheets.activeSheet !== null;

  return (
    <PrompterOverlay
      insets={{ top: TOP_BAR_HEIGHT, bottom: bottomInset }}
      areControlsHidden={isSheetOpen || status === 'ended' || status === 'restarting'}
      onOpenSheet={sheets.openSheet}
    >
      <View style={styles.stack}>
        {messageStack}
        {!hasPicture(status) && <PictureStatusCard status={status} isCompact />}
        {hasPicture(status) && !isSheetOpen && (
          <View style={styles.row}>
            <View style={[styles.chips, isLandscape && styles.endAligned]}>
              <AudioMeter isCompact />
              {centerChip !== 'freeTime' && <FreeTimeChip isCompact />}
            </View>
            <RetakeButton />
          </View>
        )}
      </View>
    </PrompterOverlay>
  );
}

const styles = StyleSheet.create({
  stack: { flexShrink: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  chips: { flex: 1, minWidth: 112, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, pointerEvents: 'box-none' },
  endAligned: { justifyContent: 'flex-end' },
});
