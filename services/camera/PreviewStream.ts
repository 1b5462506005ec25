import { shallow } from 'zustand/vanilla/shallow';

import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { StreamFormat, VideoSource } from '@/services/platform/VideoSource';
import type { PeerConnection } from '@/services/transport/PeerConnection';
import { VideoSender } from '@/services/video/VideoSender';

/** Keeps one `VideoSender` per connection, and restarts it when the format changes. The caller serializes its calls. */
export class PreviewStream {
  private connection: PeerConnection | null = null;
  private sender: VideoSender | null = null;
  private runningFormat: StreamFormat | null = null;

  constructor(private readonly context: ServiceContext) {}

  get bitrateBps(): number {
    return this.sender?.bitrateBps ?? 0;
  }

  async ensureRunning(source: VideoSource, connection: PeerConnection, format: StreamFormat): Promise<VideoSender> {
    if (this.sender === null || this.connection !== connection) {
      await this.stop();
      this.connection = connection;
      this.sender = new VideoSender(this.context, source, connection);
    }
    if (!shallow(this.runningFormat, format)) {
      this.runningFormat = null;
      await this.sender.start(format);
      this.runningFormat = format;
    }
    return this.sender;
  }

  async stop(): Promise<void> {
    this.runningFormat = null;
    await this.sender?.stop();
  }
}
