import { useWordCount } from '@/hooks/scripts/useWordCount';
import { useFormatters } from '@/hooks/useFormatters';
import { usePrefsStore } from '@/hooks/useStores';
import { getReadingTimeMs } from '@/services/scriptText/wordCount';

interface ScriptStats {
  wordCount: number;
  /** "1:58", at the teleprompter's `speedWpm`. */
  readingTime: string;
  speedWpm: number;
}

/** Null until `body` has been counted once. */
export function useScriptStats(body: string): ScriptStats | null {
  const { formatClock } = useFormatters();
  const speedWpm = usePrefsStore((prefs) => prefs.prompter.speedWpm);
  const wordCount = useWordCount(body);
  if (wordCount === null) return null;
  return { wordCount, speedWpm, readingTime: formatClock(getReadingTimeMs(wordCount, speedWpm) / 1000) };
}
