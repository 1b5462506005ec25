import { formatISO } from 'date-fns/formatISO';

import type { PickedDocument, TextDocument } from '@/services/platform/DocumentExchange';
import { assertFileSize } from '@/services/scripts/fileSizeLimit';
import { getFileExtension, parseScriptFile } from '@/services/scripts/parseScriptFile';
import type { ScriptContent } from '@/services/scripts/Script';
import { parseBackup, serializeBackup } from '@/services/scripts/scriptBackup';
import { ScriptFileError } from '@/services/scripts/ScriptFileError';
import type { ScriptLibrary } from '@/services/scripts/ScriptLibrary';

/** Above the limit for one script file: 500 full-length Thai scripts take 75 MB. */
const MAX_BACKUP_BYTES = 100 * 1024 * 1024;
/** What Android, iOS or Windows refuses in a file name, and the leading dot of a hidden file. */
const UNSAFE_FILE_NAME_PATTERN = /^\.|[\\/:*?"<>|\p{Cc}]/gu;

export type ImportResult = { kind: 'script'; scriptId: string } | { kind: 'backup'; addedCount: number };

export async function restoreBackup(library: ScriptLibrary, document: PickedDocument): Promise<ImportResult> {
  if (document.sizeBytes > MAX_BACKUP_BYTES) {
    throw new ScriptFileError('notBackup', `sizeBytes ${document.sizeBytes} exceeds ${MAX_BACKUP_BYTES}`);
  }
  return { kind: 'backup', addedCount: library.addMissingScripts(parseBackup(await document.readBytes())) };
}

/** Adds a script file to the top of the list. A backup is restored, since users also look for that under Import. */
export async function importDocument(library: ScriptLibrary, document: PickedDocument): Promise<ImportResult> {
  if (getFileExtension(document.fileName) === '.json') return restoreBackup(library, document);
  assertFileSize(document.sizeBytes);
  const content = parseScriptFile(document.fileName, await document.readBytes());
  return { kind: 'script', scriptId: library.createScript(content) };
}

export function createScriptDocument({ title, body }: ScriptContent): TextDocument {
  return { fileName: `${title.replace(UNSAFE_FILE_NAME_PATTERN, '_')}.txt`, mimeType: 'text/plain', text: body };
}

export function createBackupDocument(scripts: ScriptContent[], date: Date): TextDocument {
  return {
    fileName: `viewpair-scripts-${formatISO(date, { representation: 'date' })}.json`,
    mimeType: 'application/json',
    text: serializeBackup(scripts),
  };
}
