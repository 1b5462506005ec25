import { withBuildProperties } from 'expo-build-properties';
import type { ExpoConfig } from 'expo/config';

const DEPLOYMENT_TARGET = '17.0';

const INFO_PLIST = {
  NSBonjourServices: ['_viewpair._tcp'],
  // Mirroring continues while another camera app is in the foreground.
  UIBackgroundModes: ['screen-capture'],
  // The link's only cipher is the operating system's AES-GCM.
  ITSAppUsesNonExemptEncryption: false,
};

/** Lets a monitor join an Android camera's Wi-Fi Direct group. */
const ENTITLEMENTS = { 'com.apple.developer.networking.HotspotConfiguration': true };

/** Apple's reason codes for the APIs that the app and its libraries call. */
const API_REASONS = {
  // Checking for room to record, and showing the free space to the user.
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
  // Files in the app's container, and files that the user picked.
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  // Timers and elapsed time.
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  // The app's own settings.
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

export default function withIos(config: ExpoConfig): ExpoConfig {
  config.ios = {
    ...config.ios,
    deploymentTarget: DEPLOYMENT_TARGET,
    infoPlist: { ...config.ios?.infoPlist, ...INFO_PLIST },
    entitlements: { ...config.ios?.entitlements, ...ENTITLEMENTS },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  };
  // An app built with Xcode 27 crashes at launch without scenes.
  return withBuildProperties(config, { ios: { enableSceneSupport: true } });
}
