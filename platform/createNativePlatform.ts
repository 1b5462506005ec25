import { AccessibilityInfo, BackHandler } from 'react-native';

import { requireBillingModule } from '@/modules/billing';
import { requireDeviceModule } from '@/modules/device';
import { requireLinkModule } from '@/modules/link';
import { requireCaptureModule, requireDecoderModule, requireVideoFileModule } from '@/modules/media';
import type { AppPlatform } from '@/platform/AppPlatform';
import { createDeviceInfo } from '@/platform/device/createDeviceInfo';
import { createHaptics } from '@/platform/device/createHaptics';
import { createHardwareKeys, type PhoneHardwareKeys } from '@/platform/device/createHardwareKeys';
import { createSystemStatus } from '@/platform/device/createSystemStatus';
import { PhoneDisplay } from '@/platform/device/PhoneDisplay';
import { phoneLifecycle } from '@/platform/device/phoneLifecycle';
import { phonePermissions } from '@/platform/device/phonePermissions';
import { phoneRandom } from '@/platform/device/phoneRandom';
import { createCipher } from '@/platform/link/createCipher';
import { createDirectWifi } from '@/platform/link/createDirectWifi';
import { createLocalNetwork } from '@/platform/link/createLocalNetwork';
import { createUsbPort } from '@/platform/link/createUsbPort';
import { NativeDiscovery } from '@/platform/link/NativeDiscovery';
import { NativeLink } from '@/platform/link/NativeLink';
import { CameraQrScanner } from '@/platform/media/CameraQrScanner';
import { createCameraDevice } from '@/platform/media/createCameraDevice';
import { createScreenCapture } from '@/platform/media/createScreenCapture';
import { createVideoDecoder } from '@/platform/media/createVideoDecoder';
import { createVideoFileReader } from '@/platform/media/createVideoFileReader';
import { NativeVideoView } from '@/platform/media/NativeVideoView';
import { phoneAudioPlayer } from '@/platform/media/phoneAudioPlayer';
import { NativeClock } from '@/platform/NativeClock';
import { phoneDocuments } from '@/platform/phoneDocuments';
import { phoneFileCache } from '@/platform/phoneFileCache';
import { PhoneSpeechRecognizer } from '@/platform/PhoneSpeechRecognizer';
import { phoneSecretStorage, phoneStorage } from '@/platform/phoneStorage';
import { StoreBilling } from '@/platform/StoreBilling';

interface NativePlatform extends AppPlatform {
  hardwareKeys: PhoneHardwareKeys;
}

function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed`, error);
}

export function createNativePlatform(): NativePlatform {
  const deviceModule = requireDeviceModule();
  const linkModule = requireLinkModule();
  const captureModule = requireCaptureModule();
  const clock = new NativeClock(deviceModule, phoneLifecycle);

  return {
    appLifecycle: phoneLifecycle,
    audioPlayer: phoneAudioPlayer,
    backHandler: BackHandler,
    billing: new StoreBilling(requireBillingModule(), clock, logError),
    camera: createCameraDevice(captureModule),
    cipher: createCipher(linkModule),
    clock,
    deviceInfo: createDeviceInfo(),
    directWifi: createDirectWifi(linkModule),
    discovery: new NativeDiscovery(linkModule, logError),
    display: new PhoneDisplay(phoneLifecycle, logError),
    documents: phoneDocuments,
    fileCache: phoneFileCache,
    haptics: createHaptics(logError),
    hardwareKeys: createHardwareKeys(),
    link: new NativeLink(linkModule),
    localNetwork: createLocalNetwork(linkModule),
    logError,
    permissions: phonePermissions,
    random: phoneRandom,
    screenCapture: createScreenCapture(captureModule),
    screenReader: AccessibilityInfo,
    secretStorage: phoneSecretStorage,
    speechRecognizer: new PhoneSpeechRecognizer(),
    storage: phoneStorage,
    systemStatus: createSystemStatus(deviceModule, captureModule),
    usbPort: createUsbPort(linkModule),
    videoDecoder: createVideoDecoder(requireDecoderModule()),
    wordBreaker: deviceModule,
    videoFileReader: createVideoFileReader(requireVideoFileModule()),
    VideoView: NativeVideoView,
    QrScanner: CameraQrScanner,
  };
}
