import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { getLineOffset } from '@/services/prompter/lineLayout';
import type { Script } from '@/services/scripts/Script';

/**
 * Keeps a teleprompter under the editor from laying out each edit. When the teleprompter opened the editor, it loads
 * the script afterwards, and this returns the offset of its reading line; otherwise null.
 */
export function usePrompterDuringEdit(script: Script | undefined, isFromPrompter: boolean): number | null {
  const { prompterController, stores } = useRuntime();
  const scriptIdToLoad = useRef<string | null>(null);
  const [readingLineOffset] = useState(() => {
    const { script: loadedScript, layout, lineIndex } = stores.prompter.getState();
    return isFromPrompter && script && script.id === loadedScript?.id ? getLineOffset(layout, lineIndex) : null;
  });

  useEffect(() => {
    scriptIdToLoad.current = isFromPrompter && script?.body.trim() ? script.id : null;
  }, [isFromPrompter, script]);

  useFocusEffect(
    useCallback(() => {
      prompterController.setEditing(true);
      return () => {
        if (scriptIdToLoad.current !== null) prompterController.selectScript(scriptIdToLoad.current);
        prompterController.setEditing(false);
      };
    }, [prompterController]),
  );

  return readingLineOffset;
}
