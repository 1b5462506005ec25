import { CleanupList } from '@/services/events/CleanupList';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import type { FrameSize } from '@/services/platform/VideoDecoder';
import type { CameraState } from '@/services/session/cameraStore';
import type { StoreWriter } from '@/services/state/storeAccess';
import type { PeerConnection } from '@/services/transport/PeerConnection';
import { DecoderBacklog } from '@/services/video/DecoderBacklog';
import { FrameStatistics } from '@/services/video/FrameStatistics';
import { readFrameSize } from '@/services/video/readFrameSize';
import { rewriteSps } from '@/services/video/rewriteSps';
import { parseVideoBody, type VideoBody } from '@/services/video/videoBody';
import type { VideoState } from '@/services/video/videoStore';

/** Repeats a request that the encoder lost, and keeps a failing decoder from making every frame a keyframe. */
const KEYFRAME_REQUEST_INTERVAL_MS = 500;
/** The camera stream's size, which stands until an SPS has been read. */
const DEFAULT_FRAME_SIZE: FrameSize = { width: 1280, height: 720 };

/** Passes one connection's packets to the decoder, and asks the sender for a pause or a keyframe when it needs one. */
export class VideoReceiver {
  private readonly platform: ServicePlatform;
  private readonly backlog: DecoderBacklog;
  private readonly frameStatistics: FrameStatistics;
  private readonly cleanup = new CleanupList();
  private lastSequenceNumber = 0;
  private frameSize = DEFAULT_FRAME_SIZE;
  private isStarted = false;
  private needsKeyframe = true;
  private keyframeRequestedAtMs = -Infinity;

  constructor(
    context: ServiceContext<{ camera: CameraState; video: VideoState }>,
    videoWriter: StoreWriter<VideoState>,
    private readonly connection: PeerConnection,
  ) {
    this.platform = context.platform;
    this.backlog = new DecoderBacklog(context.platform.clock, (isFull) => {
      connection.sendMessage({ type: 'decoder.state', payload: { isFull } });
    });
    this.frameStatistics = new FrameStatistics(context, videoWriter);
  }

  start(): void {
    if (this.isStarted) return;
    this.isStarted = true;
    const { videoDecoder } = this.platform;
    this.needsKeyframe = true;
    this.frameStatistics.start();
    this.cleanup.add(
      this.connection.onVideoBody((bytes) => this.receiveBody(bytes)),
      videoDecoder.onFrameDrawn((frame) => this.handleDrawnFrame(frame.sequenceNumber, frame)),
      videoDecoder.onSurfaceChange(() => this.handleSurfaceChange()),
      videoDecoder.onError((error) => this.handleDecoderError(error)),
    );
  }

  /** The last frame stays on screen, marked stale. */
  stop(): void {
    if (!this.isStarted) return;
    this.isStarted = false;
    this.cleanup.runAll();
    this.backlog.clear();
    this.frameStatistics.stop();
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

    if (body.isKeyframe) this.needsKeyframe = false;
    if (!this.platform.videoDecoder.hasSurface()) this.needsKeyframe = true;
    if (this.needsKeyframe) this.requestKeyframe();
    else this.decodeBody(body);
  }

  private decodeBody({ accessUnit, ...header }: VideoBody): void {
    const { isKeyframe } = header;
    if (this.backlog.isStalled) {
      // The decoder may be waiting for a keyframe after an error whose event was lost.
      this.backlog.clear();
      this.requestKeyframe();
    }
    const sequenceNumber = ++this.lastSequenceNumber;
    this.backlog.addPacket(sequenceNumber, header);
    const decoderInput = isKeyframe ? this.prepareKeyframe(accessUnit) : accessUnit;
    this.platform.videoDecoder.decodePacket(sequenceNumber, isKeyframe, decoderInput, this.frameSize);
  }

  private prepareKeyframe(accessUnit: Uint8Array): Uint8Array {
    try {
      this.frameSize = readFrameSize(accessUnit);
      return rewriteSps(accessUnit);
    } catch (error) {
      // The decoder may accept an SPS that the parser does not, and a delayed picture is better than none.
      this.platform.logError('video.rewriteSps', error);
      return accessUnit;
    }
  }

  private handleDrawnFrame(sequenceNumber: number, { width, height }: FrameSize): void {
    const header = this.backlog.takeDrawnPacket(sequenceNumber);
    // An event for a packet of the previous connection can still be in the native queue.
    if (header === null) return;

    const { captureLinkTimeMs, rotationDegrees, isCongested } = header;
    this.frameStatistics.addDrawnFrame({
      layout: { width, height, rotationDegrees },
      capturedAtMs: this.connection.fromPeerLinkTimeMs(captureLinkTimeMs),
      isCongested,
    });
  }

  private handleSurfaceChange(): void {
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
    this.backlog.clear();
  }

  private requestKeyframe(): void {
    const { clock, videoDecoder } = this.platform;
    const nowMs = clock.getMonotonicMs();
    if (!videoDecoder.hasSurface() || nowMs - this.keyframeRequestedAtMs < KEYFRAME_REQUEST_INTERVAL_MS) return;
    this.keyframeRequestedAtMs = nowMs;
    this.connection.sendMessage({ type: 'keyframe.request', payload: {} });
  }
}
