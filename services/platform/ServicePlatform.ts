import type { AppLifecycle } from '@/services/platform/AppLifecycle';
import type { AudioPlayer } from '@/services/platform/AudioPlayer';
import type { Billing } from '@/services/platform/Billing';
import type { CameraDevice } from '@/services/platform/CameraDevice';
import type { Cipher } from '@/services/platform/Cipher';
import type { DeviceInfo } from '@/services/platform/DeviceInfo';
import type { DirectWifi } from '@/services/platform/DirectWifi';
import type { Display } from '@/services/platform/Display';
import type { DocumentExchange } from '@/services/platform/DocumentExchange';
import type { FileCache } from '@/services/platform/FileCache';
import type { Haptics } from '@/services/platform/Haptics';
import type { HardwareKeys } from '@/services/platform/HardwareKeys';
import type { KeyValueStorage, SecretStorage } from '@/services/platform/KeyValueStorage';
import type { Link } from '@/services/platform/Link';
import type { LocalNetwork } from '@/services/platform/LocalNetwork';
import type { PeerDiscovery } from '@/services/platform/PeerDiscovery';
import type { Permissions } from '@/services/platform/Permissions';
import type { RandomSource } from '@/services/platform/RandomSource';
import type { ScreenCapture } from '@/services/platform/ScreenCapture';
import type { SpeechRecognizer } from '@/services/platform/SpeechRecognizer';
import type { SystemStatusProvider } from '@/services/platform/SystemStatusProvider';
import type { UsbPort } from '@/services/platform/UsbPort';
import type { VideoDecoder } from '@/services/platform/VideoDecoder';
import type { VideoFileReader } from '@/services/platform/VideoFileReader';
import type { WordBreaker } from '@/services/platform/WordBreaker';
import type { Clock } from '@/services/time/Clock';

/** Writes to the phone's own log. `operation` names what failed, such as "camera.stopCapture". */
export type LogError = (operation: string, error: unknown) => void;

/** Everything that services need from the phone. An entry point builds it. */
export interface ServicePlatform {
  appLifecycle: AppLifecycle;
  audioPlayer: AudioPlayer;
  billing: Billing;
  camera: CameraDevice;
  cipher: Cipher;
  clock: Clock;
  deviceInfo: DeviceInfo;
  directWifi: DirectWifi;
  discovery: PeerDiscovery;
  display: Display;
  documents: DocumentExchange;
  fileCache: FileCache;
  haptics: Haptics;
  hardwareKeys: HardwareKeys;
  link: Link;
  localNetwork: LocalNetwork;
  logError: LogError;
  permissions: Permissions;
  random: RandomSource;
  screenCapture: ScreenCapture;
  secretStorage: SecretStorage;
  speechRecognizer: SpeechRecognizer;
  storage: KeyValueStorage;
  systemStatus: SystemStatusProvider;
  usbPort: UsbPort;
  videoDecoder: VideoDecoder;
  videoFileReader: VideoFileReader;
  wordBreaker: WordBreaker;
}
