import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import * as MediaLibrary from 'expo-media-library';
import { Linking, PermissionsAndroid, Platform, type Permission } from 'react-native';

import type { PermissionName, Permissions, PermissionStatus } from '@/services/platform/Permissions';

const ANDROID_10_API_LEVEL = 29;
const ANDROID_13_API_LEVEL = 33;
const ADD_ONLY_ACCESS = true;

interface PermissionAccess {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

function createExpoAccess(
  getPermission: () => Promise<PermissionResponse>,
  requestPermission: () => Promise<PermissionResponse>,
): PermissionAccess {
  return {
    getStatus: async () => (await getPermission()).status,
    request: async () => (await requestPermission()).status,
  };
}

function createAndroidAccess(permissions: Permission[]): PermissionAccess {
  return {
    // Android does not tell a denied permission from one that was never requested.
    async getStatus() {
      const grants = await Promise.all(permissions.map((permission) => PermissionsAndroid.check(permission)));
      return grants.includes(false) ? 'undetermined' : 'granted';
    },
    async request() {
      const results = await PermissionsAndroid.requestMultiple(permissions);
      return permissions.every((permission) => results[permission] === 'granted') ? 'granted' : 'denied';
    },
  };
}

/** Null where this phone needs no permission. */
function findAccess(name: PermissionName): PermissionAccess | null {
  const isAndroid13OrLater = Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;
  switch (name) {
    case 'camera':
      return createExpoAccess(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync);
    case 'microphone':
      return createExpoAccess(Camera.getMicrophonePermissionsAsync, Camera.requestMicrophonePermissionsAsync);
    case 'gallery':
      // On Android, expo-media-library needs a permission to add a photo only at API level 29.
      if (Platform.OS === 'android' && Platform.Version === ANDROID_10_API_LEVEL) {
        return createAndroidAccess(['android.permission.WRITE_EXTERNAL_STORAGE']);
      }
      if (Platform.OS === 'android') return null;
      return createExpoAccess(
        () => MediaLibrary.getPermissionsAsync(ADD_ONLY_ACCESS),
        () => MediaLibrary.requestPermissionsAsync(ADD_ONLY_ACCESS),
      );
    case 'nearbyWifi':
      if (Platform.OS !== 'android') return null;
      if (isAndroid13OrLater) return createAndroidAccess(['android.permission.NEARBY_WIFI_DEVICES']);
      return createAndroidAccess([
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.ACCESS_COARSE_LOCATION',
      ]);
    case 'notifications':
      return isAndroid13OrLater ? createAndroidAccess(['android.permission.POST_NOTIFICATIONS']) : null;
  }
}

export const phonePermissions: Permissions = {
  getStatus: async (name) => findAccess(name)?.getStatus() ?? 'granted',
  request: async (name) => findAccess(name)?.request() ?? 'granted',
  openSystemSettings: () => Linking.openSettings(),
};
