import { useStore, type StoreApi } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import type { AppStores } from '@/services/createAppStores';

type StoreHook<State> = <Selection>(selector: (state: State) => Selection) => Selection;

function createStoreHook<State>(getStore: (stores: AppStores) => StoreApi<State>): StoreHook<State> {
  return function useSelection(selector) {
    return useStore(getStore(useRuntime().stores), selector);
  };
}

export const useAdvertisingStore = createStoreHook((stores) => stores.advertising);
export const useAudioStore = createStoreHook((stores) => stores.audio);
export const useCameraRoleStore = createStoreHook((stores) => stores.cameraRole);
export const useConnectStore = createStoreHook((stores) => stores.connect);
export const useEntitlementStore = createStoreHook((stores) => stores.entitlement);
export const usePairedDevicesStore = createStoreHook((stores) => stores.pairedDevices);
export const usePrefsStore = createStoreHook((stores) => stores.prefs);
export const usePrompterStore = createStoreHook((stores) => stores.prompter);
export const useScriptsStore = createStoreHook((stores) => stores.scripts);
export const useSessionStore = createStoreHook((stores) => stores.session);
export const useVideoStore = createStoreHook((stores) => stores.video);
