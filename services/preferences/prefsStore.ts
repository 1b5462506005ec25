import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  appPrefsSchema,
  DEFAULT_CAMERA_PREFS,
  overlayPrefsSchema,
  type AppPrefs,
  type CameraPrefs,
  type LocalDevice,
  type OverlayPrefs,
} from '@/services/preferences/preferenceSchemas';
import { prompterPrefsSchema, type PrompterPrefs } from '@/services/preferences/prompterPrefs';
import { remotePrefsSchema, type RemotePrefs } from '@/services/preferences/remotePrefs';

/** Each section is one stored record. */
export interface PrefsSections {
  device: LocalDevice;
  app: AppPrefs;
  camera: CameraPrefs;
  overlays: OverlayPrefs;
  prompter: PrompterPrefs;
  remote: RemotePrefs;
}

export interface PrefsState extends PrefsSections {
  hasSaveFailed: boolean;
}

export type PrefsStore = StoreApi<PrefsState>;

export function createPrefsStore(defaultDevice: LocalDevice): PrefsStore {
  return createStore<PrefsState>(() => ({
    device: defaultDevice,
    app: appPrefsSchema.parse({}),
    camera: DEFAULT_CAMERA_PREFS,
    overlays: overlayPrefsSchema.parse({}),
    prompter: prompterPrefsSchema.parse({}),
    remote: remotePrefsSchema.parse({}),
    hasSaveFailed: false,
  }));
}
