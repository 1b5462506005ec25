import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RetakeButton } from '@/components/monitor/controls/RetakeButton';
import { AudioMeter } from '@/components/monitor/status/AudioMeter';
import { FreeTime } from '@/components/monitor/status/FreeTime';
import { PrompterControls } from '@/components/prompter/PrompterControls';
import { SayAgainButton } from '@/components/prompter/SayAgainButton';
import { LatestTakeButton } from '@/components/takes/LatestTakeButton';
import type { MonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import { usePictureStatus } from '@/hooks/monitor/usePictureStatus';
import { usePrimaryStatus } from '@/hooks/monitor/usePrimaryStatus';
import type { Stage } from '@/hooks/monitor/useStage';
import { useIsPro } from '@/hooks/useIsPro';
import { usePrompterStore } from '@/hooks/useStores';
import { hasPicture } from '@/services/overlays/pictureStatus';
import { hasScriptText } from '@/services/prompter/prompterStore';
import { spacing } from '@/styles/designTokens';

/** The widths from which each action has room for its label. */
const MIN_LABELED_WIDTHS = { sayAgain: 290, retake: 370 };
const FREE_TIME_WIDTH = 90;

/** The bottom line while the script is open: its controls, the actions of a take, and what the top line gave up. */
export function ScriptControlsLine({ stage, sheets }: { stage: Stage; sheets: MonitorSheets }): ReactElement {
  const hasText = usePrompterStore(hasScriptText);
  const isPro = useIsPro();
  const hasSecondaryFreeTime = usePrimaryStatus() === 'recordingTime' && !isPro;
  const hasMeter = hasPicture(usePictureStatus()) && !stage.hasSingleTopRow;
  const width = stage.panel.width - (hasMeter && hasSecondaryFreeTime ? FREE_TIME_WIDTH : 0);

  return (
    <View style={styles.line}>
      {hasText && <PrompterControls onOpenSheet={sheets.openSheet} />}
      {/* The last row, so that Say again stays under the finger when the controls collapse. */}
      <View style={styles.row}>
        <LatestTakeButton onOpenTakes={() => sheets.openSheet('takes')} />
        {hasMeter && (
          <View style={styles.status}>
            <AudioMeter />
            {hasSecondaryFreeTime && <FreeTime isCompact />}
          </View>
        )}
        <View style={styles.actions}>
          <SayAgainButton isCompact={width < MIN_LABELED_WIDTHS.sayAgain} />
          <RetakeButton isCompact={width < MIN_LABELED_WIDTHS.retake} />
        </View>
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
