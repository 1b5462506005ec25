import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '@/index';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const { createFakeNativeModule } = jest.requireActual('@/test/createFakeNativeModule');
  const nativeFunctions = {
    ViewpairBilling: { queryPurchases: async () => ({ purchases: [], isStoreReachable: true }) },
    ViewpairCapture: {
      isScreenCaptureSupported: () => true,
      recoverRecordings: async () => [],
      listUnsavedFiles: async () => [],
    },
    ViewpairDecoder: {},
    ViewpairDevice: { getMonotonicMs: () => 0, startTimer: () => {}, cancelTimer: () => {} },
    ViewpairLink: { getFeatures: () => ({ canHostGroup: false, hasPeerToPeer: true, hasUsbAccessory: false }) },
    ExpoSpeechRecognition: {},
    ViewpairVideoFile: {},
    ExpoKeyEvent: {},
  };
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name) =>
      name in nativeFunctions ? createFakeNativeModule(nativeFunctions[name]) : expo.requireNativeModule(name),
  };
});
jest.mock('expo-audio', () => ({}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-media-library', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('the production entry renders Home on the real adapters', async () => {
  const [Root] = registerRootComponent.mock.lastCall;

  render(<Root />);

  expect(await screen.findByText('Use as camera', {}, { timeout: 30_000 })).toBeOnTheScreen();
});
