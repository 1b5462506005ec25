import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CornerRow } from '@/components/monitor/stage/CornerRow';
import { StageFrame } from '@/components/monitor/stage/StageFrame';
import { AudioMeter } from '@/components/monitor/status/AudioMeter';
import { NoPictureCard } from '@/components/monitor/status/NoPictureCard';
import { StatusPlate } from '@/components/monitor/status/StatusPlate';
import { RecordingTimeChip } from '@/components/session/RecordingTimeChip';
import { AppText } from '@/components/ui/AppText';
import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import type { MonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import { usePrimaryStatus } from '@/hooks/monitor/usePrimaryStatus';
import type { Stage } from '@/hooks/monitor/useStage';
import { useFormatters } from '@/hooks/useFormatters';
import { useCameraStore } from '@/hooks/useStores';
import { TOP_ROW_HEIGHT } from '@/services/overlays/stageLayout';
import { spacing } from '@/styles/designTokens';

interface CleanStageProps {
  stage: Stage;
  sheets: MonitorSheets;
  messageStack: ReactElement;
}

/** Only the clock, the meter and warnings. An open script stays, since it is what the user is reading. */
export function CleanStage({ stage, sheets, messageStack }: CleanStageProps): ReactElement {
  const { formatTimecode } = useFormatters();
  const hasCamera = useCameraStore((camera) => camera.mode === 'camera');
  const isConnected = useIsConnected();
  const hasScript = stage.script !== null;

  const clock =
    usePrimaryStatus() === 'recordingTime' ? (
      <RecordingTimeChip size={hasScript ? 'distant' : 'large'} />
    ) : (
      <StatusPlate>
        <AppText
          variant={hasScript ? 'distant' : 'clock'}
          isTabular
          color="onSurfaceVariant"
          allowFontScaling={false}
          numberOfLines={1}
        >
          {formatTimecode(0)}
        </AppText>
      </StatusPlate>
    );
  // Above a script, the line keeps the height of the full one, so that the reading line does not move.
  const topLine = hasScript ? (
    <View style={styles.scriptTopLine}>{hasCamera && clock}</View>
  ) : (
    hasCamera && <CornerRow>{clock}</CornerRow>
  );

  return (
    <StageFrame
      stage={stage}
      gradientEdges={[]}
      topLine={topLine}
      bottomLine={
        hasCamera &&
        isConnected && (
          <CornerRow>
            <StatusPlate>
              <AudioMeter isLarge />
            </StatusPlate>
          </CornerRow>
        )
      }
      onChooseScript={() => sheets.openSheet('scriptPicker')}
      messages={messageStack}
    >
      <NoPictureCard isCompact={hasScript} />
    </StageFrame>
  );
}

const styles = StyleSheet.create({
  scriptTopLine: {
    alignItems: 'center',
    justifyContent: 'center',
    height: TOP_ROW_HEIGHT,
    paddingTop: spacing.xs,
    pointerEvents: 'none',
  },
});
