import { BatteryTrend } from '@/services/camera/BatteryTrend';
import type { CameraState } from '@/services/session/cameraStore';
import { getProtectionReason, type ProtectionReason } from '@/services/session/recordingRules';
import type { RoleContext } from '@/services/session/RoleContext';
import type { StoreWriter } from '@/services/state/storeAccess';
import { writeChangedFields } from '@/services/state/writeChangedFields';

const POLL_INTERVAL_MS = 1_000;

/** Keeps `cameraStatus` current while this phone is the camera. */
export class StatusWatcher {
  private readonly batteryTrend = new BatteryTrend();

  constructor(
    private readonly context: RoleContext,
    private readonly cameraWriter: StoreWriter<CameraState, 'cameraStatus'>,
  ) {
    const { clock, systemStatus } = context.platform;
    context.cleanup.add(
      clock.startInterval(POLL_INTERVAL_MS, () => void this.refreshStatus()),
      systemStatus.onThermalLevelChange(() => void this.refreshStatus()),
    );
    void this.refreshStatus();
  }

  /** A failed read keeps the previous status. */
  async refreshStatus(): Promise<void> {
    const { clock, systemStatus, logError } = this.context.platform;
    const { camera } = this.context.stores;
    try {
      const status = await systemStatus.getStatus();
      const { batteryPercent: percent, isCharging } = status;
      if (percent !== null) this.batteryTrend.addSample({ percent, isCharging, atMs: clock.getMonotonicMs() });
      const cameraStatus = { ...status, batteryRemainingSec: this.batteryTrend.getRemainingSec() };
      writeChangedFields(this.cameraWriter, camera.getState(), { cameraStatus });
    } catch (error) {
      logError('systemStatus.getStatus', error);
    }
  }

  getProtectionReason(minStorageMb: number): ProtectionReason | null {
    const { cameraStatus } = this.context.stores.camera.getState();
    return cameraStatus && getProtectionReason(cameraStatus, this.batteryTrend.isRising, minStorageMb);
  }
}
