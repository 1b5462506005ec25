import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Snackbar } from '@/components/ui/Snackbar';
import type { ImportResult } from '@/services/scripts/ScriptImporter';

export type ScriptNotice = { kind: 'imported' | 'restored'; count: number } | { kind: 'duplicated' | 'shareFailed' };

/** Null for a single script, which is opened instead, and when nothing was imported. */
export function getImportNotice({ scriptIds, restoredCount }: ImportResult): ScriptNotice | null {
  if (restoredCount !== null) return { kind: 'restored', count: restoredCount + scriptIds.length };
  return scriptIds.length > 1 ? { kind: 'imported', count: scriptIds.length } : null;
}

function describeNotice(notice: ScriptNotice, t: TFunction): string {
  switch (notice.kind) {
    case 'imported':
      return t('scripts.imported', { count: notice.count });
    case 'restored':
      return notice.count === 0 ? t('scripts.nothingToRestore') : t('scripts.restored', { count: notice.count });
    case 'duplicated':
      return t('scripts.duplicated');
    case 'shareFailed':
      return t('scripts.shareFailed');
  }
}

interface ScriptSnackbarProps {
  notice: ScriptNotice;
  onTimeout(): void;
}

export function ScriptSnackbar({ notice, onTimeout }: ScriptSnackbarProps): ReactElement {
  const { t } = useTranslation();
  const isFailure = notice.kind === 'shareFailed';

  return (
    <Snackbar
      icon={isFailure ? 'error' : 'check-circle'}
      tone={isFailure ? 'error' : 'success'}
      message={describeNotice(notice, t)}
      onTimeout={onTimeout}
    />
  );
}
