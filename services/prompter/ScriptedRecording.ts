import type { MonitorController } from '@/services/monitor/MonitorController';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import { findCapacityShortfall, type CapacityShortfall } from '@/services/prompter/capacityCheck';
import type { Playback } from '@/services/prompter/Playback';
import { getRemainingSec } from '@/services/prompter/prompterStore';
import type { SessionState } from '@/services/session/sessionStore';
import type { CancelTimer } from '@/services/time/Clock';

/** The camera reports `idle` for a moment between the two recordings of a retake. */
const TAKE_END_DELAY_MS = 500;

export type RecordingCommands = Pick<
  MonitorController,
  'startRecording' | 'stopRecording' | 'retakeRecording' | 'cancelCountdown'
>;

function getActiveTakeNumber({ recordingPhase, takeNumber }: SessionState): number | null {
  return recordingPhase === 'recording' ? takeNumber : null;
}

function isCameraBusy({ recordingPhase, countdown }: SessionState): boolean {
  return recordingPhase !== 'idle' || countdown?.action === 'record';
}

/** Ties the script to the camera's recordings: the capacity check, starting and pausing together, and retakes. */
export class ScriptedRecording {
  private takeStart: { scriptId: string; characterOffset: number } | null = null;
  private cancelTakeEnd: CancelTimer | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly playback: Playback,
    private readonly commands: RecordingCommands,
  ) {
    context.stores.session.subscribe((session, previous) => this.handleSessionChange(session, previous));
  }

  requestRecording(): void {
    this.playback.rewindIfAtEnd();
    const capacityShortfall = this.checkCapacity();
    if (capacityShortfall === null) this.startRecording();
    else this.context.stores.prompter.setState({ capacityShortfall });
  }

  startRecording(): void {
    this.dismissShortfall();
    this.commands.startRecording();
  }

  dismissShortfall(): void {
    this.context.stores.prompter.setState({ capacityShortfall: null });
  }

  /** The record key: it stands for Record, Record anyway, Cancel during the timer, and Stop. */
  toggleRecording(): void {
    if (!this.canCommandCamera()) return;
    const { session, prompter } = this.context.stores;
    const { recordingPhase, countdown } = session.getState();
    if (countdown !== null) this.commands.cancelCountdown();
    else if (recordingPhase !== 'idle') this.commands.stopRecording();
    else if (prompter.getState().capacityShortfall !== null) this.startRecording();
    else this.requestRecording();
  }

  /** After Stop, this repeats the latest take. */
  retakeRecording(): void {
    const { session, prompter } = this.context.stores;
    const { recordingPhase, takeNumber, countdown } = session.getState();
    const isAfterTake = recordingPhase === 'idle' && takeNumber > 0 && countdown === null;
    if (!this.canCommandCamera() || !(recordingPhase === 'recording' || isAfterTake)) return;

    const takeStart = this.takeStart?.scriptId === prompter.getState().script?.id ? this.takeStart : null;
    this.playback.pause();
    this.playback.seekToOffset(takeStart?.characterOffset ?? 0);
    if (isAfterTake) this.startRecording();
    else this.commands.retakeRecording();
  }

  private canCommandCamera(): boolean {
    const { connectionState, mode } = this.context.stores.session.getState();
    return connectionState === 'live' && mode === 'camera' && !this.context.stores.prompter.getState().isRehearsing;
  }

  private checkCapacity(): CapacityShortfall | null {
    const { platform, stores } = this.context;
    const prompter = stores.prompter.getState();
    if (!prompter.isOpen) return null;
    return findCapacityShortfall(getRemainingSec(prompter), stores.session.getState(), platform.clock.getMonotonicMs());
  }

  private handleSessionChange(session: SessionState, previous: SessionState): void {
    if (session.connectionState !== previous.connectionState) this.dismissShortfall();
    if (isCameraBusy(session) !== isCameraBusy(previous)) this.updateTakeProgress(isCameraBusy(session));
    const takeNumber = getActiveTakeNumber(session);
    if (takeNumber === getActiveTakeNumber(previous)) return;
    if (takeNumber !== null) this.handleTakeStart();
    else if (this.isFollowingRecording()) this.playback.pause();
  }

  private updateTakeProgress(isBusy: boolean): void {
    const { platform, stores } = this.context;
    const publishProgress = (): void => stores.prompter.setState({ isTakeInProgress: isBusy });
    this.cancelTakeEnd?.();
    if (isBusy) publishProgress();
    else this.cancelTakeEnd = platform.clock.startTimeout(TAKE_END_DELAY_MS, publishProgress);
  }

  private handleTakeStart(): void {
    const { script, characterOffset } = this.context.stores.prompter.getState();
    this.takeStart = script && { scriptId: script.id, characterOffset };
    if (!this.isFollowingRecording()) return;
    // Seeking gives the first line its whole duration.
    this.playback.seekToOffset(characterOffset);
    this.playback.playAfterLeadIn();
  }

  private isFollowingRecording(): boolean {
    const { prompter, prefs } = this.context.stores;
    return prompter.getState().isOpen && prefs.getState().prompter.followsRecording;
  }
}
