import type { CaptureCoordinator } from '@/services/camera/CaptureCoordinator';
import { describeCapabilities, selectLens } from '@/services/camera/lensRules';
import type { SettingsMemory } from '@/services/camera/SettingsMemory';
import {
  getFormatLimit,
  hasLockedChange,
  hasRememberedValue,
  limitSettings,
  limitSettingsInRecording,
  mergeSettings,
  removeLockedValues,
} from '@/services/camera/settingsRules';
import type { Lens } from '@/services/platform/CameraDevice';
import { getRegionMainsHz } from '@/services/preferences/mainsFrequency';
import type { CameraSettings, MainsHz } from '@/services/protocol/cameraSettings';
import type { RefusalReason } from '@/services/protocol/sessionTypes';
import { isRecorderBusy, type CameraState } from '@/services/session/cameraStore';
import { isThermalThrottled } from '@/services/session/recordingRules';
import type { RoleContext } from '@/services/session/RoleContext';
import type { StoreWriter } from '@/services/state/storeAccess';
import { watchSelection } from '@/services/state/watchSelection';
import { writeChangedFields } from '@/services/state/writeChangedFields';

/** Holds what the user asked for, and keeps `settings` at the nearest values that are allowed now. */
export class SettingsAuthority {
  private readonly regionMainsHz: MainsHz | null;
  private lenses: Lens[] = [];
  private lens: Lens | null = null;
  private requestedSettings: CameraSettings;
  private isThrottled = false;
  private isUnchangedSinceRestore = false;

  constructor(
    private readonly context: RoleContext,
    private readonly cameraWriter: StoreWriter<CameraState, 'settings' | 'capabilities' | 'settingsStatus'>,
    private readonly capture: CaptureCoordinator,
    private readonly memory: SettingsMemory,
  ) {
    const { camera, tier } = context.stores;
    this.regionMainsHz = getRegionMainsHz(context.platform.deviceInfo.getRegionCode());
    this.requestedSettings = memory.readSettings(false);
    const applyLimits = (): void => this.applyLimits();
    context.cleanup.add(
      watchSelection(tier, (state) => state.proActive, applyLimits),
      watchSelection(camera, (state) => [isRecorderBusy(state), isThermalThrottled(state.cameraStatus)], applyLimits),
    );
  }

  /** `lenses` is from `listUsableLenses`, and empty while no camera is open. */
  setLenses(lenses: Lens[]): void {
    this.lenses = lenses;
    if (lenses.length === 0) this.cameraWriter.setState({ capabilities: null });
    this.applyLimits();
  }

  /** Call when a session begins, once its tier is known. */
  restoreSettings(): void {
    this.isUnchangedSinceRestore = true;
    this.requestSettings(this.memory.readSettings(this.context.stores.tier.getState().proActive));
  }

  async changeSettings(changes: Partial<CameraSettings>): Promise<RefusalReason | null> {
    const camera = this.context.stores.camera.getState();
    if (hasLockedChange(changes, this.context.stores.tier.getState().proActive)) return 'proRequired';
    const changesFormat = 'resolution' in changes || 'fps' in changes;
    if (changesFormat && isRecorderBusy(camera)) return 'recording';

    const previousSettings = this.requestedSettings;
    const settings = mergeSettings(previousSettings, changes, camera.sensorValues);
    this.isUnchangedSinceRestore = false;
    this.requestSettings(settings);
    if (!(await this.capture.synchronizeHardware())) {
      this.requestSettings(previousSettings);
      return 'failed';
    }
    this.memory.storeSettings(settings, changes);
    return null;
  }

  private requestSettings(settings: CameraSettings): void {
    this.requestedSettings = settings;
    this.applyLimits();
  }

  private applyLimits(): void {
    const { lenses, requestedSettings: requested } = this;
    if (lenses.length === 0) return;
    const camera = this.context.stores.camera.getState();
    const isRecording = isRecorderBusy(camera);
    this.isUnchangedSinceRestore &&= !isRecording;
    this.isThrottled = isThermalThrottled(camera.cameraStatus) || (this.isThrottled && isRecording);
    const limits = { isPro: this.context.stores.tier.getState().proActive, isThrottled: this.isThrottled };

    const nextLens = selectLens(lenses, removeLockedValues(requested, limits.isPro).zoom);
    const nextSettings = limitSettings(requested, { ...limits, capabilities: nextLens });
    const lens = isRecording ? (this.lens ?? nextLens) : nextLens;
    const settings = isRecording
      ? limitSettingsInRecording(requested, camera.settings, { ...limits, capabilities: lens })
      : nextSettings;
    this.lens = lens;

    writeChangedFields(this.cameraWriter, camera, {
      settings,
      capabilities: describeCapabilities(lenses, lens, settings, this.regionMainsHz),
      settingsStatus: {
        pendingZoom: nextLens === lens ? null : nextSettings.zoom,
        isStabilizationPending:
          requested.isStabilized !== settings.isStabilized && nextSettings.isStabilized === requested.isStabilized,
        formatLimit: getFormatLimit(requested, lenses[0], { ...limits, capabilities: lens }),
        isRestored: this.isUnchangedSinceRestore && hasRememberedValue(settings),
      },
    });
  }
}
