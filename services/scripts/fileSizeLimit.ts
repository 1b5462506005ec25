import { ScriptFileError } from '@/services/scripts/ScriptFileError';

export const MAX_FILE_MB = 20;
const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;

/** Applies to a script file as it is stored, and again as it is unpacked. */
export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new ScriptFileError('tooLarge', `file is too large: sizeBytes ${sizeBytes} exceeds ${MAX_FILE_MB} MB`);
  }
}
