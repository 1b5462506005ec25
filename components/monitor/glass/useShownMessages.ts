import { useMonitorMessages, type MonitorMessage } from '@/components/monitor/status/useMonitorMessages';
import { useIsReadingUnderGlass } from '@/hooks/prompter/useIsUnderGlass';
import { useCameraStore, useConnectionStore } from '@/hooks/useStores';
import { hasSessionEnded } from '@/services/session/connectionStore';
import { isRecordingIntact } from '@/services/session/recordingRules';

/**
 * The monitor's messages. The glass, where none can be dismissed, omits "Take saved", and a report that
 * `LastTakeResult` repeats.
 */
export function useShownMessages(isInGlass: boolean): MonitorMessage[] {
  const messages = useMonitorMessages();
  const isReading = useIsReadingUnderGlass();
  const hasEnded = useConnectionStore(hasSessionEnded);
  const isIntact = useCameraStore(({ lastRecording }) => lastRecording !== null && isRecordingIntact(lastRecording));
  if (!isInGlass) return messages;

  const isReportRepeated = isIntact && !isReading && !hasEnded;
  return messages.filter(({ id, tone }) => id !== 'recordingEnded' || (tone !== 'success' && !isReportRepeated));
}
