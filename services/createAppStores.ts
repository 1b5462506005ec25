import { createEntitlementStore, type EntitlementStore } from '@/services/billing/entitlementStore';
import { createCameraRoleStore, type CameraRoleStore } from '@/services/camera/cameraRoleStore';
import { createAdvertisingStore, type AdvertisingStore } from '@/services/connection/advertisingStore';
import { createConnectStore, type ConnectStore } from '@/services/connection/connectStore';
import { createPairedDevicesStore, type PairedDevicesStore } from '@/services/pairing/pairedDevicesStore';
import type { LocalDevice } from '@/services/preferences/preferenceSchemas';
import { createPrefsStore, type PrefsStore } from '@/services/preferences/prefsStore';
import { createPrompterStore, type PrompterStore } from '@/services/prompter/prompterStore';
import { createScriptsStore, type ScriptsStore } from '@/services/scripts/scriptsStore';
import { createAudioStore, type AudioStore } from '@/services/session/audioStore';
import { createSessionStore, type SessionStore } from '@/services/session/sessionStore';
import { createVideoStore, type VideoStore } from '@/services/video/videoStore';

export interface AppStores {
  advertising: AdvertisingStore;
  audio: AudioStore;
  cameraRole: CameraRoleStore;
  connect: ConnectStore;
  entitlement: EntitlementStore;
  pairedDevices: PairedDevicesStore;
  prefs: PrefsStore;
  prompter: PrompterStore;
  scripts: ScriptsStore;
  session: SessionStore;
  video: VideoStore;
}

export function createAppStores(defaultDevice: LocalDevice): AppStores {
  return {
    advertising: createAdvertisingStore(),
    audio: createAudioStore(),
    cameraRole: createCameraRoleStore(),
    connect: createConnectStore(),
    entitlement: createEntitlementStore(),
    pairedDevices: createPairedDevicesStore(),
    prefs: createPrefsStore(defaultDevice),
    prompter: createPrompterStore(),
    scripts: createScriptsStore(),
    session: createSessionStore(),
    video: createVideoStore(),
  };
}
