import { useMonitorMessages, type MonitorMessage } from '@/components/monitor/status/useMonitorMessages';
import { useIsReadingUnderGlass } from '@/hooks/prompter/useIsUnderGlass';
import { useCameraStore, useConnectionStore } from '@/hooks/useStores';
import { hasSessionEnded } from '@/services/session/connectionStore';
import { isRecordingIntact } from '@/services/session/recordingRules';

/** The monitor's messages. In the glass none can be dismissed, so it omits those that would mislead or repeat. */
export function useShownMessages(isInGlass: boolean): MonitorMessage[] {
  const messages = useMonitorMessages();
  const isReading = useIsReadingUnderGlass();
  const hasEnded = useConnectionStore(hasSessionEnded);
  const isSavedAfterOverheating = useCameraStore(
    ({ lastRecording }) => lastRecording?.endReason === 'thermal' && isRecordingIntact(lastRecording),
  );
  if (!isInGlass) return messages;

  // Its sentence would still say "too hot" after the camera has cooled down.
  const isRepeatedByLastTakeResult = isSavedAfterOverheating && !isReading && !hasEnded;
  return messages.filter(({ id, tone }) => {
    if (id === 'recordingEnded') return tone !== 'success' && !isRepeatedByLastTakeResult;
    // Under the script, an earlier video's "Damaged" would read as a warning about the running take.
    return !(id === 'damagedVideo' && isReading);
  });
}
