import type { ServiceContext } from '@/services/platform/ServiceContext';
import { MAX_TITLE_LENGTH, scriptContentSchema, type Script, type ScriptContent } from '@/services/scripts/Script';
import { fitToLine } from '@/services/scripts/scriptExcerpts';
import { appendScripts, insertScript } from '@/services/scripts/scriptOrder';
import { ScriptPersistence } from '@/services/scripts/ScriptPersistence';
import type { ScriptsStore } from '@/services/scripts/scriptsStore';

export interface ScriptDeletion {
  script: Script;
  index: number;
}

/**
 * Edits the scripts store. A change applies at once; a failed write sets `saveState` and is retried on a timer.
 * Methods throw on an unknown id and on content outside the limits of `scriptSchema`.
 */
export class ScriptLibrary {
  private readonly persistence: ScriptPersistence;

  constructor(
    private readonly context: ServiceContext,
    private readonly store: ScriptsStore,
  ) {
    this.persistence = new ScriptPersistence(context, store);
  }

  get scripts(): Script[] {
    return this.store.getState().scripts;
  }

  load(): Promise<void> {
    return this.persistence.load();
  }

  /** Writes every pending change now. Never rejects. */
  saveChanges(): Promise<void> {
    return this.persistence.saveChanges();
  }

  /** Returns the id of the new script. */
  createScript(content: ScriptContent, index = 0): string {
    const script = this.buildScript(content);
    this.saveScripts(insertScript(this.scripts, script, index));
    return script.id;
  }

  /** Cheap enough for every keystroke: the write follows after a short delay. */
  updateScript(id: string, changes: Partial<ScriptContent>): void {
    const current = this.scripts[this.getIndex(id)];
    const content = scriptContentSchema.parse({ ...current, ...changes });
    const updated = { ...current, ...content, updatedAt: this.getTimestamp() };
    this.store.setState({ scripts: this.scripts.map((item) => (item === current ? updated : item)) });
    this.persistence.setScript(updated);
  }

  /** Returns the copy's id. `formatTitle` marks a title as a copy, shortened first where the mark would not fit. */
  duplicateScript(id: string, formatTitle: (title: string) => string): string {
    const index = this.getIndex(id);
    const { title, body } = this.scripts[index];
    const shortenedTitle = fitToLine(title, MAX_TITLE_LENGTH - formatTitle('').length);
    return this.createScript({ title: formatTitle(shortenedTitle), body }, index + 1);
  }

  moveScript(id: string, targetIndex: number): void {
    const index = this.getIndex(id);
    if (targetIndex === index) return;
    const others = this.scripts.filter((item) => item.id !== id);
    this.saveScripts(insertScript(others, this.scripts[index], targetIndex));
  }

  deleteScript(id: string): ScriptDeletion {
    const index = this.getIndex(id);
    const script = this.scripts[index];
    this.store.setState({ scripts: this.scripts.filter((item) => item !== script) });
    this.persistence.removeScript(id);
    void this.saveChanges();
    return { script, index };
  }

  /** `deletions` is in the order of the `deleteScript` calls. */
  undoDeletions(deletions: ScriptDeletion[]): void {
    for (const { script, index } of [...deletions].reverse()) {
      if (this.scripts.some((item) => item.id === script.id)) continue;
      this.saveScripts(insertScript(this.scripts, script, index));
    }
  }

  /** Appends each of `contents` that no script equals in title and body, and returns how many it appended. */
  addMissingScripts(contents: ScriptContent[]): number {
    const existingIds = this.findScriptIds(contents);
    const missing = contents.filter((_content, index) => existingIds[index] === undefined);
    const newScripts = missing.map((content) => this.buildScript(content));
    this.saveScripts(appendScripts(this.scripts, newScripts));
    return newScripts.length;
  }

  /** For each of `contents`, the id of a script with that title and body. */
  findScriptIds(contents: ScriptContent[]): (string | undefined)[] {
    const idsByTitleAndBody = new Map<string, Map<string, string>>();
    for (const { id, title, body } of this.scripts) {
      const idsByBody = idsByTitleAndBody.get(title) ?? new Map<string, string>();
      idsByTitleAndBody.set(title, idsByBody.set(body, id));
    }
    return contents.map(({ title, body }) => idsByTitleAndBody.get(title)?.get(body));
  }

  dismissUnreadableNotice(): void {
    this.store.setState({ unreadableRecordCount: 0 });
  }

  /** The id is always new, so a restored script overwrites no record, readable or not. */
  private buildScript(content: ScriptContent): Omit<Script, 'position'> {
    const id = this.context.platform.random.createUuid();
    return { id, ...scriptContentSchema.parse(content), updatedAt: this.getTimestamp() };
  }

  private getIndex(id: string): number {
    const index = this.scripts.findIndex((script) => script.id === id);
    if (index === -1) throw new RangeError(`no script has id ${id}`);
    return index;
  }

  private getTimestamp(): string {
    return this.context.platform.clock.getDate().toISOString();
  }

  private saveScripts(scripts: Script[]): void {
    const unchanged = new Set(this.scripts);
    this.store.setState({ scripts });
    for (const script of scripts) {
      if (!unchanged.has(script)) this.persistence.setScript(script);
    }
    void this.saveChanges();
  }
}
