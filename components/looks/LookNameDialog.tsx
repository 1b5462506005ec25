import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextInputDialog } from '@/components/ui/TextInputDialog';
import { useLooksStore } from '@/hooks/useStores';
import { MAX_LOOK_NAME_LENGTH, type Look } from '@/services/looks/Look';
import { createDefaultLookName, getLookNameError } from '@/services/looks/lookNames';

const ERROR_KEYS = {
  empty: 'looks.name.empty',
  tooLong: 'looks.name.tooLong',
  duplicate: 'looks.name.duplicate',
} as const;

interface LookNameDialogProps {
  /** The look to rename. Null names a new one. */
  look: Look | null;
  onSubmit(name: string): void;
  onClose(): void;
}

export function LookNameDialog({ look, onSubmit, onClose }: LookNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const otherLooks = useLooksStore((state) => state.looks).filter(({ id }) => id !== look?.id);
  const formatDefaultName = (lookNumber: number): string => t('looks.name.default', { lookNumber });

  function getErrorMessage(text: string): string | null {
    const error = getLookNameError(text, otherLooks);
    return error && t(ERROR_KEYS[error], { maxLength: MAX_LOOK_NAME_LENGTH });
  }

  return (
    <TextInputDialog
      isOpen
      title={t(look === null ? 'looks.save' : 'scripts.rename')}
      label={t('looks.name.label')}
      initialValue={look?.name ?? createDefaultLookName(otherLooks, formatDefaultName)}
      getErrorMessage={getErrorMessage}
      onSubmit={(text) => onSubmit(text.trim())}
      onClose={onClose}
    />
  );
}
