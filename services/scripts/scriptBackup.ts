import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';

import type { PickedDocument, TextDocument } from '@/services/platform/DocumentExchange';
import { scriptContentSchema, type Script } from '@/services/scripts/Script';
import { ScriptFileError } from '@/services/documents/ScriptFileError';
import type { ScriptLibrary } from '@/services/scripts/ScriptLibrary';
import type { BackupSection } from '@/services/storage/BackupSection';

const BACKUP_FORMAT = 'viewpair-scripts';
const BACKUP_VERSION = 2;
/** `format` is the first field, so it lies within this many bytes. */
const HEADER_BYTES = 256;

/** Every version keeps these two fields, so that an older release can tell a newer backup from a damaged one. */
const headerSchema = z.looseObject({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });
/** Version 1 has no ids and no sections. */
const scriptsSchema = z.array(scriptContentSchema.extend({ id: z.string().optional() }));

interface Backup {
  scripts: z.infer<typeof scriptsSchema>;
  sectionContents: { section: BackupSection; data: unknown }[];
}

export function createBackupDocument(scripts: Script[], date: Date, sections: BackupSection[] = []): TextDocument {
  const backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    scripts: scripts.map(({ id, title, body }) => ({ id, title, body })),
    ...Object.fromEntries(sections.map((section) => [section.name, section.exportData()])),
  };
  return {
    fileName: `${BACKUP_FORMAT}-${formatISO(date, { representation: 'date' })}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(backup, null, 2),
  };
}

function parseBackup(bytes: Uint8Array, sections: BackupSection[]): Backup {
  try {
    const backup = headerSchema.parse(JSON.parse(legacyHookDecode(bytes)));
    if (backup.version > BACKUP_VERSION) {
      throw new ScriptFileError('newerBackup', `backup version ${backup.version} is above ${BACKUP_VERSION}`);
    }
    return {
      scripts: scriptsSchema.parse(backup.scripts),
      sectionContents: sections
        .filter(({ name }) => name in backup)
        .map((section) => ({ section, data: section.schema.parse(backup[section.name]) })),
    };
  } catch (error) {
    if (error instanceof ScriptFileError) throw error;
    throw new ScriptFileError('notBackup', `bytes are not a valid ${BACKUP_FORMAT} backup`, { cause: error });
  }
}

/**
 * Returns the number of scripts added. Throws `ScriptFileError` before anything is added. There is no size limit,
 * because every backup that the app wrote must restore; any other file is refused by its first bytes.
 */
export async function restoreBackup(
  library: ScriptLibrary,
  document: PickedDocument,
  sections: BackupSection[] = [],
): Promise<number> {
  if (!legacyHookDecode(await document.readBytes(HEADER_BYTES)).includes(BACKUP_FORMAT)) {
    throw new ScriptFileError('notBackup', `the first ${HEADER_BYTES} bytes do not name ${BACKUP_FORMAT}`);
  }
  const { scripts, sectionContents } = parseBackup(await document.readBytes(Infinity), sections);
  const addedCount = library.addMissingScripts(scripts);

  const scriptIds = new Map<string, string>();
  library.findScriptIds(scripts).forEach((localId, index) => {
    const backupId = scripts[index].id;
    if (backupId !== undefined && localId !== undefined) scriptIds.set(backupId, localId);
  });
  for (const { section, data } of sectionContents) section.restoreData(data, scriptIds);
  return addedCount;
}
