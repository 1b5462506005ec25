import { useEffect, useRef, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { countWords } from '@/services/scriptText/wordCount';

const RECOUNT_DELAY_MS = 120;

/** Counts outside rendering: right after the first render, and then in each pause in typing. Null until the first count. */
export function useWordCount(text: string): number | null {
  const { clock } = useRuntime().platform;
  const [wordCount, setWordCount] = useState<number | null>(null);
  const hasCounted = useRef(false);

  useEffect(() => {
    return clock.startTimeout(hasCounted.current ? RECOUNT_DELAY_MS : 0, () => {
      hasCounted.current = true;
      setWordCount(countWords(text));
    });
  }, [clock, text]);

  return wordCount;
}
