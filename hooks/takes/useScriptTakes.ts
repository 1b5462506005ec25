import { useShallow } from 'zustand/react/shallow';

import { useTakesStore } from '@/hooks/useStores';
import type { Take } from '@/services/takes/Take';
import { getScriptTakes } from '@/services/takes/takesStore';

/** Oldest first. */
export function useScriptTakes(scriptId: string): Take[] {
  return useTakesStore(useShallow((log) => getScriptTakes(log, scriptId)));
}
