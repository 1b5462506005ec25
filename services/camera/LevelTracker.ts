import type { CameraState } from '@/services/session/cameraStore';
import type { RoleContext } from '@/services/session/RoleContext';
import type { StoreWriter } from '@/services/state/storeAccess';
import { writeChangedFields } from '@/services/state/writeChangedFields';
import { RestartableTimer } from '@/services/time/RestartableTimer';

/** The weight of each reading, which smooths about half a second of the sensor's noise. */
const SMOOTHING_FACTOR = 0.35;
/** Less than this is within the accuracy of the sensor and of how the lens is mounted. */
const STRAIGHT_DEGREES = 0.7;
/** Above `STRAIGHT_DEGREES`, so that noise does not bring the level back. */
const TILTED_DEGREES = 1.5;
/** A shown value stays until the angle is this far from it. */
const HYSTERESIS_DEGREES = 0.7;
/** How long the level confirms a straight camera, and how long it outlasts its readings. */
const HIDE_DELAY_MS = 1000;

/** Turns the phone's angle into `levelDegrees`: shown while the camera is tilted, and hidden once it is straight. */
export class LevelTracker {
  private readonly hideTimer: RestartableTimer;
  private smoothedDegrees: number | null = null;

  constructor(
    private readonly context: RoleContext,
    private readonly cameraWriter: StoreWriter<CameraState, 'levelDegrees'>,
  ) {
    this.hideTimer = new RestartableTimer(context.platform.clock);
    context.cleanup.add(() => this.hideTimer.cancel());
  }

  /** `tiltDegrees` is null while the camera points up or down, where a picture has no horizon. */
  reportTilt(tiltDegrees: number | null): void {
    if (tiltDegrees === null) return;
    const offsetDegrees = tiltDegrees - Math.round(tiltDegrees / 90) * 90;
    const previousDegrees = this.smoothedDegrees ?? offsetDegrees;
    const degrees = previousDegrees + (offsetDegrees - previousDegrees) * SMOOTHING_FACTOR;
    this.smoothedDegrees = degrees;

    const shownDegrees = this.context.stores.camera.getState().levelDegrees;
    if (shownDegrees === null && Math.abs(degrees) < TILTED_DEGREES) return;
    if (Math.abs(degrees) < STRAIGHT_DEGREES) return this.showLevel(0);

    this.hideTimer.restart(HIDE_DELAY_MS, () => this.showLevel(null));
    if (shownDegrees === null || Math.abs(degrees - shownDegrees) >= HYSTERESIS_DEGREES)
      this.showLevel(Math.round(degrees));
  }

  private showLevel(levelDegrees: number | null): void {
    writeChangedFields(this.cameraWriter, this.context.stores.camera.getState(), { levelDegrees });
  }
}
