import { useScriptSpeed } from '@/hooks/prompter/useScriptSpeed';
import { useWordCount } from '@/hooks/scripts/useWordCount';
import { useFormatters } from '@/hooks/useFormatters';
import type { Script } from '@/services/scripts/Script';
import { getReadingTimeMs } from '@/services/scriptText/wordCount';

interface ScriptStats {
  wordCount: number;
  /** "1:58", at the script's `speedWpm`. */
  readingTime: string;
  speedWpm: number;
}

/** Null until the body has been counted once. */
export function useScriptStats(script: Script | undefined): ScriptStats | null {
  const { formatClock } = useFormatters();
  const speedWpm = useScriptSpeed(script?.id);
  const wordCount = useWordCount(script?.body ?? '');
  if (wordCount === null) return null;
  return { wordCount, speedWpm, readingTime: formatClock(Math.round(getReadingTimeMs(wordCount, speedWpm) / 1000)) };
}
