import type { ServiceContext } from '@/services/platform/ServiceContext';
import { scriptSchema, type Script } from '@/services/scripts/Script';
import type { ScriptsStore } from '@/services/scripts/scriptsStore';
import { RecordStorage } from '@/services/storage/RecordStorage';
import { parseRecord, type RecordFormat } from '@/services/storage/storedRecord';

const KEY_PREFIX = 'scripts/';
const RECORD_FORMAT: RecordFormat<Script> = { version: 1, schema: scriptSchema };

/** Mirrors the scripts store to storage, one record per script. */
export class ScriptPersistence {
  private readonly records: RecordStorage;

  constructor(
    private readonly context: ServiceContext,
    private readonly store: ScriptsStore,
  ) {
    this.records = new RecordStorage(context.platform, (saveState) => store.setState({ saveState }));
  }

  /** An unreadable record stays under its key, where the release that wrote it can still read it. */
  async load(): Promise<void> {
    const { storage, logError } = this.context.platform;
    const records = await storage.getItemsByPrefix(KEY_PREFIX);
    const scripts: Script[] = [];
    for (const [key, text] of records) {
      try {
        const script = parseRecord(RECORD_FORMAT, text);
        if (key !== KEY_PREFIX + script.id) throw new RangeError(`script id ${script.id} differs from key ${key}`);
        scripts.push(script);
      } catch (error) {
        logError(`parseRecord ${key}`, error);
      }
    }
    scripts.sort((first, second) => first.position - second.position);
    this.store.setState({ scripts, unreadableRecordCount: records.length - scripts.length });
  }

  setScript(script: Script): void {
    this.records.setRecord(KEY_PREFIX + script.id, RECORD_FORMAT, script);
  }

  removeScript(id: string): void {
    this.records.removeRecord(KEY_PREFIX + id);
  }

  saveChanges(): Promise<void> {
    return this.records.saveChanges();
  }
}
