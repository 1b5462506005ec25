import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { TakeReport } from '@/services/protocol/takeMessages';
import type { ScriptsState } from '@/services/scripts/scriptsStore';
import { watchSelection } from '@/services/state/watchSelection';
import type { BackupSection } from '@/services/storage/BackupSection';
import { RecordStorage, type SaveState } from '@/services/storage/RecordStorage';
import { parseRecord, type RecordFormat } from '@/services/storage/storedRecord';
import { takeSchema, type Take } from '@/services/takes/Take';
import type { TakesStore } from '@/services/takes/takesStore';

const KEY_PREFIX = 'takes/';
const RECORD_FORMAT: RecordFormat<Take> = { version: 1, schema: takeSchema };

function getScriptIds({ scripts }: ScriptsState): Set<string> {
  return new Set(scripts.map(({ id }) => id));
}

function isListed({ position }: Take, scriptIds: Set<string>): boolean {
  return position === null || scriptIds.has(position.scriptId);
}

/** Owns the takes store, and stores one record per take. The takes of a deleted script leave both. */
export class TakeLog {
  readonly backupSection: BackupSection<Take[]> = {
    name: 'takes',
    schema: z.array(takeSchema),
    exportData: () => this.store.getState().takes,
    restoreData: (takes, scriptIds) => this.restoreTakes(takes, scriptIds),
  };
  /** Includes the takes of scripts that were deleted since launch, which Undo brings back. */
  private readonly takesById = new Map<string, Take>();
  private readonly records: RecordStorage;
  private saveState: SaveState = 'saved';
  private scriptIds: Set<string>;

  constructor(
    private readonly context: ServiceContext<{ scripts: ScriptsState }>,
    private readonly store: TakesStore,
  ) {
    this.records = new RecordStorage(context.platform, (saveState) => (this.saveState = saveState));
    this.scriptIds = getScriptIds(context.stores.scripts.getState());
    watchSelection(context.stores.scripts, getScriptIds, (scriptIds) => this.followScripts(scriptIds));
  }

  /** Call it after the scripts have loaded. An unreadable record stays under its key. */
  async load(): Promise<void> {
    const { storage, logError } = this.context.platform;
    for (const [key, text] of await storage.getItemsByPrefix(KEY_PREFIX)) {
      try {
        const take = parseRecord(RECORD_FORMAT, text);
        this.takesById.set(take.id, take);
      } catch (error) {
        logError(`parseRecord ${key}`, error);
      }
    }
    this.publishTakes();
  }

  /** Writes every pending change now, and resolves with whether storage holds them all. */
  async saveChanges(): Promise<boolean> {
    await this.records.saveChanges();
    return this.saveState !== 'failed';
  }

  /** Adds the take or brings it up to date. A repeated report changes nothing. */
  applyReport({ label, ...report }: TakeReport, cameraName: string): void {
    const { takeNumber, position, replacedTakeId } = label;
    const defaults = { takeNumber, position, cameraName, coveredSentences: [], isStarred: false, isReplaced: false };
    const take: Take = { ...defaults, ...this.takesById.get(report.id), ...report };
    if (take.status === 'saved') {
      // Without a link, the teleprompter plays on after the recording has ended.
      take.coveredSentences = take.coveredSentences.filter(({ endMs }) => endMs <= take.durationMs);
    }
    this.saveTake(take);
    if (replacedTakeId !== null) this.updateTake(replacedTakeId, { isReplaced: true });
  }

  /** Does nothing for an unknown `takeId`. */
  updateTake(takeId: string, changes: Partial<Omit<Take, keyof TakeReport>>): void {
    const take = this.takesById.get(takeId);
    if (take !== undefined) this.saveTake({ ...take, ...changes });
  }

  toggleStar(takeId: string): void {
    this.updateTake(takeId, { isStarred: !this.takesById.get(takeId)?.isStarred });
  }

  private restoreTakes(takes: Take[], scriptIds: ReadonlyMap<string, string>): void {
    for (const { position, ...take } of takes) {
      const existingTake = this.takesById.get(take.id);
      if (existingTake !== undefined && isListed(existingTake, this.scriptIds)) continue;
      const scriptId = position && scriptIds.get(position.scriptId);
      this.writeTake({ ...take, position: position && scriptId ? { ...position, scriptId } : null });
    }
    this.publishTakes();
  }

  private followScripts(scriptIds: Set<string>): void {
    const previousIds = this.scriptIds;
    this.scriptIds = scriptIds;
    for (const take of this.takesById.values()) {
      if (isListed(take, scriptIds) !== isListed(take, previousIds)) this.writeTake(take);
    }
    this.publishTakes();
    void this.records.saveChanges();
  }

  private saveTake(take: Take): void {
    if (isEqual(take, this.takesById.get(take.id))) return;
    this.writeTake(take);
    this.publishTakes();
  }

  private writeTake(take: Take): void {
    this.takesById.set(take.id, take);
    if (isListed(take, this.scriptIds)) this.records.setRecord(KEY_PREFIX + take.id, RECORD_FORMAT, take);
    else this.records.removeRecord(KEY_PREFIX + take.id);
  }

  private publishTakes(): void {
    const takes = [...this.takesById.values()].filter((take) => isListed(take, this.scriptIds));
    // ISO times sort as text.
    takes.sort(
      (first, second) => Number(first.startedAt > second.startedAt) - Number(first.startedAt < second.startedAt),
    );
    this.store.setState({ takes });
  }
}
