import { shallow } from 'zustand/vanilla/shallow';

import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { AudioInput, AudioLevel } from '@/services/protocol/audioState';
import type { AudioWarning } from '@/services/session/audioStore';
import { isCameraInSession, type SessionState } from '@/services/session/sessionStore';
import { watchSelection } from '@/services/state/watchSelection';
import { RestartableTimer } from '@/services/time/RestartableTimer';

/** Below the self-noise of a working microphone, whose peaks in a quiet room are near -60 dBFS. */
const MIN_SIGNAL_PEAK_DB = -85;
const NO_SIGNAL_TIMEOUT_MS = 5_000;
const MIN_CLIPPING_PEAK_DB = -0.5;
const CLIPPING_HOLD_MS = 1_500;

const WARNINGS_BY_PRIORITY: AudioWarning[] = ['interrupted', 'noSignal', 'inputChanged'];

function isLevelExpected(session: SessionState): boolean {
  const hasSource = isCameraInSession(session) || session.connectionState === 'live';
  return hasSource && session.mode === 'camera' && session.captureState === 'active';
}

/** Turns the camera microphone's reports into the audio store's level, clipping and warnings, in either role. */
export class SoundCheck {
  private readonly noSignalTimer: RestartableTimer;
  private readonly warnings = new Set<AudioWarning>();
  /** Outlasts an interruption, since a microphone that is pulled out can leave a moment with no input. */
  private lastInput: AudioInput | null = null;
  private clippingEndsAtMs = -Infinity;

  constructor(private readonly context: ServiceContext) {
    const { session, audio } = context.stores;
    this.noSignalTimer = new RestartableTimer(context.platform.clock);
    watchSelection(session, isLevelExpected, () => {
      audio.setState({ level: null, isClipping: false });
      this.restartNoSignalTimer();
    });
    watchSelection(
      session,
      (state) => state.recordingPhase,
      () => this.setWarning('inputChanged', false),
    );
    watchSelection(
      session,
      (state) => [state.role, state.mode],
      () => {
        this.warnings.clear();
        this.lastInput = null;
        audio.setState(audio.getInitialState());
      },
    );
  }

  reportLevel(level: AudioLevel): void {
    if (!isLevelExpected(this.context.stores.session.getState())) return;
    const nowMs = this.context.platform.clock.getMonotonicMs();
    if (level.peakDb >= MIN_CLIPPING_PEAK_DB) this.clippingEndsAtMs = nowMs + CLIPPING_HOLD_MS;
    if (level.peakDb >= MIN_SIGNAL_PEAK_DB) this.restartNoSignalTimer();
    // A copy, so that subscribers see each report even when the level is unchanged.
    this.context.stores.audio.setState({ level: { ...level }, isClipping: nowMs < this.clippingEndsAtMs });
  }

  reportInput(input: AudioInput | null): void {
    const { session, audio } = this.context.stores;
    const hasSwitched = input !== null && this.lastInput !== null && !shallow(input, this.lastInput);
    this.lastInput = input ?? this.lastInput;
    if (hasSwitched && session.getState().recordingPhase === 'recording') this.setWarning('inputChanged', true);
    audio.setState({ input });
    this.setWarning('interrupted', input === null);
  }

  dismissWarning(): void {
    const { warning } = this.context.stores.audio.getState();
    if (warning !== null) this.setWarning(warning, false);
  }

  private restartNoSignalTimer(): void {
    this.setWarning('noSignal', false);
    if (!isLevelExpected(this.context.stores.session.getState())) return this.noSignalTimer.cancel();
    this.noSignalTimer.restart(NO_SIGNAL_TIMEOUT_MS, () => this.setWarning('noSignal', true));
  }

  private setWarning(warning: AudioWarning, isActive: boolean): void {
    if (this.warnings.has(warning) === isActive) return;
    if (isActive) this.warnings.add(warning);
    else this.warnings.delete(warning);
    this.context.stores.audio.setState({
      warning: WARNINGS_BY_PRIORITY.find((name) => this.warnings.has(name)) ?? null,
    });
  }
}
