import { getDocumentAsync } from 'expo-document-picker';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';

import { phoneDocuments } from '@/platform/phoneDocuments';
import { phoneSecretStorage, phoneStorage } from '@/platform/phoneStorage';

const mockFileTexts = new Map();
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => {
    const uri = segments.join('/');
    return { uri, size: 1_200, create: () => {}, write: (text) => mockFileTexts.set(uri, text) };
  }),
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

describe('phoneDocuments', () => {
  test('resolves with null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await phoneDocuments.pickDocument()).toBeNull();
  });

  test("reports the picked file's original name and its size", async () => {
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ name: 'Intro.DOCX', uri: 'file:///cache/7f3a' }],
    });

    expect(await phoneDocuments.pickDocument()).toMatchObject({ fileName: 'Intro.DOCX', sizeBytes: 1_200 });
  });

  test('shares a file that holds the text', async () => {
    await phoneDocuments.shareDocument({ fileName: 'Intro.txt', mimeType: 'text/plain', text: 'Hello' });

    expect(mockFileTexts.get(shareAsync.mock.lastCall[0])).toBe('Hello');
  });
});
