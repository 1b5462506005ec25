import { CleanupList } from '@/services/events/CleanupList';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { SessionState } from '@/services/session/sessionStore';
import { watchSelection } from '@/services/state/watchSelection';
import type { PeerConnection } from '@/services/transport/PeerConnection';

/** Sends the camera's state on one connection: all of it at the start, then each part when it changes. */
export class StatePublisher {
  private readonly cleanup = new CleanupList();

  constructor(
    private readonly context: ServiceContext,
    private readonly connection: PeerConnection,
  ) {}

  start(): void {
    const { audio } = this.context.stores;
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
      (session) => [session.settings, session.capabilities],
      () => this.sendSettingsState(),
    );
    this.publishSelection(
      (session) => [session.recordingPhase, session.countdown],
      () => this.sendRecordState(),
    );
    this.publishSelection(
      (session) => session.cameraStatus,
      () => this.sendStatus(),
    );
    this.publishSelection(
      (session) => session.sensorValues,
      () => this.sendSensorValues(),
    );
    // Last, because the monitor goes live on this message.
    this.publishSelection(
      (session) => [session.proActive, session.captureState],
      () => this.sendSessionState(),
    );
  }

  stop(): void {
    this.cleanup.runAll();
  }

  sendSettingsState(): void {
    const { settings, capabilities } = this.context.stores.session.getState();
    this.connection.sendMessage({ type: 'settings.state', payload: { settings, capabilities } });
  }

  sendRecordState(): void {
    const nowMs = this.context.platform.clock.getMonotonicMs();
    const { recordingPhase, recordingStartedAtMs, takeNumber, countdown, lastRecording } =
      this.context.stores.session.getState();
    this.connection.sendMessage({
      type: 'record.state',
      payload: {
        phase: recordingPhase,
        elapsedMs: recordingStartedAtMs === null ? null : nowMs - recordingStartedAtMs,
        takeNumber,
        countdown: countdown && { action: countdown.action, remainingMs: countdown.endsAtMs - nowMs },
        lastRecording,
      },
    });
  }

  private publishSelection(select: (session: SessionState) => unknown, send: () => void): void {
    send();
    this.cleanup.add(watchSelection(this.context.stores.session, select, send));
  }

  private sendSessionState(): void {
    const { sessionId, mode, proActive, freeEndsAtMs, captureState } = this.context.stores.session.getState();
    if (sessionId === null) return;
    const freeRemainingMs = freeEndsAtMs === null ? null : freeEndsAtMs - this.context.platform.clock.getMonotonicMs();
    this.connection.sendMessage({
      type: 'session.state',
      payload: { sessionId, mode, proActive, freeRemainingMs, captureState },
    });
  }

  private sendStatus(): void {
    const { platform, stores } = this.context;
    const { cameraStatus } = stores.session.getState();
    if (cameraStatus === null) return;
    const sharesStorage = platform.deviceInfo.platform !== 'ios' || stores.prefs.getState().app.sharesFreeStorage;
    const storageFreeMb = sharesStorage ? cameraStatus.storageFreeMb : null;
    this.connection.sendMessage({ type: 'status', payload: { ...cameraStatus, storageFreeMb } });
  }

  private sendSensorValues(): void {
    this.connection.sendMessage({
      type: 'sensor.values',
      payload: this.context.stores.session.getState().sensorValues,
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
