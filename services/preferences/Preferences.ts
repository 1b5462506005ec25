import { TaskQueue } from '@/services/events/TaskQueue';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import { appPrefsSchema, localDeviceSchema, overlayPrefsSchema } from '@/services/preferences/preferenceSchemas';
import type { PrefsSections, PrefsStore } from '@/services/preferences/prefsStore';
import { prompterPrefsSchema } from '@/services/preferences/prompterPrefs';
import { loadRecord } from '@/services/storage/loadRecord';
import { serializeRecord, type RecordFormat } from '@/services/storage/storedRecord';

type SectionName = keyof PrefsSections;

const RECORD_FORMATS: { [Name in SectionName]: RecordFormat<PrefsSections[Name]> } = {
  device: { version: 1, schema: localDeviceSchema },
  app: { version: 1, schema: appPrefsSchema },
  overlays: { version: 1, schema: overlayPrefsSchema },
  prompter: { version: 1, schema: prompterPrefsSchema },
};

/** Loads and saves the prefs store. A change applies at once, even when its write fails. */
export class Preferences {
  private readonly unsavedSections = new Set<SectionName>();
  private readonly writeQueue = new TaskQueue();

  constructor(
    private readonly context: ServiceContext,
    private readonly store: PrefsStore,
  ) {}

  async load(): Promise<void> {
    const [hasStoredDevice] = await Promise.all([
      this.loadSection('device'),
      this.loadSection('app'),
      this.loadSection('overlays'),
      this.loadSection('prompter'),
    ]);
    // The first launch stores the generated device id, which pairs depend on.
    if (!hasStoredDevice) await this.updateSection('device', {});
  }

  /** Throws when `changes` is invalid. A failed write sets `hasSaveFailed` instead of rejecting. */
  updateSection<Name extends SectionName>(name: Name, changes: Partial<PrefsSections[Name]>): Promise<void> {
    const section = RECORD_FORMATS[name].schema.parse({ ...this.getSection(name), ...changes });
    this.store.setState({ [name]: section });
    this.unsavedSections.add(name);
    return this.saveChanges();
  }

  /** Writes every section that changed since its last successful write. */
  saveChanges(): Promise<void> {
    return this.writeQueue.enqueue(async () => {
      const results = await Promise.all([...this.unsavedSections].map((name) => this.writeSection(name)));
      this.store.setState({ hasSaveFailed: results.includes('failed') });
    });
  }

  private getSection<Name extends SectionName>(name: Name): PrefsSections[Name] {
    const sections: PrefsSections = this.store.getState();
    return sections[name];
  }

  private async loadSection<Name extends SectionName>(name: Name): Promise<boolean> {
    const section = await loadRecord(this.context.platform, `prefs/${name}`, RECORD_FORMATS[name]);
    if (section !== null) this.store.setState({ [name]: section });
    return section !== null;
  }

  private async writeSection<Name extends SectionName>(name: Name): Promise<'saved' | 'failed'> {
    const { storage, logError } = this.context.platform;
    this.unsavedSections.delete(name);
    try {
      await storage.setItem(`prefs/${name}`, serializeRecord(RECORD_FORMATS[name], this.getSection(name)));
      return 'saved';
    } catch (error) {
      logError(`storage.setItem prefs/${name}`, error);
      this.unsavedSections.add(name);
      return 'failed';
    }
  }
}
