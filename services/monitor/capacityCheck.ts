import type { CameraState } from '@/services/session/cameraStore';
import { getStorageRemainingSec } from '@/services/session/recordingRules';
import type { TierState } from '@/services/session/tierStore';

type CapacityResource = 'storage' | 'battery' | 'freeTime';

type CapacityInputs = Pick<CameraState, 'cameraStatus' | 'settings'> & Pick<TierState, 'freeEndsAtMs'>;

export interface CapacityShortfall {
  resource: CapacityResource;
  requiredSec: number;
  availableSec: number;
}

/** Returns the resource that would end the recording first, or null when all that are known last `requiredSec`. */
export function findCapacityShortfall(
  requiredSec: number,
  { cameraStatus, settings, freeEndsAtMs }: CapacityInputs,
  nowMs: number,
): CapacityShortfall | null {
  const storageFreeMb = cameraStatus?.storageFreeMb ?? null;
  const capacities: Omit<CapacityShortfall, 'requiredSec'>[] = [
    {
      resource: 'storage',
      availableSec: storageFreeMb === null ? Infinity : getStorageRemainingSec(storageFreeMb, settings),
    },
    { resource: 'battery', availableSec: cameraStatus?.batteryRemainingSec ?? Infinity },
    { resource: 'freeTime', availableSec: freeEndsAtMs === null ? Infinity : Math.max(0, freeEndsAtMs - nowMs) / 1000 },
  ];
  const smallest = capacities.reduce((first, second) => (second.availableSec < first.availableSec ? second : first));
  return smallest.availableSec < requiredSec ? { ...smallest, requiredSec } : null;
}
