import { EventChannel } from '@/services/events/EventChannel';
import type { SystemStatus, SystemStatusProvider } from '@/services/platform/SystemStatusProvider';
import type { ThermalLevel } from '@/services/protocol/sessionTypes';

/** The phone's real status, with a thermal level that a tester can force. */
export class ThermalOverride implements SystemStatusProvider {
  private forcedLevel: ThermalLevel | null = null;
  private readonly levelChanges = new EventChannel<ThermalLevel>();

  readonly onThermalLevelChange = this.levelChanges.subscribe;

  constructor(private readonly phoneStatus: SystemStatusProvider) {
    phoneStatus.onThermalLevelChange((level) => this.levelChanges.emit(this.forcedLevel ?? level));
  }

  async getStatus(): Promise<SystemStatus> {
    const status = await this.phoneStatus.getStatus();
    return { ...status, thermalLevel: this.forcedLevel ?? status.thermalLevel };
  }

  /** Null returns to the phone's own level. */
  async forceLevel(level: ThermalLevel | null): Promise<void> {
    this.forcedLevel = level;
    this.levelChanges.emit((await this.getStatus()).thermalLevel);
  }
}
