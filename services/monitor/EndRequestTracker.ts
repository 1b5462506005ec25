import { hasOpenFile, isRecordingRunning, isTakeUnderway, type CameraState } from '@/services/session/cameraStore';
import { hasSessionEndedOnBothPhones, isLinkLive } from '@/services/session/connectionStore';
import type { NoticeQueue } from '@/services/session/NoticeQueue';
import type { RoleContext } from '@/services/session/RoleContext';
import { watchSelection } from '@/services/state/watchSelection';

/** The take that is running, starting or counting down. */
function getUnderwayTakeNumber(camera: CameraState): number | null {
  if (isRecordingRunning(camera)) return camera.takeNumber;
  return isTakeUnderway(camera) && !hasOpenFile(camera) ? camera.takeNumber + 1 : null;
}

/** Follows a request to end a take until the camera confirms it, and tells the user when the link lost it. */
export class EndRequestTracker {
  private request: { takeNumber: number | null; onConfirmed?(): void } | null = null;

  constructor(
    private readonly context: RoleContext,
    private readonly notices: NoticeQueue,
  ) {
    const { camera, connection } = context.stores;
    context.cleanup.add(
      watchSelection(camera, getUnderwayTakeNumber, () => this.handleTakeChange()),
      watchSelection(connection, isLinkLive, (isLive) =>
        isLive ? this.handleReconnection() : this.reportUnconfirmed(),
      ),
      watchSelection(connection, hasSessionEndedOnBothPhones, () => this.forgetRequest()),
    );
  }

  /** `onConfirmed` runs only for a prompt confirmation, not for one that follows a reconnection. */
  trackRequest(onConfirmed?: () => void): void {
    const { camera, connection } = this.context.stores;
    const takeNumber = getUnderwayTakeNumber(camera.getState());
    if (takeNumber === null && camera.getState().recordingDoubt === null) return;
    this.request = { takeNumber, onConfirmed };
    if (!isLinkLive(connection.getState())) this.reportUnconfirmed();
  }

  private handleTakeChange(): void {
    if (!isLinkLive(this.context.stores.connection.getState())) return;
    const { request } = this;
    this.forgetRequest();
    request?.onConfirmed?.();
  }

  private reportUnconfirmed(): void {
    if (this.request === null) this.notices.dismissNotice('stopFailed');
    else this.notices.addNotice({ kind: 'stopFailed', isCertain: false });
  }

  private handleReconnection(): void {
    const { request } = this;
    // The reader has gone on, so a later end of this take must not move the script.
    this.forgetRequest();
    const takeNumber = getUnderwayTakeNumber(this.context.stores.camera.getState());
    const isSameTake = request !== null && takeNumber !== null && takeNumber === (request.takeNumber ?? takeNumber);
    if (isSameTake) this.notices.addNotice({ kind: 'stopFailed', isCertain: true });
  }

  private forgetRequest(): void {
    this.request = null;
    this.notices.dismissNotice('stopFailed');
  }
}
