import { z } from 'zod';

import { lookSchema, type Look } from '@/services/looks/Look';
import { createUniqueLookName } from '@/services/looks/lookNames';
import { findLook, findScriptLook, type LooksStore, type LookUsage } from '@/services/looks/looksStore';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import type { BackupSection } from '@/services/storage/BackupSection';
import { RecordStorage } from '@/services/storage/RecordStorage';
import type { RecordFormat } from '@/services/storage/storedRecord';

const lookIdsByScriptIdSchema = z.record(z.string(), z.string());
const backupSchema = z.object({ looks: z.array(lookSchema), lookIdsByScriptId: lookIdsByScriptIdSchema });
type LooksBackup = z.infer<typeof backupSchema>;

const LOOK_KEY_PREFIX = 'looks/';
const LOOK_FORMAT: RecordFormat<Look> = { version: 1, schema: lookSchema };
const USAGE_KEY = 'lookUsage';
const USAGE_FORMAT: RecordFormat<LookUsage> = {
  version: 1,
  schema: z.object({
    lookIdsByCameraId: z.record(z.string(), z.string().nullable()),
    lookIdsByScriptId: lookIdsByScriptIdSchema,
  }),
};

/** Owns the looks store. Each look, with its picture, is a record of its own. */
export class LookLibrary {
  readonly backupSection: BackupSection<LooksBackup> = {
    name: 'looks',
    schema: backupSchema,
    exportData: () => {
      const { looks, lookIdsByScriptId } = this.store.getState();
      return { looks, lookIdsByScriptId };
    },
    restoreData: (backup, scriptIds) => this.restoreLooks(backup, scriptIds),
  };
  private readonly records: RecordStorage;

  constructor(
    platform: ServicePlatform,
    private readonly store: LooksStore,
  ) {
    this.records = new RecordStorage(platform, (saveState) =>
      store.setState({ hasSaveFailed: saveState === 'failed' }),
    );
  }

  async load(): Promise<void> {
    const [looks, usage] = await Promise.all([
      this.records.loadRecordsByPrefix(LOOK_KEY_PREFIX, LOOK_FORMAT),
      this.records.loadRecord(USAGE_KEY, USAGE_FORMAT),
    ]);
    this.publishLooks(looks);
    if (usage !== null) this.store.setState(usage);
  }

  /** Adds `look`, or replaces the one with its id. */
  saveLook(look: Look): void {
    this.publishLooks([...this.listOtherLooks(look.id), look]);
    this.records.setRecord(LOOK_KEY_PREFIX + look.id, LOOK_FORMAT, look);
    void this.records.saveChanges();
  }

  /** Does nothing for an unknown `lookId`. */
  changeLook(lookId: string, changes: Partial<Omit<Look, 'id' | 'createdAt'>>): void {
    const look = findLook(this.store.getState(), lookId);
    if (look !== null) this.saveLook({ ...look, ...changes });
  }

  deleteLook(lookId: string): void {
    this.publishLooks(this.listOtherLooks(lookId));
    this.records.removeRecord(LOOK_KEY_PREFIX + lookId);
    void this.records.saveChanges();
  }

  selectLook(cameraId: string, lookId: string | null): void {
    const { lookIdsByCameraId } = this.store.getState();
    this.changeUsage({ lookIdsByCameraId: { ...lookIdsByCameraId, [cameraId]: lookId } });
  }

  setScriptLook(scriptId: string, lookId: string): void {
    const { lookIdsByScriptId } = this.store.getState();
    this.changeUsage({ lookIdsByScriptId: { ...lookIdsByScriptId, [scriptId]: lookId } });
  }

  private restoreLooks({ looks, lookIdsByScriptId }: LooksBackup, scriptIds: ReadonlyMap<string, string>): void {
    for (const look of looks) {
      const state = this.store.getState();
      if (findLook(state, look.id) !== null) continue;
      this.saveLook({ ...look, name: createUniqueLookName(look.name, state.looks) });
    }
    for (const [backupScriptId, lookId] of Object.entries(lookIdsByScriptId)) {
      const scriptId = scriptIds.get(backupScriptId);
      if (scriptId !== undefined && findScriptLook(this.store.getState(), scriptId) === null) {
        this.setScriptLook(scriptId, lookId);
      }
    }
  }

  private changeUsage(changes: Partial<LookUsage>): void {
    this.store.setState(changes);
    const { lookIdsByCameraId, lookIdsByScriptId } = this.store.getState();
    this.records.setRecord(USAGE_KEY, USAGE_FORMAT, { lookIdsByCameraId, lookIdsByScriptId });
    void this.records.saveChanges();
  }

  private listOtherLooks(lookId: string): Look[] {
    return this.store.getState().looks.filter(({ id }) => id !== lookId);
  }

  private publishLooks(looks: Look[]): void {
    looks.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
    this.store.setState({ looks });
  }
}
