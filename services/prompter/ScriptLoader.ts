import { CleanupList } from '@/services/events/CleanupList';
import { hideFilmedSentences } from '@/services/prompter/hideFilmedSentences';
import { EMPTY_LAYOUT, layOutLines, type LineLayout } from '@/services/prompter/lineLayout';
import type { Playback } from '@/services/prompter/Playback';
import type { PrompterContext } from '@/services/prompter/PrompterContext';
import { createPrompterScript, type PrompterScript } from '@/services/prompter/prompterScript';
import { isPrompterActive, type PrompterState } from '@/services/prompter/prompterStore';
import type { ScriptBookmarks } from '@/services/prompter/ScriptBookmarks';
import { TextSegmenter } from '@/services/prompter/TextSegmenter';
import type { Script } from '@/services/scripts/Script';
import { hasProAccess } from '@/services/session/tierStore';
import type { Take } from '@/services/takes/Take';
import { RestartableTimer } from '@/services/time/RestartableTimer';

/** Joins the changes of one operation on the library, such as an import of several files. */
const EDIT_DEBOUNCE_MS = 300;

/** Keeps the playback's lines up to date with the selected script, the Pro status and the text size. */
export class ScriptLoader {
  private readonly subscriptions = new CleanupList();
  private readonly reloadTimer: RestartableTimer;
  private source: { script: Script | undefined; isPro: boolean } | null = null;
  private segmenter: TextSegmenter | null = null;
  private isEditing = false;
  /** The log as it was when the user hid the filmed sentences, so that a new take can still be retaken. */
  private filmedSnapshot: { scriptId: string; takes: Take[] } | null = null;

  constructor(
    private readonly context: PrompterContext,
    private readonly playback: Playback,
    private readonly bookmarks: ScriptBookmarks,
  ) {
    this.reloadTimer = new RestartableTimer(context.platform.clock);
  }

  start(): void {
    const { scripts, entitlement, tier, prefs } = this.context.stores;
    const loadScript = (): void => this.loadScript();
    this.subscriptions.add(
      scripts.subscribe(() => this.scheduleReload()),
      entitlement.subscribe(loadScript),
      tier.subscribe(loadScript),
      prefs.subscribe(({ prompter }, { prompter: previous }) => {
        if (prompter.lastScriptId !== previous.lastScriptId) this.loadScript();
        if (prompter.fontPt !== previous.fontPt) this.updateLayout();
      }),
    );
    this.loadScript();
    if (this.getState().layout.fontPt !== prefs.getState().prompter.fontPt) this.updateLayout();
  }

  /** Keeps the lines, so that an unchanged script opens again at once. */
  stop(): void {
    this.subscriptions.runAll();
    this.reloadTimer.cancel();
  }

  setColumnWidth(columnWidthDp: number): void {
    if (columnWidthDp !== this.getState().layout.columnWidthDp) this.updateLayout(columnWidthDp);
  }

  /** Loading a long script takes longer than a keystroke may, so edits are loaded when the editor closes. */
  setEditing(isEditing: boolean): void {
    this.isEditing = isEditing;
    if (!isEditing && isPrompterActive(this.getState())) this.loadScript();
  }

  /** Lasts until another script is loaded. */
  setUnfilmedOnly(isEnabled: boolean): void {
    const state = this.getState();
    if (state.script === null || (!isEnabled && this.filmedSnapshot === null)) return;
    const { takes } = this.context.stores.takes.getState();
    this.filmedSnapshot = isEnabled ? { scriptId: state.script.id, takes } : null;
    this.source = null;
    if (isPrompterActive(state)) this.loadScript();
  }

  private getState(): PrompterState {
    return this.context.stores.prompter.getState();
  }

  private scheduleReload(): void {
    if (!this.isEditing) this.reloadTimer.restart(EDIT_DEBOUNCE_MS, () => this.loadScript());
  }

  private loadScript(): void {
    const { scripts } = this.context.stores.scripts.getState();
    const { lastScriptId } = this.context.stores.prefs.getState().prompter;
    const script = scripts.find(({ id }) => id === lastScriptId) ?? scripts.at(0);
    const { entitlement, tier } = this.context.stores;
    const isPro = hasProAccess(entitlement.getState(), tier.getState());
    if (this.source !== null && script === this.source.script && isPro === this.source.isPro) return;

    this.source = { script, isPro };
    if (script?.id !== this.filmedSnapshot?.scriptId) this.filmedSnapshot = null;
    if (script === undefined) return this.showScript(null);
    this.bookmarks.addScript(script.id);
    const wholeScript = createPrompterScript(script, isPro);
    this.showScript(this.filmedSnapshot ? hideFilmedSentences(wholeScript, this.filmedSnapshot.takes) : wholeScript);
  }

  private showScript(script: PrompterScript | null): void {
    const { script: previous, characterOffset, layout } = this.getState();
    // The offset of a rehearsal is not stored, and has to outlast a purchase of Pro.
    const isSameText = script?.id === previous?.id && script?.parsed.body === previous?.parsed.body;
    const offset = isSameText ? characterOffset : this.bookmarks.findStoredOffset(script, 'readingPosition');
    this.segmenter = script && new TextSegmenter(script, this.context.platform.wordBreaker);
    this.playback.setContent(script, this.createLayout(layout.columnWidthDp), offset);
  }

  private updateLayout(columnWidthDp = this.getState().layout.columnWidthDp): void {
    const { script, characterOffset } = this.getState();
    this.playback.setContent(script, this.createLayout(columnWidthDp), characterOffset);
  }

  private createLayout(columnWidthDp: number): LineLayout {
    if (this.segmenter === null) return { ...EMPTY_LAYOUT, columnWidthDp };
    return layOutLines(this.segmenter, this.context.stores.prefs.getState().prompter.fontPt, columnWidthDp);
  }
}
