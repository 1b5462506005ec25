import { useRef, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import type { ImportSource } from '@/services/platform/DocumentExchange';
import type { ImportKind, ImportResult } from '@/services/scripts/ScriptImporter';

type GetSource = () => ImportSource | Promise<ImportSource>;

export interface ImportFailure {
  /** Has at least one refusal. */
  result: ImportResult;
  /** Opens the picker again. Absent when the source was not the picker. */
  pickAgain?(): void;
}

export interface ScriptImport {
  isImporting: boolean;
  failure: ImportFailure | null;
  pickFiles(kind: ImportKind): void;
  pasteText(): void;
  importSource(getSource: GetSource): void;
  dismissFailure(): void;
}

export function useScriptImport(onResult: (result: ImportResult) => void): ScriptImport {
  const { scriptImporter, platform } = useRuntime();
  const [isImporting, setIsImporting] = useState(false);
  const [failure, setFailure] = useState<ImportFailure | null>(null);
  // State would still be stale for the second tap of a double tap.
  const runningCount = useRef(0);

  async function runImport(getSource: GetSource, kind: ImportKind, pickAgain?: () => void): Promise<void> {
    runningCount.current++;
    setFailure(null);
    // The picker resolves only after it has downloaded a file from cloud storage.
    setIsImporting(true);
    const result = await scriptImporter.importSource(getSource, kind);
    runningCount.current--;
    setIsImporting(runningCount.current > 0);
    if (result.refusals.length > 0) setFailure({ result, pickAgain });
    onResult(result);
  }

  function pickFiles(kind: ImportKind): void {
    if (runningCount.current === 0) void runImport(platform.documents.pickDocuments, kind, () => pickFiles(kind));
  }

  function pasteText(): void {
    if (runningCount.current === 0) void runImport(platform.documents.readClipboardText, 'script');
  }

  return {
    isImporting,
    failure,
    pickFiles,
    pasteText,
    importSource: (getSource) => void runImport(getSource, 'script'),
    dismissFailure: () => setFailure(null),
  };
}
