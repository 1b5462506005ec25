import type { Subscribe } from '@/services/events/EventChannel';
import type { ThermalLevel } from '@/services/protocol/sessionTypes';

export interface SystemStatus {
  /** An integer from 0 to 100, or null when the phone does not report it. */
  batteryPercent: number | null;
  isCharging: boolean;
  thermalLevel: ThermalLevel;
  /** In units of 1,000,000 bytes. */
  storageFreeMb: number;
}

export interface SystemStatusProvider {
  /** Battery level and storage have no events, so callers poll. */
  getStatus(): Promise<SystemStatus>;
  onThermalLevelChange: Subscribe<ThermalLevel>;
}
