import { isRecordingRunning, isTakeUnderway } from '@/services/session/cameraStore';
import type { TestPhone } from '@/test/createTestPhone';

export const CLAIM_SAMPLE_INTERVAL_MS = 500;
/** The heartbeat's 3 s timeout, plus a slow native call and the link's delay. */
const MAX_FALSE_SAMPLE_COUNT = 4_000 / CLAIM_SAMPLE_INTERVAL_MS;

/** Null when the monitor shows no session, a transition, or a state that it words as unknown. */
function getClaimedIsRecording({ stores }: TestPhone): boolean | null {
  const camera = stores.camera.getState();
  if (stores.connection.getState().sessionId === null || camera.recordingDoubt !== null) return null;
  if (isRecordingRunning(camera)) return true;
  return isTakeUnderway(camera) ? null : false;
}

/** Checks that what the monitor says about a recording is true, or is worded as unknown. */
export class MonitorClaimAudit {
  readonly violations = new Set<string>();
  private falseSampleCount = 0;

  sampleClaims(camera: TestPhone, monitor: TestPhone) {
    const claimsRecording = getClaimedIsRecording(monitor);
    const isFalse = claimsRecording !== null && claimsRecording !== camera.fakes.camera.isRecording;
    this.falseSampleCount = isFalse ? this.falseSampleCount + 1 : 0;
    if (this.falseSampleCount > MAX_FALSE_SAMPLE_COUNT) {
      this.violations.add(`the monitor falsely shows isRecording ${claimsRecording}`);
    }

    for (const notice of monitor.stores.notices.getState().notices) {
      if (notice.kind === 'recordingEnded') this.checkSavedUri(camera, notice.recording.galleryUri);
      if (notice.kind === 'stopFailed' && notice.isCertain && claimsRecording === false) {
        this.violations.add('the monitor reports a failed Stop for a take that has ended');
      }
    }
    this.checkSavedUri(camera, monitor.stores.camera.getState().recovery.lastRecovered?.galleryUri ?? null);
  }

  private checkSavedUri({ gallery }: TestPhone, reportedUri: string | null) {
    if (reportedUri === null || gallery.videos.some(({ galleryUri }) => galleryUri === reportedUri)) return;
    this.violations.add(`the monitor reports ${reportedUri} as saved`);
  }
}
