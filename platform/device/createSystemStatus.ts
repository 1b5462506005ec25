import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';

import type { DeviceModule } from '@/modules/device';
import type { CaptureModule } from '@/modules/media';
import { EventChannel } from '@/services/events/EventChannel';
import type { SystemStatusProvider } from '@/services/platform/SystemStatusProvider';
import type { ThermalLevel } from '@/services/protocol/sessionTypes';

const BYTES_PER_MB = 1_000_000;

/** The thermal level is the higher of the phone's and the camera's, since an iPhone's camera can overheat first. */
export function createSystemStatus(deviceModule: DeviceModule, captureModule: CaptureModule): SystemStatusProvider {
  const thermalChanges = new EventChannel<ThermalLevel>();
  let phoneLevel: ThermalLevel = 0;
  let cameraLevel: ThermalLevel = 0;
  const getThermalLevel = (): ThermalLevel => (cameraLevel > phoneLevel ? cameraLevel : phoneLevel);

  deviceModule.addListener('onThermalLevelChange', ({ thermalLevel }) => {
    phoneLevel = thermalLevel;
    thermalChanges.emit(getThermalLevel());
  });
  captureModule.addListener('onCameraPressureChange', ({ pressureLevel }) => {
    cameraLevel = pressureLevel;
    thermalChanges.emit(getThermalLevel());
  });

  return {
    async getStatus() {
      const [batteryLevel, batteryState, thermalLevel, freeBytes] = await Promise.all([
        getBatteryLevelAsync(),
        getBatteryStateAsync(),
        deviceModule.getThermalLevel(),
        deviceModule.getFreeStorageBytes(),
      ]);
      phoneLevel = thermalLevel;
      return {
        batteryPercent: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
        isCharging: batteryState === BatteryState.CHARGING || batteryState === BatteryState.FULL,
        thermalLevel: getThermalLevel(),
        storageFreeMb: Math.floor(freeBytes / BYTES_PER_MB),
      };
    },
    onThermalLevelChange: thermalChanges.subscribe,
  };
}
