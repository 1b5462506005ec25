import { usePrefsStore, usePrompterStore } from '@/hooks/useStores';
import { getScriptSpeedWpm } from '@/services/prompter/prompterStore';

export function useScriptSpeed(scriptId: string | undefined): number {
  const latestSpeedWpm = usePrefsStore((prefs) => prefs.prompter.speedWpm);
  return usePrompterStore((state) => getScriptSpeedWpm(state, scriptId, latestSpeedWpm));
}
