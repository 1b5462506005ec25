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

export interface SettingsRequest {
  changes: Partial<CameraSettings>;
  /** Receives the camera's settings once it has accepted the changes. */
  onAccepted?(settings: CameraSettings): void;
}

/** Keeps one `settings.set` in flight, and shows the newest value until the camera has answered. */
export class SettingsCoalescer {
  private readonly resultTimer: RestartableTimer;
  private confirmedSettings: CameraSettings;
  private inFlight: (SettingsRequest & { seq: number }) | null = null;
  private queuedRequest: SettingsRequest | null = null;

  constructor(
    private readonly context: RoleContext,
    private readonly cameraWriter: StoreWriter<CameraState, 'settings'>,
    private readonly notices: NoticeQueue,
    private readonly connection: PeerConnection,
  ) {
    this.resultTimer = new RestartableTimer(context.platform.clock);
    this.confirmedSettings = context.stores.camera.getState().settings;
  }

  /** `onAccepted` is dropped when later changes join the same command. */
  changeSettings(changes: Partial<CameraSettings>, onAccepted?: SettingsRequest['onAccepted']): void {
    this.queuedRequest = { changes: { ...this.queuedRequest?.changes, ...changes }, onAccepted };
    this.sendQueuedChanges();
  }

  confirmSettings(settings: CameraSettings): void {
    this.confirmedSettings = settings;
    this.showSettings();
  }

  completeCommand(commandSeq: number, isAccepted: boolean): void {
    if (this.inFlight?.seq !== commandSeq) return;
    const { onAccepted } = this.inFlight;
    this.resultTimer.cancel();
    this.inFlight = null;
    this.sendQueuedChanges();
    if (isAccepted) onAccepted?.(this.confirmedSettings);
  }

  /** The changes that the camera has not answered, as one request. */
  getUnansweredRequest(): SettingsRequest | null {
    const newestRequest = this.queuedRequest ?? this.inFlight;
    if (newestRequest === null) return null;
    return { changes: { ...this.inFlight?.changes, ...newestRequest.changes }, onAccepted: newestRequest.onAccepted };
  }

  discardChanges(): void {
    this.resultTimer.cancel();
    this.inFlight = null;
    this.queuedRequest = null;
    this.showSettings();
  }

  private sendQueuedChanges(): void {
    if (this.inFlight === null && this.queuedRequest !== null) {
      const request = this.queuedRequest;
      this.queuedRequest = null;
      const seq = this.connection.sendMessage({ type: 'settings.set', payload: request.changes });
      this.inFlight = { ...request, seq };
      this.resultTimer.restart(RESULT_TIMEOUT_MS, () => this.failCommand(seq));
    }
    this.showSettings();
  }

  private failCommand(commandSeq: number): void {
    this.notices.addNotice({ kind: 'commandRefused', reason: 'failed' });
    this.completeCommand(commandSeq, false);
  }

  private showSettings(): void {
    const settings = { ...this.confirmedSettings, ...this.getUnansweredRequest()?.changes };
    writeChangedFields(this.cameraWriter, this.context.stores.camera.getState(), { settings });
  }
}
