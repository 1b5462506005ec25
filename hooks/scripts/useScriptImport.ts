import { useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import type { PickedDocument } from '@/services/platform/DocumentExchange';
import { ScriptFileError, type ScriptFileErrorReason } from '@/services/scripts/ScriptFileError';
import { importDocument, restoreBackup, type ImportResult } from '@/services/scripts/scriptTransfer';

export type ImportKind = ImportResult['kind'];

export interface ImportRefusal {
  kind: ImportKind;
  /** Undefined when the picker itself failed. */
  fileName: string | undefined;
  reason: ScriptFileErrorReason | 'unreadable';
}

interface ScriptImport {
  isImporting: boolean;
  refusal: ImportRefusal | null;
  /** Opens the document picker. Never rejects. */
  startImport(kind: ImportKind): Promise<void>;
  dismissRefusal(): void;
}

export function useScriptImport(onImported: (result: ImportResult) => void): ScriptImport {
  const { scriptLibrary, platform } = useRuntime();
  const [isImporting, setIsImporting] = useState(false);
  const [refusal, setRefusal] = useState<ImportRefusal | null>(null);

  async function startImport(kind: ImportKind): Promise<void> {
    if (isImporting) return;
    setRefusal(null);
    // The picker resolves only after it has downloaded a file from cloud storage.
    setIsImporting(true);
    const addDocument = kind === 'backup' ? restoreBackup : importDocument;
    let document: PickedDocument | null = null;
    try {
      document = await platform.documents.pickDocument();
      if (document !== null) onImported(await addDocument(scriptLibrary, document));
    } catch (error) {
      const reason = error instanceof ScriptFileError ? error.reason : 'unreadable';
      if (reason === 'unreadable') platform.logError('documents.pickDocument', error);
      setRefusal({ kind, fileName: document?.fileName, reason });
    }
    setIsImporting(false);
  }

  return { isImporting, refusal, startImport, dismissRefusal: () => setRefusal(null) };
}
