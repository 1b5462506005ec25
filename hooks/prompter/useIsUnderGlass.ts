import { useConnectionStore, usePrefsStore, usePrompterStore } from '@/hooks/useStores';
import { hasScriptText } from '@/services/prompter/prompterStore';
import { hasSessionEnded } from '@/services/session/connectionStore';

/** True while the monitor has a script open in beam-splitter mode, during a take or between takes. */
export function useIsUnderGlass(): boolean {
  const usesBeamSplitter = usePrefsStore((prefs) => prefs.prompter.usesBeamSplitter);
  const showsScript = usePrompterStore((state) => state.isOpen && !state.isRehearsing && hasScriptText(state));
  return usesBeamSplitter && showsScript;
}

/** True while the script replaces the monitor's picture. The picture returns between recordings. */
export function useIsReadingUnderGlass(): boolean {
  const isUnderGlass = useIsUnderGlass();
  const hasEnded = useConnectionStore(hasSessionEnded);
  // A lost link never ends the take, so a stopped script must reveal the Reconnect button.
  const isReading = usePrompterStore((state) => state.isPlaying || (state.isTakeInProgress && !hasEnded));
  return isUnderGlass && isReading;
}
