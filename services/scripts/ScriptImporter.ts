import { assertFileSize } from '@/services/documents/documentLimits';
import { getFileExtension } from '@/services/documents/documentText';
import { ScriptFileError, type ScriptFileErrorReason } from '@/services/documents/ScriptFileError';
import type { ImportSource, PickedDocument } from '@/services/platform/DocumentExchange';
import type { LogError } from '@/services/platform/ServicePlatform';
import { parseScriptFile, parseScriptText } from '@/services/scripts/parseScriptFile';
import type { ScriptContent } from '@/services/scripts/Script';
import { restoreBackup } from '@/services/scripts/scriptBackup';
import type { ScriptLibrary } from '@/services/scripts/ScriptLibrary';
import type { BackupSection } from '@/services/storage/BackupSection';

/** What the user asked to import. */
export type ImportKind = 'script' | 'backup';

export interface ImportRefusal {
  /** Null for text, and when the picker itself failed. */
  fileName: string | null;
  reason: ScriptFileErrorReason | 'unreadable' | 'noText';
}

export interface ImportResult {
  /** In the order of the file names. */
  scriptIds: string[];
  /** The scripts that backups added. Null when no backup was restored. */
  restoredCount: number | null;
  refusals: ImportRefusal[];
}

/** Adds files and text to the library. One refused file does not stop the others. */
export class ScriptImporter {
  constructor(
    private readonly library: ScriptLibrary,
    private readonly backupSections: BackupSection[],
    private readonly logError: LogError,
  ) {}

  /** Never rejects: the result lists every failure, that of `getSource` included. */
  async importSource(getSource: () => ImportSource | Promise<ImportSource>, kind: ImportKind): Promise<ImportResult> {
    const result: ImportResult = { scriptIds: [], restoredCount: null, refusals: [] };
    try {
      const source = await getSource();
      if (typeof source !== 'string') await this.importDocuments(source, kind, result);
      else if (source.trim() === '') result.refusals.push({ fileName: null, reason: 'noText' });
      else this.addScript(parseScriptText(source), result);
    } catch (error) {
      result.refusals.push(this.createRefusal(null, error));
    }
    return result;
  }

  private async importDocuments(documents: PickedDocument[], kind: ImportKind, result: ImportResult): Promise<void> {
    // "Part 2" comes before "Part 10".
    const collator = new Intl.Collator(undefined, { numeric: true });
    for (const document of [...documents].sort((first, second) => collator.compare(first.fileName, second.fileName))) {
      try {
        await this.importDocument(document, kind, result);
      } catch (error) {
        result.refusals.push(this.createRefusal(document.fileName, error));
      }
      this.deleteCopy(document);
    }
  }

  private async importDocument(document: PickedDocument, kind: ImportKind, result: ImportResult): Promise<void> {
    // Users also look for Restore under Import.
    if (kind === 'backup' || getFileExtension(document.fileName) === '.json') {
      const addedCount = await restoreBackup(this.library, document, this.backupSections);
      result.restoredCount = (result.restoredCount ?? 0) + addedCount;
    } else {
      assertFileSize(document.sizeBytes);
      this.addScript(parseScriptFile(document.fileName, await document.readBytes(Infinity)), result);
    }
  }

  /** The first script goes to the top of the list, and each later one after the last. An equal script is reused. */
  private addScript(content: ScriptContent, { scriptIds }: ImportResult): void {
    const [existingId] = this.library.findScriptIds([content]);
    const index = this.library.scripts.findIndex(({ id }) => id === scriptIds.at(-1)) + 1;
    scriptIds.push(existingId ?? this.library.createScript(content, index));
  }

  private createRefusal(fileName: string | null, error: unknown): ImportRefusal {
    if (error instanceof ScriptFileError) return { fileName, reason: error.reason };
    this.logError('importSource', error);
    return { fileName, reason: 'unreadable' };
  }

  private deleteCopy(document: PickedDocument): void {
    try {
      document.deleteCopy();
    } catch (error) {
      this.logError('document.deleteCopy', error);
    }
  }
}
