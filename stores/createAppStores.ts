import type { LocalDevice } from '@/services/preferences/preferenceSchemas';
import { createAdvertisingStore, type AdvertisingStore } from '@/stores/advertisingStore';
import { createAudioStore, type AudioStore } from '@/stores/audioStore';
import { createCameraRoleStore, type CameraRoleStore } from '@/stores/cameraRoleStore';
import { createConnectStore, type ConnectStore } from '@/stores/connectStore';
import { createEntitlementStore, type EntitlementStore } from '@/stores/entitlementStore';
import { createPairedDevicesStore, type PairedDevicesStore } from '@/stores/pairedDevicesStore';
import { createPrefsStore, type PrefsStore } from '@/stores/prefsStore';
import { createPrompterStore, type PrompterStore } from '@/stores/prompterStore';
import { createScriptsStore, type ScriptsStore } from '@/stores/scriptsStore';
import { createSessionStore, type SessionStore } from '@/stores/sessionStore';
import { createVideoStore, type VideoStore } from '@/stores/videoStore';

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
