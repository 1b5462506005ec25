import { CleanupList } from '@/services/events/CleanupList';
import type { ServiceContext } from '@/services/ServiceContext';
import type { ServicePlatform } from '@/services/ServicePlatform';
import type { PeerConnection } from '@/services/transport/PeerConnection';
import { PacketAcknowledger } from '@/services/video/PacketAcknowledger';
import { PictureStatus } from '@/services/video/PictureStatus';
import { rewriteSps } from '@/services/video/rewriteSps';
import { parseVideoBody, type VideoBody } from '@/services/video/videoBody';
import type { FrameSize } from '@/services/video/VideoDecoder';

/** Repeats a request that the encoder lost, and keeps a failing decoder from making every frame a keyframe. */
const KEYFRAME_REQUEST_INTERVAL_MS = 500;
/** Bounds memory while a decoder draws nothing. */
const MAX_UNDRAWN_HEADERS = 64;

/** Passes one connection's packets to the decoder, acknowledges them, and asks for a keyframe when it needs one. */
export class VideoReceiver {
  private readonly platform: ServicePlatform;
  private readonly acknowledger: PacketAcknowledger;
  private readonly pictureStatus: PictureStatus;
  private readonly cleanup = new CleanupList();
  private undrawnHeaders: Omit<VideoBody, 'accessUnit'>[] = [];
  private isStarted = false;
  private hasSurface = false;
  private needsKeyframe = true;
  private keyframeRequestedAtMs = -Infinity;

  constructor(
    context: ServiceContext,
    private readonly connection: PeerConnection,
  ) {
    this.platform = context.platform;
    this.acknowledger = new PacketAcknowledger(context.platform.clock, connection);
    this.pictureStatus = new PictureStatus(context);
  }

  /** Call before the camera can send: it closes a connection whose packets are not acknowledged. */
  start(): void {
    if (this.isStarted) return;
    this.isStarted = true;
    const { videoDecoder } = this.platform;
    this.hasSurface = videoDecoder.hasSurface();
    this.needsKeyframe = true;
    this.pictureStatus.start();
    this.cleanup.add(
      this.connection.onVideoBody((bytes) => this.receiveBody(bytes)),
      videoDecoder.onFrameDrawn((frame) => this.handleDrawnFrame(frame.sequenceNumber, frame)),
      videoDecoder.onSurfaceChange((hasSurface) => this.handleSurfaceChange(hasSurface)),
      videoDecoder.onError((error) => this.handleDecoderError(error)),
    );
  }

  /** The last frame stays on screen, marked stale. */
  stop(): void {
    if (!this.isStarted) return;
    this.isStarted = false;
    this.cleanup.runAll();
    this.acknowledger.stop();
    this.pictureStatus.stop();
    this.platform.videoDecoder.reset();
  }

  private receiveBody(bytes: Uint8Array): void {
    let body: VideoBody;
    try {
      body = parseVideoBody(bytes);
    } catch (error) {
      this.platform.logError('video.parseVideoBody', error);
      this.connection.close();
      return;
    }

    if (this.hasSurface && (body.isKeyframe || !this.needsKeyframe)) {
      this.decodeBody(body);
    } else {
      this.acknowledger.markDiscarded(body.sequenceNumber);
      this.requestKeyframe();
    }
  }

  private decodeBody({ accessUnit, ...header }: VideoBody): void {
    const { sequenceNumber, isKeyframe } = header;
    this.needsKeyframe = false;
    this.undrawnHeaders.push(header);
    if (this.undrawnHeaders.length > MAX_UNDRAWN_HEADERS) this.undrawnHeaders.shift();
    this.acknowledger.markReceived(sequenceNumber);
    const decoderInput = isKeyframe ? this.prepareKeyframe(accessUnit) : accessUnit;
    this.platform.videoDecoder.decodePacket(sequenceNumber, isKeyframe, decoderInput);
  }

  private prepareKeyframe(accessUnit: Uint8Array): Uint8Array {
    try {
      return rewriteSps(accessUnit);
    } catch (error) {
      // The decoder may accept an SPS that the parser does not, and a delayed picture is better than none.
      this.platform.logError('video.rewriteSps', error);
      return accessUnit;
    }
  }

  private handleDrawnFrame(sequenceNumber: number, { width, height }: FrameSize): void {
    const index = this.undrawnHeaders.findIndex((header) => header.sequenceNumber === sequenceNumber);
    // An event for a packet of the previous connection can still be in the native queue.
    if (index === -1) return;

    const { captureLinkTimeMs, rotationDegrees, isCongested } = this.undrawnHeaders[index];
    this.undrawnHeaders.splice(0, index + 1);
    this.acknowledger.markConsumed(sequenceNumber);
    this.pictureStatus.addDrawnFrame({
      layout: { width, height, rotationDegrees },
      capturedAtMs: this.connection.fromPeerLinkTimeMs(captureLinkTimeMs),
      isCongested,
    });
  }

  private handleSurfaceChange(hasSurface: boolean): void {
    this.hasSurface = hasSurface;
    this.keyframeRequestedAtMs = -Infinity;
    this.restartFromKeyframe();
  }

  private handleDecoderError(error: Error): void {
    this.platform.logError('videoDecoder.decodePacket', error);
    this.restartFromKeyframe();
  }

  /** The decoder has dropped its queue, so the sender must not wait for those packets to be drawn. */
  private restartFromKeyframe(): void {
    this.needsKeyframe = true;
    this.requestKeyframe();
    this.acknowledger.markAllConsumed();
  }

  private requestKeyframe(): void {
    const nowMs = this.platform.clock.getMonotonicMs();
    if (!this.hasSurface || nowMs - this.keyframeRequestedAtMs < KEYFRAME_REQUEST_INTERVAL_MS) return;
    this.keyframeRequestedAtMs = nowMs;
    this.connection.sendMessage({ type: 'keyframe.request', payload: {} });
  }
}
