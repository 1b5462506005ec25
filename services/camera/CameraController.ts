import {
  createCameraRole,
  type CameraContext,
  type CameraRole,
  type CameraRoleDependencies,
  type CameraRoleStores,
} from '@/services/camera/createCameraRole';
import { RecordingRecovery } from '@/services/camera/RecordingRecovery';
import type { RecoveryStore } from '@/services/camera/recoveryStore';
import { TakeJournal } from '@/services/camera/TakeJournal';
import { WifiGroupHost } from '@/services/connection/WifiGroupHost';
import { TaskQueue } from '@/services/events/TaskQueue';
import type { PairingEvent } from '@/services/pairing/CameraHandshake';
import type { CaptureMode } from '@/services/protocol/sessionTypes';
import type { Transport } from '@/services/protocol/transports';
import type { SessionNotice, SessionWarning } from '@/services/session/noticesStore';

/** Everything that the camera phone's screens can do. No method rejects: outcomes are in the stores. */
export class CameraController {
  private readonly dependencies: CameraRoleDependencies;
  private role: CameraRole | null = null;

  constructor(
    private readonly context: CameraContext,
    private readonly stores: CameraRoleStores & { recovery: RecoveryStore },
    dependencies: Omit<CameraRoleDependencies, 'groupHost' | 'journal' | 'recovery' | 'sourceQueues'>,
  ) {
    const groupHost = new WifiGroupHost(context.platform, dependencies.pairedDevices.keychain);
    const journal = new TakeJournal(context.platform);
    const recovery = new RecordingRecovery(context, stores.recovery, journal);
    this.dependencies = {
      ...dependencies,
      recovery,
      journal,
      groupHost,
      sourceQueues: { camera: new TaskQueue(), mirror: new TaskQueue() },
    };
  }

  /** Call it before `recoverRecordings`. Unlike the other methods, it rejects when storage cannot be read. */
  load(): Promise<void> {
    return this.dependencies.journal.load();
  }

  /** Enters the camera role, by default in the last mode. After an ended session, it returns to the QR code. */
  async openSetup(mode = this.context.stores.prefs.getState().app.cameraMode): Promise<void> {
    if (this.stores.connection.getState().role !== null) return this.role?.setup.showSetup();

    this.role = createCameraRole(this.context, this.stores, this.dependencies);
    this.role.setup.showSetup();
    await this.selectMode(mode);
  }

  async selectMode(mode: CaptureMode): Promise<void> {
    await this.role?.setup.selectMode(mode);
  }

  async selectTransport(transport: Transport): Promise<void> {
    await this.role?.setup.selectTransport(transport);
  }

  async retrySetup(): Promise<void> {
    await this.role?.setup.retrySetup();
  }

  async answerStorageConsent(isGranted: boolean): Promise<void> {
    await this.dependencies.preferences.updateSection('app', { sharesFreeStorage: isGranted });
  }

  async stopRecording(): Promise<void> {
    await this.role?.commands.executeCommand({ type: 'record.stop', payload: {} });
  }

  async wakeCamera(): Promise<void> {
    await this.role?.commands.executeCommand({ type: 'camera.wake', payload: {} });
  }

  /** A touch on Camera live opens the viewfinder, and postpones the rest of a camera that is awake. */
  reportTouch(): void {
    this.role?.viewfinder.open();
    if (this.stores.camera.getState().captureState === 'active') void this.wakeCamera();
  }

  closeViewfinder(): void {
    this.role?.viewfinder.close();
  }

  setScreenOff(isScreenOff: boolean): void {
    this.role?.screenOff.setScreenOff(isScreenOff);
  }

  /** Saves any recording, then stops capture and listening and leaves the camera role. */
  async disconnect(): Promise<void> {
    const { role } = this;
    if (role === null) return;
    await role.session.endSession('cameraLeft');
    // A second call has waited for the same recording.
    if (this.role !== role) return;
    this.role = null;
    await role.dispose();
  }

  recoverRecordings(): Promise<void> {
    return this.dependencies.recovery.recoverRecordings();
  }

  deleteDamagedFiles(): Promise<void> {
    return this.dependencies.recovery.deleteDamagedFiles();
  }

  dismissRecoveredVideos(): void {
    this.dependencies.recovery.dismissRecoveredVideos();
  }

  dismissWarning(warning: SessionWarning): void {
    this.role?.warnings.dismissWarning(warning);
  }

  dismissPairingEvent(event: PairingEvent): void {
    this.role?.pairingLog.dismissEvent(event);
  }

  dismissNotice(kind: SessionNotice['kind']): void {
    this.dependencies.notices.dismissNotice(kind);
  }
}
