import isEqual from 'fast-deep-equal';
import { useState } from 'react';

import { useAnyKeyPress } from '@/hooks/remote/useAnyKeyPress';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrefsStore } from '@/hooks/useStores';
import type { LearnedKeys } from '@/services/preferences/remotePrefs';
import { addActionKey, clearActionKeys, findKeyAction } from '@/services/remote/keyBindings';
import type { RemoteAction } from '@/services/remote/remoteActions';

export interface KeyPress {
  keyCode: string;
  /** The key's action, or its former one while `selectedAction` takes the key. */
  action: RemoteAction | undefined;
}

interface RemoteSetup {
  /** The action that a pressed key is added to. */
  selectedAction: RemoteAction | null;
  lastPress: KeyPress | null;
  selectAction(action: RemoteAction | null): void;
  dismissPress(): void;
  clearKeys(action: RemoteAction): void;
  /** Restores the keys from before `selectedAction` was selected. Null while they are unchanged. */
  undoChanges: (() => void) | null;
  resetKeys(): void;
}

export function useRemoteSetup(): RemoteSetup {
  const { preferences, stores } = useRuntime();
  const [selectedAction, setSelectedAction] = useState<RemoteAction | null>(null);
  const [lastPress, setLastPress] = useState<KeyPress | null>(null);
  const learnedKeys = usePrefsStore((prefs) => prefs.remote.learnedKeys);
  const [keysAtSelection, setKeysAtSelection] = useState(learnedKeys);
  // Read at each press, because one button can send two keys between renders.
  const getLearnedKeys = (): LearnedKeys => stores.prefs.getState().remote.learnedKeys;
  const saveKeys = (keys: LearnedKeys): void => void preferences.updateSection('remote', { learnedKeys: keys });

  useAnyKeyPress((keyCode) => {
    setLastPress({ keyCode, action: findKeyAction(keyCode, selectedAction ? keysAtSelection : getLearnedKeys()) });
    if (selectedAction) saveKeys(addActionKey(selectedAction, keyCode, getLearnedKeys()));
  });

  function undoChanges(): void {
    saveKeys(keysAtSelection);
    setLastPress(null);
  }

  return {
    selectedAction,
    lastPress,
    selectAction(action) {
      setSelectedAction(action);
      setKeysAtSelection(learnedKeys);
      setLastPress(null);
    },
    dismissPress: () => setLastPress(null),
    clearKeys(action) {
      saveKeys(clearActionKeys(action, getLearnedKeys()));
      setLastPress(null);
    },
    undoChanges: isEqual(learnedKeys, keysAtSelection) ? null : undoChanges,
    resetKeys: () => saveKeys({}),
  };
}
