import type { CameraRoleState } from '@/services/camera/cameraRoleStore';
import type { PairingEvent } from '@/services/pairing/CameraHandshake';
import { isSessionInProgress } from '@/services/session/connectionStore';
import type { RoleContext } from '@/services/session/RoleContext';
import type { StoreWriter } from '@/services/state/storeAccess';

/** Keeps each pairing on the camera phone's screen until its user dismisses it. */
export class PairingLog {
  constructor(
    private readonly context: RoleContext<{ cameraRole: CameraRoleState }>,
    private readonly roleWriter: StoreWriter<CameraRoleState, 'pairingEvents'>,
  ) {}

  addEvent(event: PairingEvent): void {
    const { cameraRole, connection } = this.context.stores;
    const { pairingEvents } = cameraRole.getState();
    // Anyone on the network can claim another version, so that is shown once, and never during a session.
    const isSuppressed =
      isSessionInProgress(connection.getState()) || pairingEvents.some(({ kind }) => kind === event.kind);
    if (event.kind === 'otherVersion' && isSuppressed) return;
    this.roleWriter.setState({ pairingEvents: [...pairingEvents, event] });
  }

  dismissEvent(event: PairingEvent): void {
    const { pairingEvents } = this.context.stores.cameraRole.getState();
    this.roleWriter.setState({ pairingEvents: pairingEvents.filter((other) => other !== event) });
  }
}
