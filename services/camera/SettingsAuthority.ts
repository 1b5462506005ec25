import { shallow } from 'zustand/vanilla/shallow';

import type { CaptureCoordinator } from '@/services/camera/CaptureCoordinator';
import { hasLockedChange, limitSettings, mergeSettings } from '@/services/camera/settingsRules';
import { DEFAULT_CAMERA_SETTINGS, type CameraSettings } from '@/services/protocol/cameraSettings';
import type { RefusalReason } from '@/services/protocol/sessionTypes';
import { isRecorderBusy, type CameraState } from '@/services/session/cameraStore';
import { isThermalThrottled } from '@/services/session/recordingRules';
import type { RoleContext } from '@/services/session/RoleContext';
import type { StoreWriter } from '@/services/state/storeAccess';
import { watchSelection } from '@/services/state/watchSelection';

/** Holds what the user asked for, and keeps `settings` at the nearest values that are allowed now. */
export class SettingsAuthority {
  private requestedSettings: CameraSettings;
  private isThrottled = false;

  constructor(
    private readonly context: RoleContext,
    private readonly cameraWriter: StoreWriter<CameraState, 'settings'>,
    private readonly capture: CaptureCoordinator,
  ) {
    const { camera, prefs, tier } = context.stores;
    const { defaultResolution, defaultFps } = prefs.getState().app;
    this.requestedSettings = { ...DEFAULT_CAMERA_SETTINGS, resolution: defaultResolution, fps: defaultFps };
    const applyLimits = (): void => this.applyLimits();
    context.cleanup.add(
      watchSelection(tier, (state) => state.proActive, applyLimits),
      watchSelection(
        camera,
        (state) => [state.capabilities, state.recordingPhase, isThermalThrottled(state.cameraStatus)],
        applyLimits,
      ),
    );
  }

  async changeSettings(changes: Partial<CameraSettings>): Promise<RefusalReason | null> {
    const camera = this.context.stores.camera.getState();
    if (hasLockedChange(changes, this.context.stores.tier.getState().proActive)) return 'proRequired';
    const changesFormat = 'resolution' in changes || 'fps' in changes;
    if (changesFormat && isRecorderBusy(camera)) return 'recording';

    const previousSettings = this.requestedSettings;
    this.requestSettings(mergeSettings(previousSettings, changes, camera.sensorValues));
    if (await this.capture.synchronizeHardware()) return null;
    this.requestSettings(previousSettings);
    return 'failed';
  }

  private requestSettings(settings: CameraSettings): void {
    this.requestedSettings = settings;
    this.applyLimits();
  }

  private applyLimits(): void {
    const { camera, tier } = this.context.stores;
    const { capabilities, cameraStatus, settings } = camera.getState();
    if (capabilities === null) return;

    // A recording keeps its format when the phone cools or Pro is bought. Only heat lowers its frame rate.
    const isFormatFixed = isRecorderBusy(camera.getState());
    this.isThrottled = isThermalThrottled(cameraStatus) || (this.isThrottled && isFormatFixed);
    const { resolution, fps } = isFormatFixed ? settings : this.requestedSettings;
    const limitedSettings = limitSettings(
      { ...this.requestedSettings, resolution, fps },
      { capabilities, isPro: tier.getState().proActive, isThrottled: this.isThrottled },
    );
    if (!shallow(settings, limitedSettings)) this.cameraWriter.setState({ settings: limitedSettings });
  }
}
