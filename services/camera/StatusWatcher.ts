import { shallow } from 'zustand/vanilla/shallow';

import { BatteryTrend } from '@/services/camera/BatteryTrend';
import { CleanupList } from '@/services/events/CleanupList';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import { getProtectionReason, type ProtectionReason } from '@/services/session/recordingRules';

const POLL_INTERVAL_MS = 1_000;

/** Keeps `cameraStatus` current while this phone is the camera. */
export class StatusWatcher {
  private readonly cleanup = new CleanupList();
  private batteryTrend = new BatteryTrend();

  constructor(private readonly context: ServiceContext) {}

  start(): void {
    const { clock, systemStatus } = this.context.platform;
    this.batteryTrend = new BatteryTrend();
    this.cleanup.add(
      clock.startInterval(POLL_INTERVAL_MS, () => void this.refreshStatus()),
      systemStatus.onThermalLevelChange(() => void this.refreshStatus()),
    );
    void this.refreshStatus();
  }

  stop(): void {
    this.cleanup.runAll();
  }

  /** A failed read keeps the previous status. */
  async refreshStatus(): Promise<void> {
    const { clock, systemStatus, logError } = this.context.platform;
    const { session } = this.context.stores;
    try {
      const status = await systemStatus.getStatus();
      if (session.getState().role !== 'camera') return;
      const { batteryPercent: percent, isCharging } = status;
      if (percent !== null) this.batteryTrend.addSample({ percent, isCharging, atMs: clock.getMonotonicMs() });
      const cameraStatus = { ...status, batteryRemainingSec: this.batteryTrend.getRemainingSec() };
      if (!shallow(session.getState().cameraStatus, cameraStatus)) session.setState({ cameraStatus });
    } catch (error) {
      logError('systemStatus.getStatus', error);
    }
  }

  getProtectionReason(minStorageMb: number): ProtectionReason | null {
    const { cameraStatus } = this.context.stores.session.getState();
    return cameraStatus && getProtectionReason(cameraStatus, this.batteryTrend.isRising, minStorageMb);
  }
}
