import { CleanupList } from '@/services/events/CleanupList';
import type { Unsubscribe } from '@/services/events/EventChannel';
import type { LightReading, LookReference } from '@/services/looks/Look';
import type { LookContext } from '@/services/looks/LookContext';
import { measureMidtoneLuma } from '@/services/looks/sceneLight';
import { fitRectangle } from '@/services/overlays/pictureGeometry';
import { isReplaying } from '@/services/replay/replayStore';
import { rejectAfterTimeout } from '@/services/time/rejectAfterTimeout';
import type { LumaFeed } from '@/services/video/LumaFeed';

const REFERENCE_BOUNDS_PX = { width: 480, height: 480 };
/** Long enough for a resting camera to wake. */
const CAPTURE_TIMEOUT_MS = 3_000;

/** Reads the light and a small picture from the live stream. The camera phone takes no part in either. */
export class SceneReader {
  constructor(
    private readonly context: LookContext,
    private readonly lumaFeed: LumaFeed,
  ) {}

  /** Calls `listener` five times per second while live frames are drawn. */
  watchLight(listener: (light: LightReading) => void): Unsubscribe {
    const { camera, connection, replay } = this.context.stores;
    return this.lumaFeed.subscribe((image) => {
      const { peer } = connection.getState();
      const { capabilities, settings, sensorValues } = camera.getState();
      if (peer === null || capabilities === null || isReplaying(replay.getState())) return;
      const iso = settings.iso ?? sensorValues.iso;
      const shutterNs = settings.shutterNs ?? sensorValues.shutterNs;
      listener({
        cameraId: peer.deviceId,
        lensId: capabilities.lensId,
        midtoneLuma: measureMidtoneLuma(image),
        exposure: iso === null || shutterNs === null ? null : iso * shutterNs,
      });
    });
  }

  /** Resolves with null when no live frame arrives, or the decoder cannot capture it. */
  async captureReference(): Promise<LookReference | null> {
    const { clock, logError } = this.context.platform;
    const cleanup = new CleanupList();
    const nextLight = new Promise<LightReading>((resolve) => cleanup.add(this.watchLight(resolve)));
    const reference = nextLight.then((light) => this.createReference(light));
    try {
      return await rejectAfterTimeout(clock, reference, CAPTURE_TIMEOUT_MS);
    } catch (error) {
      logError('captureReference', error);
      return null;
    } finally {
      cleanup.runAll();
    }
  }

  private async createReference(light: LightReading): Promise<LookReference | null> {
    const { platform, stores } = this.context;
    const { frameLayout } = stores.video.getState();
    if (frameLayout === null) return null;
    const { width, height } = fitRectangle(REFERENCE_BOUNDS_PX, frameLayout.width / frameLayout.height);
    const size = { width: Math.round(width), height: Math.round(height) };
    const jpegBase64 = await platform.videoDecoder.captureFrame(size);
    return { jpegBase64, frameLayout: { ...frameLayout, ...size }, light };
  }
}
