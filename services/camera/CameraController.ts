import { CameraSession } from '@/services/camera/CameraSession';
import { CaptureCoordinator } from '@/services/camera/CaptureCoordinator';
import { CommandExecutor } from '@/services/camera/CommandExecutor';
import { IdleTimer } from '@/services/camera/IdleTimer';
import { Recorder } from '@/services/camera/Recorder';
import { SettingsAuthority } from '@/services/camera/SettingsAuthority';
import { SourcePreparer } from '@/services/camera/SourcePreparer';
import { StatusWatcher } from '@/services/camera/StatusWatcher';
import { CameraAdvertiser } from '@/services/connection/CameraAdvertiser';
import type { Localization } from '@/services/i18n/Localization';
import type { PairedDeviceRepository } from '@/services/pairing/PairedDeviceRepository';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { Preferences } from '@/services/preferences/Preferences';
import type { CaptureMode } from '@/services/protocol/sessionTypes';
import type { Transport } from '@/services/protocol/transports';
import { dismissNotice, getSessionScreen, resetSession, type SessionNotice } from '@/services/session/sessionStore';
import type { SoundCheck } from '@/services/session/SoundCheck';
import { watchSelection } from '@/services/state/watchSelection';

interface CameraDependencies {
  preferences: Preferences;
  localization: Localization;
  pairedDevices: PairedDeviceRepository;
  soundCheck: SoundCheck;
}

/** Everything that the camera phone's screens can do. No method rejects: outcomes are in the stores. */
export class CameraController {
  private readonly preferences: Preferences;
  private readonly statusWatcher: StatusWatcher;
  private readonly capture: CaptureCoordinator;
  private readonly settings: SettingsAuthority;
  private readonly commands: CommandExecutor;
  private readonly session: CameraSession;
  private readonly sourcePreparer: SourcePreparer;
  private readonly advertiser: CameraAdvertiser;

  constructor(
    private readonly context: ServiceContext,
    { preferences, localization, pairedDevices, soundCheck }: CameraDependencies,
  ) {
    this.preferences = preferences;
    this.statusWatcher = new StatusWatcher(context);
    this.capture = new CaptureCoordinator(context);
    this.settings = new SettingsAuthority(context, this.capture);
    const recorder = new Recorder(context, this.capture, this.statusWatcher);
    this.commands = new CommandExecutor(context, this.capture, this.settings, recorder);
    this.session = new CameraSession(context, this.capture, recorder, this.commands);
    this.sourcePreparer = new SourcePreparer(context, localization);
    this.advertiser = new CameraAdvertiser(context, pairedDevices, (deviceId) => this.session.isBusyFor(deviceId));

    const { camera, screenCapture, appLifecycle } = context.platform;
    camera.onAudioLevel((level) => soundCheck.reportLevel(level));
    camera.onAudioInputChange((input) => soundCheck.reportInput(input));
    screenCapture.onStop(() => void this.stopMirroring());
    appLifecycle.onForegroundChange(() => void this.continueAfterPermissionGrant());
    this.advertiser.onConnection((connection) => this.session.acceptConnection(connection));
    pairedDevices.onForget((deviceId) => {
      if (!this.session.isBusyFor(deviceId)) this.session.closeConnection();
    });
    watchSelection(context.stores.session, getSessionScreen, (screen) => {
      this.advertiser.setPairingOpen(screen === 'cameraSetup');
      if (screen !== 'cameraLive') this.setScreenOff(false);
    });
    new IdleTimer(
      context,
      () => this.isMirroringWithoutMonitor(),
      () => void this.stopMirroring(),
    ).restart();
  }

  /** Enters the camera role. After an ended session, it returns to the QR code. */
  async openSetup(): Promise<void> {
    const { session, prefs } = this.context.stores;
    const { role, connectionState } = session.getState();
    // The ended session may have used another transport than the selected one.
    const transport = prefs.getState().app.cameraTransport;
    if (role === 'camera' && connectionState === 'ended') {
      session.setState({ connectionState: 'advertising', transport, sessionId: null, endReason: null, notices: [] });
    }
    if (role !== null) return;

    session.setState({ ...session.getInitialState(), role: 'camera', connectionState: 'advertising', transport });
    this.settings.resetToDefaults();
    this.statusWatcher.start();
    await this.selectMode('camera');
  }

