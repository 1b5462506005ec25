import type { Recording } from '@/services/protocol/sessionTypes';
import type { NoticesStore, SessionNotice } from '@/services/session/noticesStore';
import type { Clock } from '@/services/time/Clock';

const NOTICE_DURATIONS_MS: Record<SessionNotice['kind'], number> = {
  recordingEnded: 5_000,
  photoSaved: 4_000,
  commandRefused: 7_000,
  newerPeer: 30_000,
  transportFallback: 15_000,
  freeTimeWarning: 10_000,
};

/** A recording that the user did not stop is reported until they dismiss it or record again. */
function isAlert(notice: SessionNotice): boolean {
  return notice.kind === 'recordingEnded' && !['user', 'link'].includes(notice.recording.endReason);
}

/** Home confirms a recording that Disconnect stopped, and reports one that did not reach the gallery. */
function isShownOnHome(notice: SessionNotice): boolean {
  if (notice.kind !== 'recordingEnded') return false;
  return notice.recording.endReason === 'link' || notice.recording.galleryUri === null;
}

/** Adds, expires and dismisses notices. It outlasts a role, because Home shows some of them. */
export class NoticeQueue {
  private reportedRecordingId: string | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly store: NoticesStore,
  ) {}

  addNotice(notice: SessionNotice): void {
    this.store.setState(({ notices }) => ({
      notices: [...notices.filter(({ kind }) => kind !== notice.kind), notice],
    }));
    if (isAlert(notice)) return;
    this.clock.startTimeout(NOTICE_DURATIONS_MS[notice.kind], () => this.removeNotices((other) => other === notice));
  }

  /** The camera repeats its last recording in each `record.state`; the user is told once. */
  reportRecording(recording: Recording): void {
    if (recording.id === this.reportedRecordingId) return;
    this.reportedRecordingId = recording.id;
    this.addNotice({ kind: 'recordingEnded', recording });
  }

  dismissNotice(kind: SessionNotice['kind']): void {
    this.removeNotices((notice) => notice.kind === kind);
  }

  dismissAlerts(): void {
    this.removeNotices(isAlert);
  }

  dismissAllNotices(): void {
    this.removeNotices(() => true);
  }

  keepOnlyHomeNotices(): void {
    this.removeNotices((notice) => !isShownOnHome(notice));
  }

  private removeNotices(shouldRemove: (notice: SessionNotice) => boolean): void {
    const { notices } = this.store.getState();
    if (notices.some(shouldRemove)) this.store.setState({ notices: notices.filter((notice) => !shouldRemove(notice)) });
  }
}
