import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RetakeButton } from '@/components/monitor/controls/RetakeButton';
import { ViewTools } from '@/components/monitor/controls/ViewTools';
import { AudioMeter, METER_WIDTH } from '@/components/monitor/status/AudioMeter';
import { FreeTime } from '@/components/monitor/status/FreeTime';
import { MESSAGE_HEIGHTS } from '@/components/monitor/status/MessageStack';
import { StatusItem } from '@/components/monitor/status/StatusItem';
import { PlayPauseButton } from '@/components/prompter/PlayPauseButton';
import { PrompterControls } from '@/components/prompter/PrompterControls';
import { SayAgainButton } from '@/components/prompter/SayAgainButton';
import { LatestTakeButton } from '@/components/takes/LatestTakeButton';
import { IconButton } from '@/components/ui/IconButton';
import type { MonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import { usePictureStatus } from '@/hooks/monitor/usePictureStatus';
import { usePrimaryStatus } from '@/hooks/monitor/usePrimaryStatus';
import type { Stage } from '@/hooks/monitor/useStage';
import { useTimeLeftLabel } from '@/hooks/prompter/useTimeLeftLabel';
import { useIsPro } from '@/hooks/useIsPro';
import { useCameraStore, useNoticesStore, usePrompterStore } from '@/hooks/useStores';
import { hasPicture } from '@/services/overlays/pictureStatus';
import { estimateTextWidth } from '@/services/prompter/characterMetrics';
import { areControlsCollapsed, hasScriptText } from '@/services/prompter/prompterStore';
import { MIN_TOUCH_SIZE, spacing, typography } from '@/styles/designTokens';

/** Of the last row without the labels of its two actions. */
const UNLABELED_ROW_WIDTH = 276;
/** Below this stage height, the view tools would cover the face, so only the teleprompter's options have them. */
const MIN_HEIGHT_FOR_VIEW_TOOLS = 600;

interface ScriptControlsLineProps {
  stage: Stage;
  sheets: MonitorSheets;
  /** True under the top line, where the rows are in reverse order. */
  isAtTop: boolean;
  onCleanView(): void;
}

/** The controls while the script is open. One row holds everything while it plays, and where a message needs the room. */
export function ScriptControlsLine({ stage, sheets, isAtTop, onCleanView }: ScriptControlsLineProps): ReactElement {
  const { t } = useTranslation();
  const hasText = usePrompterStore(hasScriptText);
  const isReading = usePrompterStore(areControlsCollapsed);
  const hasMessage = useNoticesStore((notices) => notices.messages.length > 0);
  const isCrowded = hasText && !isReading && hasMessage && stage.maxMessageHeight < MESSAGE_HEIGHTS.row;
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded && (isReading || !hasMessage)) setIsExpanded(false);
  const isCollapsed = isReading || (isCrowded && !isExpanded);
  const hasCamera = useCameraStore((camera) => camera.mode === 'camera');
  const isPro = useIsPro();
  const isRecording = usePrimaryStatus() === 'recordingTime';
  // A top line of two rows gives its second row to the script.
  const hasMeter = hasPicture(usePictureStatus()) && !stage.hasSingleTopRow;
  const hasFreeTime = hasMeter && isRecording && !isPro;
  const hasViewTools =
    hasMeter && hasCamera && !isRecording && !isReading && !isCrowded && stage.size.height >= MIN_HEIGHT_FOR_VIEW_TOOLS;
  const latestTake = <LatestTakeButton onOpenTakes={() => sheets.openSheet('takes')} />;

  return (
    <View style={[styles.line, isAtTop && styles.reversed]}>
      {hasText && !isCollapsed && <PrompterControls leading={latestTake} onOpenSheet={sheets.openSheet} />}
      {/* The row nearest the screen's edge, so that Say again stays under the finger when the controls collapse. */}
      <View style={styles.row}>
        {isCollapsed && <PlayPauseButton variant="plain" />}
        {(!hasText || (isCrowded && isCollapsed)) && latestTake}
        <View style={styles.status}>
          {hasMeter && <AudioMeter />}
          {hasFreeTime ? <FreeTime isCompact /> : isCollapsed && <ScriptTimeLeft />}
        </View>
        {hasViewTools && <ViewTools onOpenTools={() => sheets.openSheet('tools')} onCleanView={onCleanView} />}
        {isCrowded && (
          <IconButton
            icon="unfold-more"
            label={t('prompter.controls')}
            diameter={40}
            isSelected={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        <RepeatButtons rowWidth={stage.panel.width} hasExtraButton={isCrowded} />
      </View>
    </View>
  );
}

/** Retake's width ignores `hasExtraButton`: if Say again changed it, a second Say again would land on Retake. */
function RepeatButtons({ rowWidth, hasExtraButton }: { rowWidth: number; hasExtraButton: boolean }): ReactElement {
  const { t } = useTranslation();
  const sayAgainWidth = estimateTextWidth(t('prompter.sayAgain'), typography.labelLarge.fontSize);
  const retakeWidth = estimateTextWidth(t('monitor.retake'), typography.labelLarge.fontSize);
  const maxLabelsWidth = rowWidth - UNLABELED_ROW_WIDTH;
  const hasRetakeLabel = sayAgainWidth + retakeWidth <= maxLabelsWidth;
  const maxSayAgainWidth = maxLabelsWidth - (hasRetakeLabel ? retakeWidth : 0) - (hasExtraButton ? MIN_TOUCH_SIZE : 0);

  return (
    <View style={styles.actions}>
      <SayAgainButton isCompact={sayAgainWidth > maxSayAgainWidth} />
      <RetakeButton isCompact={!hasRetakeLabel} />
    </View>
  );
}

function ScriptTimeLeft(): ReactElement {
  return <StatusItem value={useTimeLeftLabel()} />;
}

const styles = StyleSheet.create({
  line: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 736,
    paddingHorizontal: spacing.sm,
    paddingBottom: 2,
    pointerEvents: 'box-none',
  },
  reversed: { flexDirection: 'column-reverse' },
  row: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  // Its height is limited, so that a word under the meter does not move the buttons.
  status: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'center',
    minWidth: METER_WIDTH,
    maxHeight: MIN_TOUCH_SIZE,
    marginStart: spacing.xs,
    paddingTop: spacing.xs,
    pointerEvents: 'none',
  },
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingStart: spacing.xs,
    pointerEvents: 'box-none',
  },
});
