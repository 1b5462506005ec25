import { EntitlementService } from '@/services/billing/EntitlementService';
import { CameraController } from '@/services/camera/CameraController';
import { createAppStores, type AppStores } from '@/services/createAppStores';
import { Localization } from '@/services/i18n/Localization';
import { LookLibrary } from '@/services/looks/LookLibrary';
import { MonitorController } from '@/services/monitor/MonitorController';
import { PairedDeviceRepository } from '@/services/pairing/PairedDeviceRepository';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import { Preferences } from '@/services/preferences/Preferences';
import { PrompterController } from '@/services/prompter/PrompterController';
import { MAX_DEVICE_NAME_LENGTH } from '@/services/protocol/deviceIdentity';
import { RemoteControl } from '@/services/remote/RemoteControl';
import { clearFileCache } from '@/services/replay/clearFileCache';
import { ScriptImporter } from '@/services/scripts/ScriptImporter';
import { ScriptLibrary } from '@/services/scripts/ScriptLibrary';
import { NoticeQueue } from '@/services/session/NoticeQueue';
import type { BackupSection } from '@/services/storage/BackupSection';
import { TakeLog } from '@/services/takes/TakeLog';
import { UsbLink } from '@/services/transport/usb/UsbLink';
import { LumaFeed } from '@/services/video/LumaFeed';

/** One app instance. It lives outside React, because Android can unmount React during a recording. */
export interface AppRuntime<Platform extends ServicePlatform = ServicePlatform> {
  platform: Platform;
  stores: AppStores;
  preferences: Preferences;
  localization: Localization;
  pairedDevices: PairedDeviceRepository;
  entitlements: EntitlementService;
  scriptLibrary: ScriptLibrary;
  scriptImporter: ScriptImporter;
  takeLog: TakeLog;
  lookLibrary: LookLibrary;
  lumaFeed: LumaFeed;
  backupSections: BackupSection[];
  prompterController: PrompterController;
  cameraController: CameraController;
  monitorController: MonitorController;
  remoteControl: RemoteControl;
  /** Loads stored data once. Screens render after it resolves; after a rejection, call it again to retry. */
  load(): Promise<void>;
}

export function createAppRuntime<Platform extends ServicePlatform>(platform: Platform): AppRuntime<Platform> {
  const stores = createAppStores({
    id: platform.random.createUuid(),
    name: platform.deviceInfo.modelName.slice(0, MAX_DEVICE_NAME_LENGTH),
  });
  const context = { platform, stores };
  const preferences = new Preferences(context, stores.prefs);
  const localization = new Localization(context);
  const pairedDevices = new PairedDeviceRepository(context, stores.pairedDevices);
  const entitlements = new EntitlementService(context, stores.entitlement, stores.purchases);
  const scriptLibrary = new ScriptLibrary(context, stores.scripts);
  const takeLog = new TakeLog(context, stores.takes);
  const lookLibrary = new LookLibrary(platform, stores.looks);
  const lumaFeed = new LumaFeed(platform.videoDecoder);
  const notices = new NoticeQueue(platform, stores.notices);
  const prompterController = new PrompterController(context, stores.prompter, preferences);
  const usbLink = new UsbLink(platform);
  const cameraController = new CameraController(context, stores, {
    usbLink,
    preferences,
    localization,
    pairedDevices,
    notices,
  });
  const monitorController = new MonitorController(context, stores, {
    usbLink,
    pairedDevices,
    notices,
    prompter: prompterController,
    takeLog,
    lookLibrary,
    lumaFeed,
  });
  const remoteControl = new RemoteControl(context, { prompter: prompterController, monitor: monitorController });
  const backupSections: BackupSection[] = [
    takeLog.backupSection,
    lookLibrary.backupSection,
    prompterController.bookmarks.backupSection,
  ];
  const scriptImporter = new ScriptImporter(scriptLibrary, backupSections, platform.logError);

  let loading: Promise<void> | null = null;

  async function loadStoredData(): Promise<void> {
    try {
      await Promise.all([
        preferences.load(),
        notices.load(),
        pairedDevices.load(),
        entitlements.load(),
        scriptLibrary.load(),
        lookLibrary.load(),
      ]);
      await prompterController.load();
      await Promise.all([takeLog.load(), cameraController.load()]);
    } catch (error) {
      loading = null;
      throw error;
    }
    clearFileCache(platform);
    // Neither delays the first screen, and neither rejects.
    void entitlements.refresh();
    void cameraController.recoverRecordings();
  }

  return {
    ...context,
    preferences,
    localization,
    pairedDevices,
    entitlements,
    scriptLibrary,
    scriptImporter,
    takeLog,
    lookLibrary,
    lumaFeed,
    backupSections,
    prompterController,
    cameraController,
    monitorController,
    remoteControl,
    load: () => (loading ??= loadStoredData()),
  };
}
