import type { ServiceContext } from '@/services/platform/ServiceContext';
import { getRegionMainsHz } from '@/services/preferences/mainsFrequency';
import {
  appPrefsSchema,
  cameraPrefsSchema,
  localDeviceSchema,
  overlayPrefsSchema,
} from '@/services/preferences/preferenceSchemas';
import type { PrefsSections, PrefsStore } from '@/services/preferences/prefsStore';
import { prompterPrefsSchema, prompterPrefsVersion1Schema } from '@/services/preferences/prompterPrefs';
import { remotePrefsSchema } from '@/services/preferences/remotePrefs';
import { RecordStorage } from '@/services/storage/RecordStorage';
import type { RecordFormat } from '@/services/storage/storedRecord';

type SectionName = keyof PrefsSections;

const RECORD_FORMATS: { [Name in SectionName]: RecordFormat<PrefsSections[Name]> } = {
  device: { version: 1, schema: localDeviceSchema },
  app: { version: 1, schema: appPrefsSchema },
  camera: { version: 1, schema: cameraPrefsSchema },
  overlays: { version: 1, schema: overlayPrefsSchema },
  prompter: { version: 2, schema: prompterPrefsSchema, migrations: { 1: prompterPrefsVersion1Schema } },
  remote: { version: 1, schema: remotePrefsSchema },
};

/** Loads and saves the prefs store. A change applies at once, even when its write fails. */
export class Preferences {
  private readonly records: RecordStorage;

  constructor(
    private readonly context: ServiceContext,
    private readonly store: PrefsStore,
  ) {
    this.records = new RecordStorage(context.platform, (saveState) =>
      store.setState({ hasSaveFailed: saveState === 'failed' }),
    );
  }

  async load(): Promise<void> {
    const [hasStoredDevice, hasStoredApp] = await Promise.all([
      this.loadSection('device'),
      this.loadSection('app'),
      this.loadSection('camera'),
      this.loadSection('overlays'),
      this.loadSection('prompter'),
      this.loadSection('remote'),
    ]);
    if (hasStoredDevice) return;
    const isRegion50Hz = getRegionMainsHz(this.context.platform.deviceInfo.getRegionCode()) === 50;
    if (isRegion50Hz && !hasStoredApp) this.changeSection('app', { defaultFps: 25 });
    // The first launch stores the generated device id, which pairs depend on.
    await this.updateSection('device', {});
  }

  /** Throws when `changes` is invalid. A failed write sets `hasSaveFailed` instead of rejecting. */
  updateSection<Name extends SectionName>(name: Name, changes: Partial<PrefsSections[Name]>): Promise<void> {
    this.changeSection(name, changes);
    return this.saveChanges();
  }

  /** Like `updateSection`, but shares one write with the changes that follow within a moment. */
  changeSection<Name extends SectionName>(name: Name, changes: Partial<PrefsSections[Name]>): void {
    const section = RECORD_FORMATS[name].schema.parse({ ...this.getSection(name), ...changes });
    this.store.setState({ [name]: section });
    this.records.setRecord(`prefs/${name}`, RECORD_FORMATS[name], section);
  }

  /** Writes every section that changed since its last successful write. */
  saveChanges(): Promise<void> {
    return this.records.saveChanges();
  }

  private getSection<Name extends SectionName>(name: Name): PrefsSections[Name] {
    const sections: PrefsSections = this.store.getState();
    return sections[name];
  }

  private async loadSection<Name extends SectionName>(name: Name): Promise<boolean> {
    const section = await this.records.loadRecord(`prefs/${name}`, RECORD_FORMATS[name]);
    if (section !== null) this.store.setState({ [name]: section });
    return section !== null;
  }
}
