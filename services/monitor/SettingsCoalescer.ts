import type { CameraSettings } from '@/services/protocol/cameraSettings';
import type { CameraState } from '@/services/session/cameraStore';
import type { NoticeQueue } from '@/services/session/NoticeQueue';
import type { RoleContext } from '@/services/session/RoleContext';
import type { StoreWriter } from '@/services/state/storeAccess';
import { writeChangedFields } from '@/services/state/writeChangedFields';
import { RestartableTimer } from '@/services/time/RestartableTimer';
import type { PeerConnection } from '@/services/transport/PeerConnection';

/** Twice the time that a camera may take to reopen in another format. */
const RESULT_TIMEOUT_MS = 10_000;

/** Keeps one `settings.set` in flight, and shows the newest value until the camera has answered. */
export class SettingsCoalescer {
  private readonly resultTimer: RestartableTimer;
  private confirmedSettings: CameraSettings;
  private inFlight: { seq: number; changes: Partial<CameraSettings> } | null = null;
  private queuedChanges: Partial<CameraSettings> | null = null;

  constructor(
    private readonly context: RoleContext,
    private readonly cameraWriter: StoreWriter<CameraState, 'settings'>,
    private readonly notices: NoticeQueue,
    private readonly connection: PeerConnection,
  ) {
    this.resultTimer = new RestartableTimer(context.platform.clock);
    this.confirmedSettings = context.stores.camera.getState().settings;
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
    this.resultTimer.cancel();
    this.inFlight = null;
    this.sendQueuedChanges();
  }

  /** Commands are never queued across a lost link. */
  discardChanges(): void {
    this.resultTimer.cancel();
    this.inFlight = null;
    this.queuedChanges = null;
    this.showSettings();
  }

  private sendQueuedChanges(): void {
    if (this.inFlight === null && this.queuedChanges !== null) {
      const changes = this.queuedChanges;
      this.queuedChanges = null;
      const seq = this.connection.sendMessage({ type: 'settings.set', payload: changes });
      this.inFlight = { seq, changes };
      this.resultTimer.restart(RESULT_TIMEOUT_MS, () => this.failCommand(seq));
    }
    this.showSettings();
  }

  private failCommand(commandSeq: number): void {
    this.notices.addNotice({ kind: 'commandRefused', reason: 'failed' });
    this.completeCommand(commandSeq);
  }

  private showSettings(): void {
    const settings = { ...this.confirmedSettings, ...this.inFlight?.changes, ...this.queuedChanges };
    writeChangedFields(this.cameraWriter, this.context.stores.camera.getState(), { settings });
  }
}
