import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordingChip, type RecordingChipSize } from '@/components/session/RecordingChip';
import { useDoubtMessage } from '@/components/session/useDoubtMessage';
import { useElapsedSec } from '@/hooks/useElapsedSec';
import { useFormatters } from '@/hooks/useFormatters';
import { useCameraStore } from '@/hooks/useStores';

/** These characters have no direction of their own: without left-to-right marks, an RTL layout reverses them. */
const UNKNOWN_TIME = '\u200E?:??\u200E';

/** The running time of the current recording. It renders nothing when there is none. */
export function RecordingTimeChip({ size }: { size?: RecordingChipSize }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimecode } = useFormatters();
  const startedAtMs = useCameraStore((camera) => camera.recordingStartedAtMs);
  const isSaving = useCameraStore((camera) => camera.recordingPhase === 'saving');
  const elapsedSec = useElapsedSec(startedAtMs);
  // A slow save adds nothing to the take.
  const [recordedSec, setRecordedSec] = useState(elapsedSec);
  if (!isSaving && recordedSec !== elapsedSec) setRecordedSec(elapsedSec);
  const time = formatTimecode(recordedSec);
  const doubtMessage = useDoubtMessage();
  if (doubtMessage !== null)
    return <RecordingChip aria-label={doubtMessage} label={UNKNOWN_TIME} size={size} isInDoubt />;
  if (startedAtMs === null) return null;

  return <RecordingChip role="timer" aria-label={t('session.recordingTime', { time })} label={time} size={size} />;
}
