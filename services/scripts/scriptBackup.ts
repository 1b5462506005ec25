import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';

import { scriptContentSchema, type ScriptContent } from '@/services/scripts/Script';
import { ScriptFileError } from '@/services/scripts/ScriptFileError';

const BACKUP_FORMAT = 'viewpair-scripts';
const BACKUP_VERSION = 1;

/** Every version keeps these two fields, so that an older release can tell a newer backup from a damaged one. */
const headerSchema = z.looseObject({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });
const backupSchema = z.object({ scripts: z.array(scriptContentSchema) });

export function serializeBackup(scripts: ScriptContent[]): string {
  const contents = scripts.map(({ title, body }) => ({ title, body }));
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, scripts: contents }, null, 2);
}

/** Returns the scripts in list order. Throws `ScriptFileError`. */
export function parseBackup(bytes: Uint8Array): ScriptContent[] {
  try {
    const backup = headerSchema.parse(JSON.parse(legacyHookDecode(bytes)));
    if (backup.version > BACKUP_VERSION) {
      throw new ScriptFileError('newerBackup', `backup version ${backup.version} is above ${BACKUP_VERSION}`);
    }
    return backupSchema.parse(backup).scripts;
  } catch (error) {
    if (error instanceof ScriptFileError) throw error;
    throw new ScriptFileError('notBackup', `bytes are not a valid ${BACKUP_FORMAT} backup`, { cause: error });
  }
}
