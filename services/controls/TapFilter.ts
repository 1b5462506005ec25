import type { Point } from '@/services/overlays/pictureGeometry';
import type { Clock } from '@/services/time/Clock';
import { DOUBLE_TAP_MS } from '@/services/time/doubleTap';

/** The longest distance between the two taps of a double tap. */
const DOUBLE_TAP_DISTANCE_DP = 20;

interface Tap {
  controlId: string;
  /** In window coordinates. */
  point: Point;
  windowWidth: number;
  /** False when a double tap on the control must count as one tap. */
  isRepeatable: boolean;
}

/** A tap can put another control under the finger. The filter keeps the second tap of a double tap from it. */
export class TapFilter {
  private lastTap: (Tap & { atMs: number }) | null = null;

  constructor(private readonly clock: Clock) {}

  /** Returns false for a tap to ignore. */
  acceptTap(tap: Tap): boolean {
    const isAllowedRepeat = tap.isRepeatable && tap.controlId === this.lastTap?.controlId;
    if (this.isSecondTap(tap) && !isAllowedRepeat) return false;
    this.lastTap = { ...tap, atMs: this.clock.getMonotonicMs() };
    return true;
  }

  private isSecondTap({ point, windowWidth }: Tap): boolean {
    const { lastTap } = this;
    if (lastTap === null || this.clock.getMonotonicMs() - lastTap.atMs >= DOUBLE_TAP_MS) return false;
    // A tap that leaves a sideways screen rotates the window, which changes the coordinates of the finger.
    if (windowWidth !== lastTap.windowWidth) return true;
    return Math.hypot(point.x - lastTap.point.x, point.y - lastTap.point.y) <= DOUBLE_TAP_DISTANCE_DP;
  }
}
