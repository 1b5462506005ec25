import { z } from 'zod';

import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import { RecordStorage } from '@/services/storage/RecordStorage';
import type { RecordFormat } from '@/services/storage/storedRecord';

const STORAGE_KEY = 'reportedRecordings';
const RECORD_FORMAT: RecordFormat<string[]> = { version: 1, schema: z.array(z.string()) };
/** A camera repeats only its latest recording and its latest recovery. */
const MAX_ID_COUNT = 200;

/** The recordings that the user has been told about. It is stored, because a camera repeats them after a restart. */
export class ReportHistory {
  private readonly records: RecordStorage;
  private ids: string[] = [];

  constructor(platform: ServicePlatform) {
    this.records = new RecordStorage(platform);
  }

  async load(): Promise<void> {
    this.ids = (await this.records.loadRecord(STORAGE_KEY, RECORD_FORMAT)) ?? [];
  }

  /** Returns false when `id` was added before. */
  addId(id: string): boolean {
    if (this.ids.includes(id)) return false;
    this.ids = [...this.ids, id].slice(-MAX_ID_COUNT);
    this.records.setRecord(STORAGE_KEY, RECORD_FORMAT, this.ids);
    void this.records.saveChanges();
    return true;
  }
}
