import { CameraConnector } from '@/services/connection/CameraConnector';
import type { Unsubscribe } from '@/services/events/EventChannel';
import { ActivityReporter } from '@/services/monitor/ActivityReporter';
import { CameraStateReplica } from '@/services/monitor/CameraStateReplica';
import { ConnectFlow } from '@/services/monitor/ConnectFlow';
import { MonitorSession } from '@/services/monitor/MonitorSession';
import type { PairedDeviceRepository } from '@/services/pairing/PairedDeviceRepository';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { CameraSettings, FramePoint } from '@/services/protocol/cameraSettings';
import type { Command } from '@/services/protocol/controlMessages';
import { dismissNotice, type SessionNotice } from '@/services/session/sessionStore';
import type { SoundCheck } from '@/services/session/SoundCheck';

/** Everything that the monitor's screens can do. No method rejects: outcomes are in the stores. */
export class MonitorController {
  private readonly connector: CameraConnector;
  private readonly session: MonitorSession;
  private readonly connectFlow: ConnectFlow;
  private readonly activityReporter: ActivityReporter;

  constructor(
    private readonly context: ServiceContext,
    pairedDevices: PairedDeviceRepository,
    private readonly soundCheck: SoundCheck,
  ) {
    this.connector = new CameraConnector(context, pairedDevices);
    this.session = new MonitorSession(context, this.connector, new CameraStateReplica(context, soundCheck));
    this.connectFlow = new ConnectFlow(context, this.connector, this.session);
    this.activityReporter = new ActivityReporter(context, () => this.sendCommand({ type: 'camera.wake', payload: {} }));
    pairedDevices.onForget((deviceId) => {
      if (context.stores.session.getState().peer?.deviceId === deviceId) this.disconnect();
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
  async startAgain(): Promise<void> {
    const { peer } = this.context.stores.session.getState();
    if (peer !== null) await this.connectFlow.connectToPair(peer.deviceId);
  }

  disconnect(): void {
    if (this.context.stores.session.getState().role !== 'monitor') return;
    this.connectFlow.cancelConnecting();
    this.session.disconnect();
  }

  startRecording(): void {
    this.sendCommand({ type: 'record.start', payload: {} });
  }

  stopRecording(): void {
    this.sendCommand({ type: 'record.stop', payload: {} });
  }

  /** Saves the current recording and starts the next. It is one command, so a lost link cannot split it. */
  retakeRecording(): void {
    this.sendCommand({ type: 'record.retake', payload: {} });
  }

  takePhoto(): void {
    this.sendCommand({ type: 'photo.take', payload: {} });
  }

  cancelCountdown(): void {
    this.sendCommand({ type: 'countdown.cancel', payload: {} });
  }

  focusAtPoint(point: FramePoint): void {
    this.sendCommand({ type: 'focus.set', payload: point });
  }

  changeSettings(changes: Partial<CameraSettings>): void {
    this.session.liveChannel?.settings.changeSettings(changes);
  }

  reportActivity(): void {
    this.activityReporter.reportActivity();
  }

  dismissNotice(kind: SessionNotice['kind']): void {
    dismissNotice(this.context.stores.session, kind);
  }

  dismissAudioWarning(): void {
    this.soundCheck.dismissWarning();
  }

  private sendCommand(command: Command): void {
    this.session.liveChannel?.connection.sendMessage(command);
  }
}
