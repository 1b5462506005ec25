import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextInputDialog } from '@/components/ui/TextInputDialog';
import { useRuntime } from '@/hooks/useRuntime';
import { MAX_TITLE_LENGTH, type Script } from '@/services/scripts/Script';

interface RenameScriptDialogProps {
  script: Script;
  onClose(): void;
}

export function RenameScriptDialog({ script, onClose }: RenameScriptDialogProps): ReactElement {
  const { t } = useTranslation();
  const { scriptLibrary } = useRuntime();

  function getErrorMessage(text: string): string | null {
    const { length } = text.trim();
    if (length === 0) return t('editor.titleRequired');
    return length > MAX_TITLE_LENGTH ? t('editor.titleTooLong', { maxLength: MAX_TITLE_LENGTH }) : null;
  }

  function renameScript(text: string): void {
    scriptLibrary.updateScript(script.id, { title: text.trim() });
    void scriptLibrary.saveChanges();
  }

  return (
    <TextInputDialog
      isOpen
      title={t('scripts.rename')}
      label={t('editor.title')}
      initialValue={script.title}
      getErrorMessage={getErrorMessage}
      onSubmit={renameScript}
      onClose={onClose}
    />
  );
}
