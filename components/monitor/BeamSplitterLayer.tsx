import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordButton } from '@/components/monitor/controls/RecordButton';
import { AudioMeter } from '@/components/monitor/status/AudioMeter';
import { Countdown } from '@/components/monitor/status/Countdown';
import { FreeTimeChip } from '@/components/monitor/status/FreeTimeChip';
import { LinkChip } from '@/components/monitor/status/LinkChip';
import { BeamSplitterView } from '@/components/prompter/BeamSplitterView';
import { RecordingTimeChip } from '@/components/session/RecordingTimeChip';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import { useRuntime } from '@/hooks/useRuntime';
import { useSessionStore } from '@/hooks/useStores';

export function BeamSplitterLayer({ messageStack }: { messageStack: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { prompterController } = useRuntime();
  const isConnected = useIsConnected();
  const hasCamera = useSessionStore((session) => session.mode === 'camera');
  const isRecording = useSessionStore((session) => session.recordingPhase === 'recording');
  const takeNumber = useSessionStore((session) => session.takeNumber);
  const isCountingDown = useSessionStore((session) => session.countdown !== null);

  return (
    <BeamSplitterView
      status={
        <>
          <RecordingTimeChip />
          {isRecording && <Chip label={t('session.take', { takeNumber })} />}
          <FreeTimeChip isCompact />
          {isConnected ? <AudioMeter isCompact /> : <LinkChip />}
        </>
      }
      warnings={messageStack}
      countdown={isCountingDown ? <Countdown /> : null}
      actions={
        hasCamera && (
          <>
            <IconButton
              icon="replay"
              label={t('monitor.retake')}
              variant="tonal"
              isDisabled={!isConnected || !isRecording}
              onPress={() => prompterController.retakeRecording()}
            />
            <RecordButton />
          </>
        )
      }
    />
  );
}
