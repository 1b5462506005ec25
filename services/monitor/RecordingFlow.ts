import { findCapacityShortfall, type CapacityShortfall } from '@/services/monitor/capacityCheck';
import { EndRequestTracker } from '@/services/monitor/EndRequestTracker';
import type { MonitorSession } from '@/services/monitor/MonitorSession';
import type { RecordingFlowState } from '@/services/monitor/recordingFlowStore';
import type { TakeReview } from '@/services/monitor/TakeReview';
import type { ScriptedTake } from '@/services/prompter/ScriptedTake';
import { isRecorderBusy, isRecordingRunning, type CameraState } from '@/services/session/cameraStore';
import { isLinkLive } from '@/services/session/connectionStore';
import type { NoticeQueue } from '@/services/session/NoticeQueue';
import type { RoleContext } from '@/services/session/RoleContext';
import type { StoreWriter } from '@/services/state/storeAccess';
import { watchSelection } from '@/services/state/watchSelection';
import type { Take } from '@/services/takes/Take';

/** A press this soon after the previous one is the second half of a double tap. */
const DOUBLE_PRESS_MS = 800;

export type RecordControlState = 'ready' | 'countingDown' | 'recording' | 'saving';

/** What the Record button shows, which is also what it and the record key do. */
export function getRecordControlState(camera: CameraState): RecordControlState {
  if (camera.recordingPhase === 'saving') return 'saving';
  if (isRecorderBusy(camera)) return 'recording';
  return camera.countdown === null ? 'ready' : 'countingDown';
}

/** Record, Stop and Retake on the monitor, whether a button, a remote key or the teleprompter asks for them. */
export class RecordingFlow {
  private readonly endRequests: EndRequestTracker;
  private lastPressAtMs = -Infinity;
  /** Set by a retake after Stop, which may have to wait for the capacity dialog. */
  private takeToReplace: Take | null = null;

  constructor(
    private readonly context: RoleContext<{ recordingFlow: RecordingFlowState }>,
    private readonly flowWriter: StoreWriter<RecordingFlowState>,
    private readonly session: MonitorSession,
    private readonly scriptedTake: ScriptedTake,
    private readonly takeReview: TakeReview,
    private readonly notices: NoticeQueue,
  ) {
    this.endRequests = new EndRequestTracker(context, notices);
    context.cleanup.add(watchSelection(context.stores.connection, isLinkLive, () => this.dismissShortfall()));
  }

  /** Stands for Record, Record anyway, Cancel during the timer, and Stop. */
  toggleRecording(): void {
    if (!this.acceptPress()) return;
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
    const label = this.takeReview.createLabel(this.takeToReplace);
    this.dismissShortfall();
    this.session.sendCommand({ type: 'record.start', payload: { label } });
  }

  stopRecording(): void {
    this.endRequests.trackRequest();
    this.session.sendCommand({ type: 'record.stop', payload: {} });
  }

  /** Saves the current recording and starts the next. After Stop, it repeats the latest take. */
  retakeRecording(): void {
    const camera = this.context.stores.camera.getState();
    const take = this.takeReview.findCurrentTake();
    const isAfterTake = getRecordControlState(camera) === 'ready' && take !== null;
    if (!(isRecordingRunning(camera) || isAfterTake) || !this.acceptPress()) return;

    if (isAfterTake) {
      this.takeReview.rewindScript();
      this.takeToReplace = take;
      return this.requestRecording();
    }
    // The script goes on until the camera confirms, because the take does too if the command is lost.
    this.endRequests.trackRequest(() => this.rewindForRetake());
    // One command, so that a lost link cannot split it.
    this.session.sendCommand({ type: 'record.retake', payload: { label: this.takeReview.createLabel(take) } });
  }

  cancelCountdown(): void {
    if (this.context.stores.camera.getState().countdown?.action === 'record') this.endRequests.trackRequest();
    this.session.sendCommand({ type: 'countdown.cancel', payload: {} });
  }

  dismissShortfall(): void {
    this.takeToReplace = null;
    this.flowWriter.setState({ capacityShortfall: null });
  }

  /** Returns false for the second half of a double tap. */
  registerPress(): boolean {
    const nowMs = this.context.platform.clock.getMonotonicMs();
    if (nowMs - this.lastPressAtMs < DOUBLE_PRESS_MS) return false;
    this.lastPressAtMs = nowMs;
    return true;
  }

  /** Records, unless the script outlasts the camera: then it sets `capacityShortfall` for the user to decide. */
  private requestRecording(): void {
    this.takeReview.player.closeReplay();
    this.scriptedTake.prepareTake();
    const capacityShortfall = this.checkCapacity();
    if (capacityShortfall === null) this.startRecording();
    else this.flowWriter.setState({ capacityShortfall });
  }

  /** The next take starts regardless, so a shortfall is a warning instead of a question. */
  private rewindForRetake(): void {
    this.scriptedTake.rewindToTakeStart();
    if (this.checkCapacity() !== null) this.notices.addNotice({ kind: 'scriptTooLong' });
  }

  /** False for a press that cannot reach the camera, or that repeats the previous one. */
  private acceptPress(): boolean {
    if (!this.registerPress()) return false;
    const { camera, connection } = this.context.stores;
    const { mode, recordingDoubt } = camera.getState();
    if (recordingDoubt !== null) this.endRequests.trackRequest();
    return isLinkLive(connection.getState()) && mode === 'camera';
  }

  private checkCapacity(): CapacityShortfall | null {
    const { platform, stores } = this.context;
    const requiredSec = this.scriptedTake.getRequiredSec();
    if (requiredSec === null) return null;
    const inputs = { ...stores.camera.getState(), ...stores.tier.getState() };
    return findCapacityShortfall(requiredSec, inputs, platform.clock.getMonotonicMs());
  }
}
