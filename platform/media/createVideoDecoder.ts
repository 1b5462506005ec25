import type { DecoderModule } from '@/modules/media';
import { mapNativeError, toUnsubscribe } from '@/platform/native/nativeCalls';
import { EventChannel } from '@/services/events/EventChannel';
import type { VideoDecoder } from '@/services/platform/VideoDecoder';

export function createVideoDecoder(module: DecoderModule): VideoDecoder {
  const surfaceChanges = new EventChannel<boolean>();
  let hasSurface = false;

  module.addListener('onSurfaceChange', (event) => {
    hasSurface = event.hasSurface;
    surfaceChanges.emit(hasSurface);
  });

  return {
    hasSurface: () => hasSurface,
    decodePacket: (sequenceNumber, isKeyframe, accessUnit, { width, height }) =>
      module.decodePacket(sequenceNumber, isKeyframe, accessUnit, width, height),
    reset: () => module.resetDecoder(),
    setLumaEnabled: (isEnabled) => module.setLumaEnabled(isEnabled),
    captureFrame: ({ width, height }) => mapNativeError(module.captureFrame(width, height), 'ERR_UNEXPECTED'),
    onSurfaceChange: surfaceChanges.subscribe,
    onFrameDrawn: (listener) => toUnsubscribe(module.addListener('onFrameDrawn', listener)),
    onLumaImage: (listener) => toUnsubscribe(module.addListener('onLumaImage', listener)),
    onError: (listener) =>
      toUnsubscribe(module.addListener('onDecoderError', ({ message }) => listener(new Error(message)))),
  };
}
