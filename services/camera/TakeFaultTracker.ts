import { shallow } from 'zustand/vanilla/shallow';

import type { CleanupList } from '@/services/events/CleanupList';
import type { AudioInput, AudioLevel } from '@/services/protocol/audioState';
import type { TakeFault, TakeReport } from '@/services/protocol/takeMessages';
import { MIN_CLIPPING_PEAK_DB, MIN_SIGNAL_PEAK_DB } from '@/services/session/AudioLevelMonitor';
import type { RoleContext } from '@/services/session/RoleContext';
import { watchSelection } from '@/services/state/watchSelection';

/** A microphone's noise gate makes shorter silences before and between sentences. */
const MIN_SILENCE_MS = 3000;
/** The shortest silence that counts when it fills the take, or when the microphone was interrupted. */
const MIN_CERTAIN_SILENCE_MS = 1000;
/** Faults of one kind that are closer than this become one. */
const MERGE_DISTANCE_MS = 2000;
const MAX_FAULTS_PER_KIND = 20;

function appendFault(faults: TakeFault[], newFault: TakeFault): TakeFault[] {
  const earlierFaults = faults.filter(({ kind }) => kind === newFault.kind);
  const lastFault = earlierFaults.at(-1);
  const isNearLastFault = lastFault !== undefined && newFault.startMs - lastFault.endMs < MERGE_DISTANCE_MS;
  if (!isNearLastFault && earlierFaults.length < MAX_FAULTS_PER_KIND) return [...faults, newFault];
  return faults.map((fault) => (fault === lastFault ? { ...fault, endMs: newFault.endMs } : fault));
}

/** Records what goes wrong during one take, from construction until `cleanup` runs. It needs no link. */
export class TakeFaultTracker {
  private faults: TakeFault[] = [];
  private readonly startedAtMs: number;
  private lastInput: AudioInput | null;
  private lastSoundMs = 0;
  private minSilenceMs = MIN_SILENCE_MS;

  constructor(
    private readonly context: RoleContext,
    cleanup: CleanupList,
  ) {
    const { platform, stores } = context;
    this.startedAtMs = platform.clock.getMonotonicMs();
    this.lastInput = stores.audio.getState().input;
    cleanup.add(
      platform.camera.onAudioLevel((level) => this.handleLevel(level)),
      platform.camera.onAudioInputChange((input) => this.handleInput(input)),
      watchSelection(
        stores.camera,
        (camera) => camera.isCameraTurned,
        (isTurned) => {
          if (isTurned) this.addFault('cameraTurned');
        },
      ),
    );
  }

  /** As if the take ended now. Pass `fileDurationMs` for a file that ended before this call. */
  getProgress(fileDurationMs = Infinity): Pick<TakeReport, 'durationMs' | 'faults'> {
    const durationMs = Math.min(this.getElapsedMs(), Math.round(fileDurationMs));
    const minSilenceMs = this.lastSoundMs === 0 ? MIN_CERTAIN_SILENCE_MS : this.minSilenceMs;
    return { durationMs, faults: this.getFaultsWithSilence(durationMs, minSilenceMs) };
  }

  private getElapsedMs(): number {
    return Math.round(this.context.platform.clock.getMonotonicMs() - this.startedAtMs);
  }

  private handleLevel({ peakDb }: AudioLevel): void {
    if (peakDb >= MIN_SIGNAL_PEAK_DB) this.endSilence();
    if (peakDb >= MIN_CLIPPING_PEAK_DB) this.addFault('clipping');
  }

  private handleInput(input: AudioInput | null): void {
    if (input === null) this.minSilenceMs = MIN_CERTAIN_SILENCE_MS;
    else if (this.lastInput !== null && !shallow(input, this.lastInput)) this.addFault('microphoneChange');
    this.lastInput = input ?? this.lastInput;
  }

  private getFaultsWithSilence(endMs: number, minSilenceMs: number): TakeFault[] {
    const { faults, lastSoundMs: startMs } = this;
    return endMs - startMs < minSilenceMs ? faults : appendFault(faults, { kind: 'noSound', startMs, endMs });
  }

  private endSilence(): void {
    const elapsedMs = this.getElapsedMs();
    this.faults = this.getFaultsWithSilence(elapsedMs, this.minSilenceMs);
    this.lastSoundMs = elapsedMs;
    this.minSilenceMs = MIN_SILENCE_MS;
  }

  private addFault(kind: TakeFault['kind']): void {
    const elapsedMs = this.getElapsedMs();
    this.faults = appendFault(this.faults, { kind, startMs: elapsedMs, endMs: elapsedMs });
  }
}

/** Limits `faults` to the saved file, and adds sound that the meter heard and the file lacks. */
export function completeFaults(faults: TakeFault[], durationMs: number, audioDurationMs: number): TakeFault[] {
  const fileFaults = faults
    .filter(({ startMs }) => startMs <= durationMs)
    .map((fault) => ({ ...fault, endMs: Math.min(fault.endMs, durationMs) }));
  const silences = fileFaults.filter(({ kind }) => kind === 'noSound');
  const explainedMs = silences.reduce((totalMs, { startMs, endMs }) => totalMs + endMs - startMs, 0);
  if (durationMs - audioDurationMs - explainedMs < MIN_CERTAIN_SILENCE_MS) return fileFaults;
  return [...fileFaults, { kind: 'noSound', startMs: audioDurationMs, endMs: durationMs }];
}
