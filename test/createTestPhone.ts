import { MemoryFileCache } from '@/dev/device/MemoryFileCache';
import { FakeBilling } from '@/dev/FakeBilling';
import { createAppRuntime } from '@/services/createAppRuntime';
import type { FileCache } from '@/services/platform/FileCache';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import type { PhonePlatform } from '@/services/protocol/deviceIdentity';
import type { Clock } from '@/services/time/Clock';
import { FakeCamera } from '@/test/FakeCamera';
import { FakeClock } from '@/test/FakeClock';
import { FakeGallery } from '@/test/FakeGallery';
import { FakeScreenCapture } from '@/test/FakeScreenCapture';
import { FakeSystem } from '@/test/FakeSystem';
import { getSessionSnapshot } from '@/test/getSessionSnapshot';
import { MemoryStorage } from '@/test/MemoryStorage';
import { FakeNetwork } from '@/test/network/FakeNetwork';
import { nodeCipher } from '@/test/network/nodeCipher';
import { nodeRandom } from '@/test/nodeRandom';
import { ProcessClock } from '@/test/ProcessClock';
import { FakeSpeechRecognizer } from '@/test/speech/FakeSpeechRecognizer';
import { FakeAudioPlayer } from '@/test/takes/FakeAudioPlayer';
import { FakeVideoFileReader } from '@/test/takes/FakeVideoFileReader';
import { FakeVideoDecoder } from '@/test/video/FakeVideoDecoder';

export interface TestPhoneOptions<PhoneClock extends Clock = FakeClock> {
  name?: string;
  platform?: PhonePlatform;
  isPro?: boolean;
  regionCode?: string;
  clock?: PhoneClock;
  network?: FakeNetwork;
  /** By default the stream is 2 fps with tiny packets, so that minutes of virtual time are cheap. */
  streamsAtFullRate?: boolean;
  fileCache?: FileCache;
  overrides?: Partial<ServicePlatform>;
}

/** What survives a restart of the app. */
function createPhoneDisk(fileCache: FileCache = new MemoryFileCache()) {
  return { storage: new MemoryStorage(), secretStorage: new MemoryStorage(), gallery: new FakeGallery(), fileCache };
}

/** Launches the real runtime on fakes, and resolves when its stored data has loaded. */
export async function createTestPhone<PhoneClock extends Clock = FakeClock>(
  options: TestPhoneOptions<PhoneClock> = {},
  disk = createPhoneDisk(options.fileCache),
) {
  const { name = 'Pixel 9', platform: phonePlatform = 'android' } = options;
  const clock = (options.clock ?? new FakeClock()) as PhoneClock;
  const network = options.network ?? new FakeNetwork(clock);
  const networkPhone = network.addPhone({ platform: phonePlatform });
  const processClock = new ProcessClock(clock);
  const system = new FakeSystem();
  const fakes = {
    billing: new FakeBilling(processClock),
    camera: new FakeCamera(processClock),
    screenCapture: new FakeScreenCapture(processClock),
    speechRecognizer: new FakeSpeechRecognizer(),
    videoDecoder: new FakeVideoDecoder(processClock),
    videoFileReader: new FakeVideoFileReader(processClock, disk.gallery, disk.fileCache),
    audioPlayer: new FakeAudioPlayer(processClock, disk.fileCache),
    fileCache: disk.fileCache,
    storage: disk.storage,
    secretStorage: disk.secretStorage,
  };
  fakes.camera.gallery = disk.gallery;
  if (options.isPro) fakes.billing.setOwnedProduct('lifetime');
  if (!options.streamsAtFullRate) {
    for (const source of [fakes.camera, fakes.screenCapture]) Object.assign(source, { maxFps: 2, maxPacketBytes: 100 });
  }

  const { link, localNetwork, discovery, directWifi, usbPort } = networkPhone;
  const runtime = createAppRuntime<ServicePlatform>({
    ...system.createInterfaces(),
    ...fakes,
    ...{ link, localNetwork, discovery, directWifi, usbPort },
    cipher: nodeCipher,
    clock: processClock,
    random: nodeRandom,
    deviceInfo: {
      platform: phonePlatform,
      modelName: name,
      appVersion: '1.0.0',
      subscriptionManagementUrl: 'https://store.example/subscriptions',
      getPreferredLanguageTags: () => system.languageTags,
      getRegionCode: () => options.regionCode ?? 'US',
    },
    ...options.overrides,
  });
  await runtime.load();

  return {
    runtime,
    stores: runtime.stores,
    deviceId: runtime.stores.prefs.getState().device.id,
    getSession: () => getSessionSnapshot(runtime),
    clock,
    network,
    networkPhone,
    system,
    fakes,
    gallery: disk.gallery,
    /** For `restartPhone`. */
    launch: { options: { ...options, clock, network }, disk, processClock },
  };
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone<FakeClock>>>;

/** Kills the app and launches it again on the same storage, gallery and USB cable. It gets a new IP address. */
export async function restartPhone(phone: TestPhone, options: TestPhoneOptions = {}): Promise<TestPhone> {
  phone.launch.processClock.kill();
  phone.fakes.camera.kill();
  phone.network.removePhone(phone.networkPhone);
  const relaunchedPhone = await createTestPhone({ ...phone.launch.options, ...options }, phone.launch.disk);
  for (const { usbPort } of phone.network.phones) {
    usbPort.replacePeer(phone.networkPhone.usbPort, relaunchedPhone.networkPhone.usbPort);
  }
  return relaunchedPhone;
}
