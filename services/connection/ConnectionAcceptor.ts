import { EventChannel } from '@/services/events/EventChannel';
import type { CameraHandshake } from '@/services/pairing/CameraHandshake';
import { HANDSHAKE_TIMEOUT_MS } from '@/services/pairing/handshakeMessages';
import { createPeer } from '@/services/pairing/PeerInfoExchange';
import type { ByteStream } from '@/services/platform/Link';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import type { PeerInfo } from '@/services/protocol/handshakeSchemas';
import type { CancelTimer } from '@/services/time/Clock';
import { EncryptedConnection } from '@/services/transport/EncryptedConnection';
import { FrameStream } from '@/services/transport/FrameStream';
import type { PeerConnection } from '@/services/transport/PeerConnection';
import { StreamClosedError } from '@/services/transport/StreamClosedError';

const MAX_STREAMS_PER_STAGE = 8;

/** How far an unfinished handshake has come. A stream can evict only one that has come equally far. */
type HandshakeStage = 'silent' | 'greeted' | 'authenticated';

/** An authenticated control stream that waits for its video stream. */
interface PendingControl {
  control: FrameStream;
  info: PeerInfo;
  videoSecret: Uint8Array;
  cancelTimeout: CancelTimer;
}

/** Turns the camera's accepted streams into connections, and bounds what an unauthenticated peer can hold. */
export class ConnectionAcceptor {
  /** Oldest first. */
  private readonly stagesByStream = new Map<FrameStream, HandshakeStage>();
  private readonly pendingControls = new Map<string, PendingControl>();
  private readonly connections = new EventChannel<PeerConnection>();

  readonly onConnection = this.connections.subscribe;

  constructor(
    private readonly platform: Pick<ServicePlatform, 'clock' | 'logError'>,
    private readonly handshake: CameraHandshake,
  ) {}

  /** Never rejects. */
  async acceptStream(stream: ByteStream): Promise<void> {
    const frames = new FrameStream(stream);
    const cancelTimeout = this.platform.clock.startTimeout(HANDSHAKE_TIMEOUT_MS, () => frames.close());
    try {
      await this.runHandshake(frames);
    } catch (error) {
      if (!(error instanceof StreamClosedError)) this.platform.logError('acceptor.acceptStream', error);
      frames.close();
    } finally {
      cancelTimeout();
      this.stagesByStream.delete(frames);
    }
  }

  /** Closes every stream that is not yet part of a connection. */
  closePendingStreams(): void {
    for (const frames of this.stagesByStream.keys()) frames.close();
    for (const deviceId of this.pendingControls.keys()) this.takePendingControl(deviceId)?.control.close();
  }

  private async runHandshake(frames: FrameStream): Promise<void> {
    this.enterStage(frames, 'silent');
    const greetedStream = await this.handshake.exchangeHellos(frames);
    const { deviceId, streamName } = greetedStream;

    this.enterStage(frames, 'greeted');
    const videoSecret = this.pendingControls.get(deviceId)?.videoSecret ?? null;
    const stream = await this.handshake.authenticateStream(greetedStream, videoSecret);
    if (streamName === 'video') return this.acceptVideo(frames, deviceId, videoSecret);

    this.enterStage(frames, 'authenticated');
    const info = await this.handshake.exchangePeerInfo(stream);
    if (frames.isOpen) this.awaitVideo(deviceId, { control: frames, info, videoSecret: stream.videoSecret });
  }

  // Evicting the oldest, instead of refusing the newest, keeps stalled connections from locking a monitor out.
  private enterStage(frames: FrameStream, stage: HandshakeStage): void {
    const rivals = [...this.stagesByStream.keys()].filter((other) => this.stagesByStream.get(other) === stage);
    this.stagesByStream.set(frames, stage);
    if (rivals.length < MAX_STREAMS_PER_STAGE) return;
    this.stagesByStream.delete(rivals[0]);
    rivals[0].close();
  }

  private awaitVideo(deviceId: string, pendingControl: Omit<PendingControl, 'cancelTimeout'>): void {
    const closePendingControl = (): void => this.takePendingControl(deviceId)?.control.close();
    closePendingControl();
    const cancelTimeout = this.platform.clock.startTimeout(HANDSHAKE_TIMEOUT_MS, closePendingControl);
    this.pendingControls.set(deviceId, { ...pendingControl, cancelTimeout });
  }

  private acceptVideo(video: FrameStream, deviceId: string, videoSecret: Uint8Array | null): void {
    const pendingControl = this.pendingControls.get(deviceId);
    if (pendingControl?.videoSecret !== videoSecret || !pendingControl.control.isOpen || !video.isOpen) {
      throw new StreamClosedError(`a stream of deviceId ${deviceId} closed during the video handshake`);
    }
    this.takePendingControl(deviceId);
    const { control, info } = pendingControl;
    const peer = createPeer(deviceId, info);
    this.connections.emit(new EncryptedConnection(this.platform, { control, video }, peer, info.transport));
  }

  private takePendingControl(deviceId: string): PendingControl | undefined {
    const pendingControl = this.pendingControls.get(deviceId);
    this.pendingControls.delete(deviceId);
    pendingControl?.cancelTimeout();
    return pendingControl;
  }
}
