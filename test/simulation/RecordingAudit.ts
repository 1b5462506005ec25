import { isDeepStrictEqual } from 'node:util';

import { cameraControlsSchema, DEFAULT_CAMERA_SETTINGS } from '@/services/camera/cameraSettings';
import type { RecordingEndReason } from '@/services/session/sessionTypes';
import { watchSelection } from '@/stores/watchSelection';
import type { TestPhone } from '@/test/createTestPhone';
import type { FakeClock } from '@/test/FakeClock';

/** A cause that ended this long before a recording began can still stop it, through queued native calls. */
const CAUSE_DELAY_MS = 3_000;
const AUTOMATIC_CONTROLS = cameraControlsSchema.parse(DEFAULT_CAMERA_SETTINGS);

/** Checks what the camera does against what the simulation did to it. */
export class RecordingAudit {
  readonly violations: string[] = [];
  readonly endReasons: RecordingEndReason[] = [];
  hasPurchase = false;
  private readonly lastCauseTimesMs = new Map<RecordingEndReason, number>();

  constructor(private readonly clock: FakeClock) {}

  /** No link fault is a cause, so a recording that a lost link stops is a violation. */
  addCause(reason: RecordingEndReason) {
    this.lastCauseTimesMs.set(reason, this.clock.getMonotonicMs());
  }

  addStatusCauses({ system: { status } }: TestPhone) {
    if (status.thermalLevel === 3) this.addCause('thermal');
    if (status.storageFreeMb < 200) this.addCause('storage');
    if (status.batteryPercent! <= 5) this.addCause('battery');
  }

  watchCamera(camera: TestPhone) {
    let requestedAtMs = 0;
    watchSelection(
      camera.stores.session,
      (session) => session.recordingPhase,
      (phase, previousPhase) => {
        if (phase === 'starting') requestedAtMs = this.clock.getMonotonicMs();
        if (phase === 'idle' && previousPhase !== 'starting') this.checkEndReason(camera, requestedAtMs);
      },
    );
    camera.stores.session.subscribe(() => this.checkFreeLimits(camera));
  }

  checkGallery({ gallery }: TestPhone) {
    const savedUris = gallery.videos.map(({ galleryUri }) => galleryUri);
    const isComplete =
      savedUris.length === gallery.startedRecordingCount && new Set(savedUris).size === savedUris.length;
    if (!isComplete) this.violations.push(`${gallery.startedRecordingCount} recordings were saved as [${savedUris}]`);
  }

  checkAgreement(camera: TestPhone, monitor: TestPhone) {
    const [cameraSession, monitorSession] = [camera.getSession(), monitor.getSession()];
    const fields = [
      'connectionState',
      'sessionId',
      'proActive',
      'settings',
      'recordingPhase',
      'takeNumber',
      'lastRecording',
    ] as const;
    for (const field of fields) {
      if (isDeepStrictEqual(cameraSession[field], monitorSession[field])) continue;
      this.violations.push(`${field} differs: ${JSON.stringify([cameraSession[field], monitorSession[field]])}`);
    }
    for (const field of ['recordingStartedAtMs', 'freeEndsAtMs'] as const) {
      const differenceMs = (monitorSession[field] ?? 0) - (cameraSession[field] ?? 0);
      if (Math.abs(differenceMs) > 500) this.violations.push(`${field} differs by ${differenceMs} ms`);
    }
    if (monitorSession.connectionState !== 'live') this.violations.push(`monitor is ${monitorSession.connectionState}`);
    if (monitor.stores.video.getState().isStale) this.violations.push('the picture is stale after reconnecting');
  }

  checkNativeCalls({ fakes }: TestPhone) {
    this.violations.push(...fakes.camera.contractViolations.map((method) => `${method} was called in the wrong state`));
  }

  private checkEndReason(camera: TestPhone, requestedAtMs: number) {
    const { lastRecording, freeEndsAtMs } = camera.getSession();
    const { endReason } = lastRecording!;
    this.addStatusCauses(camera);
    if (freeEndsAtMs !== null && this.clock.getMonotonicMs() >= freeEndsAtMs) this.addCause('limit');
    this.endReasons.push(endReason);
    const hasCause = (this.lastCauseTimesMs.get(endReason) ?? -Infinity) >= requestedAtMs - CAUSE_DELAY_MS;
    if (!hasCause) this.violations.push(`endReason ${endReason} has no cause`);
  }

  private checkFreeLimits({ fakes, gallery, getSession }: TestPhone) {
    if (this.hasPurchase) return;
    const { controls, captureFormat } = fakes.camera;
    const { proActive, countdown, connectionState, freeEndsAtMs } = getSession();
    const proFeatures = {
      proActive,
      timer: countdown !== null,
      resolution4K: captureFormat?.resolution === '4K',
      manualControls: controls !== null && !isDeepStrictEqual(controls, AUTOMATIC_CONTROLS),
      noWatermark: gallery.videos.some((video) => !video.isWatermarked),
      noTimeLimit: connectionState === 'live' && this.clock.getMonotonicMs() > (freeEndsAtMs ?? -1),
    };
    for (const [name, isActive] of Object.entries(proFeatures)) {
      if (isActive) this.violations.push(`a free session has ${name}`);
    }
  }
}
