import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  appPrefsSchema,
  overlayPrefsSchema,
  type AppPrefs,
  type LocalDevice,
  type OverlayPrefs,
} from '@/services/preferences/preferenceSchemas';
import { prompterPrefsSchema, type PrompterPrefs } from '@/services/preferences/prompterPrefs';
import { remotePrefsSchema, type RemotePrefs } from '@/services/preferences/remotePrefs';

/** Each section is one stored record. */
export interface PrefsSections {
  device: LocalDevice;
  app: AppPrefs;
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
    overlays: overlayPrefsSchema.parse({}),
    prompter: prompterPrefsSchema.parse({}),
    remote: remotePrefsSchema.parse({}),
    hasSaveFailed: false,
  }));
}
