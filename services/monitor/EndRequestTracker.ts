import { getTakeKey, isTakeUnderway, type CameraState } from '@/services/session/cameraStore';
import { hasSessionEndedOnBothPhones, isLinkLive } from '@/services/session/connectionStore';
import type { NoticeQueue } from '@/services/session/NoticeQueue';
import type { RoleContext } from '@/services/session/RoleContext';
import { watchSelection } from '@/services/state/watchSelection';

/** The take that is running, starting or counting down. */
function getUnderwayTakeKey(camera: CameraState): string | null {
  return isTakeUnderway(camera) && camera.recordingPhase !== 'saving' ? getTakeKey(camera) : null;
}

/** Follows a request to end a take until the camera confirms it, and tells the user when the link lost it. */
export class EndRequestTracker {
  private request: { takeKey: string | null; onConfirmed?(): void } | null = null;

  constructor(
    private readonly context: RoleContext,
    private readonly notices: NoticeQueue,
  ) {
    const { camera, connection } = context.stores;
    context.cleanup.add(
      watchSelection(camera, getUnderwayTakeKey, () => this.handleTakeChange()),
      watchSelection(connection, isLinkLive, (isLive) =>
        isLive ? this.handleReconnection() : this.reportUnconfirmed(),
      ),
      watchSelection(connection, hasSessionEndedOnBothPhones, () => this.forgetRequest()),
    );
  }

  /** `onConfirmed` runs only for a prompt confirmation, not for one that follows a reconnection. */
  trackRequest(onConfirmed?: () => void): void {
    const { camera, connection } = this.context.stores;
    const takeKey = getUnderwayTakeKey(camera.getState());
    if (takeKey === null && camera.getState().recordingDoubt === null) return;
    this.request = { takeKey, onConfirmed };
    if (!isLinkLive(connection.getState())) this.reportUnconfirmed();
  }

  private handleTakeChange(): void {
    const { camera, connection } = this.context.stores;
    // A lost link sets the doubt and removes the countdown just before the connection's phase changes.
    if (!isLinkLive(connection.getState()) || camera.getState().recordingDoubt !== null) return;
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
    const takeKey = getUnderwayTakeKey(this.context.stores.camera.getState());
    const isSameTake = request !== null && takeKey !== null && takeKey === (request.takeKey ?? takeKey);
    if (isSameTake) this.notices.addNotice({ kind: 'stopFailed', isCertain: true });
  }

  private forgetRequest(): void {
    this.request = null;
    this.notices.dismissNotice('stopFailed');
  }
}
