import { findLineIndexAtOffset } from '@/services/prompter/lineLayout';
import { LEAD_IN_SEC, type Playback } from '@/services/prompter/Playback';
import type { PrompterContext } from '@/services/prompter/PrompterContext';
import { getSentenceStart } from '@/services/prompter/prompterStore';

/** Moves the reading position by sentence and by section. */
export class ScriptNavigator {
  private lastSayAgain: { atMs: number; characterOffset: number } | null = null;

  constructor(
    private readonly context: PrompterContext,
    private readonly playback: Playback,
  ) {}

  /** Plays from the start of the sentence after a lead-in. Each further call in that lead-in goes back one more. */
  sayAgain(): void {
    const state = this.context.stores.prompter.getState();
    const nowMs = this.context.platform.clock.getMonotonicMs();
    const isRepeated =
      this.lastSayAgain?.characterOffset === state.characterOffset &&
      nowMs - this.lastSayAgain.atMs < LEAD_IN_SEC * 1000;
    // The next sentence comes to the reading line as soon as the last word of this one is heard.
    const isBetweenSentences = state.isOffsetSpoken && state.characterOffset <= getSentenceStart(state, 0);
    const characterOffset = getSentenceStart(state, isRepeated || isBetweenSentences ? 1 : 0);
    this.lastSayAgain = { atMs: nowMs, characterOffset };
    this.playback.seekToOffset(characterOffset);
    this.playback.playAfterLeadIn();
  }

  seekToSection(sectionIndex: number): void {
    const lineIndex = this.findSectionLineIndices().at(sectionIndex);
    if (lineIndex !== undefined) this.playback.seekToLine(lineIndex);
  }

  /** Backward, it stops first at the start of the current section. Forward, it stops last at the end of the script. */
  stepSection(direction: 1 | -1): void {
    const { lineIndex, layout } = this.context.stores.prompter.getState();
    const sectionLineIndices = this.findSectionLineIndices();
    const targetLineIndex =
      direction === 1
        ? [...sectionLineIndices, layout.lines.length].find((index) => index > lineIndex)
        : sectionLineIndices.findLast((index) => index < lineIndex);
    if (targetLineIndex !== undefined) this.playback.seekToLine(targetLineIndex);
  }

  private findSectionLineIndices(): number[] {
    const { script, layout } = this.context.stores.prompter.getState();
    return script?.parsed.sections.map(({ start }) => findLineIndexAtOffset(layout, start)) ?? [];
  }
}
