import { TaskQueue } from '@/services/events/TaskQueue';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import { scriptSchema, type Script } from '@/services/scripts/Script';
import { parseRecord, serializeRecord, type RecordFormat } from '@/services/storage/storedRecord';
import type { CancelTimer } from '@/services/time/Clock';

const KEY_PREFIX = 'scripts/';
const RECORD_FORMAT: RecordFormat<Script> = { version: 1, schema: scriptSchema };
const AUTOSAVE_DELAY_MS = 500;

/** Mirrors the scripts store to storage, one record per script. A change stays pending until its write succeeds. */
export class ScriptPersistence {
  private readonly pendingIds = new Set<string>();
  private readonly writeQueue = new TaskQueue();
  private cancelAutosave: CancelTimer | null = null;

  constructor(private readonly context: ServiceContext) {}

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
    this.context.stores.scripts.setState({ scripts, unreadableRecordCount: records.length - scripts.length });
  }

  markChanged(scriptIds: string[]): void {
    for (const id of scriptIds) this.pendingIds.add(id);
    const store = this.context.stores.scripts;
    if (store.getState().saveState === 'saved') store.setState({ saveState: 'saving' });
  }

  /** A later call does not restart the delay, so continuous typing is saved too. */
  scheduleSave(): void {
    this.cancelAutosave ??= this.context.platform.clock.startTimeout(AUTOSAVE_DELAY_MS, () => void this.saveChanges());
  }

  saveChanges(): Promise<void> {
    this.cancelAutosave?.();
    this.cancelAutosave = null;
    return this.writeQueue.enqueue(() => this.writePendingRecords());
  }

  private async writePendingRecords(): Promise<void> {
    let hasFailed = false;
    for (const id of [...this.pendingIds]) {
      // Delete first, so that an edit during the write makes the script pending again.
      this.pendingIds.delete(id);
      try {
        await this.writeRecord(id);
      } catch (error) {
        this.context.platform.logError(`writeRecord ${KEY_PREFIX}${id}`, error);
        this.pendingIds.add(id);
        hasFailed = true;
      }
    }
    if (hasFailed) this.context.stores.scripts.setState({ saveState: 'failed' });
    else if (this.pendingIds.size === 0) this.context.stores.scripts.setState({ saveState: 'saved' });
  }

  private writeRecord(id: string): Promise<void> {
    const { storage } = this.context.platform;
    const script = this.context.stores.scripts.getState().scripts.find((candidate) => candidate.id === id);
    if (!script) return storage.removeItem(KEY_PREFIX + id);
    return storage.setItem(KEY_PREFIX + id, serializeRecord(RECORD_FORMAT, script));
  }
}
