import type { CaptureModule } from '@/modules/media';
import { mapNativeError, toUnsubscribe } from '@/platform/native/nativeCalls';
import type { VideoSource } from '@/services/platform/VideoSource';

/** The encoder that the camera and the screen share. */
export function createVideoSource(module: CaptureModule): VideoSource {
  return {
    startStream: ({ shortSidePx, fps }, bitrateBps) =>
      mapNativeError(module.startStream(shortSidePx, fps, Math.round(bitrateBps)), 'ERR_ENCODER_FAILED'),
    stopStream: () => mapNativeError(module.stopStream(), 'ERR_ENCODER_FAILED'),
    grantFrameCredit: () => module.grantFrameCredit(),
    setBitrate: (bitrateBps) => module.setBitrate(Math.round(bitrateBps)),
    requestKeyframe: () => module.requestKeyframe(),
    onPacket: (listener) => toUnsubscribe(module.addListener('onPacket', listener)),
    onFrameDropped: (listener) => toUnsubscribe(module.addListener('onFrameDropped', listener)),
  };
}
