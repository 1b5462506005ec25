import type { z } from 'zod';

/** Data that a backup holds beside the scripts. A backup without the section restores without it. */
export interface BackupSection<Data = unknown> {
  /** The section's field in the backup file. */
  name: string;
  /** Must accept what every earlier release exported. */
  schema: z.ZodType<Data>;
  exportData(): Data;
  /**
   * Adds what is missing and changes nothing that exists, so a second restore has no effect. `scriptIds` maps each
   * script id in the backup to the id of the same script on this phone.
   */
  restoreData(data: Data, scriptIds: ReadonlyMap<string, string>): void;
}
