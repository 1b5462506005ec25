import { createDrawingContext } from '@/dev/media/canvas';
import { drawLampFlicker } from '@/dev/media/lampFlicker';
import { SUBJECT_FOCUS, type Scene } from '@/dev/media/Scene';
import type { CapturedFrame } from '@/dev/media/StreamEncoder';
import type { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';
import {
  DEFAULT_CAMERA_SETTINGS,
  type CameraControls,
  type FramePoint,
  type SensorValues,
} from '@/services/protocol/cameraSettings';

const SENSOR_SIZE = { width: 1280, height: 720 };
/** A phone's sensor is mounted in landscape. */
const ROTATIONS_DEGREES = { portrait: 90, landscape: 0, reverseLandscape: 180 } as const;
const REFERENCE_SHUTTER_NS = 16_666_667;
const LAMP_VALUES = { iso: 640, wbKelvin: 3200 };
/** The values that give a neutral picture at `REFERENCE_SHUTTER_NS` and a brightness of 100%. */
const METERED_VALUES = { daylight: { iso: 200, wbKelvin: 5200 }, lamp: LAMP_VALUES, flickeringLamp: LAMP_VALUES };
const STABILIZATION_CROP = 1.12;
const DISPLAY_GAMMA = 2.2;
const KELVIN_TINT_EXPONENT = 0.45;

function formatColor(channels: number[]): string {
  return `rgb(${channels.map((channel) => Math.round(channel * 255)).join(' ')})`;
}

/** Applies the camera's controls to the scene. */
export class CameraSensor {
  private readonly context = createDrawingContext(SENSOR_SIZE);
  private controls: CameraControls = DEFAULT_CAMERA_SETTINGS;
  /** The lens and the crop of stabilization. */
  private baseZoom = 1;
  private fps = 30;
  private readonly autoValues = { ...METERED_VALUES.daylight, focus: SUBJECT_FOCUS };

  constructor(
    private readonly environment: PhoneEnvironment,
    private readonly scene: Scene,
  ) {}

  restart(lensZoom: number, isStabilized: boolean, fps: number): void {
    this.baseZoom = lensZoom * (isStabilized ? STABILIZATION_CROP : 1);
    this.fps = fps;
    this.controls = DEFAULT_CAMERA_SETTINGS;
    this.releaseFocusPoint();
  }

  applyControls(controls: CameraControls): void {
    this.controls = controls;
    if (controls.focus !== null) this.releaseFocusPoint();
  }

  releaseFocusPoint(): void {
    this.autoValues.focus = SUBJECT_FOCUS;
  }

  focusAtPoint({ x, y }: FramePoint): void {
    const zoom = Math.max(this.getZoom(), 1);
    this.autoValues.focus = this.scene.getFocusAtPoint({ x: 0.5 + (x - 0.5) / zoom, y: 0.5 + (y - 0.5) / zoom });
  }

  measureValues(): Record<keyof SensorValues, number> {
    const { controls, autoValues } = this;
    const meteredValues = this.meterScene();
    const autoShutterNs = this.getAutoShutterNs();
    if (!controls.aeLock) autoValues.iso = meteredValues.iso;
    if (!controls.awbLock) autoValues.wbKelvin = meteredValues.wbKelvin;
    return {
      iso: controls.iso ?? Math.round((autoValues.iso * 2 ** controls.evBias * REFERENCE_SHUTTER_NS) / autoShutterNs),
      shutterNs: controls.shutterNs ?? autoShutterNs,
      focus: controls.focus ?? autoValues.focus,
      wbKelvin: controls.wbKelvin ?? autoValues.wbKelvin,
    };
  }

  measureTiltDegrees(): number {
    const { orientation, tiltDegrees } = this.environment.conditions;
    return (ROTATIONS_DEGREES[orientation] - ROTATIONS_DEGREES.portrait + tiltDegrees + 360) % 360;
  }

  /** The next call draws over the returned canvas. */
  captureFrame(): CapturedFrame {
    const { orientation, lighting, tiltDegrees } = this.environment.conditions;
    const rotationDegrees = ROTATIONS_DEGREES[orientation];
    const { iso, shutterNs, focus, wbKelvin } = this.measureValues();
    const meteredValues = this.meterScene();
    const gain = ((iso * shutterNs) / (meteredValues.iso * REFERENCE_SHUTTER_NS)) ** (1 / DISPLAY_GAMMA);
    const redToGreenRatio = (wbKelvin / meteredValues.wbKelvin) ** KELVIN_TINT_EXPONENT;
    this.scene.drawFrame(this.context, { focus, rotationDegrees, tiltDegrees, zoom: Math.min(this.getZoom(), 1) });
    this.cropFrame(this.getZoom());
    this.applyChannelGains([gain * redToGreenRatio, gain, gain / redToGreenRatio]);
    if (lighting === 'flickeringLamp')
      drawLampFlicker(this.context, shutterNs, this.environment.clock.getMonotonicMs());
    return { canvas: this.context.canvas, rotationDegrees };
  }

  private getZoom(): number {
    return this.baseZoom * this.controls.zoom;
  }

  private meterScene(): { iso: number; wbKelvin: number } {
    const { lighting, brightnessPercent } = this.environment.conditions;
    const { iso, wbKelvin } = METERED_VALUES[lighting];
    return { iso: (iso * 100) / brightnessPercent, wbKelvin };
  }

  /** With anti-flicker at 50 Hz, the longest multiple of 10 ms up to 1/50 s that fits in a frame. */
  private getAutoShutterNs(): number {
    if (this.controls.mainsHz !== 50) return REFERENCE_SHUTTER_NS;
    return this.fps > 50 ? 10_000_000 : 20_000_000;
  }

  private cropFrame(zoom: number): void {
    if (zoom <= 1) return;
    const { canvas } = this.context;
    const [width, height] = [canvas.width * zoom, canvas.height * zoom];
    this.context.drawImage(canvas, (canvas.width - width) / 2, (canvas.height - height) / 2, width, height);
  }

  /** `multiply` applies a gain below 1, and `color-dodge` divides by 1 minus its color for a gain above 1. */
  private applyChannelGains(gains: number[]): void {
    if (gains.some((gain) => gain < 1))
      this.blendColor('multiply', formatColor(gains.map((gain) => Math.min(gain, 1))));
    if (gains.some((gain) => gain > 1)) {
      this.blendColor('color-dodge', formatColor(gains.map((gain) => 1 - 1 / Math.max(gain, 1))));
    }
  }

  private blendColor(operation: GlobalCompositeOperation, color: string): void {
    this.context.globalCompositeOperation = operation;
    this.context.fillStyle = color;
    this.context.fillRect(0, 0, SENSOR_SIZE.width, SENSOR_SIZE.height);
    this.context.globalCompositeOperation = 'source-over';
  }
}
