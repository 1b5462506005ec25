import { withBuildProperties } from 'expo-build-properties';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withGradleProperties, withPlugins } from 'expo/config-plugins';

/** Android 10 added thermal status and Wi-Fi Direct groups with chosen credentials. */
const MIN_SDK_VERSION = 29;

/** From 37, Wi-Fi pairing fails unless the app also declares and requests ACCESS_LOCAL_NETWORK. */
const TARGET_SDK_VERSION = 36;

/** AsyncStorage's default of 6 MB holds about 40 scripts of the maximum length in Chinese or Thai. */
const DATABASE_SIZE_MB = 200;

/** Each filter is a resource of modules/link. */
const USB_FILTERS = {
  'android.hardware.usb.action.USB_ACCESSORY_ATTACHED': '@xml/viewpair_usb_accessory_filter',
  'android.hardware.usb.action.USB_DEVICE_ATTACHED': '@xml/viewpair_usb_device_filter',
};

function withDatabaseSize(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return mod;
  });
}

/** With a matching filter, the system offers to open the app for the cable and to remember that choice. */
function withUsbFilters(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const otherFilters = (activity['intent-filter'] ?? []).filter(
      (filter) => !filter.action?.some((action) => action.$['android:name'] in USB_FILTERS),
    );
    const usbFilters = Object.entries(USB_FILTERS);
    Object.assign(activity, {
      'intent-filter': [
        ...otherFilters,
        ...usbFilters.map(([name]) => ({ action: [{ $: { 'android:name': name } }] })),
      ],
      'meta-data': usbFilters.map(([name, resource]) => ({
        $: { 'android:name': name, 'android:resource': resource },
      })),
    });
    return mod;
  });
}

/** A Bluetooth remote that connects or sleeps changes `navigation`, which would otherwise recreate the activity. */
function withNavigationConfigChange(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const configChanges = new Set(attributes['android:configChanges']?.split('|')).add('navigation');
    attributes['android:configChanges'] = [...configChanges].join('|');
    return mod;
  });
}

/** Each module in modules/ declares the permissions that it uses in its own manifest. */
export default function withAndroid(config: ExpoConfig): ExpoConfig {
  return withPlugins(config, [
    [withBuildProperties, { android: { minSdkVersion: MIN_SDK_VERSION, targetSdkVersion: TARGET_SDK_VERSION } }],
    withDatabaseSize,
    withUsbFilters,
    withNavigationConfigChange,
  ]);
}
