import type { ReactElement } from 'react';

import { RecordButton } from '@/components/monitor/controls/RecordButton';
import { RetakeButton } from '@/components/monitor/controls/RetakeButton';
import { AudioMeter } from '@/components/monitor/status/AudioMeter';
import { Countdown } from '@/components/monitor/status/Countdown';
import { FreeTimeChip } from '@/components/monitor/status/FreeTimeChip';
import { LinkChip } from '@/components/monitor/status/LinkChip';
import { BeamSplitterView } from '@/components/prompter/BeamSplitterView';
import { RecordingTimeChip } from '@/components/session/RecordingTimeChip';
import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import { useSessionStore } from '@/hooks/useStores';

export function BeamSplitterLayer({ messageStack }: { messageStack: ReactElement }): ReactElement {
  const isConnected = useIsConnected();
  const isCountingDown = useSessionStore((session) => session.countdown !== null);

  return (
    <BeamSplitterView
      status={
        <>
          <RecordingTimeChip />
          <FreeTimeChip />
          {isConnected ? <AudioMeter isNameHidden /> : <LinkChip />}
        </>
      }
      warnings={messageStack}
      countdown={isCountingDown ? <Countdown /> : null}
      actions={
        <>
          <RetakeButton />
          <RecordButton />
        </>
      }
    />
  );
}
