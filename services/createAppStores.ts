import { createEntitlementStore, type EntitlementStore } from '@/services/billing/entitlementStore';
import { createPurchasesStore, type PurchasesStore } from '@/services/billing/purchasesStore';
import { createCameraRoleStore, type CameraRoleStore } from '@/services/camera/cameraRoleStore';
import { createRecoveryStore, type RecoveryStore } from '@/services/camera/recoveryStore';
import { createAdvertisingStore, type AdvertisingStore } from '@/services/connection/advertisingStore';
import { createConnectStore, type ConnectStore } from '@/services/connection/connectStore';
import { createLookFlowStore, type LookFlowStore } from '@/services/looks/lookFlowStore';
import { createLooksStore, type LooksStore } from '@/services/looks/looksStore';
import { createRecordingFlowStore, type RecordingFlowStore } from '@/services/monitor/recordingFlowStore';
import { createPairedDevicesStore, type PairedDevicesStore } from '@/services/pairing/pairedDevicesStore';
import type { LocalDevice } from '@/services/preferences/preferenceSchemas';
import { createPrefsStore, type PrefsStore } from '@/services/preferences/prefsStore';
import { createPrompterStore, type PrompterStore } from '@/services/prompter/prompterStore';
import { createReplayStore, type ReplayStore } from '@/services/replay/replayStore';
import { createScriptsStore, type ScriptsStore } from '@/services/scripts/scriptsStore';
import { createAudioStore, type AudioStore } from '@/services/session/audioStore';
import { createCameraStore, type CameraStore } from '@/services/session/cameraStore';
import { createConnectionStore, type ConnectionStore } from '@/services/session/connectionStore';
import { createNoticesStore, type NoticesStore } from '@/services/session/noticesStore';
import { createTierStore, type TierStore } from '@/services/session/tierStore';
import { createTakesStore, type TakesStore } from '@/services/takes/takesStore';
import { createVideoStore, type VideoStore } from '@/services/video/videoStore';

export interface AppStores {
  advertising: AdvertisingStore;
  audio: AudioStore;
  camera: CameraStore;
  cameraRole: CameraRoleStore;
  connect: ConnectStore;
  connection: ConnectionStore;
  entitlement: EntitlementStore;
  lookFlow: LookFlowStore;
  looks: LooksStore;
  notices: NoticesStore;
  pairedDevices: PairedDevicesStore;
  prefs: PrefsStore;
  prompter: PrompterStore;
  purchases: PurchasesStore;
  recordingFlow: RecordingFlowStore;
  recovery: RecoveryStore;
  replay: ReplayStore;
  scripts: ScriptsStore;
  takes: TakesStore;
  tier: TierStore;
  video: VideoStore;
}

export function createAppStores(defaultDevice: LocalDevice): AppStores {
  return {
    advertising: createAdvertisingStore(),
    audio: createAudioStore(),
    camera: createCameraStore(),
    cameraRole: createCameraRoleStore(),
    connect: createConnectStore(),
    connection: createConnectionStore(),
    entitlement: createEntitlementStore(),
    lookFlow: createLookFlowStore(),
    looks: createLooksStore(),
    notices: createNoticesStore(),
    pairedDevices: createPairedDevicesStore(),
    prefs: createPrefsStore(defaultDevice),
    prompter: createPrompterStore(),
    purchases: createPurchasesStore(),
    recordingFlow: createRecordingFlowStore(),
    recovery: createRecoveryStore(),
    replay: createReplayStore(),
    scripts: createScriptsStore(),
    takes: createTakesStore(),
    tier: createTierStore(),
    video: createVideoStore(),
  };
}
