import { useEffect, useRef, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';

const RECALCULATION_DELAY_MS = 120;

/** Calls `calculate` outside rendering: right after the first render, then in each pause in typing. Null until then. */
export function useDeferredResult(calculate: () => number): number | null {
  const { clock } = useRuntime().platform;
  const [result, setResult] = useState<number | null>(null);
  const hasCalculated = useRef(false);

  useEffect(() => {
    return clock.startTimeout(hasCalculated.current ? RECALCULATION_DELAY_MS : 0, () => {
      hasCalculated.current = true;
      setResult(calculate());
    });
  }, [clock, calculate]);

  return result;
}
