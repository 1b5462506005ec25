import { findCapacityShortfall, type CapacityShortfall } from '@/services/monitor/capacityCheck';
import type { MonitorSession } from '@/services/monitor/MonitorSession';
import type { RecordingFlowState } from '@/services/monitor/recordingFlowStore';
import type { ScriptedTake } from '@/services/prompter/ScriptedTake';
import { isRecorderBusy, isRecordingRunning, type CameraState } from '@/services/session/cameraStore';
import { isLinkLive } from '@/services/session/connectionStore';
import type { RoleContext } from '@/services/session/RoleContext';
import type { StoreWriter } from '@/services/state/storeAccess';
import { watchSelection } from '@/services/state/watchSelection';

export type RecordControlState = 'ready' | 'countingDown' | 'recording' | 'saving';

/** What the Record button shows, which is also what it and the record key do. */
export function getRecordControlState(camera: CameraState): RecordControlState {
  if (camera.recordingPhase === 'saving') return 'saving';
  if (isRecorderBusy(camera)) return 'recording';
  return camera.countdown === null ? 'ready' : 'countingDown';
}

/** Record, Stop and Retake on the monitor, whether a button, a remote key or the teleprompter asks for them. */
export class RecordingFlow {
  constructor(
    private readonly context: RoleContext<{ recordingFlow: RecordingFlowState }>,
    private readonly flowWriter: StoreWriter<RecordingFlowState>,
    private readonly session: MonitorSession,
    private readonly scriptedTake: ScriptedTake,
  ) {
    context.cleanup.add(watchSelection(context.stores.connection, isLinkLive, () => this.dismissShortfall()));
  }

  /** Stands for Record, Record anyway, Cancel during the timer, and Stop. */
  toggleRecording(): void {
    if (!this.canCommandCamera()) return;
    const { camera, recordingFlow } = this.context.stores;
    switch (getRecordControlState(camera.getState())) {
      case 'ready':
        return recordingFlow.getState().capacityShortfall === null ? this.requestRecording() : this.startRecording();
      case 'countingDown':
        return this.cancelCountdown();
      case 'recording':
        return this.stopRecording();
      case 'saving':
        return;
    }
  }

  startRecording(): void {
    this.dismissShortfall();
    this.session.sendCommand({ type: 'record.start', payload: {} });
  }

  stopRecording(): void {
    this.session.sendCommand({ type: 'record.stop', payload: {} });
  }

  /** Saves the current recording and starts the next. After Stop, it repeats the latest take. */
  retakeRecording(): void {
    const camera = this.context.stores.camera.getState();
    const isAfterTake = getRecordControlState(camera) === 'ready' && camera.takeNumber > 0;
    if (!this.canCommandCamera() || !(isRecordingRunning(camera) || isAfterTake)) return;

    this.scriptedTake.rewindToTakeStart();
    if (isAfterTake) return this.startRecording();
    // One command, so that a lost link cannot split it.
    this.session.sendCommand({ type: 'record.retake', payload: {} });
  }

  cancelCountdown(): void {
    this.session.sendCommand({ type: 'countdown.cancel', payload: {} });
  }

  dismissShortfall(): void {
    this.flowWriter.setState({ capacityShortfall: null });
  }

  /** Records, unless the script outlasts the camera: then it sets `capacityShortfall` for the user to decide. */
  private requestRecording(): void {
    this.scriptedTake.prepareTake();
    const capacityShortfall = this.checkCapacity();
    if (capacityShortfall === null) this.startRecording();
    else this.flowWriter.setState({ capacityShortfall });
  }

  private canCommandCamera(): boolean {
    const { camera, connection } = this.context.stores;
    return isLinkLive(connection.getState()) && camera.getState().mode === 'camera';
  }

  private checkCapacity(): CapacityShortfall | null {
    const { platform, stores } = this.context;
    const requiredSec = this.scriptedTake.getRequiredSec();
    if (requiredSec === null) return null;
    const inputs = { ...stores.camera.getState(), ...stores.tier.getState() };
    return findCapacityShortfall(requiredSec, inputs, platform.clock.getMonotonicMs());
  }
}
