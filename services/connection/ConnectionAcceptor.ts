import { EventChannel } from '@/services/events/EventChannel';
import type { CameraHandshake } from '@/services/pairing/CameraHandshake';
import { HANDSHAKE_TIMEOUT_MS } from '@/services/pairing/handshakeMessages';
import type { ByteStream } from '@/services/platform/Link';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import type { PeerInfo } from '@/services/protocol/handshakeSchemas';
import type { CancelTimer } from '@/services/time/Clock';
import { EncryptedConnection } from '@/services/transport/EncryptedConnection';
import { FrameStream } from '@/services/transport/FrameStream';
import type { PeerConnection } from '@/services/transport/PeerConnection';
import { StreamClosedError } from '@/services/transport/StreamClosedError';

const MAX_PENDING_HANDSHAKES = 8;

/** An authenticated control stream that waits for its video stream. */
interface PendingControl {
  control: FrameStream;
  info: PeerInfo;
  cancelTimeout: CancelTimer;
}

/** Turns the camera's accepted streams into connections, and bounds what an unauthenticated peer can hold. */
export class ConnectionAcceptor {
  /** Oldest first. */
  private readonly pendingHandshakes = new Set<FrameStream>();
  private readonly pendingControls = new Map<string, PendingControl>();
  private readonly connections = new EventChannel<PeerConnection>();

  readonly onConnection = this.connections.subscribe;

  constructor(
    private readonly platform: Pick<ServicePlatform, 'clock' | 'logError'>,
    private readonly handshake: CameraHandshake,
  ) {}

  /** Never rejects. */
  async acceptStream(stream: ByteStream): Promise<void> {
    // Evicting the oldest, instead of refusing the newest, keeps silent connections from locking a monitor out.
    if (this.pendingHandshakes.size >= MAX_PENDING_HANDSHAKES) {
      const [oldestHandshake] = this.pendingHandshakes;
      this.pendingHandshakes.delete(oldestHandshake);
      oldestHandshake.close();
    }

    const frames = new FrameStream(stream);
    this.pendingHandshakes.add(frames);
    const cancelTimeout = this.platform.clock.startTimeout(HANDSHAKE_TIMEOUT_MS, () => frames.close());
    try {
      const { deviceId, stream: streamName } = await this.handshake.authenticateStream(frames);
      if (streamName === 'control') await this.acceptControl(frames, deviceId);
      else this.acceptVideo(frames, deviceId);
    } catch (error) {
      if (!(error instanceof StreamClosedError)) this.platform.logError('acceptor.acceptStream', error);
      frames.close();
    } finally {
      cancelTimeout();
      this.pendingHandshakes.delete(frames);
    }
  }

  /** Closes every stream that is not yet part of a connection. */
  closePendingStreams(): void {
    for (const frames of this.pendingHandshakes) frames.close();
    for (const deviceId of this.pendingControls.keys()) this.takePendingControl(deviceId)?.control.close();
  }

  private async acceptControl(control: FrameStream, deviceId: string): Promise<void> {
    const info = await this.handshake.exchangePeerInfo(control, deviceId);
    if (!control.isOpen) return;

    const closePendingControl = (): void => this.takePendingControl(deviceId)?.control.close();
    closePendingControl();
    const cancelTimeout = this.platform.clock.startTimeout(HANDSHAKE_TIMEOUT_MS, closePendingControl);
    this.pendingControls.set(deviceId, { control, info, cancelTimeout });
  }

  private acceptVideo(video: FrameStream, deviceId: string): void {
    if (!video.isOpen) return;
    const pendingControl = this.takePendingControl(deviceId);
    if (!pendingControl?.control.isOpen) throw new StreamClosedError(`deviceId ${deviceId} has no control stream`);

    const { control, info } = pendingControl;
    const peer = { deviceId, name: info.name, features: info.features };
    this.connections.emit(new EncryptedConnection(this.platform, { control, video }, peer, info.transport));
  }

  private takePendingControl(deviceId: string): PendingControl | undefined {
    const pendingControl = this.pendingControls.get(deviceId);
    this.pendingControls.delete(deviceId);
    pendingControl?.cancelTimeout();
    return pendingControl;
  }
}
