import type { RecordingEndReason } from '@/services/protocol/sessionTypes';
import { watchSelection } from '@/services/state/watchSelection';
import type { TestPhone } from '@/test/createTestPhone';
import type { FakeClock } from '@/test/FakeClock';

/** The longest time from a cause to its stop, through the status poll and queued native calls. */
const CAUSE_DELAY_MS = 3_000;

/** Checks how each recording ends against what the simulation did to the camera. */
export class RecordingAudit {
  readonly violations: string[] = [];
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
      camera.stores.camera,
      (state) => state.recordingPhase,
      (phase, previousPhase) => {
        if (phase === 'starting') requestedAtMs = this.clock.getMonotonicMs();
        if (phase !== 'idle' || previousPhase === 'starting') return;
        this.checkEndReason(camera, requestedAtMs);
        this.checkReportedFile(camera);
      },
    );
  }

  /** Call it when the camera's status has not changed for `unchangedMs`. */
  checkProtection({ fakes, system: { status } }: TestPhone, unchangedMs: number) {
    const isBatteryEmpty = status.batteryPercent! <= 5 && !status.isCharging;
    const mustStop = status.thermalLevel === 3 || status.storageFreeMb < 200 || isBatteryEmpty;
    if (mustStop && unchangedMs >= CAUSE_DELAY_MS && fakes.camera.isRecording) {
      this.violations.push(`a recording continues at ${JSON.stringify(status)}`);
    }
  }

  checkGallery({ gallery }: TestPhone) {
    const savedUris = gallery.videos.map(({ galleryUri }) => galleryUri);
    const isComplete =
      savedUris.length === gallery.startedRecordingCount && new Set(savedUris).size === savedUris.length;
    if (!isComplete) this.violations.push(`${gallery.startedRecordingCount} recordings were saved as [${savedUris}]`);
  }

  checkNativeCalls({ fakes }: TestPhone) {
    this.violations.push(...fakes.camera.contractViolations.map((method) => `${method} was called in the wrong state`));
  }

  private checkEndReason(camera: TestPhone, requestedAtMs: number) {
    const { lastRecording, freeEndsAtMs } = camera.getSession();
    const { endReason } = lastRecording!;
    this.addStatusCauses(camera);
    if (freeEndsAtMs !== null && this.clock.getMonotonicMs() >= freeEndsAtMs) this.addCause('limit');
    const hasCause = (this.lastCauseTimesMs.get(endReason) ?? -Infinity) >= requestedAtMs - CAUSE_DELAY_MS;
    if (!hasCause) this.violations.push(`endReason ${endReason} has no cause`);
  }

  private checkReportedFile({ fakes, gallery, getSession }: TestPhone) {
    const reportedUri = getSession().lastRecording!.galleryUri;
    const fileUri = `gallery://videos/${gallery.startedRecordingCount}`;
    const expectedUri = gallery.videos.some(({ galleryUri }) => galleryUri === fileUri) ? fileUri : null;
    if (reportedUri !== expectedUri) this.violations.push(`galleryUri is ${reportedUri} instead of ${expectedUri}`);
    if (fakes.camera.isRecording) this.violations.push(`${fileUri} is still open after its recording ended`);
  }
}
