import type { CameraRoleState } from '@/services/camera/cameraRoleStore';
import { getSessionScreen } from '@/services/session/connectionStore';
import type { RoleContext } from '@/services/session/RoleContext';
import type { StoreWriter } from '@/services/state/storeAccess';
import { watchSelection } from '@/services/state/watchSelection';

/** Dims the display for "Screen off", and restores it when Camera live closes. */
export class ScreenOffControl {
  constructor(
    private readonly context: RoleContext<{ cameraRole: CameraRoleState }>,
    private readonly roleWriter: StoreWriter<CameraRoleState, 'isScreenOff'>,
  ) {
    context.cleanup.add(watchSelection(context.stores.connection, getSessionScreen, () => this.setScreenOff(false)));
  }

  setScreenOff(isScreenOff: boolean): void {
    const { display, logError } = this.context.platform;
    if (this.context.stores.cameraRole.getState().isScreenOff === isScreenOff) return;
    this.roleWriter.setState({ isScreenOff });
    display.setDimmed(isScreenOff).catch((error: unknown) => logError('display.setDimmed', error));
  }
}
