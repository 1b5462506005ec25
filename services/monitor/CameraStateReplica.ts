import type { ConnectFailureReason } from '@/services/pairing/ConnectError';
import type { ControlMessage, Payload } from '@/services/protocol/controlMessages';
import type { AudioLevelMonitor } from '@/services/session/AudioLevelMonitor';
import { isRecordingRunning, isTakeUnderway, type CameraState } from '@/services/session/cameraStore';
import type { NoticeQueue } from '@/services/session/NoticeQueue';
import type { RoleContext } from '@/services/session/RoleContext';
import { getProSource } from '@/services/session/shareEntitlement';
import { NO_SESSION_TIER, type TierState } from '@/services/session/tierStore';
import type { StoreWriter } from '@/services/state/storeAccess';
import { writeChangedFields } from '@/services/state/writeChangedFields';

interface ReplicaTargets {
  /** `SettingsCoalescer` owns `settings`, which include unconfirmed changes. */
  cameraWriter: StoreWriter<CameraState, Exclude<keyof CameraState, 'settings'>>;
  tierWriter: StoreWriter<TierState>;
  audioMonitor: AudioLevelMonitor;
  notices: NoticeQueue;
}

/** Copies the camera's reports into the monitor's stores, and converts their durations to this phone's clock. */
export class CameraStateReplica {
  constructor(
    private readonly context: RoleContext,
    private readonly targets: ReplicaTargets,
  ) {}

  applyMessage({ type, payload }: ControlMessage): void {
    const { audioMonitor, cameraWriter, notices } = this.targets;
    switch (type) {
      case 'session.state':
        return this.applySessionState(payload);
      case 'record.state':
        return this.applyRecordState(payload);
      case 'settings.state':
        return this.applySettingsState(payload);
      case 'camera.level':
        return cameraWriter.setState(payload);
      case 'status':
        return cameraWriter.setState({ cameraStatus: payload });
      case 'sensor.values':
        return cameraWriter.setState({ sensorValues: payload });
      case 'audio.level':
        return audioMonitor.reportLevel(payload);
      case 'audio.input':
        return audioMonitor.reportInput(payload.input);
      case 'photo.saved':
        this.context.platform.haptics.playEffect('photo');
        notices.dismissNotice('photoUnconfirmed');
        return notices.addNotice({ kind: 'photoSaved', thumbnailBase64: payload.thumbnailBase64 });
      case 'command.result':
        if (payload.refusalReason !== null)
          notices.addNotice({ kind: 'commandRefused', reason: payload.refusalReason });
    }
  }

  /** A countdown may elapse or be cancelled, and a recording may stop, without the monitor learning of it. */
  handleLinkLost(isStartUnanswered: boolean): void {
    const mayBeRecording = isStartUnanswered || isTakeUnderway(this.context.stores.camera.getState());
    if (mayBeRecording) this.targets.cameraWriter.setState({ recordingDoubt: 'linkLost' });
    this.targets.cameraWriter.setState({ countdown: null });
  }

  /** A phone that refuses a connection is reachable, so it is the app that has gone. */
  handleRetryFailure(reason: ConnectFailureReason): void {
    if (this.context.stores.camera.getState().recordingDoubt === null) return;
    this.targets.cameraWriter.setState({ recordingDoubt: reason === 'refused' ? 'cameraClosed' : 'linkLost' });
  }

  /** Keeps Pro, so that an open teleprompter plays its whole script while the camera may still be recording. */
  forgetFreeDeadline(): void {
    this.targets.tierWriter.setState({ freeEndsAtMs: null });
  }

  forgetTier(): void {
    this.targets.tierWriter.setState(NO_SESSION_TIER);
  }

  private applySettingsState({ capabilities, status }: Payload<'settings.state'>): void {
    const camera = this.context.stores.camera.getState();
    writeChangedFields(this.targets.cameraWriter, camera, { capabilities, settingsStatus: status });
  }

  private applySessionState({ mode, captureState, proActive, freeRemainingMs }: Payload<'session.state'>): void {
    const { platform, stores } = this.context;
    this.targets.cameraWriter.setState({ mode, captureState });
    this.targets.tierWriter.setState({
      proActive,
      proSource: proActive ? getProSource(stores.entitlement) : null,
      freeEndsAtMs: freeRemainingMs === null ? null : platform.clock.getMonotonicMs() + freeRemainingMs,
    });
  }

  private applyRecordState({ phase, elapsedMs, countdown, ...state }: Payload<'record.state'>): void {
    const { clock, haptics } = this.context.platform;
    const { camera } = this.context.stores;
    const nowMs = clock.getMonotonicMs();
    const wasRunning = isRecordingRunning(camera.getState());
    // Before the phase changes, so that a running recording clears the alert about its predecessor.
    if (state.lastRecording !== null) this.targets.notices.reportRecording(state.lastRecording);
    this.targets.notices.reportRecovery(state.recovery);
    this.targets.cameraWriter.setState({
      ...state,
      recordingPhase: phase,
      recordingStartedAtMs: elapsedMs === null ? null : nowMs - elapsedMs,
      countdown: countdown && { action: countdown.action, endsAtMs: nowMs + countdown.remainingMs },
      recordingDoubt: null,
    });
    if (wasRunning !== isRecordingRunning(camera.getState())) haptics.playEffect('record');
  }
}
