import { CleanupList } from '@/services/events/CleanupList';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { EncodedPacket, StreamFormat, VideoSource } from '@/services/platform/VideoSource';
import type { Clock } from '@/services/time/Clock';
import type { PeerConnection, ReceivedMessage, VideoDelivery } from '@/services/transport/PeerConnection';
import { BitrateController } from '@/services/video/BitrateController';
import { DeadlineTimer } from '@/services/time/DeadlineTimer';
import { CREDIT_CHECK_INTERVAL_MS, FrameCredits } from '@/services/video/FrameCredits';
import { PacketQueue, type QueuedPacket } from '@/services/video/PacketQueue';
import { SendWindow } from '@/services/video/SendWindow';
import { encodeVideoBody } from '@/services/video/videoBody';

const RECEIPT_TIMEOUT_MS = 3000;
const IDLE_PING_INTERVAL_MS = 1000;
const IDLE_PING_MIN_QUEUE_DELAY_MS = 20;
/** A keyframe is about four delta frames. Below this ratio, it is smaller than one old delta frame and one new one. */
const DISCARD_BITRATE_RATIO = 1 / 3;

interface RunningStream {
  credits: FrameCredits;
  queue: PacketQueue;
  encoderBitrateBps: number;
  isDecoderFull: boolean;
  isPauseRequested: boolean;
}

/**
 * Sends a source's packets over one connection. When the link or the monitor's decoder falls behind, it withholds
 * frame credits, so frames are skipped before the encoder and every packet stays decodable. It discards packets only
 * when the link has slowed so much that a keyframe arrives sooner than they would.
 */
export class VideoSender {
  private readonly clock: Clock;
  private readonly window: SendWindow;
  private readonly bitrateController = new BitrateController();
  private readonly receiptTimer: DeadlineTimer;
  private readonly cleanup = new CleanupList();
  private stream: RunningStream | null = null;
  private isPauseAllowed = true;
  private idlePingSentAtMs = -Infinity;

  constructor(
    context: ServiceContext,
    private readonly source: VideoSource,
    private readonly connection: PeerConnection,
  ) {
    this.clock = context.platform.clock;
    this.window = new SendWindow(connection);
    // Pings do not travel with the video, so they cannot reveal that only the video has stopped.
    this.receiptTimer = new DeadlineTimer(this.clock, () => connection.close());
  }

  /** The bitrate that the link and the temperature allow in the current format. */
  get bitrateBps(): number {
    return this.bitrateController.bitrateBps;
  }

  /** Replaces any running stream. Await it before calling `start` or `stop` again. Rejects as the source does. */
  async start(format: StreamFormat): Promise<void> {
    await this.stop();
    this.bitrateController.setFormat(format);
    const encoderBitrateBps = this.bitrateController.bitrateBps;
    await this.source.startStream(format, encoderBitrateBps);

    const credits = new FrameCredits(this.source, format.fps);
    const queue = new PacketQueue(this.source);
    this.stream = { credits, queue, encoderBitrateBps, isDecoderFull: false, isPauseRequested: false };
    this.cleanup.add(
      this.source.onPacket((packet) => this.handlePacket(packet, credits, queue)),
      this.source.onFrameDropped(() => this.handleDroppedFrame(credits)),
      this.connection.onMessage((message) => this.handleMessage(message)),
      this.connection.onVideoDelivery((delivery) => this.handleDelivery(delivery)),
      this.connection.onVideoRetransmit(() => this.handleRetransmission()),
      this.clock.startInterval(CREDIT_CHECK_INTERVAL_MS, () => credits.replaceLostCredit()),
    );
    this.updateStream();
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
    this.updateStream();
  }

  /** While it is not allowed, the stream continues through the monitor's `video.pause`. */
  setPauseAllowed(isAllowed: boolean): void {
    this.isPauseAllowed = isAllowed;
    this.updateStream();
  }

