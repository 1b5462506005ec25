import { shallow } from 'zustand/vanilla/shallow';

import type { CaptureCoordinator } from '@/services/camera/CaptureCoordinator';
import { hasLockedChange, limitSettings, mergeSettings } from '@/services/camera/settingsRules';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import { DEFAULT_CAMERA_SETTINGS, type CameraSettings } from '@/services/protocol/cameraSettings';
import type { RefusalReason } from '@/services/protocol/sessionTypes';
import { isThermalThrottled } from '@/services/session/recordingRules';
import { watchSelection } from '@/services/state/watchSelection';

/** Holds what the user asked for, and keeps `settings` at the nearest values that are allowed now. */
export class SettingsAuthority {
  private requestedSettings = DEFAULT_CAMERA_SETTINGS;
  private isThrottled = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly capture: CaptureCoordinator,
  ) {
    watchSelection(
      context.stores.session,
      (session) => [
        session.capabilities,
        session.proActive,
        session.recordingPhase,
        isThermalThrottled(session.cameraStatus),
      ],
      () => this.applyLimits(),
    );
  }

  resetToDefaults(): void {
    const { defaultResolution, defaultFps } = this.context.stores.prefs.getState().app;
    this.requestSettings({ ...DEFAULT_CAMERA_SETTINGS, resolution: defaultResolution, fps: defaultFps });
  }

  async changeSettings(changes: Partial<CameraSettings>): Promise<RefusalReason | null> {
    const { proActive, recordingPhase, sensorValues } = this.context.stores.session.getState();
    if (hasLockedChange(changes, proActive)) return 'proRequired';
    const changesFormat = 'resolution' in changes || 'fps' in changes;
    if (changesFormat && recordingPhase !== 'idle') return 'recording';

    const previousSettings = this.requestedSettings;
    this.requestSettings(mergeSettings(previousSettings, changes, sensorValues));
    if (await this.capture.synchronizeHardware()) return null;
    this.requestSettings(previousSettings);
    return 'failed';
  }

  private requestSettings(settings: CameraSettings): void {
    this.requestedSettings = settings;
    this.applyLimits();
  }

  private applyLimits(): void {
    const { session } = this.context.stores;
    const { role, capabilities, proActive, recordingPhase, cameraStatus, settings } = session.getState();
    if (role !== 'camera' || capabilities === null) return;

    // A recording keeps its format when the phone cools or Pro is bought. Only heat lowers its frame rate.
    const isRecording = recordingPhase !== 'idle';
    this.isThrottled = isThermalThrottled(cameraStatus) || (this.isThrottled && isRecording);
    const { resolution, fps } = isRecording ? settings : this.requestedSettings;
    const limitedSettings = limitSettings(
      { ...this.requestedSettings, resolution, fps },
      { capabilities, isPro: proActive, isThrottled: this.isThrottled },
    );
    if (!shallow(settings, limitedSettings)) session.setState({ settings: limitedSettings });
  }
}
