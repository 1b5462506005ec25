import type { CameraRoleState } from '@/services/camera/cameraRoleStore';
import type { CameraSession } from '@/services/camera/CameraSession';
import type { CaptureCoordinator } from '@/services/camera/CaptureCoordinator';
import { IdleTimer } from '@/services/camera/IdleTimer';
import type { SourcePreparer } from '@/services/camera/SourcePreparer';
import type { CameraAdvertiser } from '@/services/connection/CameraAdvertiser';
import type { Preferences } from '@/services/preferences/Preferences';
import type { CaptureMode } from '@/services/protocol/sessionTypes';
import type { Transport } from '@/services/protocol/transports';
import {
  getSessionScreen,
  isLinkLive,
  isSessionInProgress,
  type ConnectionStore,
} from '@/services/session/connectionStore';
import type { NoticeQueue } from '@/services/session/NoticeQueue';
import type { RoleContext } from '@/services/session/RoleContext';
import { watchSelection } from '@/services/state/watchSelection';

interface CameraSetupDependencies {
  connectionStore: ConnectionStore;
  preferences: Preferences;
  notices: NoticeQueue;
  sourcePreparer: SourcePreparer;
  advertiser: CameraAdvertiser;
  session: CameraSession;
  capture: CaptureCoordinator;
}

/** Opens the source of the selected mode, then listens on the selected transport. */
export class CameraSetup {
  constructor(
    private readonly context: RoleContext<{ cameraRole: CameraRoleState }>,
    private readonly dependencies: CameraSetupDependencies,
  ) {
    const { screenCapture, appLifecycle } = context.platform;
    const { camera, cameraRole, connection } = context.stores;
    const { advertiser, session } = dependencies;
    context.cleanup.add(
      screenCapture.onStop(() => void this.stopMirroring()),
      appLifecycle.onForegroundChange(() => void this.continueAfterPermissionGrant()),
      advertiser.onConnection((peerConnection) => session.acceptConnection(peerConnection)),
      watchSelection(connection, getSessionScreen, (screen) => advertiser.setPairingOpen(screen === 'cameraSetup')),
      watchSelection(
        connection,
        (state) => state.endReason,
        (endReason) => {
          if (endReason === 'monitorLeft' && camera.getState().mode === 'mirror') void this.stopMirroring();
        },
      ),
    );
    new IdleTimer(
      context,
      [camera, cameraRole, connection],
      () => this.isMirroringWithoutMonitor(),
      () => void this.stopMirroring(),
    ).restart();
  }

  /** Shows Camera setup, unless a session is in progress. */
  showSetup(): void {
    const { connection, prefs } = this.context.stores;
    if (isSessionInProgress(connection.getState())) return;
    this.dependencies.notices.dismissAllNotices();
    // An ended session may have used another transport than the selected one.
    this.dependencies.connectionStore.dispatch({
      type: 'setupOpened',
      transport: prefs.getState().app.cameraTransport,
    });
  }

  async selectMode(mode: CaptureMode): Promise<void> {
    if (!this.isInSetup()) return;
    this.stopListening();
    if (!(await this.dependencies.sourcePreparer.prepareSource(mode))) return;
    void this.dependencies.preferences.updateSection('app', { cameraMode: mode });
    this.dependencies.advertiser.setPairingOpen(true);
    await this.startAdvertising();
  }

  async selectTransport(transport: Transport): Promise<void> {
    if (!this.isInSetup()) return;
    this.dependencies.connectionStore.dispatch({ type: 'transportSelected', transport });
    void this.dependencies.preferences.updateSection('app', { cameraTransport: transport });
    if (this.isSourceReady()) await this.startAdvertising();
  }

  /** Repeats the step that failed, so an open screen capture needs no new consent. */
  async retrySetup(): Promise<void> {
    const { mode } = this.context.stores.camera.getState();
    await (this.isSourceReady() ? this.startAdvertising() : this.selectMode(mode));
  }

  /** Stops listening at once, and resolves when the camera or the screen is closed. */
  releaseHardware(): Promise<void> {
    this.stopListening();
    return this.dependencies.sourcePreparer.closeSource();
  }

  private isInSetup(): boolean {
    return getSessionScreen(this.context.stores.connection.getState()) === 'cameraSetup';
  }

  private isSourceReady(): boolean {
    return this.context.stores.cameraRole.getState().preparation.status === 'ready';
  }

  private isMirroringWithoutMonitor(): boolean {
    const { camera, connection } = this.context.stores;
    return this.isSourceReady() && camera.getState().mode === 'mirror' && !isLinkLive(connection.getState());
  }

  private startAdvertising(): Promise<void> {
    const { camera, connection } = this.context.stores;
    return this.dependencies.advertiser.start(camera.getState().mode, connection.getState().transport);
  }

  private stopListening(): void {
    const { advertiser, session, capture } = this.dependencies;
    void advertiser.stop();
    session.closeConnection();
    capture.clearPauseReasons();
  }

  /** Returns to Camera setup, since mirroring again needs new consent on this phone. */
  private async stopMirroring(): Promise<void> {
    await this.dependencies.session.endSession('mirroringStopped');
    if (!this.isMirroringWithoutMonitor()) return;
    this.stopListening();
    void this.dependencies.sourcePreparer.closeSource('mirroringStopped');
    this.showSetup();
  }

  private async continueAfterPermissionGrant(): Promise<void> {
    if (await this.dependencies.sourcePreparer.isDeniedPermissionGranted()) await this.retrySetup();
  }
}
