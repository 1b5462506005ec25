import type { SessionMessage } from '@/components/session/useSessionMessages';
import { useCoverageText, useTakeText } from '@/hooks/takes/useTakeText';
import { useFormatters } from '@/hooks/useFormatters';
import { useNoticesStore, useTakesStore } from '@/hooks/useStores';
import { findTake } from '@/services/takes/takesStore';

/** Returns a function that adds to the message about a saved recording what the take log says about it. */
export function useTakeDetails(): (message: SessionMessage) => SessionMessage {
  const { joinDetails } = useFormatters();
  const { describeFaults } = useTakeText();
  const takeId = useNoticesStore(
    ({ notices }) => notices.find((notice) => notice.kind === 'recordingEnded')?.recording.id ?? null,
  );
  const take = useTakesStore((log) => findTake(log, takeId));
  const coverageText = useCoverageText(take);

  return (original) => {
    if (take?.status !== 'saved') return original;
    const faults = describeFaults(take);
    const sectionTitle = original.tone === 'success' ? take.position?.sectionTitle : null;
    const coverage = faults.length === 0 ? coverageText : null;
    const parts = [sectionTitle, original.message, coverage].filter((part): part is string => Boolean(part));
    const message = parts.length > 1 ? joinDetails(parts) : original.message;
    if (faults.length === 0) return { ...original, message };
    return { ...original, icon: 'warning', tone: 'caution', message: [message, ...faults].join('\n') };
  };
}
