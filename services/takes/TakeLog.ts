import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { TakeReport } from '@/services/protocol/takeMessages';
import type { ScriptsState } from '@/services/scripts/scriptsStore';
import { watchSelection } from '@/services/state/watchSelection';
import type { BackupSection } from '@/services/storage/BackupSection';
import { RecordStorage, type SaveState } from '@/services/storage/RecordStorage';
import type { RecordFormat } from '@/services/storage/storedRecord';
import type { ScriptIndex } from '@/services/takes/ScriptIndex';
import { takeSchema, type Take } from '@/services/takes/Take';
import { getScriptTakes, type TakesStore } from '@/services/takes/takesStore';
import { applyTakeTimes, type TakeTimes } from '@/services/takes/takeTimes';

const KEY_PREFIX = 'takes/';
const RECORD_FORMAT: RecordFormat<Take> = { version: 1, schema: takeSchema };

function getScriptIds({ scripts }: ScriptsState): Set<string> {
  return new Set(scripts.map(({ id }) => id));
}

function isListed({ position, readingsByScriptId }: Take, scriptIds: Set<string>): boolean {
  return position === null || [position.scriptId, ...Object.keys(readingsByScriptId)].some((id) => scriptIds.has(id));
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
    context: ServiceContext<{ scripts: ScriptsState }>,
    private readonly store: TakesStore,
  ) {
    this.records = new RecordStorage(context.platform, (saveState) => (this.saveState = saveState));
    this.scriptIds = getScriptIds(context.stores.scripts.getState());
    watchSelection(context.stores.scripts, getScriptIds, (scriptIds) => this.followScripts(scriptIds));
  }

  /** Call it after the scripts have loaded. An unreadable record stays under its key. */
  async load(): Promise<void> {
    const takes = await this.records.loadRecordsByPrefix(KEY_PREFIX, RECORD_FORMAT);
    for (const take of takes) this.takesById.set(take.id, take);
    this.publishTakes();
  }

  /** Writes every pending change now, and resolves with whether storage holds them all. */
  async saveChanges(): Promise<boolean> {
    await this.records.saveChanges();
    return this.saveState !== 'failed';
  }

  /** Adds the take or brings it up to date. A repeated report changes nothing. */
  applyReport({ label, ...report }: TakeReport, cameraName: string, firstFrameOffsetMs = 0): void {
    // A camera that crashed before it stored the save reports it again, with less exact times.
    if (this.takesById.get(report.id)?.status === 'saved') return;
    const { takeNumber, position, replacedTakeId } = label;
    const previous = this.takesById.get(report.id) ?? {
      takeNumber,
      position,
      cameraName,
      readingsByScriptId: {},
      pauses: [],
      firstFrameOffsetMs,
      isStarred: false,
      isReplaced: false,
    };
    this.saveTake(applyTakeTimes({ ...previous, ...report, firstFrameOffsetMs }, previous));
    if (replacedTakeId !== null) this.updateTake(replacedTakeId, { isReplaced: true });
  }

  /** Does nothing for an unknown `takeId`. */
  updateTake(takeId: string, changes: Partial<Omit<Take, keyof TakeReport>>): void {
    const take = this.takesById.get(takeId);
    if (take !== undefined) this.saveTake({ ...take, ...changes });
  }

  /** Does nothing for an unknown `takeId`. */
  setTimes(takeId: string, times: TakeTimes): void {
    const take = this.takesById.get(takeId);
    if (take !== undefined) this.saveTake(applyTakeTimes(take, times));
  }

  /** The rough cut then uses `takeId` wherever it covers the section. Null returns to the automatic choice. */
  chooseTake(index: ScriptIndex, sectionIndex: number, takeId: string | null): void {
    const scriptId = index.script.id;
    for (const take of getScriptTakes(this.store.getState(), scriptId)) {
      const readings = index.getReadings(take).map((reading) => {
        const sentenceIndex = index.findSentenceIndex(reading.anchor);
        const isInSection =
          sentenceIndex !== null && index.parsed.sentences[sentenceIndex].sectionIndex === sectionIndex;
        return isInSection ? { ...reading, isChosen: take.id === takeId } : reading;
      });
      if (readings.length > 0)
        this.saveTake({ ...take, readingsByScriptId: { ...take.readingsByScriptId, [scriptId]: readings } });
    }
  }

  toggleStar(takeId: string): void {
    this.updateTake(takeId, { isStarred: !this.takesById.get(takeId)?.isStarred });
  }

  private restoreTakes(takes: Take[], scriptIds: ReadonlyMap<string, string>): void {
    for (const { position, ...take } of takes) {
      const existingTake = this.takesById.get(take.id);
      if (existingTake !== undefined && isListed(existingTake, this.scriptIds)) continue;
      const scriptId = position && scriptIds.get(position.scriptId);
      const readingEntries = Object.entries(take.readingsByScriptId).map(
        ([id, readings]) => [scriptIds.get(id) ?? id, readings] as const,
      );
      this.writeTake({
        ...take,
        readingsByScriptId: Object.fromEntries(readingEntries),
        position: position && scriptId ? { ...position, scriptId } : null,
      });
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
