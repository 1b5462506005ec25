import { shallow } from 'zustand/vanilla/shallow';

import { CleanupList } from '@/services/events/CleanupList';
import { MAX_FRAME_CREDITS, type StreamFormat, type VideoSource } from '@/services/platform/VideoSource';

const BITRATE_BPS = 3_000_000;

/** Runs the encoder for the viewfinder while no monitor is connected. The caller serializes its calls. */
export class LocalStream {
  private readonly subscriptions = new CleanupList();
  private runningFormat: StreamFormat | null = null;

  constructor(private readonly source: VideoSource) {}

  async ensureRunning(format: StreamFormat): Promise<void> {
    if (shallow(this.runningFormat, format)) return;
    await this.stop();
    const { source } = this;
    await source.startStream(format, BITRATE_BPS);
    this.runningFormat = format;
    const grantCredit = (): void => source.grantFrameCredit();
    this.subscriptions.add(source.onPacket(grantCredit), source.onFrameDropped(grantCredit));
    for (let index = 0; index < MAX_FRAME_CREDITS; index++) grantCredit();
  }

  async stop(): Promise<void> {
    if (this.runningFormat === null) return;
    this.runningFormat = null;
    this.subscriptions.runAll();
    await this.source.stopStream();
  }
}
