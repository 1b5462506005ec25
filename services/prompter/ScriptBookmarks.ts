import { z } from 'zod';

import { LANGUAGES, type LanguageCode } from '@/services/i18n/languages';
import { SPEED_WPM_RANGE } from '@/services/preferences/prompterPrefs';
import type { PrompterContext } from '@/services/prompter/PrompterContext';
import type { PrompterScript } from '@/services/prompter/prompterScript';
import type { PrompterState } from '@/services/prompter/prompterStore';
import { createTextPosition, findOffset, SCRIPT_START, textPositionSchema } from '@/services/scriptText/textPosition';
import type { StoreWriter } from '@/services/state/storeAccess';
import type { BackupSection } from '@/services/storage/BackupSection';
import { RecordStorage } from '@/services/storage/RecordStorage';
import { parseRecord, type RecordFormat } from '@/services/storage/storedRecord';

const KEY_PREFIX = 'bookmarks/';

const settingsSchema = z.object({
  speedWpm: z.int().min(SPEED_WPM_RANGE.min).max(SPEED_WPM_RANGE.max),
  spokenLanguage: z
    .enum(LANGUAGES.map(({ code }) => code))
    .nullable()
    .default(null),
});
type ScriptSettings = z.infer<typeof settingsSchema>;
type SettingsByScriptId = Record<string, ScriptSettings>;

const bookmarkSchema = settingsSchema.extend({
  readingPosition: textPositionSchema,
  /** Where the latest take of the script began. */
  takeStart: textPositionSchema,
});
type Bookmark = z.infer<typeof bookmarkSchema>;
type PositionName = 'readingPosition' | 'takeStart';

const RECORD_FORMAT: RecordFormat<Bookmark> = { version: 1, schema: bookmarkSchema };

/** Stores the speed, spoken language and positions of each script that was shown. A rehearsal moves no position. */
export class ScriptBookmarks {
  readonly backupSection: BackupSection<SettingsByScriptId> = {
    name: 'scriptSettings',
    schema: z.record(z.string(), settingsSchema),
    exportData: () => this.exportSettings(),
    restoreData: (settings, scriptIds) => this.restoreSettings(settings, scriptIds),
  };

  private readonly bookmarks = new Map<string, Bookmark>();
  private readonly records: RecordStorage;

  constructor(
    private readonly context: PrompterContext,
    private readonly prompterWriter: StoreWriter<PrompterState, 'speedsByScriptId' | 'spokenLanguagesByScriptId'>,
  ) {
    this.records = new RecordStorage(context.platform);
    context.stores.prompter.subscribe(({ script, characterOffset, isRehearsing }, previous) => {
      // An edit keeps the stored position, so a sentence that is cut and then pasted is found again.
      const hasReaderMoved = script === previous.script && characterOffset !== previous.characterOffset;
      if (hasReaderMoved && !isRehearsing) this.storeCurrentPosition('readingPosition');
    });
  }

  /** Call it after the library has loaded. A deleted script's record is removed only here, so that Undo keeps it. */
  async load(): Promise<void> {
    const { platform, stores } = this.context;
    const { scripts, unreadableRecordCount } = stores.scripts.getState();
    const scriptIds = new Set(scripts.map(({ id }) => id));
    for (const [key, text] of await platform.storage.getItemsByPrefix(KEY_PREFIX)) {
      const scriptId = key.slice(KEY_PREFIX.length);
      try {
        if (scriptIds.has(scriptId)) this.bookmarks.set(scriptId, parseRecord(RECORD_FORMAT, text));
        else if (unreadableRecordCount === 0) this.records.removeRecord(key);
      } catch (error) {
        platform.logError(`parseRecord ${key}`, error);
      }
    }
    this.publishSettings();
  }

  saveChanges(): Promise<void> {
    return this.records.saveChanges();
  }

  /** A script starts with the speed that was set last, and keeps its own from then on. */
  addScript(scriptId: string): void {
    if (this.bookmarks.has(scriptId)) return;
    const { speedWpm } = this.context.stores.prefs.getState().prompter;
    this.addBookmark(scriptId, { speedWpm, spokenLanguage: null });
    this.publishSettings();
  }

  setSpeed(scriptId: string, speedWpm: number): void {
    this.updateBookmark(scriptId, { speedWpm });
    this.publishSettings();
  }

  setSpokenLanguage(scriptId: string, spokenLanguage: LanguageCode): void {
    this.updateBookmark(scriptId, { spokenLanguage });
    this.publishSettings();
  }

  /** Copies the speed and the spoken language, not the positions. A script that was never shown has neither. */
  copySettings(sourceScriptId: string, targetScriptId: string): void {
    const source = this.bookmarks.get(sourceScriptId);
    if (source === undefined) return;
    this.addBookmark(targetScriptId, source);
    this.publishSettings();
  }

  storeCurrentPosition(name: PositionName): void {
    const { script, characterOffset, lineIndex } = this.context.stores.prompter.getState();
    if (script === null) return;
    const position = lineIndex === 0 ? SCRIPT_START : createTextPosition(script, characterOffset);
    this.updateBookmark(script.id, { [name]: position });
  }

  findStoredOffset(script: PrompterScript | null, name: PositionName): number {
    return script === null ? 0 : findOffset(script, this.bookmarks.get(script.id)?.[name] ?? SCRIPT_START);
  }

  private exportSettings(): SettingsByScriptId {
    return Object.fromEntries(
      [...this.bookmarks].map(([scriptId, bookmark]) => [scriptId, settingsSchema.parse(bookmark)]),
    );
  }

  private restoreSettings(settingsByBackupId: SettingsByScriptId, scriptIds: ReadonlyMap<string, string>): void {
    for (const [backupId, settings] of Object.entries(settingsByBackupId)) {
      const scriptId = scriptIds.get(backupId);
      if (scriptId !== undefined && !this.bookmarks.has(scriptId)) this.addBookmark(scriptId, settings);
    }
    this.publishSettings();
  }

  private addBookmark(scriptId: string, settings: ScriptSettings): void {
    this.setBookmark(scriptId, { ...settings, readingPosition: SCRIPT_START, takeStart: SCRIPT_START });
  }

  private updateBookmark(scriptId: string, changes: Partial<Bookmark>): void {
    const current = this.bookmarks.get(scriptId);
    if (current === undefined) throw new RangeError(`no bookmark has scriptId ${scriptId}`);
    this.setBookmark(scriptId, { ...current, ...changes });
  }

  private setBookmark(scriptId: string, bookmark: Bookmark): void {
    this.bookmarks.set(scriptId, bookmark);
    this.records.setRecord(KEY_PREFIX + scriptId, RECORD_FORMAT, bookmark);
  }

  private publishSettings(): void {
    const bookmarks = [...this.bookmarks];
    this.prompterWriter.setState({
      speedsByScriptId: new Map(bookmarks.map(([scriptId, { speedWpm }]) => [scriptId, speedWpm])),
      spokenLanguagesByScriptId: new Map(bookmarks.map(([scriptId, { spokenLanguage }]) => [scriptId, spokenLanguage])),
    });
  }
}
