import { shallow } from 'zustand/vanilla/shallow';

import type { CameraDevice } from '@/services/platform/CameraDevice';
import {
  cameraControlsSchema,
  captureFormatSchema,
  type CameraControls,
  type CameraSettings,
  type CaptureFormat,
} from '@/services/protocol/cameraSettings';

/** Makes only the camera calls that a change of settings needs. The caller serializes its calls. */
export class SensorControl {
  private isStarted = false;
  // Each is null while the hardware's value is unknown, so that a failed call is repeated.
  private appliedFormat: CaptureFormat | null = null;
  private appliedControls: CameraControls | null = null;

  constructor(private readonly camera: CameraDevice) {}

  /** True while capture runs with the last settings applied. */
  get isReady(): boolean {
    return this.appliedFormat !== null && this.appliedControls !== null;
  }

  async applySettings(settings: CameraSettings, isFileOpen: boolean): Promise<void> {
    const format = captureFormatSchema.parse(settings);
    if (!shallow(this.appliedFormat, format)) {
      this.isStarted = true;
      this.appliedFormat = null;
      this.appliedControls = null;
      await (isFileOpen ? this.camera.limitFrameRate(format.fps) : this.camera.startCapture(format));
      this.appliedFormat = format;
    }

    const controls = cameraControlsSchema.parse(settings);
    if (!shallow(this.appliedControls, controls)) {
      this.appliedControls = null;
      await this.camera.applyControls(controls);
      this.appliedControls = controls;
    }
  }

  async stopCapture(): Promise<void> {
    if (!this.isStarted) return;
    this.appliedFormat = null;
    this.isStarted = false;
    await this.camera.stopCapture();
  }
}
