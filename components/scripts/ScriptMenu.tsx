import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import type { Action } from '@/components/ui/Button';
import { useMoveActions } from '@/hooks/scripts/useMoveActions';
import { useRuntime } from '@/hooks/useRuntime';
import { removeIsolates } from '@/services/i18n/bidiIsolates';
import type { Script } from '@/services/scripts/Script';

interface ScriptMenuProps {
  script: Script;
  isReorderable: boolean;
  onOpenRoughCut(): void;
  onRename(): void;
  onDuplicated(): void;
  onShare(): void;
  onDelete(): void;
  onClose(): void;
}

export function ScriptMenu({
  script,
  isReorderable,
  onOpenRoughCut,
  onRename,
  onDuplicated,
  onShare,
  onDelete,
  onClose,
}: ScriptMenuProps): ReactElement {
  const { t } = useTranslation();
  const { prompterController, scriptLibrary } = useRuntime();
  const moveActions = useMoveActions(script.id);

  function duplicateScript(): void {
    const copyId = scriptLibrary.duplicateScript(script.id, (title) =>
      removeIsolates(t('scripts.copyTitle', { title })),
    );
    prompterController.copyScriptSettings(script.id, copyId);
    onDuplicated();
  }

  const actions: Action[] = [
    { icon: 'movie', label: t('roughCut.title'), onPress: onOpenRoughCut, isDisabled: script.body === '' },
    { icon: 'edit', label: t('scripts.rename'), onPress: onRename },
    { icon: 'content-copy', label: t('scripts.duplicate'), onPress: duplicateScript },
    { icon: 'share', label: t('scripts.share'), onPress: onShare, isDisabled: script.body === '' },
    ...(isReorderable ? moveActions : []),
    { icon: 'delete', label: t('scripts.delete'), onPress: onDelete, isDestructive: true },
  ];

  return <ActionSheet isOpen title={script.title} actions={actions} onClose={onClose} />;
}
