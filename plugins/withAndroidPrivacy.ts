import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

interface NamedElement {
  $: { 'android:name': string };
}

/** Expo's template and libraries declare these for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_SETTINGS',
];

// The uploader through which ML Kit's QR scanner and Play Billing send usage logs to Google.
const TELEMETRY_PACKAGE = 'com.google.android.datatransport.runtime';
const TELEMETRY_SERVICES = [
  `${TELEMETRY_PACKAGE}.backends.TransportBackendDiscovery`,
  `${TELEMETRY_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const TELEMETRY_RECEIVERS = [`${TELEMETRY_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`];

/** Makes Play services download a scanner screen that the app never opens. */
const SCANNER_DOWNLOAD_METADATA = ['com.google.mlkit.vision.DEPENDENCIES'];

/** Adds the markers with which the manifest merger deletes a library's elements. */
function addRemovalMarkers(elements: NamedElement[] = [], names: string[]): NamedElement[] {
  const markers = names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } }));
  return [...elements.filter((element) => !names.includes(element.$['android:name'])), ...markers];
}

function removeGoogleUploads(androidManifest: AndroidManifest): void {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
  Object.assign(application, {
    service: addRemovalMarkers(application.service, TELEMETRY_SERVICES),
    receiver: addRemovalMarkers(application.receiver, TELEMETRY_RECEIVERS),
    'meta-data': addRemovalMarkers(application['meta-data'], SCANNER_DOWNLOAD_METADATA),
  });
}

/** expo-media-library needs this permission to save a photo on Android 10, but declares it up to Android 12. */
function limitStoragePermission({ manifest }: AndroidManifest): void {
  const name = 'android.permission.WRITE_EXTERNAL_STORAGE';
  const permission = {
    $: { 'android:name': name, 'android:maxSdkVersion': '29', 'tools:replace': 'android:maxSdkVersion' },
  };
  const otherPermissions = (manifest['uses-permission'] ?? []).filter((element) => element.$['android:name'] !== name);
  manifest['uses-permission'] = [...otherPermissions, permission];
}

/** Keeps scripts and pairings out of cloud backups, and removes unused permissions and Google's telemetry. */
export default function withAndroidPrivacy(config: ExpoConfig): ExpoConfig {
  config.android = { ...config.android, allowBackup: false, blockedPermissions: UNUSED_PERMISSIONS };
  return withAndroidManifest(config, (mod) => {
    removeGoogleUploads(mod.modResults);
    limitStoragePermission(mod.modResults);
    return mod;
  });
}