  private handlePacket(packet: EncodedPacket, credits: FrameCredits, queue: PacketQueue): void {
    const nowMs = this.clock.getMonotonicMs();
    queue.addPacket(packet, nowMs);
    credits.recordSpentCredit();
    credits.recordEncodeDelay(nowMs - packet.captureTimeMs);
    this.updateStream();
  }

  private sendQueuedPackets(queue: PacketQueue): void {
    const nowMs = this.clock.getMonotonicMs();
    while (!queue.isEmpty) {
      const packet = queue.takePacket(this.window.canSendPacket(nowMs));
      if (!packet) return;
      this.sendPacket(packet, nowMs);
    }
  }

  private sendPacket(packet: QueuedPacket, nowMs: number): void {
    const { accessUnit, isKeyframe, captureTimeMs, encodedAtMs, rotationDegrees } = packet;
    const body = encodeVideoBody({
      captureLinkTimeMs: this.connection.toLinkTimeMs(captureTimeMs),
      isKeyframe,
      isCongested: this.bitrateController.isCongested,
      rotationDegrees,
      accessUnit,
    });
    const sequenceNumber = this.connection.sendVideoBody(body);
    this.window.addPacket({ sequenceNumber, byteCount: accessUnit.length, encodedAtMs, sentAtMs: nowMs });
    this.updateReceiptDeadline();
  }

  private handleDroppedFrame(credits: FrameCredits): void {
    credits.recordSpentCredit();
    this.updateStream();
  }

  private handleMessage({ type, payload }: ReceivedMessage): void {
    if (!this.stream) return;
    switch (type) {
      case 'keyframe.request':
        return this.source.requestKeyframe();
      case 'decoder.state':
        this.stream.isDecoderFull = payload.isFull;
        return this.updateStream();
      case 'video.pause':
        this.stream.isPauseRequested = payload.isPaused;
        return this.updateStream();
    }
  }

  private handleRetransmission(): void {
    this.window.recordRetransmission(this.clock.getMonotonicMs());
    this.updateStream();
  }

  private handleDelivery(delivery: VideoDelivery): void {
    const receipt = this.window.acknowledgePackets(delivery, this.clock.getMonotonicMs());
    if (!receipt) return;
    this.bitrateController.addReceipt(receipt);
    if (receipt.queueDelayMs > IDLE_PING_MIN_QUEUE_DELAY_MS) this.pingIfIdle();
    this.updateReceiptDeadline();
    this.updateStream();
  }

  /** On a busy link, every regular ping can wait behind a frame, which would inflate the base delay. */
  private pingIfIdle(): void {
    const nowMs = this.clock.getMonotonicMs();
    if (this.window.oldestSentAtMs !== null || nowMs - this.idlePingSentAtMs < IDLE_PING_INTERVAL_MS) return;
    this.idlePingSentAtMs = nowMs;
    this.connection.sendMessage({ type: 'ping', payload: { sentAtMs: this.connection.toLinkTimeMs(nowMs) } });
  }

  private updateReceiptDeadline(): void {
    const { oldestSentAtMs } = this.window;
    this.receiptTimer.setDeadline(oldestSentAtMs === null ? null : oldestSentAtMs + RECEIPT_TIMEOUT_MS);
  }

  private updateStream(): void {
    const { stream, window } = this;
    if (!stream) return;

    const { credits, queue } = stream;
    const { bitrateBps } = this.bitrateController;
    const nowMs = this.clock.getMonotonicMs();
    if (!queue.isEmpty && bitrateBps < stream.encoderBitrateBps * DISCARD_BITRATE_RATIO)
      queue.replaceWithKeyframe(nowMs);
    this.sendQueuedPackets(queue);

    if (bitrateBps !== stream.encoderBitrateBps) {
      stream.encoderBitrateBps = bitrateBps;
      this.source.setBitrate(bitrateBps);
    }

    const isPaused = stream.isPauseRequested && this.isPauseAllowed;
    if (isPaused || stream.isDecoderFull || window.isLinkFull(credits.pipeline, queue.byteCount, nowMs)) {
      credits.withholdCredits();
    } else {
      credits.grantCredits();
    }
  }
}
