import { useCallback } from 'react';

import { useDeferredResult } from '@/hooks/scripts/useDeferredResult';
import { countWords } from '@/services/scriptText/wordCount';

/** Null until the first count. */
export function useWordCount(text: string): number | null {
  return useDeferredResult(useCallback(() => countWords(text), [text]));
}
