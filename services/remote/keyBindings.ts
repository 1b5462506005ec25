import type { LearnedKeys } from '@/services/preferences/remotePrefs';
import { REMOTE_ACTIONS, type RemoteAction } from '@/services/remote/remoteActions';

/** The most recently learned key comes first. A learned key loses its default action. */
export function listActionKeys(action: RemoteAction, learnedKeys: LearnedKeys): string[] {
  const learned = Object.keys(learnedKeys).filter((keyCode) => learnedKeys[keyCode] === action.id);
  return [...learned.reverse(), ...action.defaultKeys.filter((keyCode) => !(keyCode in learnedKeys))];
}

export function findKeyAction(keyCode: string, learnedKeys: LearnedKeys): RemoteAction | undefined {
  return REMOTE_ACTIONS.find((action) => listActionKeys(action, learnedKeys).includes(keyCode));
}

/** The action keeps its other keys, because some buttons send two keys in turn. */
export function addActionKey(action: RemoteAction, keyCode: string, learnedKeys: LearnedKeys): LearnedKeys {
  const { [keyCode]: _formerActionId, ...otherKeys } = learnedKeys;
  return { ...otherKeys, [keyCode]: action.id };
}

export function clearActionKeys(action: RemoteAction, learnedKeys: LearnedKeys): LearnedKeys {
  const clearedEntries = listActionKeys(action, learnedKeys).map((keyCode) => [keyCode, null]);
  return { ...learnedKeys, ...Object.fromEntries(clearedEntries) };
}
