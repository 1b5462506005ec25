import type { CaptureModule } from '@/modules/media';
import { createVideoSource } from '@/platform/media/createVideoSource';
import { mapNativeError, toUnsubscribe } from '@/platform/native/nativeCalls';
import type { ScreenCapture } from '@/services/platform/ScreenCapture';

export function createScreenCapture(module: CaptureModule): ScreenCapture {
  return {
    ...createVideoSource(module),
    isSupported: module.isScreenCaptureSupported(),
    open: (notification) => mapNativeError(module.openScreenCapture(notification), 'ERR_CAPTURE_FAILED'),
    close: () => mapNativeError(module.closeScreenCapture(), 'ERR_CAPTURE_FAILED'),
    onStop: (listener) => toUnsubscribe(module.addListener('onScreenCaptureStop', listener)),
    onLockChange: (listener) =>
      toUnsubscribe(module.addListener('onScreenLockChange', ({ isLocked }) => listener(isLocked))),
  };
}
