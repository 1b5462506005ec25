import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useScriptsStore } from '@/hooks/useStores';
import type { TakeFault } from '@/services/protocol/takeMessages';
import type { TimeRange } from '@/services/speech/sentenceReadings';
import type { Take } from '@/services/takes/Take';
import { getTakeCoverage } from '@/services/takes/takeCoverage';

/** The worst first. */
const FAULT_KEYS = {
  noSound: 'takes.fault.noSound',
  cameraTurned: 'takes.fault.cameraTurned',
  microphoneChange: 'takes.fault.microphoneChange',
  clipping: 'takes.fault.clipping',
  other: 'takes.fault.other',
} as const satisfies Record<TakeFault['kind'], string>;
const END_REASON_KEYS = {
  thermal: 'takes.endReason.thermal',
  storage: 'takes.endReason.storage',
  limit: 'takes.endReason.limit',
  battery: 'takes.endReason.battery',
  interrupted: 'takes.endReason.interrupted',
  error: 'takes.endReason.error',
} as const;
/** A summary names this many times for each kind of fault. */
const SUMMARY_TIME_COUNT = 2;

interface TakeText {
  /** "Key light · Take 3" */
  getTitle(take: Take): string;
  getDuration(take: Pick<Take, 'durationMs'>): string;
  /** "0:01–0:09" */
  formatTimeRange(range: TimeRange): string;
  /** One text for each kind of fault, as "No sound 0:01–0:09". */
  describeFaults(take: Pick<Take, 'faults'>, maxTimeCount?: number): string[];
  /** What kept the take from the gallery or cut it short, then its faults. */
  describeProblems(take: Take, maxTimeCount?: number): string[];
}

export function useTakeText(): TakeText {
  const { t } = useTranslation();
  const { formatClock, joinDetails } = useFormatters();

  function formatTimeRange({ startMs, endMs }: TimeRange): string {
    const [start, end] = [startMs, endMs].map((timeMs) => formatClock(Math.round(timeMs / 1000)));
    return start === end ? start : `${start}–${end}`;
  }

  function describeFaults({ faults }: Pick<Take, 'faults'>, maxTimeCount = SUMMARY_TIME_COUNT): string[] {
    return Object.entries(FAULT_KEYS).flatMap(([kind, key]) => {
      const times = faults.filter((fault) => fault.kind === kind).map(formatTimeRange);
      const time = times.slice(0, maxTimeCount).join(', ') + (times.length > maxTimeCount ? '…' : '');
      return times.length === 0 ? [] : t(key, { time });
    });
  }

  function describeEnding({ status, endReason }: Take): string[] {
    if (status === 'unsaved') return [t('takes.unsaved')];
    if (endReason === null || endReason === 'user' || endReason === 'link') return [];
    return [t(END_REASON_KEYS[endReason])];
  }

  return {
    getTitle({ position, takeNumber }) {
      const takeName = t('session.take', { takeNumber });
      return position?.sectionTitle ? joinDetails([position.sectionTitle, takeName]) : takeName;
    },
    getDuration: ({ durationMs }) => formatClock(Math.round(durationMs / 1000)),
    formatTimeRange,
    describeFaults,
    describeProblems: (take, maxTimeCount) => [...describeEnding(take), ...describeFaults(take, maxTimeCount)],
  };
}

/** "to the end of the section". Null for a take that covers no part of a script. */
export function useCoverageText(take: Take | null): string | null {
  const { t } = useTranslation();
  const script = useScriptsStore(({ scripts }) => scripts.find(({ id }) => id === take?.position?.scriptId));
  const coverage = take && script && getTakeCoverage(script, take);
  if (!coverage) return null;
  if (coverage.kind === 'sentences') return t('takes.coverage.sentences', { count: coverage.sentenceCount });
  if (coverage.kind === 'laterSectionEnd') return t('takes.coverage.laterSectionEnd', { title: coverage.sectionTitle });
  return t(coverage.kind === 'scriptEnd' ? 'takes.coverage.scriptEnd' : 'takes.coverage.sectionEnd');
}
