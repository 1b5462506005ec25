import type { Billing } from '@/services/billing/Billing';
import type { CameraDevice } from '@/services/camera/CameraDevice';
import type { ScreenCapture } from '@/services/camera/ScreenCapture';
import type { AppLifecycle } from '@/services/device/AppLifecycle';
import type { DeviceInfo } from '@/services/device/DeviceInfo';
import type { Display } from '@/services/device/Display';
import type { Haptics } from '@/services/device/Haptics';
import type { HardwareKeys } from '@/services/device/HardwareKeys';
import type { Permissions } from '@/services/device/Permissions';
import type { RandomSource } from '@/services/device/RandomSource';
import type { SystemStatusProvider } from '@/services/device/SystemStatusProvider';
import type { DocumentExchange } from '@/services/scripts/DocumentExchange';
import type { KeyValueStorage, SecretStorage } from '@/services/storage/KeyValueStorage';
import type { Clock } from '@/services/time/Clock';
import type { Cipher } from '@/services/transport/Cipher';
import type { DirectWifi } from '@/services/transport/DirectWifi';
import type { Link } from '@/services/transport/Link';
import type { LocalNetwork } from '@/services/transport/LocalNetwork';
import type { PeerDiscovery } from '@/services/transport/PeerDiscovery';
import type { UsbPort } from '@/services/transport/UsbPort';
import type { VideoDecoder } from '@/services/video/VideoDecoder';

/** Writes to the phone's own log. `operation` names what failed, such as "camera.stopCapture". */
export type LogError = (operation: string, error: unknown) => void;

/** Everything that services need from the phone. An entry point builds it. */
export interface ServicePlatform {
  appLifecycle: AppLifecycle;
  billing: Billing;
  camera: CameraDevice;
  cipher: Cipher;
  clock: Clock;
  deviceInfo: DeviceInfo;
  directWifi: DirectWifi;
  discovery: PeerDiscovery;
  display: Display;
  documents: DocumentExchange;
  haptics: Haptics;
  hardwareKeys: HardwareKeys;
  link: Link;
  localNetwork: LocalNetwork;
  logError: LogError;
  permissions: Permissions;
  random: RandomSource;
  screenCapture: ScreenCapture;
  secretStorage: SecretStorage;
  storage: KeyValueStorage;
  systemStatus: SystemStatusProvider;
  usbPort: UsbPort;
  videoDecoder: VideoDecoder;
}
