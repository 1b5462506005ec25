import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { ControlMessage, Payload } from '@/services/protocol/controlMessages';
import type { Recording } from '@/services/protocol/sessionTypes';
import { addNotice } from '@/services/session/sessionStore';
import { getProSource } from '@/services/session/shareEntitlement';
import type { SoundCheck } from '@/services/session/SoundCheck';

/** Copies the camera's reports into the monitor's stores, and converts their durations to this phone's clock. */
export class CameraStateReplica {
  /** The camera repeats its last recording in each `record.state`; the user is told once. */
  private reportedRecordingId: string | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly soundCheck: SoundCheck,
  ) {}

  applyMessage({ type, payload }: ControlMessage): void {
    const { session } = this.context.stores;
    switch (type) {
      case 'session.state':
        return this.applySessionState(payload);
      case 'record.state':
        return this.applyRecordState(payload);
      case 'settings.state':
        return session.setState({ capabilities: payload.capabilities });
      case 'status':
        return session.setState({ cameraStatus: payload });
      case 'sensor.values':
        return session.setState({ sensorValues: payload });
      case 'audio.level':
        return this.soundCheck.reportLevel(payload);
      case 'audio.input':
        return this.soundCheck.reportInput(payload.input);
      case 'photo.saved':
        this.context.platform.haptics.playEffect('photo');
        return addNotice(session, { kind: 'photoSaved', thumbnailBase64: payload.thumbnailBase64 });
      case 'command.result':
        if (payload.refusalReason !== null) {
          addNotice(session, { kind: 'commandRefused', reason: payload.refusalReason });
        }
    }
  }

  private applySessionState({ freeRemainingMs, ...state }: Payload<'session.state'>): void {
    const { platform, stores } = this.context;
    stores.session.setState({
      ...state,
      proSource: state.proActive ? getProSource(stores.entitlement) : null,
      freeEndsAtMs: freeRemainingMs === null ? null : platform.clock.getMonotonicMs() + freeRemainingMs,
      connectionState: 'live',
      reconnectEndsAtMs: null,
      endReason: null,
    });
  }

  private applyRecordState({ phase, elapsedMs, takeNumber, countdown, lastRecording }: Payload<'record.state'>): void {
    const { clock, haptics } = this.context.platform;
    const { session } = this.context.stores;
    const nowMs = clock.getMonotonicMs();
    const wasRecording = session.getState().recordingPhase === 'recording';
    // Before the phase changes, so that a running recording clears the alert about its predecessor.
    if (lastRecording !== null) this.reportRecording(lastRecording);
    session.setState({
      recordingPhase: phase,
      recordingStartedAtMs: elapsedMs === null ? null : nowMs - elapsedMs,
      takeNumber,
      countdown: countdown && { action: countdown.action, endsAtMs: nowMs + countdown.remainingMs },
      lastRecording,
    });
    if (wasRecording !== (phase === 'recording')) haptics.playEffect('record');
  }

  private reportRecording(recording: Recording): void {
    if (recording.id === this.reportedRecordingId) return;
    this.reportedRecordingId = recording.id;
    addNotice(this.context.stores.session, { kind: 'recordingEnded', recording });
  }
}
