import { CleanupList } from '@/services/events/CleanupList';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { EncodedPacket, StreamFormat, VideoSource } from '@/services/platform/VideoSource';
import type { Clock } from '@/services/time/Clock';
import type { PeerConnection, ReceivedMessage } from '@/services/transport/PeerConnection';
import { BitrateController } from '@/services/video/BitrateController';
import { DeadlineTimer } from '@/services/video/DeadlineTimer';
import { CREDIT_CHECK_INTERVAL_MS, FrameCredits } from '@/services/video/FrameCredits';
import { SendWindow } from '@/services/video/SendWindow';
import { encodeVideoBody } from '@/services/video/videoBody';

const RECEIPT_TIMEOUT_MS = 3000;

interface RunningStream {
  fps: number;
  credits: FrameCredits;
  encoderBitrateBps: number;
}

/**
 * Sends a source's packets over one connection. When the link or the monitor's decoder falls behind, it withholds
 * frame credits, so frames are skipped before the encoder and every packet stays decodable.
 */
export class VideoSender {
  private readonly clock: Clock;
  private readonly window = new SendWindow(() => this.connection.getMinRoundTripMs());
  private readonly bitrateController = new BitrateController();
  private readonly receiptTimer: DeadlineTimer;
  private readonly cleanup = new CleanupList();
  private stream: RunningStream | null = null;

  constructor(
    context: ServiceContext,
    private readonly source: VideoSource,
    private readonly connection: PeerConnection,
  ) {
    this.clock = context.platform.clock;
    // Pings travel on the control stream, so they cannot reveal that only the video stream has failed.
    this.receiptTimer = new DeadlineTimer(this.clock, () => connection.close());
  }

  /** Replaces any running stream. Await it before calling `start` or `stop` again. Rejects as the source does. */
  async start(format: StreamFormat): Promise<void> {
    await this.stop();
    this.bitrateController.setFormat(format);
    const encoderBitrateBps = this.bitrateController.bitrateBps;
    await this.source.startStream(format, encoderBitrateBps);

    const credits = new FrameCredits(this.source, format.fps);
    this.stream = { fps: format.fps, credits, encoderBitrateBps };
    this.cleanup.add(
      this.source.onPacket((packet) => this.sendPacket(packet, credits)),
      this.source.onFrameDropped(() => this.handleDroppedFrame(credits)),
      this.connection.onMessage((message) => this.handleMessage(message)),
      this.clock.startInterval(CREDIT_CHECK_INTERVAL_MS, () => credits.replaceLostCredit()),
    );
    this.updateEncoder();
  }

  async stop(): Promise<void> {
    if (!this.stream) return;
    this.stream = null;
    this.cleanup.runAll();
    this.receiptTimer.stop();
    this.window.forgetPackets();
    await this.source.stopStream();
  }

  /** While throttled, the bitrate's ceiling is halved. */
  setThermalThrottled(isThrottled: boolean): void {
    this.bitrateController.setThermalThrottled(isThrottled);
    this.updateEncoder();
  }

  private sendPacket(packet: EncodedPacket, credits: FrameCredits): void {
    const nowMs = this.clock.getMonotonicMs();
    const { accessUnit, isKeyframe, captureTimeMs, rotationDegrees } = packet;
    const body = encodeVideoBody({
      sequenceNumber: this.window.addPacket(accessUnit.length, nowMs),
      captureLinkTimeMs: this.connection.toLinkTimeMs(captureTimeMs),
      isKeyframe,
      isCongested: this.bitrateController.isCongested,
      rotationDegrees,
      accessUnit,
    });
    this.updateReceiptDeadline();
    this.connection.sendVideoBody(body);

    credits.recordSpentCredit();
    credits.recordEncodeDelay(nowMs - captureTimeMs);
    this.updateEncoder();
  }

  private handleDroppedFrame(credits: FrameCredits): void {
    credits.recordSpentCredit();
    this.updateEncoder();
  }

  private handleMessage(message: ReceivedMessage): void {
    if (message.type === 'keyframe.request') this.source.requestKeyframe();
    if (message.type !== 'video.ack') return;

    const receipt = this.window.acknowledgePackets(message.payload, this.clock.getMonotonicMs());
    if (receipt) this.bitrateController.addReceipt(receipt);
    this.updateReceiptDeadline();
    this.updateEncoder();
  }

  private updateReceiptDeadline(): void {
    const { oldestSentAtMs } = this.window;
    this.receiptTimer.setDeadline(oldestSentAtMs === null ? null : oldestSentAtMs + RECEIPT_TIMEOUT_MS);
  }

  private updateEncoder(): void {
    const { stream, window } = this;
    if (!stream) return;

    const { bitrateBps } = this.bitrateController;
    if (bitrateBps !== stream.encoderBitrateBps) {
      stream.encoderBitrateBps = bitrateBps;
      this.source.setBitrate(bitrateBps);
    }

    if (window.isLinkFull(bitrateBps, this.clock.getMonotonicMs()) || window.isDecoderFull(stream.fps)) {
      stream.credits.withholdCredits();
    } else {
      stream.credits.grantCredits();
    }
  }
}
