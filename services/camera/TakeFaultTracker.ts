import { shallow } from 'zustand/vanilla/shallow';

import { CleanupList } from '@/services/events/CleanupList';
import type { AudioInput, AudioLevel } from '@/services/protocol/audioState';
import type { TakeFault } from '@/services/protocol/takeMessages';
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

/** Records what goes wrong during one take, from construction until `stop`. It runs without a link too. */
export class TakeFaultTracker {
  faults: TakeFault[] = [];
  private readonly cleanup = new CleanupList();
  private readonly startedAtMs: number;
  private lastInput: AudioInput | null;
  private lastSoundMs = 0;
  private minSilenceMs = MIN_SILENCE_MS;

  constructor(
    private readonly context: RoleContext,
    private readonly onFaultAdded: () => void,
  ) {
    const { platform, stores } = context;
    this.startedAtMs = platform.clock.getMonotonicMs();
    this.lastInput = stores.audio.getState().input;
    this.cleanup.add(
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

  getElapsedMs(): number {
    return Math.round(this.context.platform.clock.getMonotonicMs() - this.startedAtMs);
  }

  /** Pass `fileDurationMs` for a file that ended before this call. */
  stop(fileDurationMs = Infinity): void {
    this.cleanup.runAll();
    if (this.lastSoundMs === 0) this.minSilenceMs = MIN_CERTAIN_SILENCE_MS;
    this.endSilence(Math.min(this.getElapsedMs(), fileDurationMs));
  }

  private handleLevel({ peakDb }: AudioLevel): void {
    if (peakDb >= MIN_SIGNAL_PEAK_DB) this.endSilence(this.getElapsedMs());
    if (peakDb >= MIN_CLIPPING_PEAK_DB) this.addFault('clipping');
  }

  private handleInput(input: AudioInput | null): void {
    if (input === null) this.minSilenceMs = MIN_CERTAIN_SILENCE_MS;
    else if (this.lastInput !== null && !shallow(input, this.lastInput)) this.addFault('microphoneChange');
    this.lastInput = input ?? this.lastInput;
  }

  private endSilence(endMs: number): void {
    if (endMs - this.lastSoundMs >= this.minSilenceMs) this.addFault('noSound', this.lastSoundMs);
    this.lastSoundMs = endMs;
    this.minSilenceMs = MIN_SILENCE_MS;
  }

  private addFault(kind: TakeFault['kind'], startMs = this.getElapsedMs()): void {
    const endMs = this.getElapsedMs();
    const earlierFaults = this.faults.filter((fault) => fault.kind === kind);
    const lastFault = earlierFaults.at(-1);
    if (lastFault && (startMs - lastFault.endMs < MERGE_DISTANCE_MS || earlierFaults.length === MAX_FAULTS_PER_KIND)) {
      this.faults = this.faults.map((fault) => (fault === lastFault ? { ...fault, endMs } : fault));
    } else {
      this.faults = [...this.faults, { kind, startMs, endMs }];
      this.onFaultAdded();
    }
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
