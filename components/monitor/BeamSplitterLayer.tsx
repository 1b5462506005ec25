import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordButton } from '@/components/monitor/controls/RecordButton';
import { AudioMeter } from '@/components/monitor/status/AudioMeter';
import { Countdown } from '@/components/monitor/status/Countdown';
import { FreeTime } from '@/components/monitor/status/FreeTime';
import { LinkStatus } from '@/components/monitor/status/LinkStatus';
import { LostLinkHeadline } from '@/components/monitor/status/LostLinkHeadline';
import { StatusItem } from '@/components/monitor/status/StatusItem';
import { BeamSplitterView } from '@/components/prompter/BeamSplitterView';
import { SayAgainButton } from '@/components/prompter/SayAgainButton';
import { RecordingTimeChip } from '@/components/session/RecordingTimeChip';
import { IconButton } from '@/components/ui/IconButton';
import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import { useRetakeAction } from '@/hooks/monitor/useRetakeAction';
import { useCameraStore } from '@/hooks/useStores';
import { isRecordingRunning } from '@/services/session/cameraStore';
import { BACKDROP_COLOR } from '@/styles/designTokens';

export function BeamSplitterLayer({ messageStack }: { messageStack: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const retakeAction = useRetakeAction();
  const isConnected = useIsConnected();
  const hasCamera = useCameraStore((camera) => camera.mode === 'camera');
  const isRecording = useCameraStore(isRecordingRunning);
  const takeNumber = useCameraStore((camera) => camera.takeNumber);
  const isCountingDown = useCameraStore((camera) => camera.countdown !== null);

  return (
    <BeamSplitterView
      status={
        <>
          <RecordingTimeChip size="distant" />
          {isRecording && <StatusItem value={t('session.take', { takeNumber })} />}
          <FreeTime isCompact />
          {isConnected ? <AudioMeter /> : <LinkStatus />}
        </>
      }
      warnings={
        <>
          {!isConnected && <LostLinkHeadline />}
          {messageStack}
        </>
      }
      countdown={isCountingDown ? <Countdown style={{ backgroundColor: BACKDROP_COLOR }} /> : null}
      actions={
        <>
          <SayAgainButton isCompact />
          {hasCamera && (
            <>
              <IconButton {...retakeAction} variant="tonal" />
              <RecordButton />
            </>
          )}
        </>
      }
    />
  );
}
