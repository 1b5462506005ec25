import { clampToRange } from '@/services/math/clampToRange';
import type { StreamFormat } from '@/services/platform/VideoSource';
import { sumBytes, type Receipt } from '@/services/video/SendWindow';

const MAX_BITRATE_BPS_AT_30_FPS = { 720: 4_000_000, 1080: 8_000_000 };
const HIGH_FRAME_RATE_FACTOR = 1.5;
const MIN_BITRATE_FRACTION = 0.1;
const MIN_CHANGE_FRACTION = 0.05;

// Tuned on the links that SendWindow.ts lists.
const DECREASE_QUEUE_DELAY_MS = 50;
const DECREASE_WINDOW_MS = 120;
const DECREASE_QUEUE_GROWTH_MS = 25;
const DECREASE_TO_CAPACITY_FRACTION = 0.8;
const MIN_DECREASE_FACTOR = 0.2;

const CAPACITY_WINDOW_MS = 250;
const MAX_BUSY_FRACTION = 0.85;
const INCREASE_TO_CAPACITY_FRACTION = 0.6;
const MAX_INCREASE_FACTOR = 1.6;
/** Loss and jitter slow many packets of a fast link, and a busy monitor makes a few seem too fast. */
const CAPACITY_QUANTILE = 0.7;

function getDurationMs(receipts: Receipt[]): number {
  return receipts[receipts.length - 1].deliveredAtMs - receipts[0].deliveredAtMs;
}

function getBusyMs(receipts: Receipt[]): number {
  return receipts.reduce((total, { transmissionMs }) => total + transmissionMs, 0);
}

/** The rate while the link was busy. It does not depend on how much of its bitrate the encoder uses. */
function getCapacityBps(receipts: Receipt[]): number {
  return (sumBytes(receipts) * 8 * 1000) / getBusyMs(receipts);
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
    if (receipt.queueDelayMs > DECREASE_QUEUE_DELAY_MS + receipt.jitterAllowanceMs) this.delayedReceipts.push(receipt);
    else this.delayedReceipts = [];

    if (this.isLinkOverloaded()) {
      // Unless its delivery was gradual, the link may have slowed in the middle of the first delayed packet.
      const receipts = this.delayedReceipts.filter(({ isGradual }, index) => isGradual || index > 0);
      if (this.canBitrateReduceQueue(receipts)) this.decreaseBitrate(getCapacityBps(receipts));
      this.clearReceipts();
    } else if (getDurationMs(this.recentReceipts) >= CAPACITY_WINDOW_MS) {
      this.followCapacity();
      this.recentReceipts = [receipt];
    }
  }

  private followCapacity(): void {
    const receipts = this.recentReceipts.slice(1);
    const capacitiesBps = receipts.map((receipt) => getCapacityBps([receipt])).sort((first, second) => first - second);
    const capacityBps = capacitiesBps[Math.floor(capacitiesBps.length * CAPACITY_QUANTILE)];
    const isSaturated = getBusyMs(receipts) > getDurationMs(this.recentReceipts) * MAX_BUSY_FRACTION;
    // One packet that waited out a stall or an outage fills the window by itself, and shows nothing of the capacity.
    const isStall = receipts.length === 1 && this.delayedReceipts.at(-1)?.isGradual === false;
    if (isSaturated && !isStall && this.canBitrateReduceQueue(receipts)) this.decreaseBitrate(capacityBps);
    if (this.delayedReceipts.length === 0) this.increaseBitrate(capacityBps);
  }

  private decreaseBitrate(capacityBps: number): void {
    const { bitrateBps } = this;
    const decreasedBps = Math.max(capacityBps * DECREASE_TO_CAPACITY_FRACTION, bitrateBps * MIN_DECREASE_FACTOR);
    if (decreasedBps < bitrateBps * (1 - MIN_CHANGE_FRACTION)) this.linkLimitBps = decreasedBps;
  }

  private increaseBitrate(capacityBps: number): void {
    const { bitrateBps } = this;
    const increasedBps = Math.min(capacityBps * INCREASE_TO_CAPACITY_FRACTION, bitrateBps * MAX_INCREASE_FACTOR);
    if (increasedBps < bitrateBps * (1 + MIN_CHANGE_FRACTION)) return;
    this.linkLimitBps = increasedBps < this.ceilingBps ? increasedBps : Infinity;
  }

  /**
   * True for a delayed packet that arrived gradually, and for a queue that grows or persists. After a brief stall,
   * receipts arrive together with falling delays.
   */
  private isLinkOverloaded(): boolean {
    const receipts = this.delayedReceipts;
    if (receipts.some(({ isGradual }) => isGradual)) return true;
    if (receipts.length < 2) return false;
    const queueGrowthMs = receipts[receipts.length - 1].queueDelayMs - receipts[0].queueDelayMs;
    return queueGrowthMs > DECREASE_QUEUE_GROWTH_MS || getDurationMs(receipts) >= DECREASE_WINDOW_MS;
  }

  /** False for a static scene, whose packets are below the floor's size and too small to raise the bitrate again. */
  private canBitrateReduceQueue(receipts: Receipt[]): boolean {
    const floorPacketBytes = this.floorBps / 8 / this.format.fps;
    return receipts.some(({ byteCount }) => byteCount > floorPacketBytes);
  }

  private clearReceipts(): void {
    this.delayedReceipts = [];
    this.recentReceipts = [];
  }
}
