import { shallow } from 'zustand/vanilla/shallow';

import type { AudioInput, AudioLevel } from '@/services/protocol/audioState';
import type { AudioState, AudioWarning } from '@/services/session/audioStore';
import { isRecordingRunning, isTakeUnderway } from '@/services/session/cameraStore';
import type { ConnectionState } from '@/services/session/reduceConnection';
import type { RoleContext } from '@/services/session/RoleContext';
import type { StoreWriter } from '@/services/state/storeAccess';
import { watchSelection } from '@/services/state/watchSelection';
import { RestartableTimer } from '@/services/time/RestartableTimer';

/** Below the self-noise of a working microphone, whose peaks in a quiet room are near -60 dBFS. */
export const MIN_SIGNAL_PEAK_DB = -85;
const NO_SIGNAL_TIMEOUT_MS = 5_000;
export const MIN_CLIPPING_PEAK_DB = -0.5;
const CLIPPING_HOLD_MS = 1_500;
const CLIPPING_WARNING_MS = 6_000;

const WARNINGS_BY_PRIORITY: AudioWarning[] = ['interrupted', 'noSignal', 'clipping', 'inputChanged'];

/** Turns the camera microphone's reports into the audio store's level, clipping and warnings, in either role. */
export class AudioLevelMonitor {
  private readonly noSignalTimer: RestartableTimer;
  private readonly warnings = new Set<AudioWarning>();
  /** Outlasts an interruption, since a microphone that is pulled out can leave a moment with no input. */
  private lastInput: AudioInput | null = null;
  private lastClippedAtMs = -Infinity;
  private isLevelExpected = false;

  constructor(
    private readonly context: RoleContext,
    private readonly audioWriter: StoreWriter<AudioState>,
    /** The camera has its own microphone throughout a session, and the monitor only while the link is live. */
    private readonly receivesLevels: (connection: ConnectionState) => boolean,
  ) {
    const { camera, connection } = context.stores;
    this.noSignalTimer = new RestartableTimer(context.platform.clock);
    context.cleanup.add(
      () => this.noSignalTimer.cancel(),
      connection.subscribe(() => this.updateExpectation()),
      camera.subscribe(() => this.updateExpectation()),
      watchSelection(camera, isRecordingRunning, (isRunning) => {
        if (!isRunning) this.setWarning('inputChanged', false);
      }),
      watchSelection(
        camera,
        (state) => state.mode,
        () => this.forgetMicrophone(),
      ),
    );
  }

  reportLevel(level: AudioLevel): void {
    if (!this.isLevelExpected) return;
    const nowMs = this.context.platform.clock.getMonotonicMs();
    if (level.peakDb >= MIN_CLIPPING_PEAK_DB) this.lastClippedAtMs = nowMs;
    const sinceClippingMs = nowMs - this.lastClippedAtMs;
    this.setWarning('clipping', sinceClippingMs < CLIPPING_WARNING_MS);
    if (level.peakDb >= MIN_SIGNAL_PEAK_DB) this.restartNoSignalTimer();
    // A copy, so that subscribers see each report even when the level is unchanged.
    this.audioWriter.setState({ level: { ...level }, isClipping: sinceClippingMs < CLIPPING_HOLD_MS });
  }

  reportInput(input: AudioInput | null): void {
    if (input !== null && this.isUnexpectedSwitch(input)) {
      // Ending the previous warning lets this one show although that was dismissed.
      this.setWarning('inputChanged', false);
      this.setWarning('inputChanged', true);
    } else if (input !== null && !shallow(input, this.lastInput)) {
      this.setWarning('inputChanged', false);
    }
    this.lastInput = input ?? this.lastInput;
    this.audioWriter.setState({ input });
    this.setWarning('interrupted', input === null);
  }

  /** Any switch during a take or its timer, and the loss of an external microphone at any time. */
  private isUnexpectedSwitch(input: AudioInput): boolean {
    if (this.lastInput === null || shallow(input, this.lastInput)) return false;
    return input.kind === 'builtIn' || isTakeUnderway(this.context.stores.camera.getState());
  }

  private updateExpectation(): void {
    const { camera, connection } = this.context.stores;
    const { mode, captureState } = camera.getState();
    const isLevelExpected =
      this.receivesLevels(connection.getState()) && mode === 'camera' && captureState === 'active';
    if (isLevelExpected === this.isLevelExpected) return;
    this.isLevelExpected = isLevelExpected;
    this.audioWriter.setState({ level: null, isClipping: false });
    this.setWarning('clipping', false);
    this.restartNoSignalTimer();
  }

  private forgetMicrophone(): void {
    this.warnings.clear();
    this.lastInput = null;
    this.audioWriter.setState(this.context.stores.audio.getInitialState());
  }

  private restartNoSignalTimer(): void {
    this.setWarning('noSignal', false);
    if (!this.isLevelExpected) return this.noSignalTimer.cancel();
    this.noSignalTimer.restart(NO_SIGNAL_TIMEOUT_MS, () => this.setWarning('noSignal', true));
  }

  private setWarning(warning: AudioWarning, isActive: boolean): void {
    if (this.warnings.has(warning) === isActive) return;
    if (isActive) this.warnings.add(warning);
    else this.warnings.delete(warning);
    this.audioWriter.setState({
      warning: WARNINGS_BY_PRIORITY.find((name) => this.warnings.has(name)) ?? null,
    });
  }
}
