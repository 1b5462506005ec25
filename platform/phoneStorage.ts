import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage, SecretStorage } from '@/services/platform/KeyValueStorage';

export const phoneStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  async getItemsByPrefix(keyPrefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    if (keys.length === 0) return [];
    const items = await AsyncStorage.multiGet(keys);
    return items.filter((item): item is [string, string] => item[1] !== null);
  },
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

/** Readable while the phone is locked, so that a monitor can reconnect, and never part of a backup. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneSecretStorage: SecretStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
