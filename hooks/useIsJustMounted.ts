import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { DOUBLE_TAP_MS } from '@/services/time/doubleTap';

/** True while a tap on the calling component can be the second half of the double tap that opened it. */
export function useIsJustMounted(): boolean {
  const { clock } = useRuntime().platform;
  const [isJustMounted, setIsJustMounted] = useState(true);
  useEffect(() => clock.startTimeout(DOUBLE_TAP_MS, () => setIsJustMounted(false)), [clock]);
  return isJustMounted;
}
