import { clampToRange } from '@/services/math/clampToRange';
import type { StreamFormat } from '@/services/platform/VideoSource';
import { sumBytes, type Receipt } from '@/services/video/SendWindow';

const MAX_BITRATE_BPS_AT_30_FPS = { 720: 4_000_000, 1080: 8_000_000 };
const HIGH_FRAME_RATE_FACTOR = 1.5;
const MIN_BITRATE_FRACTION = 0.1;

// docs/performance.md explains these rules and lists the links on which they were tuned.
const DECREASE_QUEUE_DELAY_MS = 50;
const DECREASE_WINDOW_MS = 120;
const DECREASE_QUEUE_GROWTH_MS = 25;
const DECREASE_TO_DELIVERED_FRACTION = 0.85;
const MIN_DECREASE_FACTOR = 0.35;

const INCREASE_WINDOW_MS = 250;
const INCREASE_MIN_DELIVERED_FRACTION = 0.7;
const INCREASE_FACTOR = 1.25;
const INCREASE_MAX_UTILIZATION = 0.4;
const FAST_INCREASE_FACTOR = 1.6;
const FAST_INCREASE_MAX_UTILIZATION = 0.25;

function getDurationMs(receipts: Receipt[]): number {
  return receipts[receipts.length - 1].receivedAtMs - receipts[0].receivedAtMs;
}

function getDeliveredBps(receipts: Receipt[]): number {
  // The first receipt's bytes crossed the link before the measured interval began.
  return (sumBytes(receipts.slice(1)) * 8 * 1000) / getDurationMs(receipts);
}

/** Keeps the encoder's bitrate just below what the link delivers. */
export class BitrateController {
  /** The highest bitrate that the link is believed to carry. Infinity when it carries the ceiling. */
  private linkLimitBps = Infinity;
  private format: StreamFormat = { shortSidePx: 720, fps: 30 };
  private isThermalThrottled = false;
  /** Consecutive receipts that all show a queue. */
  private delayedReceipts: Receipt[] = [];
  /** Receipts since the last decision. */
  private recentReceipts: Receipt[] = [];

  get bitrateBps(): number {
    return Math.round(clampToRange(this.linkLimitBps, { min: this.floorBps, max: this.ceilingBps }));
  }

  get isCongested(): boolean {
    return this.bitrateBps < this.ceilingBps / 2;
  }

  private get formatMaxBps(): number {
    return MAX_BITRATE_BPS_AT_30_FPS[this.format.shortSidePx] * (this.format.fps > 30 ? HIGH_FRAME_RATE_FACTOR : 1);
  }

  private get floorBps(): number {
    return this.formatMaxBps * MIN_BITRATE_FRACTION;
  }

  private get ceilingBps(): number {
    return this.isThermalThrottled ? this.formatMaxBps / 2 : this.formatMaxBps;
  }

  /** The link limit carries over, so that a restarted stream does not flood a link known to be slow. */
  setFormat(format: StreamFormat): void {
    this.format = format;
    this.clearReceipts();
  }

  setThermalThrottled(isThrottled: boolean): void {
    const isEntering = isThrottled && !this.isThermalThrottled;
    if (isEntering) this.linkLimitBps /= 2;
    this.isThermalThrottled = isThrottled;
  }

  addReceipt(receipt: Receipt): void {
    this.recentReceipts.push(receipt);
    if (receipt.queueDelayMs > DECREASE_QUEUE_DELAY_MS) this.delayedReceipts.push(receipt);
    else this.delayedReceipts = [];

    if (this.isLinkOverloaded()) {
      if (this.canBitrateReduceQueue()) this.decreaseBitrate();
      this.clearReceipts();
    } else if (getDurationMs(this.recentReceipts) >= INCREASE_WINDOW_MS) {
      this.increaseBitrate(this.getIncreaseFactor());
      this.recentReceipts = [receipt];
    }
  }

  private decreaseBitrate(): void {
    const { bitrateBps } = this;
    const sustainableBps = getDeliveredBps(this.delayedReceipts) * DECREASE_TO_DELIVERED_FRACTION;
    this.linkLimitBps = clampToRange(sustainableBps, { min: bitrateBps * MIN_DECREASE_FACTOR, max: bitrateBps });
  }

  private increaseBitrate(factor: number): void {
    const increasedBps = this.bitrateBps * factor;
    this.linkLimitBps = increasedBps < this.ceilingBps ? increasedBps : Infinity;
  }

  /** True for a queue that grows or persists. After a brief stall, receipts arrive together with falling delays. */
  private isLinkOverloaded(): boolean {
    const receipts = this.delayedReceipts;
    if (receipts.length < 2) return false;
    const queueGrowthMs = receipts[receipts.length - 1].queueDelayMs - receipts[0].queueDelayMs;
    return queueGrowthMs > DECREASE_QUEUE_GROWTH_MS || getDurationMs(receipts) >= DECREASE_WINDOW_MS;
  }

  /** False for a static scene, whose packets are below the floor's size and too small to raise the bitrate again. */
  private canBitrateReduceQueue(): boolean {
    const floorPacketBytes = this.floorBps / 8 / this.format.fps;
    return this.delayedReceipts.slice(1).some(({ byteCount }) => byteCount > floorPacketBytes);
  }

  private getIncreaseFactor(): number {
    // A static scene uses little of its bitrate, which proves nothing about the link.
    if (getDeliveredBps(this.recentReceipts) < this.bitrateBps * INCREASE_MIN_DELIVERED_FRACTION) return 1;

    // With no queue ahead of it, a packet's delay is the part of a frame interval for which it occupies the link.
    const utilizations = this.recentReceipts.map(({ queueDelayMs }) => (queueDelayMs * this.format.fps) / 1000);
    if (Math.max(...utilizations) < FAST_INCREASE_MAX_UTILIZATION) return FAST_INCREASE_FACTOR;
    return Math.min(...utilizations) < INCREASE_MAX_UTILIZATION ? INCREASE_FACTOR : 1;
  }

  private clearReceipts(): void {
    this.delayedReceipts = [];
    this.recentReceipts = [];
  }
}
