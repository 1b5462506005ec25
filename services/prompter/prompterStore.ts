import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LineLayout } from '@/services/prompter/lineLayout';
import type { PrompterScript } from '@/services/prompter/prompterScript';
import { EMPTY_TIMELINE, getRemainingMs, type Timeline } from '@/services/prompter/timeline';

export interface PrompterState {
  /** Open on the monitor's live screen. */
  isOpen: boolean;
  isRehearsing: boolean;
  /** Null when the library has no scripts. */
  script: PrompterScript | null;
  layout: LineLayout;
  /** The reading position. It survives a new text size or column width. */
  characterOffset: number;
  /** The line that holds `characterOffset`, or the line count at the end of the script. */
  lineIndex: number;
  timeline: Timeline;
  /** Stays true while the lead-in, a drag or a pause in speech holds the script. */
  isPlaying: boolean;
  leadInRemainingSec: number;
  isDragging: boolean;
  isWaitingForSpeech: boolean;
  /** From the timer or the start of a recording until shortly after it is saved. It stays true through a retake. */
  isTakeInProgress: boolean;
}

export type PrompterStore = StoreApi<PrompterState>;

/** Its column width applies until a view reports the real one. */
const INITIAL_LAYOUT: LineLayout = { lines: [], fontPt: 0, columnWidthDp: 320, lineHeightDp: 0, endTopDp: 0 };

export function createPrompterStore(): PrompterStore {
  return createStore<PrompterState>(() => ({
    isOpen: false,
    isRehearsing: false,
    script: null,
    layout: INITIAL_LAYOUT,
    characterOffset: 0,
    lineIndex: 0,
    timeline: EMPTY_TIMELINE,
    isPlaying: false,
    leadInRemainingSec: 0,
    isDragging: false,
    isWaitingForSpeech: false,
    isTakeInProgress: false,
  }));
}

export function isPrompterActive({ isOpen, isRehearsing }: PrompterState): boolean {
  return isOpen || isRehearsing;
}

export function hasScriptText({ layout }: PrompterState): boolean {
  return layout.lines.length > 0;
}

export function isAtScriptEnd(state: PrompterState): boolean {
  return hasScriptText(state) && state.lineIndex === state.layout.lines.length;
}

/** They stay collapsed when the script ends during a take, so that Retake does not move as the user reaches for it. */
export function areControlsCollapsed(state: PrompterState): boolean {
  return state.isPlaying || (state.isTakeInProgress && isAtScriptEnd(state));
}

/** The reading time from the start of the current line. */
export function getRemainingSec({ timeline, lineIndex }: PrompterState): number {
  return Math.round(getRemainingMs(timeline, lineIndex) / 1000);
}

/** Null at the end of the script. */
export function getReadingLineText({ script, layout, lineIndex }: PrompterState): string | null {
  const line = layout.lines.at(lineIndex);
  return script && line ? script.text.slice(line.start, line.end) : null;
}
