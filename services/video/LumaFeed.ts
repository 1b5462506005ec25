import type { Unsubscribe } from '@/services/events/EventChannel';
import type { LumaImage, VideoDecoder } from '@/services/platform/VideoDecoder';

/** Shares the decoder's luma images, which it produces only while someone is subscribed. */
export class LumaFeed {
  private readonly subscriptions = new Set<Unsubscribe>();

  constructor(private readonly decoder: VideoDecoder) {}

  subscribe(listener: (image: LumaImage) => void): Unsubscribe {
    const unsubscribe = this.decoder.onLumaImage(listener);
    this.subscriptions.add(unsubscribe);
    this.decoder.setLumaEnabled(true);
    return () => {
      unsubscribe();
      this.subscriptions.delete(unsubscribe);
      this.decoder.setLumaEnabled(this.subscriptions.size > 0);
    };
  }
}
