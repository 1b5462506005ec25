import Constants from 'expo-constants';
import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceInfo } from '@/services/platform/DeviceInfo';
import type { PhonePlatform } from '@/services/protocol/deviceIdentity';

const GENERIC_MODEL_NAMES: Record<PhonePlatform, string> = { android: 'Android', ios: 'iPhone' };

const SUBSCRIPTION_MANAGEMENT_URLS: Record<PhonePlatform, string> = {
  android: 'https://play.google.com/store/account/subscriptions',
  ios: 'https://apps.apple.com/account/subscriptions',
};

export function createDeviceInfo(): DeviceInfo {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    platform,
    modelName: modelName?.trim() || GENERIC_MODEL_NAMES[platform],
    appVersion: Constants.expoConfig?.version ?? '',
    subscriptionManagementUrl: SUBSCRIPTION_MANAGEMENT_URLS[platform],
    getPreferredLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
    getRegionCode: () => getLocales()[0].regionCode,
  };
}
