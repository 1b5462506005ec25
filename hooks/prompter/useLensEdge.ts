import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrefsStore } from '@/hooks/useStores';
import type { LensEdge } from '@/services/preferences/prompterPrefs';

/** Each orientation has its own edge, because the phone is mounted differently in each. */
export function useLensEdge(): { lensEdge: LensEdge; setLensEdge(lensEdge: LensEdge): void } {
  const { prompterController } = useRuntime();
  const prefName = useIsLandscape() ? 'landscapeLensEdge' : 'portraitLensEdge';
  return {
    lensEdge: usePrefsStore((prefs) => prefs.prompter[prefName]),
    setLensEdge: (lensEdge) => prompterController.changePrefs({ [prefName]: lensEdge }),
  };
}
