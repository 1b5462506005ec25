import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Snackbar } from '@/components/ui/Snackbar';
import type { ImportResult } from '@/services/scripts/ScriptImporter';

export type TransferNotice = { kind: 'imported' | 'restored'; count: number } | { kind: 'shareFailed' };

/** Null for a single script, which is opened instead, and when nothing was imported. */
export function getImportNotice({ scriptIds, restoredCount }: ImportResult): TransferNotice | null {
  if (restoredCount !== null) return { kind: 'restored', count: restoredCount + scriptIds.length };
  return scriptIds.length > 1 ? { kind: 'imported', count: scriptIds.length } : null;
}

interface TransferSnackbarProps {
  notice: TransferNotice;
  onTimeout(): void;
}

export function TransferSnackbar({ notice, onTimeout }: TransferSnackbarProps): ReactElement {
  const { t } = useTranslation();
  if (notice.kind === 'shareFailed') {
    return <Snackbar icon="error" tone="error" message={t('scripts.shareFailed')} onTimeout={onTimeout} />;
  }
  const { kind, count } = notice;
  const restoredMessage = count === 0 ? t('scripts.nothingToRestore') : t('scripts.restored', { count });
  const message = kind === 'imported' ? t('scripts.imported', { count }) : restoredMessage;
  return <Snackbar icon="check-circle" tone="success" message={message} onTimeout={onTimeout} />;
}
