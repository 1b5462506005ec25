import { TaskQueue } from '@/services/events/TaskQueue';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import { parseRecord, serializeRecord, type RecordFormat } from '@/services/storage/storedRecord';
import { RestartableTimer } from '@/services/time/RestartableTimer';

/** `failed` lasts until every pending change has been written. */
export type SaveState = 'saved' | 'saving' | 'failed';

const AUTOSAVE_DELAY_MS = 500;
const RETRY_DELAY_MS = 5_000;

/**
 * Reads and writes one owner's versioned records. A change is written within `AUTOSAVE_DELAY_MS`, or when the app
 * leaves the foreground, and stays pending with a timed retry until its write succeeds.
 */
export class RecordStorage {
  private readonly pendingWrites = new Map<string, () => Promise<void>>();
  /** Unreadable records that have no copy under `unreadable/` yet. */
  private readonly uncopiedTexts = new Map<string, string>();
  private readonly writeQueue = new TaskQueue();
  private readonly saveTimer: RestartableTimer;
  private saveState: SaveState = 'saved';

  constructor(
    private readonly platform: Pick<ServicePlatform, 'storage' | 'clock' | 'appLifecycle' | 'logError'>,
    private readonly onSaveStateChange?: (saveState: SaveState) => void,
  ) {
    this.saveTimer = new RestartableTimer(platform.clock);
    platform.appLifecycle.onForegroundChange(() => void this.saveChanges());
  }

  /** Resolves with null when the record is absent or unreadable. An unreadable one is never replaced without a copy. */
  async loadRecord<Data>(key: string, format: RecordFormat<Data>): Promise<Data | null> {
    const { storage, logError } = this.platform;
    const text = await storage.getItem(key);
    if (text === null) return null;
    try {
      return parseRecord(format, text);
    } catch (parseError) {
      logError(`loadRecord ${key}`, parseError);
      this.uncopiedTexts.set(key, text);
      await this.copyUnreadableRecord(key).catch((error: unknown) => logError(`copyUnreadableRecord ${key}`, error));
      return null;
    }
  }

  /** Leaves out an unreadable record, which stays under its key. */
  async loadRecordsByPrefix<Data>(keyPrefix: string, format: RecordFormat<Data>): Promise<Data[]> {
    const { storage, logError } = this.platform;
    return (await storage.getItemsByPrefix(keyPrefix)).flatMap(([key, text]) => {
      try {
        return [parseRecord(format, text)];
      } catch (error) {
        logError(`parseRecord ${key}`, error);
        return [];
      }
    });
  }

  /** `data` is serialized when it is written, so it must not be mutated. */
  setRecord<Data>(key: string, format: RecordFormat<Data>, data: Data): void {
    this.addPendingWrite(key, () => this.platform.storage.setItem(key, serializeRecord(format, data)));
  }

  removeRecord(key: string): void {
    this.addPendingWrite(key, () => this.platform.storage.removeItem(key));
  }

  /** Writes every pending change now, in the order of the changes. Never rejects. */
  saveChanges(): Promise<void> {
    this.saveTimer.cancel();
    return this.writeQueue.enqueue(() => this.runPendingWrites());
  }

  private addPendingWrite(key: string, write: () => Promise<void>): void {
    this.pendingWrites.set(key, write);
    if (this.saveState === 'saved') this.setSaveState('saving');
    this.scheduleSave(AUTOSAVE_DELAY_MS);
  }

  /** A later call does not restart the delay, so continuous typing is saved too. */
  private scheduleSave(delayMs: number): void {
    if (!this.saveTimer.isPending) this.saveTimer.restart(delayMs, () => void this.saveChanges());
  }

  private async runPendingWrites(): Promise<void> {
    let hasFailed = false;
    for (const [key, write] of [...this.pendingWrites]) {
      try {
        await this.copyUnreadableRecord(key);
        await write();
        // A change during the write stays pending.
        if (this.pendingWrites.get(key) === write) this.pendingWrites.delete(key);
      } catch (error) {
        this.platform.logError(`writeRecord ${key}`, error);
        hasFailed = true;
      }
    }
    if (hasFailed) {
      this.setSaveState('failed');
      this.scheduleSave(RETRY_DELAY_MS);
    } else if (this.pendingWrites.size === 0) {
      this.setSaveState('saved');
    }
  }

  private async copyUnreadableRecord(key: string): Promise<void> {
    const text = this.uncopiedTexts.get(key);
    if (text === undefined) return;
    await this.platform.storage.setItem(`unreadable/${key}`, text);
    this.uncopiedTexts.delete(key);
  }

  private setSaveState(saveState: SaveState): void {
    if (saveState === this.saveState) return;
    this.saveState = saveState;
    this.onSaveStateChange?.(saveState);
  }
}
