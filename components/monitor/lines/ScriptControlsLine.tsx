import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RetakeButton } from '@/components/monitor/controls/RetakeButton';
import { AudioMeter } from '@/components/monitor/status/AudioMeter';
import { FreeTime } from '@/components/monitor/status/FreeTime';
import { PrompterControls } from '@/components/prompter/PrompterControls';
import type { MonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import { usePictureStatus } from '@/hooks/monitor/usePictureStatus';
import { usePrimaryStatus } from '@/hooks/monitor/usePrimaryStatus';
import type { Stage } from '@/hooks/monitor/useStage';
import { usePrompterStore } from '@/hooks/useStores';
import { hasPicture } from '@/services/overlays/pictureStatus';
import { areControlsCollapsed, hasScriptText } from '@/services/prompter/prompterStore';
import { spacing } from '@/styles/designTokens';

/** Below this width, Retake shows its icon alone. */
const MIN_LABELED_WIDTH = 370;

/** The bottom line while the script is open: its controls, the actions of a take, and what the top line gave up. */
export function ScriptControlsLine({ stage, sheets }: { stage: Stage; sheets: MonitorSheets }): ReactElement {
  const hasText = usePrompterStore(hasScriptText);
  const isCollapsed = usePrompterStore(areControlsCollapsed);
  const hasSecondaryFreeTime = usePrimaryStatus() === 'recordingTime';
  const hasMeter = hasPicture(usePictureStatus()) && !stage.hasSingleTopRow;

  const controls = hasText && <PrompterControls onOpenSheet={sheets.openSheet} />;
  const actions = (
    <View style={styles.actions}>
      <RetakeButton isCompact={stage.panel.width < MIN_LABELED_WIDTH} />
    </View>
  );

  return (
    <View style={styles.line}>
      <View style={styles.row}>
        {hasMeter && (
          <View style={styles.status}>
            <AudioMeter />
            {hasSecondaryFreeTime && <FreeTime isCompact />}
          </View>
        )}
        {!isCollapsed && actions}
      </View>
      <View style={styles.row}>
        {controls}
        {isCollapsed && actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.sm, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  status: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.sm },
  actions: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingEnd: spacing.xs,
    pointerEvents: 'box-none',
  },
});
