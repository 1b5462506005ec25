import { shallow } from 'zustand/vanilla/shallow';

import { CleanupList } from '@/services/events/CleanupList';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { CameraState } from '@/services/session/cameraStore';
import type { StoreWriter } from '@/services/state/storeAccess';
import type { Clock } from '@/services/time/Clock';
import { DeadlineTimer } from '@/services/time/DeadlineTimer';
import type { FrameLayout, VideoState } from '@/services/video/videoStore';

const REPORT_INTERVAL_MS = 1000;
const MAX_FRESH_AGE_MS = 1000;
const MAX_GOOD_LATENCY_MS = 150;
const MAX_FAIR_LATENCY_MS = 250;
const HIGH_LATENCY_WARNING_DELAY_MS = 5000;

export interface DrawnFrame {
  layout: FrameLayout;
  /** This phone's `Clock` time. Null until the offset between the phones' clocks is known. */
  capturedAtMs: number | null;
  isCongested: boolean;
}

function getMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}

/** Flow control keeps latency low on a weak link, so the bitrate that it gave up counts as well. */
function getLinkQuality(latencyMs: number, isCongested: boolean): VideoState['linkQuality'] {
  if (latencyMs > MAX_FAIR_LATENCY_MS) return 'poor';
  return latencyMs > MAX_GOOD_LATENCY_MS || isCongested ? 'fair' : 'good';
}

/** Summarizes drawn frames in the video store, without writing to it for each frame. */
export class FrameStatistics {
  private readonly clock: Clock;
  private readonly staleTimer: DeadlineTimer;
  private readonly cleanup = new CleanupList();
  private latenciesMs: number[] = [];
  private highLatencyDurationMs = 0;
  private isCongested = false;
  private wasFrameExpected = false;

  constructor(
    private readonly context: ServiceContext<{ camera: CameraState; video: VideoState }>,
    private readonly videoWriter: StoreWriter<VideoState>,
  ) {
    this.clock = context.platform.clock;
    this.staleTimer = new DeadlineTimer(this.clock, () => this.videoWriter.setState({ isStale: true }));
  }

  start(): void {
    this.cleanup.add(this.clock.startInterval(REPORT_INTERVAL_MS, () => this.reportLatency()));
  }

  stop(): void {
    this.cleanup.runAll();
    this.staleTimer.stop();
    this.latenciesMs = [];
    this.highLatencyDurationMs = 0;
    this.videoWriter.setState({ isStale: true, latencyMs: null, isLatencyHigh: false });
  }

  /** A pause is no fault of the link, so the picture is stale only if no frame follows it in time. */
  setPaused(isPaused: boolean): void {
    this.cleanup.runAll();
    this.staleTimer.setDeadline(isPaused ? null : this.clock.getMonotonicMs() + MAX_FRESH_AGE_MS);
    if (!isPaused) this.start();
  }

  addDrawnFrame({ layout, capturedAtMs, isCongested }: DrawnFrame): void {
    const nowMs = this.clock.getMonotonicMs();
    // The clock offset is an estimate, which can put a capture slightly in the future.
    const ageMs = capturedAtMs === null ? 0 : Math.max(0, nowMs - capturedAtMs);
    if (capturedAtMs !== null) this.latenciesMs.push(ageMs);
    this.isCongested = isCongested;

    const isStale = ageMs > MAX_FRESH_AGE_MS;
    this.staleTimer.setDeadline(isStale ? null : nowMs - ageMs + MAX_FRESH_AGE_MS + 1);
    const state = this.context.stores.video.getState();
    if (isStale !== state.isStale) this.videoWriter.setState({ isStale });
    if (!shallow(layout, state.frameLayout)) this.videoWriter.setState({ frameLayout: layout });
  }

  private reportLatency(): void {
    const isFrameExpected = this.isFrameExpected();
    const isStalled = this.wasFrameExpected && isFrameExpected && this.context.stores.video.getState().isStale;
    this.wasFrameExpected = isFrameExpected;

    const latenciesMs = this.latenciesMs.splice(0);
    if (latenciesMs.length > 0) {
      const latencyMs = Math.round(getMedian(latenciesMs));
      this.publishReport(latencyMs, getLinkQuality(latencyMs, this.isCongested));
    } else {
      this.publishReport(null, isStalled ? 'poor' : 'good');
    }
  }

  /** Nothing is drawn while the camera rests or the picture is covered, which is no fault of the link. */
  private isFrameExpected(): boolean {
    const { platform, stores } = this.context;
    return stores.camera.getState().captureState === 'active' && platform.videoDecoder.hasSurface();
  }

  private publishReport(latencyMs: number | null, linkQuality: VideoState['linkQuality']): void {
    this.highLatencyDurationMs = linkQuality === 'poor' ? this.highLatencyDurationMs + REPORT_INTERVAL_MS : 0;
    const isLatencyHigh = this.highLatencyDurationMs >= HIGH_LATENCY_WARNING_DELAY_MS;
    this.videoWriter.setState({ latencyMs, linkQuality, isLatencyHigh });
  }
}
