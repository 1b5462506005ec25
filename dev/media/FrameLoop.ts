import type { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';
import type { CancelTimer } from '@/services/time/Clock';

/** Calls `processFrame` at the source's frame rate, or as often as the `maxFps` condition allows. */
export class FrameLoop {
  private sourceFps = 0;
  private cancelInterval: CancelTimer | null = null;

  constructor(
    private readonly environment: PhoneEnvironment,
    private readonly processFrame: () => void,
  ) {
    const onMaxFpsChange = environment.watchValue(() => environment.linkConditions.maxFps);
    onMaxFpsChange(() => this.start(this.sourceFps));
  }

  get fps(): number {
    return Math.min(this.sourceFps, this.environment.linkConditions.maxFps);
  }

  start(sourceFps: number): void {
    this.sourceFps = sourceFps;
    this.cancelInterval?.();
    this.cancelInterval =
      this.fps > 0 ? this.environment.startSensorInterval(1000 / this.fps, this.processFrame) : null;
  }

  limitFrameRate(fps: number): void {
    this.start(Math.min(this.sourceFps, fps));
  }

  stop(): void {
    this.start(0);
  }
}
