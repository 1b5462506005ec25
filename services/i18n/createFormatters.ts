import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';

import { isolateValue } from '@/services/i18n/bidiIsolates';
import { markDirection, type LayoutDirection } from '@/services/i18n/languages';
import type { Clock } from '@/services/time/Clock';

const MAX_RELATIVE_DAY_COUNT = 30;

export interface Formatters {
  formatNumber(value: number, options?: Intl.NumberFormatOptions): string;
  /** `percent` runs from 0 to 100. */
  formatPercent(percent: number): string;
  /** "1:58" or "1:02:17". */
  formatClock(durationSec: number): string;
  /** "01:58" or "1:02:17": a running time that keeps its width. */
  formatTimecode(durationSec: number): string;
  /** "45 s", "14 min" or "2 h 10 min", rounded down. */
  formatDuration(durationSec: number): string;
  /** "Today", "Yesterday", "3 days ago", or the date after a month. */
  formatRelativeDay(isoDate: string): string;
  /** Joins independent facts: "Camera · Wi-Fi · Yesterday". */
  joinDetails(details: string[]): string;
}

function splitDuration(durationSec: number): { hours: number; minutes: number; seconds: number } {
  const wholeSec = Math.max(0, Math.floor(durationSec));
  return { hours: Math.floor(wholeSec / 3600), minutes: Math.floor(wholeSec / 60) % 60, seconds: wholeSec % 60 };
}

/** Units and relative days are translations, because Hermes lacks Intl.DurationFormat and Intl.RelativeTimeFormat. */
export function createFormatters(t: TFunction, clock: Clock, direction: LayoutDirection): Formatters {
  // i18next caches its Intl.NumberFormat instances, which are slow to construct on Hermes.
  function formatNumber(value: number, options: Intl.NumberFormatOptions = {}): string {
    return t('format.number', { value, formatParams: { value: options } });
  }

  function formatTime(durationSec: number, minuteDigitCount: number): string {
    const { hours, minutes, seconds } = splitDuration(durationSec);
    const minutesText = formatNumber(minutes, { minimumIntegerDigits: hours > 0 ? 2 : minuteDigitCount });
    const secondsText = formatNumber(seconds, { minimumIntegerDigits: 2 });
    return hours > 0 ? `${formatNumber(hours)}:${minutesText}:${secondsText}` : `${minutesText}:${secondsText}`;
  }

  function formatDuration(durationSec: number): string {
    const { hours, minutes, seconds } = splitDuration(durationSec);
    if (hours > 0 && minutes > 0) return t('format.hoursAndMinutes', { hours, minutes });
    if (hours > 0) return t('format.hours', { hours });
    return minutes > 0 ? t('format.minutes', { minutes }) : t('format.seconds', { seconds });
  }

  function formatRelativeDay(isoDate: string): string {
    const date = new Date(isoDate);
    const dayCount = differenceInCalendarDays(clock.getDate(), date);
    if (dayCount <= 0) return t('format.today');
    if (dayCount === 1) return t('format.yesterday');
    return dayCount <= MAX_RELATIVE_DAY_COUNT ? t('format.daysAgo', { count: dayCount }) : t('format.date', { date });
  }

  return {
    formatNumber,
    formatPercent: (percent) => formatNumber(percent / 100, { style: 'percent' }),
    formatClock: (durationSec) => formatTime(durationSec, 1),
    formatTimecode: (durationSec) => formatTime(durationSec, 2),
    formatDuration,
    formatRelativeDay,
    joinDetails: (details) =>
      markDirection(details.map((detail) => isolateValue(detail, direction)).join(' · '), direction),
  };
}
