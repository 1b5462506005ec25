import { setItemAsync } from 'expo-secure-store';

import { phoneSecretStorage, phoneStorage } from '@/platform/phoneStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('phoneStorage lists only the items with the key prefix', async () => {
  await phoneStorage.setItem('script/1', 'first');
  await phoneStorage.setItem('unreadable/script/2', 'second');

  expect(await phoneStorage.getItemsByPrefix('script/')).toEqual([['script/1', 'first']]);
});

test('phoneSecretStorage keeps a secret on this device only', async () => {
  await phoneSecretStorage.setItem('pair.1', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('pair.1', 'secret', { keychainAccessible: 'thisDeviceOnly' });
});
