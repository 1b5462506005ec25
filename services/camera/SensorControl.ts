import { shallow } from 'zustand/vanilla/shallow';

import type { CameraDevice, CaptureConfig } from '@/services/platform/CameraDevice';
import {
  cameraControlsSchema,
  type CameraCapabilities,
  type CameraControls,
  type CameraSettings,
  type FramePoint,
  type FrameRate,
} from '@/services/protocol/cameraSettings';
import { getMainsHz } from '@/services/session/cameraStore';
import { getVideoBitrateBps } from '@/services/session/recordingRules';

interface SensorTarget {
  settings: CameraSettings;
  capabilities: CameraCapabilities;
  isWatermarked: boolean;
  isFileOpen: boolean;
}

/** Makes only the camera calls that a change of settings needs. The caller serializes its calls. */
export class SensorControl {
  /** True while capture runs with the last settings applied. */
  isReady = false;
  /** True from `requireRestart` until capture has started again or is stopped. */
  isRestartRequired = false;
  private isStarted = false;
  // Each is null while the hardware's value is unknown, so that a failed call is repeated.
  private appliedConfig: CaptureConfig | null = null;
  private appliedControls: CameraControls | null = null;
  private appliedFocusPoint: FramePoint | null = null;

  constructor(private readonly camera: CameraDevice) {}

  requireRestart(): void {
    this.isRestartRequired = this.isStarted;
  }

  async applySettings({ settings, capabilities, isWatermarked, isFileOpen }: SensorTarget): Promise<void> {
    const { resolution, fps, isStabilized } = settings;
    const { lensId, lensZoom } = capabilities;
    const videoBitrateBps = getVideoBitrateBps(settings);
    this.isReady = false;
    if (isFileOpen) await this.limitFrameRate(fps);
    else await this.applyConfig({ lensId, resolution, fps, videoBitrateBps, isStabilized, isWatermarked });

    const lensControls = { zoom: settings.zoom / lensZoom, mainsHz: getMainsHz({ settings, capabilities }) };
    await this.applyControls(cameraControlsSchema.parse({ ...settings, ...lensControls }));
    await this.applyFocusPoint(settings.focusPoint);
    this.isReady = true;
  }

  async stopCapture(): Promise<void> {
    if (!this.isStarted) return;
    this.appliedConfig = null;
    this.isReady = false;
    this.isRestartRequired = false;
    this.isStarted = false;
    await this.camera.stopCapture();
  }

  private async limitFrameRate(fps: FrameRate): Promise<void> {
    if (this.appliedConfig === null || this.appliedConfig.fps === fps) return;
    await this.camera.limitFrameRate(fps);
    this.appliedConfig = { ...this.appliedConfig, fps };
    this.appliedControls = null;
  }

  private async applyConfig(config: CaptureConfig): Promise<void> {
    // A watermark stage that is no longer needed stays, because a restart would meter the locks again.
    const isWatermarked = config.isWatermarked || this.appliedConfig?.isWatermarked === true;
    if (!this.isRestartRequired && shallow(this.appliedConfig, { ...config, isWatermarked })) return;
    this.isStarted = true;
    this.appliedConfig = null;
    this.appliedControls = null;
    this.appliedFocusPoint = null;
    await this.camera.startCapture(config);
    this.appliedConfig = config;
    this.isRestartRequired = false;
  }

  private async applyControls(controls: CameraControls): Promise<void> {
    if (shallow(this.appliedControls, controls)) return;
    this.appliedControls = null;
    await this.camera.applyControls(controls);
    this.appliedControls = controls;
  }

  private async applyFocusPoint(point: FramePoint | null): Promise<void> {
    if (shallow(this.appliedFocusPoint, point)) return;
    await (point === null ? this.camera.releaseFocusPoint() : this.camera.focusAtPoint(point));
    this.appliedFocusPoint = point;
  }
}
