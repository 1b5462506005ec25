import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import type { AppStores } from '@/services/createAppStores';
import type { ReadonlyStore } from '@/services/state/storeAccess';

type StoreHook<State> = <Selection>(selector: (state: State) => Selection) => Selection;

function createStoreHook<State>(getStore: (stores: AppStores) => ReadonlyStore<State>): StoreHook<State> {
  return function useSelection(selector) {
    return useStore(getStore(useRuntime().stores), selector);
  };
}

export const useAdvertisingStore = createStoreHook((stores) => stores.advertising);
export const useAudioStore = createStoreHook((stores) => stores.audio);
export const useCameraStore = createStoreHook((stores) => stores.camera);
export const useCameraRoleStore = createStoreHook((stores) => stores.cameraRole);
export const useConnectStore = createStoreHook((stores) => stores.connect);
export const useConnectionStore = createStoreHook((stores) => stores.connection);
export const useEntitlementStore = createStoreHook((stores) => stores.entitlement);
export const useLookFlowStore = createStoreHook((stores) => stores.lookFlow);
export const useLooksStore = createStoreHook((stores) => stores.looks);
export const useNoticesStore = createStoreHook((stores) => stores.notices);
export const usePairedDevicesStore = createStoreHook((stores) => stores.pairedDevices);
export const usePrefsStore = createStoreHook((stores) => stores.prefs);
export const usePrompterStore = createStoreHook((stores) => stores.prompter);
export const usePurchasesStore = createStoreHook((stores) => stores.purchases);
export const useRecordingFlowStore = createStoreHook((stores) => stores.recordingFlow);
export const useRecoveryStore = createStoreHook((stores) => stores.recovery);
export const useReplayStore = createStoreHook((stores) => stores.replay);
export const useScriptsStore = createStoreHook((stores) => stores.scripts);
export const useTakesStore = createStoreHook((stores) => stores.takes);
export const useTierStore = createStoreHook((stores) => stores.tier);
export const useVideoStore = createStoreHook((stores) => stores.video);
