import { CleanupList } from '@/services/events/CleanupList';
import type { CameraState } from '@/services/session/cameraStore';
import type { RoleContext } from '@/services/session/RoleContext';
import { watchSelection } from '@/services/state/watchSelection';
import type { PeerConnection } from '@/services/transport/PeerConnection';

/** Sends the camera's state on one connection: all of it at the start, then each part when it changes. */
export class StatePublisher {
  private readonly cleanup = new CleanupList();

  constructor(
    private readonly context: RoleContext,
    private readonly connection: PeerConnection,
  ) {}

  start(): void {
    const { audio, prefs, tier } = this.context.stores;
    this.sendAudioInput();
    this.cleanup.add(
      watchSelection(
        audio,
        ({ input, warning }) => [input, warning === 'interrupted'],
        () => this.sendAudioInput(),
      ),
      audio.subscribe(({ level }, previous) => {
        if (level !== null && level !== previous.level) {
          this.connection.sendMessage({ type: 'audio.level', payload: level });
        }
      }),
    );
    this.publishSelection(
      (camera) => [camera.settings, camera.capabilities, camera.settingsStatus],
      () => this.sendSettingsState(),
    );
    this.publishSelection(
      (camera) => camera.levelDegrees,
      () => this.sendLevel(),
    );
    this.publishSelection(
      (camera) => [camera.recordingPhase, camera.countdown, camera.isCameraTurned, camera.recovery],
      () => this.sendRecordState(),
    );
    this.publishSelection(
      (camera) => camera.cameraStatus,
      () => this.sendStatus(),
    );
    this.publishSelection(
      (camera) => camera.sensorValues,
      () => this.sendSensorValues(),
    );
    // Last, because the monitor goes live on this message.
    this.publishSelection(
      (camera) => camera.captureState,
      () => this.sendSessionState(),
    );
    this.cleanup.add(
      watchSelection(
        tier,
        (state) => state.proActive,
        () => this.sendSessionState(),
      ),
      watchSelection(
        prefs,
        (state) => state.app.sharesFreeStorage,
        () => this.sendStatus(),
      ),
    );
  }

  stop(): void {
    this.cleanup.runAll();
  }

  sendRecordState(): void {
    const nowMs = this.context.platform.clock.getMonotonicMs();
    const {
      recordingPhase,
      recordingStartedAtMs,
      takeNumber,
      countdown,
      lastRecording,
      isWatermarked,
      isCameraTurned,
      recovery,
    } = this.context.stores.camera.getState();
    this.connection.sendMessage({
      type: 'record.state',
      payload: {
        phase: recordingPhase,
        elapsedMs: recordingStartedAtMs === null ? null : nowMs - recordingStartedAtMs,
        takeNumber,
        countdown: countdown && { action: countdown.action, remainingMs: countdown.endsAtMs - nowMs },
        lastRecording,
        isWatermarked,
        isCameraTurned,
        recovery,
      },
    });
  }

  private publishSelection(select: (camera: CameraState) => unknown, send: () => void): void {
    send();
    this.cleanup.add(watchSelection(this.context.stores.camera, select, send));
  }

  private sendSettingsState(): void {
    const { settings, capabilities, settingsStatus: status } = this.context.stores.camera.getState();
    this.connection.sendMessage({ type: 'settings.state', payload: { settings, capabilities, status } });
  }

  private sendLevel(): void {
    const { levelDegrees } = this.context.stores.camera.getState();
    this.connection.sendMessage({ type: 'camera.level', payload: { levelDegrees } });
  }

  private sendSessionState(): void {
    const { camera, connection, tier } = this.context.stores;
    const { sessionId } = connection.getState();
    const { mode, captureState } = camera.getState();
    const { proActive, freeEndsAtMs } = tier.getState();
    if (sessionId === null) return;
    const freeRemainingMs = freeEndsAtMs === null ? null : freeEndsAtMs - this.context.platform.clock.getMonotonicMs();
    this.connection.sendMessage({
      type: 'session.state',
      payload: { sessionId, mode, proActive, freeRemainingMs, captureState },
    });
  }

  private sendStatus(): void {
    const { platform, stores } = this.context;
    const { cameraStatus } = stores.camera.getState();
    if (cameraStatus === null) return;
    const sharesStorage = platform.deviceInfo.platform !== 'ios' || stores.prefs.getState().app.sharesFreeStorage;
    const storageFreeMb = sharesStorage ? cameraStatus.storageFreeMb : null;
    this.connection.sendMessage({ type: 'status', payload: { ...cameraStatus, storageFreeMb } });
  }

  private sendSensorValues(): void {
    this.connection.sendMessage({
      type: 'sensor.values',
      payload: this.context.stores.camera.getState().sensorValues,
    });
  }

  private sendAudioInput(): void {
    const { input, warning } = this.context.stores.audio.getState();
    // Null means "interrupted" on the link, so an input that is not known yet is not sent.
    if (input !== null || warning === 'interrupted') {
      this.connection.sendMessage({ type: 'audio.input', payload: { input } });
    }
  }
}
