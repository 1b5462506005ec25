import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import { parseRecord, type RecordFormat } from '@/services/storage/storedRecord';

/** Resolves with null when the record is absent or unreadable. An unreadable record is kept under `unreadable/`. */
export async function loadRecord<Data>(
  { storage, logError }: Pick<ServicePlatform, 'storage' | 'logError'>,
  key: string,
  format: RecordFormat<Data>,
): Promise<Data | null> {
  const text = await storage.getItem(key);
  if (text === null) return null;
  try {
    return parseRecord(format, text);
  } catch (error) {
    logError(`loadRecord ${key}`, error);
    await storage.setItem(`unreadable/${key}`, text);
    return null;
  }
}
