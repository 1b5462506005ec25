import { CleanupList } from '@/services/events/CleanupList';
import { EventChannel } from '@/services/events/EventChannel';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import type { FrameSize } from '@/services/platform/VideoDecoder';
import type { CameraState } from '@/services/session/cameraStore';
import type { StoreWriter } from '@/services/state/storeAccess';
import type { PeerConnection } from '@/services/transport/PeerConnection';
import { DecoderBacklog } from '@/services/video/DecoderBacklog';
import { DecoderInput } from '@/services/video/DecoderInput';
import { FrameStatistics } from '@/services/video/FrameStatistics';
import { parseVideoBody, type VideoBody } from '@/services/video/videoBody';
import type { VideoState } from '@/services/video/videoStore';

/** Repeats a request that the encoder lost, and keeps a failing decoder from making every frame a keyframe. */
const KEYFRAME_REQUEST_INTERVAL_MS = 500;

/** Passes one connection's packets to the decoder, and asks the sender for a pause or a keyframe when it needs one. */
export class VideoReceiver {
  private readonly platform: ServicePlatform;
  private readonly backlog: DecoderBacklog;
  private readonly frameStatistics: FrameStatistics;
  private readonly decoderInput: DecoderInput;
  private readonly bodies = new EventChannel<VideoBody>();
  private readonly cleanup = new CleanupList();
  private lastSequenceNumber = 0;
  private isStarted = false;
  private isPaused = false;
  private needsKeyframe = true;
  private keyframeRequestedAtMs = -Infinity;

  /** Every body, decoded or not, after the decoder has had it. */
  readonly onBody = this.bodies.subscribe;

  constructor(
    context: ServiceContext<{ camera: CameraState; video: VideoState }>,
    videoWriter: StoreWriter<VideoState>,
    private readonly connection: PeerConnection,
  ) {
    this.platform = context.platform;
    this.backlog = new DecoderBacklog(context.platform.clock, (isFull) => this.reportDecoderState(isFull));
    this.decoderInput = new DecoderInput(context.platform);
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
      videoDecoder.onSurfaceChange(() => this.handleDecoderChange()),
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
    if (!this.isPaused) this.platform.videoDecoder.reset();
  }

  /** While paused, it leaves the decoder to replay, and asks the camera to send nothing. Call it after `start`. */
  setPaused(isPaused: boolean): void {
    if (isPaused === this.isPaused) return;
    this.isPaused = isPaused;
    this.handleDecoderChange();
    this.reportPause();
    this.frameStatistics.setPaused(isPaused);
  }

  private reportPause(): void {
    this.connection.sendMessage({ type: 'video.pause', payload: { isPaused: this.isPaused } });
  }

  private reportDecoderState(isFull: boolean): void {
    this.connection.sendMessage({ type: 'decoder.state', payload: { isFull } });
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

    // The report is repeated, because a sender that has restarted its stream no longer knows it.
    if (this.isPaused) this.reportPause();
    else this.showBody(body);
    this.bodies.emit(body);
  }

  private showBody(body: VideoBody): void {
    if (body.isKeyframe) this.needsKeyframe = false;
    if (!this.platform.videoDecoder.hasSurface()) this.needsKeyframe = true;
    if (this.needsKeyframe) this.requestKeyframe();
    else this.decodeBody(body);
  }

  private decodeBody({ accessUnit, ...header }: VideoBody): void {
    if (this.backlog.isStalled) {
      // The decoder may be waiting for a keyframe after an error whose event was lost.
      this.backlog.clear();
      this.requestKeyframe();
    }
    const sequenceNumber = ++this.lastSequenceNumber;
    this.backlog.addPacket(sequenceNumber, header);
    this.decoderInput.decodePacket(sequenceNumber, header.isKeyframe, accessUnit);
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

  private handleDecoderChange(): void {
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
