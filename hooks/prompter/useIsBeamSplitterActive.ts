import { usePrefsStore, usePrompterStore } from '@/hooks/useStores';
import { hasScriptText } from '@/stores/prompterStore';

/** True while the script replaces the monitor's picture. The picture returns between recordings. */
export function useIsBeamSplitterActive(): boolean {
  const usesBeamSplitter = usePrefsStore((prefs) => prefs.prompter.usesBeamSplitter);
  const showsScript = usePrompterStore((state) => state.isOpen && !state.isRehearsing && hasScriptText(state));
  const isReading = usePrompterStore((state) => state.isPlaying || state.isTakeInProgress);
  return usesBeamSplitter && showsScript && isReading;
}
