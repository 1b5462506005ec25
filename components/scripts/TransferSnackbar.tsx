import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Snackbar } from '@/components/ui/Snackbar';

export type TransferNotice = { kind: 'restored'; addedCount: number } | { kind: 'shareFailed' };

interface TransferSnackbarProps {
  notice: TransferNotice;
  onTimeout(): void;
}

export function TransferSnackbar({ notice, onTimeout }: TransferSnackbarProps): ReactElement {
  const { t } = useTranslation();
  if (notice.kind === 'shareFailed') {
    return <Snackbar icon="error" tone="error" message={t('scripts.shareFailed')} onTimeout={onTimeout} />;
  }
  const count = notice.addedCount;
  const message = count === 0 ? t('scripts.nothingToRestore') : t('scripts.restored', { count });
  return <Snackbar icon="check-circle" tone="success" message={message} onTimeout={onTimeout} />;
}
