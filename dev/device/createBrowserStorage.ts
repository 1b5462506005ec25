import type { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';
import type { KeyValueStorage } from '@/services/platform/KeyValueStorage';

/** Keys start with the phone and its platform, because both iframes share one `localStorage`. */
export function createBrowserStorage(environment: PhoneEnvironment, namespace: 'data' | 'secrets'): KeyValueStorage {
  const prefix = `${environment.phone.id}/${environment.platform}/${namespace}/`;

  function openStorage(fault: 'storageReadFails' | 'storageWriteFails'): Storage {
    environment.throwOnFault(fault, 'ERR_UNEXPECTED');
    return localStorage;
  }

  return {
    getItem: async (key) => openStorage('storageReadFails').getItem(prefix + key),
    getItemsByPrefix: async (keyPrefix) =>
      Object.entries(openStorage('storageReadFails'))
        .filter(([key]) => key.startsWith(prefix + keyPrefix))
        .map(([key, value]) => [key.slice(prefix.length), value]),
    setItem: async (key, value) => openStorage('storageWriteFails').setItem(prefix + key, value),
    removeItem: async (key) => openStorage('storageWriteFails').removeItem(prefix + key),
  };
}
