import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportRefusalList } from '@/components/scripts/ImportRefusalList';
import { Dialog } from '@/components/ui/Dialog';
import type { ImportFailure } from '@/hooks/scripts/useScriptImport';

interface ImportRefusalDialogProps {
  failure: ImportFailure;
  onClose(): void;
}

export function ImportRefusalDialog({
  failure: { result, pickAgain },
  onClose,
}: ImportRefusalDialogProps): ReactElement {
  const { t } = useTranslation();
  const isPartial = result.scriptIds.length > 0 || result.restoredCount !== null;

  return (
    <Dialog
      isOpen
      title={isPartial ? t('scripts.refused.partialTitle') : t('scripts.refused.title')}
      confirmAction={pickAgain && { label: t('scripts.refused.chooseAnother'), onPress: pickAgain }}
      cancelLabel={t('common.close')}
      onClose={onClose}
    >
      <ImportRefusalList refusals={result.refusals} />
    </Dialog>
  );
}