  async selectMode(mode: CaptureMode): Promise<void> {
    if (!this.isInSetup()) return;
    this.context.stores.session.setState({ mode });
    this.stopListening();
    if (!(await this.sourcePreparer.prepareSource(mode))) return;
    this.advertiser.setPairingOpen(true);
    await this.startAdvertising();
  }

  async selectTransport(transport: Transport): Promise<void> {
    if (!this.isInSetup()) return;
    this.context.stores.session.setState({ transport });
    void this.preferences.updateSection('app', { cameraTransport: transport });
    if (this.isSourceReady()) await this.startAdvertising();
  }

  /** Repeats the step that failed, so an open screen capture needs no new consent. */
  async retrySetup(): Promise<void> {
    await (this.isSourceReady()
      ? this.startAdvertising()
      : this.selectMode(this.context.stores.session.getState().mode));
  }

  async answerStorageConsent(isGranted: boolean): Promise<void> {
    void this.preferences.updateSection('app', { sharesFreeStorage: isGranted });
    await this.retrySetup();
  }

  async stopRecording(): Promise<void> {
    await this.commands.executeCommand({ type: 'record.stop', payload: {} });
  }

  async wakeCamera(): Promise<void> {
    await this.commands.executeCommand({ type: 'camera.wake', payload: {} });
  }

  setScreenOff(isScreenOff: boolean): void {
    const { display, logError } = this.context.platform;
    const { cameraRole } = this.context.stores;
    if (cameraRole.getState().isScreenOff === isScreenOff) return;
    cameraRole.setState({ isScreenOff });
    display.setDimmed(isScreenOff).catch((error: unknown) => logError('display.setDimmed', error));
  }

  /** Saves any recording, then stops capture and listening and leaves the camera role. */
  async disconnect(): Promise<void> {
    await this.session.endSession('cameraLeft');
    const { session } = this.context.stores;
    if (session.getState().role !== 'camera') return;
    this.stopListening();
    this.statusWatcher.stop();
    resetSession(session);
    await this.sourcePreparer.closeSource();
  }

  async recoverRecordings(): Promise<void> {
    const { camera, logError } = this.context.platform;
    try {
      this.context.stores.cameraRole.setState({ recoveredVideos: await camera.recoverRecordings() });
    } catch (error) {
      logError('camera.recoverRecordings', error);
    }
  }

  dismissRecoveredVideos(): void {
    this.context.stores.cameraRole.setState({ recoveredVideos: [] });
  }

  dismissNotice(kind: SessionNotice['kind']): void {
    dismissNotice(this.context.stores.session, kind);
  }

  private isInSetup(): boolean {
    return getSessionScreen(this.context.stores.session.getState()) === 'cameraSetup';
  }

  private isSourceReady(): boolean {
    return this.context.stores.cameraRole.getState().preparation.status === 'ready';
  }

  private isMirroringWithoutMonitor(): boolean {
    const { mode, connectionState } = this.context.stores.session.getState();
    return this.isSourceReady() && mode === 'mirror' && connectionState !== 'live';
  }

  private startAdvertising(): Promise<void> {
    const { mode, transport } = this.context.stores.session.getState();
    return this.advertiser.start(mode, transport);
  }

  private stopListening(): void {
    void this.advertiser.stop();
    this.session.closeConnection();
    this.capture.clearPauseReasons();
  }

  /** Returns to Camera setup, since mirroring again needs new consent on this phone. */
  private async stopMirroring(): Promise<void> {
    await this.session.endSession('mirroringStopped');
    if (!this.isMirroringWithoutMonitor()) return;
    this.stopListening();
    void this.sourcePreparer.closeSource();
    this.context.stores.cameraRole.setState({ preparation: { status: 'mirroringStopped' } });
    await this.openSetup();
  }

  private async continueAfterPermissionGrant(): Promise<void> {
    if (await this.sourcePreparer.isDeniedPermissionGranted()) await this.retrySetup();
  }
}
