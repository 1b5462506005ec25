import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';
import { useScriptsStore } from '@/hooks/useStores';

interface MoveAction {
  name: 'moveUp' | 'moveDown';
  icon: 'arrow-upward' | 'arrow-downward';
  label: string;
  onPress(): void;
}

/** The alternatives to a drag: Move up and Move down, each where the script can move that way. */
export function useMoveActions(scriptId: string): MoveAction[] {
  const { t } = useTranslation();
  const { scriptLibrary } = useRuntime();
  const index = useScriptsStore((state) => state.scripts.findIndex(({ id }) => id === scriptId));
  const scriptCount = useScriptsStore((state) => state.scripts.length);

  function moveToIndex(targetIndex: number): void {
    scriptLibrary.moveScript(scriptId, targetIndex);
    AccessibilityInfo.announceForAccessibility(t('scripts.moved', { position: targetIndex + 1, total: scriptCount }));
  }

  const actions: MoveAction[] = [];
  if (index > 0) {
    actions.push({
      name: 'moveUp',
      icon: 'arrow-upward',
      label: t('scripts.moveUp'),
      onPress: () => moveToIndex(index - 1),
    });
  }
  if (index < scriptCount - 1) {
    actions.push({
      name: 'moveDown',
      icon: 'arrow-downward',
      label: t('scripts.moveDown'),
      onPress: () => moveToIndex(index + 1),
    });
  }
  return actions;
}
