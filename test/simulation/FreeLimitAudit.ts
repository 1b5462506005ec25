import { isDeepStrictEqual } from 'node:util';

import { cameraControlsSchema, DEFAULT_CAMERA_SETTINGS } from '@/services/protocol/cameraSettings';
import { isLinkLive } from '@/services/session/connectionStore';
import { watchSelection } from '@/services/state/watchSelection';
import type { TestPhone } from '@/test/createTestPhone';

const FREE_SESSION_MS = 600_000;
/** Anti-flicker is free, and follows the test phone's region. */
const AUTOMATIC_CONTROLS = cameraControlsSchema.parse({ ...DEFAULT_CAMERA_SETTINGS, mainsHz: 60 });

/** Checks that the camera grants no Pro feature before a purchase. */
export class FreeLimitAudit {
  readonly violations = new Set<string>();
  hasPurchase = false;
  private expectedDeadlineMs = 0;

  watchCamera(camera: TestPhone) {
    watchSelection(
      camera.stores.connection,
      (connection) => connection.sessionId,
      () => (this.expectedDeadlineMs = camera.clock.getMonotonicMs() + FREE_SESSION_MS),
    );
    for (const name of ['connection', 'tier', 'camera'] as const) {
      camera.stores[name].subscribe(() => this.checkFeatures(camera));
    }
  }

  /** Call it between tasks: a resumed app runs its overdue timers before the session's end takes effect. */
  checkTimeLimit({ clock, stores }: TestPhone) {
    const isOverdue = isLinkLive(stores.connection.getState()) && clock.getMonotonicMs() > this.expectedDeadlineMs;
    if (isOverdue && !this.hasPurchase) this.violations.add('a free session has no time limit');
  }

  private checkFeatures({ fakes, gallery, getSession }: TestPhone) {
    if (this.hasPurchase) return;
    const { controls, captureFormat } = fakes.camera;
    const { proActive, countdown, connectionState, freeEndsAtMs } = getSession();
    const proFeatures = {
      proActive,
      timer: countdown !== null,
      resolution4K: captureFormat?.resolution === '4K',
      manualControls: controls !== null && !isDeepStrictEqual(controls, AUTOMATIC_CONTROLS),
      noWatermark: gallery.videos.some((video) => !video.isWatermarked),
      movedDeadline: connectionState === 'live' && freeEndsAtMs !== this.expectedDeadlineMs,
    };
    for (const [name, isActive] of Object.entries(proFeatures)) {
      if (isActive) this.violations.add(`a free session has ${name}`);
    }
  }
}
