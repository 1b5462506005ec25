import type { DrawingContext } from '@/dev/media/canvas';

/** A lamp on 50 Hz peaks twice per cycle. */
const FLICKER_HZ = 100;
/** The time from exposing the sensor's first row to its last. */
const READOUT_SEC = 0.025;
/** The sensor's clock and the grid differ a little, so the bands roll. */
const ROLL_HZ = 1.5;
const MAX_DARKENING = 0.9;
const GRADIENT_STOP_COUNT = 30;

/** Darkens the sensor's rows in bands, unless `shutterNs` spans whole flicker periods. */
export function drawLampFlicker(context: DrawingContext, shutterNs: number, nowMs: number): void {
  const halfPhase = (Math.PI * FLICKER_HZ * shutterNs) / 1e9;
  const depth = Math.abs(Math.sin(halfPhase) / halfPhase) * MAX_DARKENING;
  const { width, height } = context.canvas;
  const gradient = context.createLinearGradient(0, 0, 0, height);
  for (let index = 0; index <= GRADIENT_STOP_COUNT; index++) {
    const rowFraction = index / GRADIENT_STOP_COUNT;
    const cycleCount = rowFraction * READOUT_SEC * FLICKER_HZ + (nowMs / 1000) * ROLL_HZ;
    const opacity = depth * Math.sin(Math.PI * cycleCount) ** 2;
    gradient.addColorStop(rowFraction, `rgb(0 0 0 / ${opacity.toFixed(3)})`);
  }
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);
}
