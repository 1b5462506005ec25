import type { ViewStyle } from 'react-native';

import { createBackHandler } from '@/dev/device/createBackHandler';
import { createDeviceStandIns } from '@/dev/device/createDeviceStandIns';
import { createNetworkStandIns } from '@/dev/device/createNetworkStandIns';
import { createPreviewBilling } from '@/dev/device/createPreviewBilling';
import { intlWordBreaker } from '@/dev/device/intlWordBreaker';
import { PreviewSpeechRecognizer } from '@/dev/device/PreviewSpeechRecognizer';
import { createQrScanner } from '@/dev/media/createQrScanner';
import { createReplayStandIns } from '@/dev/media/createReplayStandIns';
import { createVideoView } from '@/dev/media/createVideoView';
import { PreviewCamera } from '@/dev/media/PreviewCamera';
import { PreviewScreenCapture } from '@/dev/media/PreviewScreenCapture';
import { PreviewVideoDecoder } from '@/dev/media/PreviewVideoDecoder';
import { Scene } from '@/dev/media/Scene';
import { nobleCipher } from '@/dev/network/nobleCipher';
import { BrowserStyledTextInput } from '@/dev/preview/BrowserStyledTextInput';
import type { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';
import type { AppPlatform } from '@/platform/AppPlatform';

export function createPreviewPlatform(environment: PhoneEnvironment): AppPlatform {
  const scene = new Scene(environment);
  const videoDecoder = new PreviewVideoDecoder();
  return {
    ...createDeviceStandIns(environment),
    ...createNetworkStandIns(environment),
    ...createReplayStandIns(environment),
    backHandler: createBackHandler(environment),
    billing: createPreviewBilling(environment),
    camera: new PreviewCamera(environment, scene),
    cipher: nobleCipher,
    clock: environment.clock,
    // `console.error` would cover the app's own error state with Expo's overlay.
    logError: (operation, error) => console.warn(`${environment.phone.id} phone: ${operation} failed`, error),
    screenCapture: new PreviewScreenCapture(environment, scene),
    screenReader: { sendAccessibilityEvent: () => {} },
    speechRecognizer: new PreviewSpeechRecognizer(environment),
    videoDecoder,
    wordBreaker: intlWordBreaker,
    QrScanner: createQrScanner(environment),
    StyledTextInput: BrowserStyledTextInput,
    VideoView: createVideoView(videoDecoder),
    getDirectionProps: (direction) => ({ dir: direction }),
    // In a browser, the list's own scroll gesture takes the pointer from a drag.
    dragListOverrides: { listProps: { enabled: false }, handleStyle: { touchAction: 'none' } as ViewStyle },
  };
}
