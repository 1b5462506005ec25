import { CameraConnector } from '@/services/connection/CameraConnector';
import type { ConnectStore } from '@/services/connection/connectStore';
import { EventChannel, type Unsubscribe } from '@/services/events/EventChannel';
import { ConnectFlow, type ConnectFlowStates } from '@/services/monitor/ConnectFlow';
import {
  createMonitorRole,
  type MonitorRole,
  type MonitorRoleDependencies,
  type MonitorRoleStores,
  type MonitorStates,
} from '@/services/monitor/createMonitorRole';
import type { ApplyLookOptions } from '@/services/monitor/LookFlow';
import type { PairedDeviceRepository } from '@/services/pairing/PairedDeviceRepository';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { CameraSettings, FramePoint } from '@/services/protocol/cameraSettings';
import type { SessionNotice, SessionWarning } from '@/services/session/noticesStore';
import type { SessionStates } from '@/services/session/RoleContext';
import type { UsbLink } from '@/services/transport/usb/UsbLink';

interface MonitorDependencies extends Omit<MonitorRoleDependencies, 'connector' | 'connectFlow'> {
  pairedDevices: PairedDeviceRepository;
  usbLink: UsbLink;
}

/** Everything that the monitor's screens can do. No method rejects: outcomes are in the stores. */
export class MonitorController {
  // These two serve Monitor scan, which shows ready cameras and failed attempts without a role.
  private readonly connector: CameraConnector;
  private readonly connectFlow: ConnectFlow;
  private readonly cleanViewToggles = new EventChannel();
  private role: MonitorRole | null = null;

  readonly onCleanViewToggle = this.cleanViewToggles.subscribe;

  constructor(
    private readonly context: ServiceContext<SessionStates & MonitorStates & ConnectFlowStates>,
    private readonly stores: MonitorRoleStores & { connect: ConnectStore },
    private readonly dependencies: MonitorDependencies,
  ) {
    const { pairedDevices } = dependencies;
    this.connector = new CameraConnector(context, stores.connect, pairedDevices, dependencies.usbLink);
    this.connectFlow = new ConnectFlow(context, stores.connect, this.connector, () => this.ensureRole().session);
    stores.connection.subscribe(({ role }) => {
      if (role === null) this.disposeRole();
    });
    pairedDevices.onForget((deviceId) => {
      if (stores.connection.getState().peer?.deviceId === deviceId) this.disconnect();
    });
  }

  connectByCode(text: string): Promise<void> {
    return this.connectFlow.connectByCode(text);
  }

  /** By default it joins direct Wi-Fi only when that was the pair's last transport. */
  connectToPair(deviceId: string, options: { joinsDirectWifi?: boolean } = {}): Promise<void> {
    return this.connectFlow.connectToPair(deviceId, options.joinsDirectWifi);
  }

  retryConnecting(): Promise<void> {
    return this.connectFlow.retryConnecting();
  }

  cancelConnecting(): void {
    this.connectFlow.cancelConnecting();
  }

  watchReadyCameras(): Unsubscribe {
    return this.connector.watchReadyCameras();
  }

  /** After an ended session: rejoins the camera's session if it still has one, or else starts another. */
  async restartSession(): Promise<void> {
    const { peer } = this.stores.connection.getState();
    if (peer !== null) await this.connectFlow.connectToPair(peer.deviceId);
  }

  disconnect(): void {
    if (this.role === null) return;
    // Cancelling the first attempt leaves the role already.
    this.connectFlow.cancelConnecting();
    this.role?.session.disconnect();
  }

  /** After an ended session it stands for Reconnect and Start again, which a remote cannot tap. */
  toggleRecording(): void {
    if (this.stores.connection.getState().phase !== 'ended') this.role?.recordingFlow.toggleRecording();
    else if (this.role?.recordingFlow.registerPress()) void this.restartSession();
  }

  /** Records without the capacity check. */
  startRecording(): void {
    this.role?.recordingFlow.startRecording();
  }

  stopRecording(): void {
    this.role?.recordingFlow.stopRecording();
  }

  retakeRecording(): void {
    this.role?.recordingFlow.retakeRecording();
  }

  /** Stars or unstars the take in replay, or else the running or latest one. */
  keepTake(): void {
    this.role?.takeReview.keepTake();
  }

  openReplay(takeId: string): void {
    this.role?.takeReview.openReplay(takeId);
  }

  closeReplay(): void {
    this.role?.takeReview.player.closeReplay();
  }

  /** Replays the latest take, or returns to the live picture. */
  toggleReplay(): void {
    this.role?.takeReview.toggleReplay();
  }

  toggleReplayPlayback(): void {
    this.role?.takeReview.player.togglePlayback();
  }

  seekReplay(positionMs: number): void {
    this.role?.takeReview.player.seekTo(positionMs);
  }

  stepReplay(stepCount: number): void {
    this.role?.takeReview.player.stepPosition(stepCount);
  }

  cancelCountdown(): void {
    this.role?.recordingFlow.cancelCountdown();
  }

  dismissShortfall(): void {
    this.role?.recordingFlow.dismissShortfall();
  }

  takePhoto(): void {
    this.role?.session.sendCommand({ type: 'photo.take', payload: {} });
  }

  focusAtPoint(point: FramePoint): void {
    this.role?.session.sendCommand({ type: 'focus.set', payload: point });
  }

  /** Asks for a 1080p stream, which the camera sends where its link and its temperature allow. */
  requestStreamDetail(isDetailed: boolean): void {
    this.role?.session.sendCommand({ type: 'stream.set', payload: { isDetailed } });
  }

  /** For a remote key. The live screen holds the view's state. */
  toggleCleanView(): void {
    this.cleanViewToggles.emit();
  }

  changeSettings(changes: Partial<CameraSettings>): void {
    this.role?.session.liveChannel?.settings.changeSettings(changes);
  }

  resetSettings(): void {
    this.role?.lookFlow.resetSettings();
  }

  async captureLookDraft(): Promise<void> {
    await this.role?.lookFlow.captureDraft();
  }

  saveLookDraft(name: string): void {
    this.role?.lookFlow.saveDraft(name);
  }

  discardLookDraft(): void {
    this.role?.lookFlow.discardDraft();
  }

  setRenamedLook(lookId: string | null): void {
    this.role?.lookFlow.setRenamedLook(lookId);
  }

  async updateLook(lookId: string): Promise<void> {
    await this.role?.lookFlow.updateLook(lookId);
  }

  applyLook(lookId: string, options?: ApplyLookOptions): void {
    this.role?.lookFlow.applyLook(lookId, options);
  }

  setMatching(isMatching: boolean): void {
    this.role?.lookMatcher.setMatching(isMatching);
  }

  reportActivity(): void {
    this.role?.activityReporter.reportActivity();
  }

  dismissNotice(kind: SessionNotice['kind']): void {
    this.dependencies.notices.dismissNotice(kind);
  }

  /** While paused, no message expires or gives way to the next. */
  setMessagesPaused(isPaused: boolean): void {
    this.dependencies.notices.setPaused(isPaused);
  }

  dismissWarning(warning: SessionWarning): void {
    this.role?.warnings.dismissWarning(warning);
  }

  private ensureRole(): MonitorRole {
    const { connector, connectFlow } = this;
    this.role ??= createMonitorRole(this.context, this.stores, { ...this.dependencies, connector, connectFlow });
    return this.role;
  }

  private disposeRole(): void {
    this.role?.dispose();
    this.role = null;
  }
}
