import { useState } from 'react';

import { useAnyKeyPress } from '@/hooks/remote/useAnyKeyPress';
import { useRuntime } from '@/hooks/useRuntime';
import type { LearnedKeys } from '@/services/preferences/remotePrefs';
import { addActionKey, clearActionKeys, findKeyAction } from '@/services/remote/keyBindings';
import type { RemoteAction } from '@/services/remote/remoteActions';

export interface KeyPress {
  keyCode: string;
  /** The action that the key had when it was pressed. */
  action: RemoteAction | undefined;
}

interface RemoteSetup {
  /** The action that a pressed key is added to. */
  selectedAction: RemoteAction | null;
  lastPress: KeyPress | null;
  selectAction(action: RemoteAction | null): void;
  dismissPress(): void;
  clearKeys(action: RemoteAction): void;
  resetKeys(): void;
}

export function useRemoteSetup(): RemoteSetup {
  const { preferences, stores } = useRuntime();
  const [selectedAction, setSelectedAction] = useState<RemoteAction | null>(null);
  const [lastPress, setLastPress] = useState<KeyPress | null>(null);
  // Read at each press, because one button can send two keys between renders.
  const getLearnedKeys = (): LearnedKeys => stores.prefs.getState().remote.learnedKeys;
  const saveKeys = (learnedKeys: LearnedKeys): void => void preferences.updateSection('remote', { learnedKeys });

  useAnyKeyPress((keyCode) => {
    setLastPress({ keyCode, action: findKeyAction(keyCode, getLearnedKeys()) });
    if (selectedAction) saveKeys(addActionKey(selectedAction, keyCode, getLearnedKeys()));
  });

  return {
    selectedAction,
    lastPress,
    selectAction(action) {
      setSelectedAction(action);
      setLastPress(null);
    },
    dismissPress: () => setLastPress(null),
    clearKeys(action) {
      saveKeys(clearActionKeys(action, getLearnedKeys()));
      setLastPress(null);
    },
    resetKeys: () => saveKeys({}),
  };
}
