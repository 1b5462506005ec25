import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LookSummary } from '@/components/looks/LookSummary';
import { ActionSheet } from '@/components/ui/ActionSheet';
import type { Action } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useRuntime } from '@/hooks/useRuntime';
import type { Look } from '@/services/looks/Look';

interface LookDialogProps {
  kind: 'update' | 'delete';
  look: Look;
  onClose(): void;
}

function LookDialog({ kind, look, onClose }: LookDialogProps): ReactElement {
  const { t } = useTranslation();
  const { lookLibrary, monitorController } = useRuntime();
  const isDeletion = kind === 'delete';

  function confirmChange(): void {
    onClose();
    if (isDeletion) lookLibrary.deleteLook(look.id);
    else void monitorController.updateLook(look.id);
  }

  return (
    <Dialog
      isOpen
      title={t(isDeletion ? 'looks.delete.title' : 'looks.update.title', { name: look.name })}
      message={t(isDeletion ? 'looks.delete.message' : 'looks.update.message')}
      confirmAction={{
        label: t(isDeletion ? 'scripts.delete' : 'looks.update.action'),
        isDestructive: isDeletion,
        onPress: confirmChange,
      }}
      onClose={onClose}
    />
  );
}

interface LookMenuProps {
  look: Look | null;
  isApplied: boolean;
  onClose(): void;
}

/** The menu of `look`, and the dialog that follows it. A null `look` closes only the menu. */
export function LookMenu({ look, isApplied, onClose }: LookMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const [dialog, setDialog] = useState<Omit<LookDialogProps, 'onClose'> | null>(null);
  if (dialog !== null) return <LookDialog {...dialog} onClose={() => setDialog(null)} />;
  if (look === null) return null;

  const applyAction: Action = {
    icon: 'check',
    label: t('looks.apply'),
    onPress: () => monitorController.applyLook(look.id),
  };
  const actions: Action[] = [
    ...(isApplied ? [] : [applyAction]),
    { icon: 'sync', label: t('looks.update.action'), onPress: () => setDialog({ kind: 'update', look }) },
    { icon: 'edit', label: t('scripts.rename'), onPress: () => monitorController.setRenamedLook(look.id) },
    {
      icon: 'delete',
      label: t('scripts.delete'),
      isDestructive: true,
      onPress: () => setDialog({ kind: 'delete', look }),
    },
  ];
  return (
    <ActionSheet isOpen title={look.name} actions={actions} onClose={onClose}>
      <LookSummary look={look} />
    </ActionSheet>
  );
}
