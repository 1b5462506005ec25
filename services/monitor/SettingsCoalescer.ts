import type { CameraSettings } from '@/services/camera/cameraSettings';
import type { PeerConnection } from '@/services/transport/PeerConnection';
import type { SessionStore } from '@/stores/sessionStore';

/** Keeps one `settings.set` in flight, and shows the newest value until the camera has answered. */
export class SettingsCoalescer {
  private confirmedSettings: CameraSettings;
  private inFlight: { seq: number; changes: Partial<CameraSettings> } | null = null;
  private queuedChanges: Partial<CameraSettings> | null = null;

  constructor(
    private readonly store: SessionStore,
    private readonly connection: PeerConnection,
  ) {
    this.confirmedSettings = store.getState().settings;
  }

  changeSettings(changes: Partial<CameraSettings>): void {
    this.queuedChanges = { ...this.queuedChanges, ...changes };
    this.sendQueuedChanges();
  }

  confirmSettings(settings: CameraSettings): void {
    this.confirmedSettings = settings;
    this.showSettings();
  }

  completeCommand(commandSeq: number): void {
    if (this.inFlight?.seq !== commandSeq) return;
    this.inFlight = null;
    this.sendQueuedChanges();
  }

  /** Commands are never queued across a lost link. */
  discardChanges(): void {
    this.inFlight = null;
    this.queuedChanges = null;
    this.showSettings();
  }

  private sendQueuedChanges(): void {
    if (this.inFlight === null && this.queuedChanges !== null) {
      const changes = this.queuedChanges;
      this.queuedChanges = null;
      this.inFlight = { seq: this.connection.sendMessage({ type: 'settings.set', payload: changes }), changes };
    }
    this.showSettings();
  }

  private showSettings(): void {
    this.store.setState({ settings: { ...this.confirmedSettings, ...this.inFlight?.changes, ...this.queuedChanges } });
  }
}
