import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LanguageCode } from '@/services/i18n/languages';
import { EMPTY_LAYOUT, type LineLayout } from '@/services/prompter/lineLayout';
import { getVisibleText, type PrompterScript } from '@/services/prompter/prompterScript';
import { EMPTY_TIMELINE, getRemainingMs, type Timeline } from '@/services/prompter/timeline';
import { findLastIndexAtMost, findRangeIndex } from '@/services/scriptText/TextRange';
import type { VoiceAvailability } from '@/services/speech/voiceAvailability';

export type VoiceStatus = 'listening' | 'offScript' | 'notHearing';
export type VoiceFallbackReason = 'locked' | 'unavailable' | 'failed';

export interface PrompterState {
  /** Open on the monitor's live screen. */
  isOpen: boolean;
  isRehearsing: boolean;
  /** Null when the library has no scripts. */
  script: PrompterScript | null;
  layout: LineLayout;
  /** The reading position. It survives a new text size or column width. */
  characterOffset: number;
  /** True when speech recognition put `characterOffset` where it is. */
  isOffsetSpoken: boolean;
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
  /** Of every script that the teleprompter has shown. */
  speedsByScriptId: ReadonlyMap<string, number>;
  /** Null follows the app's language. */
  spokenLanguagesByScriptId: ReadonlyMap<string, LanguageCode | null>;
  voiceAvailability: VoiceAvailability;
  /** Null unless the playing script follows the voice. */
  voiceStatus: VoiceStatus | null;
  /** Set while the script plays with another pacing although Follow my voice is chosen. */
  voiceFallbackReason: VoiceFallbackReason | null;
}

export type PrompterStore = StoreApi<PrompterState>;

export function createPrompterStore(): PrompterStore {
  return createStore<PrompterState>(() => ({
    isOpen: false,
    isRehearsing: false,
    script: null,
    layout: EMPTY_LAYOUT,
    characterOffset: 0,
    isOffsetSpoken: false,
    lineIndex: 0,
    timeline: EMPTY_TIMELINE,
    isPlaying: false,
    leadInRemainingSec: 0,
    isDragging: false,
    isWaitingForSpeech: false,
    isTakeInProgress: false,
    speedsByScriptId: new Map(),
    spokenLanguagesByScriptId: new Map(),
    voiceAvailability: { status: 'checking' },
    voiceStatus: null,
    voiceFallbackReason: null,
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
  return script && line ? getVisibleText(script, line) : null;
}

/** A script that the teleprompter has yet to show has `latestSpeedWpm`. */
export function getScriptSpeedWpm(state: PrompterState, scriptId: string | undefined, latestSpeedWpm: number): number {
  return state.speedsByScriptId.get(scriptId ?? '') ?? latestSpeedWpm;
}

/** Null when the script is spoken in the app's language. */
export function getScriptLanguageCode({ script, spokenLanguagesByScriptId }: PrompterState): LanguageCode | null {
  return spokenLanguagesByScriptId.get(script?.id ?? '') ?? null;
}

export function hasHeadings({ script }: PrompterState): boolean {
  return script?.parsed.sections.some(({ title }, index) => title !== '' || index > 0) ?? false;
}

export function hasHiddenSentences({ script }: PrompterState): boolean {
  return script !== null && script.hiddenSentences.size > 0;
}

export function hasSectionLabel(state: PrompterState): boolean {
  return hasHeadings(state) || hasHiddenSentences(state);
}

/** The start of the reading line. At the end of the script, that of the last line. */
function getReadingLineStart({ layout: { lines }, lineIndex }: PrompterState): number {
  return (lines.at(lineIndex) ?? lines.at(-1))?.start ?? 0;
}

/** The section of the reading line, and at the end of the script the last one that was read. */
export function getSectionIndex(state: PrompterState): number {
  return findRangeIndex(state.script?.parsed.sections ?? [], getReadingLineStart(state));
}

/** The sentence on the reading line, or else the last one before it; -1 when there is none. */
export function getSentenceIndex(state: PrompterState): number {
  return findLastIndexAtMost(state.script?.parsed.sentences ?? [], 'start', getReadingLineStart(state));
}

/** The offset of the sentence that lies `sentencesBack` before the current one, or 0 past the first. */
export function getSentenceStart(state: PrompterState, sentencesBack: number): number {
  let sentenceIndex = getSentenceIndex(state) - sentencesBack;
  while (state.script?.hiddenSentences.has(sentenceIndex)) sentenceIndex--;
  return state.script?.parsed.sentences[sentenceIndex]?.start ?? 0;
}
