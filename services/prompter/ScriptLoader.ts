import { CleanupList } from '@/services/events/CleanupList';
import { layOutLines } from '@/services/prompter/lineLayout';
import type { Playback } from '@/services/prompter/Playback';
import type { PrompterContext } from '@/services/prompter/PrompterContext';
import { createPrompterScript, type PrompterScript } from '@/services/prompter/prompterScript';
import { TextSegmenter } from '@/services/prompter/TextSegmenter';
import type { Script } from '@/services/scripts/Script';
import { hasProAccess } from '@/services/session/tierStore';
import { RestartableTimer } from '@/services/time/RestartableTimer';

/** The editor changes the scripts store on every keystroke, and can be open above the teleprompter. */
const EDIT_DEBOUNCE_MS = 300;

/** Keeps the playback's lines up to date with the selected script, the Pro status and the text size. */
export class ScriptLoader {
  private readonly subscriptions = new CleanupList();
  private readonly reloadTimer: RestartableTimer;
  private source: { script: Script | undefined; isPro: boolean } | null = null;
  private script: PrompterScript | null = null;
  private segmenter = new TextSegmenter('');

  constructor(
    private readonly context: PrompterContext,
    private readonly playback: Playback,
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
        if (prompter.speedWpm !== previous.speedWpm) this.playback.applySpeedChange();
      }),
    );
    this.loadScript();
  }

  stop(): void {
    this.subscriptions.runAll();
    this.reloadTimer.cancel();
    this.source = null;
  }

  setColumnWidth(columnWidthDp: number): void {
    if (columnWidthDp !== this.context.stores.prompter.getState().layout.columnWidthDp)
      this.updateLayout(columnWidthDp);
  }

  private scheduleReload(): void {
    this.reloadTimer.restart(EDIT_DEBOUNCE_MS, () => this.loadScript());
  }

  private loadScript(): void {
    const { scripts } = this.context.stores.scripts.getState();
    const { lastScriptId } = this.context.stores.prefs.getState().prompter;
    const script = scripts.find(({ id }) => id === lastScriptId) ?? scripts.at(0);
    const { entitlement, tier } = this.context.stores;
    const isPro = hasProAccess(entitlement.getState(), tier.getState());
    if (this.source !== null && script === this.source.script && isPro === this.source.isPro) return;

    this.source = { script, isPro };
    this.script = script === undefined ? null : createPrompterScript(script, isPro);
    this.segmenter = new TextSegmenter(this.script?.text ?? '');
    this.updateLayout();
  }

  private updateLayout(columnWidthDp = this.context.stores.prompter.getState().layout.columnWidthDp): void {
    const { fontPt } = this.context.stores.prefs.getState().prompter;
    this.playback.setContent(this.script, layOutLines(this.segmenter, fontPt, columnWidthDp));
  }
}
