import { browserDocuments } from '@/dev/device/browserDocuments';
import { createBrowserKeys } from '@/dev/device/browserKeys';
import { createBrowserStorage } from '@/dev/device/createBrowserStorage';
import type { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';
import type { PermissionName, Permissions, PermissionStatus } from '@/services/platform/Permissions';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import { version as appVersion } from '@/package.json';

const MODEL_NAMES = {
  left: { android: 'Pixel 9', ios: 'iPhone 16' },
  right: { android: 'Galaxy S24', ios: 'iPhone 15' },
};

type DeviceStandIns = Pick<
  ServicePlatform,
  | 'appLifecycle'
  | 'deviceInfo'
  | 'display'
  | 'documents'
  | 'haptics'
  | 'hardwareKeys'
  | 'permissions'
  | 'random'
  | 'secretStorage'
  | 'storage'
  | 'systemStatus'
>;

function createPermissions(environment: PhoneEnvironment): Permissions {
  async function getStatus(name: PermissionName): Promise<PermissionStatus> {
    return environment.conditions.deniedPermission === name ? 'denied' : 'granted';
  }

  return {
    getStatus,
    request: getStatus,
    /** Imitates a user who grants the permission in the system settings and returns. */
    async openSystemSettings() {
      environment.phone.conditions.setState({ appState: 'background', deniedPermission: null });
      environment.phone.conditions.setState({ appState: 'foreground' });
    },
  };
}

export function createDeviceStandIns(environment: PhoneEnvironment): DeviceStandIns {
  const { phone, platform } = environment;
  return {
    appLifecycle: {
      onForegroundChange: environment.watchValue(() => environment.conditions.appState === 'foreground'),
    },
    deviceInfo: {
      platform,
      modelName: MODEL_NAMES[phone.id][platform],
      appVersion,
      subscriptionManagementUrl: 'about:blank',
      getPreferredLanguageTags: () => [...navigator.languages],
      getRegionCode: () => environment.conditions.regionCode,
    },
    display: {
      setKeepAwake: async () => {},
      setDimmed: async (isDimmed) => phone.appProcess.setState({ isDimmed }),
      setRotationAllowed: async (isRotationAllowed) => phone.appProcess.setState({ isRotationAllowed }),
    },
    documents: browserDocuments,
    haptics: { playEffect: () => {} },
    hardwareKeys: createBrowserKeys(platform),
    permissions: createPermissions(environment),
    random: {
      createBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
      createUuid: () => crypto.randomUUID(),
    },
    secretStorage: createBrowserStorage(environment, 'secrets'),
    storage: createBrowserStorage(environment, 'data'),
    systemStatus: {
      async getStatus() {
        const { batteryPercent, isCharging, thermalLevel, storageFreeMb } = environment.conditions;
        return { batteryPercent, isCharging, thermalLevel, storageFreeMb };
      },
      onThermalLevelChange: environment.watchValue(() => environment.conditions.thermalLevel),
    },
  };
}
