import { shallow } from 'zustand/vanilla/shallow';

import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import type { Recording, RecoveryReport } from '@/services/protocol/sessionTypes';
import { MessageRotation } from '@/services/session/MessageRotation';
import { getMessageRules, isAlert } from '@/services/session/messageRules';
import type { NoticesStore, QueuedMessage, SessionNotice, SessionWarning } from '@/services/session/noticesStore';
import { isRecordingIntact } from '@/services/session/recordingRules';
import { ReportHistory } from '@/services/session/ReportHistory';

function isUnsavedReport(notice: SessionNotice): boolean {
  return notice.kind === 'recordingEnded' && notice.recording.galleryUri === null;
}

/** Home confirms a recording that Disconnect stopped, and reports one that lacks sound or did not reach the gallery. */
function isShownOnHome(notice: SessionNotice): boolean {
  if (notice.kind !== 'recordingEnded') return false;
  return notice.recording.endReason === 'link' || !isRecordingIntact(notice.recording);
}

/** Adds, orders, expires and dismisses notices. It outlasts a role, because Home shows some of them. */
export class NoticeQueue {
  private readonly history: ReportHistory;
  private readonly rotation: MessageRotation<QueuedMessage>;
  private notices: SessionNotice[] = [];
  private warnings: SessionWarning[] = [];

  constructor(platform: ServicePlatform, store: NoticesStore) {
    this.history = new ReportHistory(platform);
    this.rotation = new MessageRotation(platform.clock, getMessageRules, (messages) => {
      this.notices = this.notices.filter((notice) => messages.includes(notice));
      store.setState({ notices: this.notices, messages });
    });
  }

  load(): Promise<void> {
    return this.history.load();
  }

  addNotice(notice: SessionNotice): void {
    this.notices = [...this.notices.filter(({ kind }) => kind !== notice.kind), notice];
    this.updateRotation();
  }

  setWarnings(warnings: SessionWarning[]): void {
    if (shallow(warnings, this.warnings)) return;
    this.warnings = warnings;
    this.updateRotation();
  }

  setPaused(isPaused: boolean): void {
    this.rotation.setPaused(isPaused);
  }

  /** The camera repeats its last recording in each `record.state`; the user is told once. */
  reportRecording(recording: Recording): void {
    if (this.history.addId(recording.id)) this.addNotice({ kind: 'recordingEnded', recording });
  }

  reportRecovery({ lastRecovered }: RecoveryReport): void {
    if (lastRecovered === null || !this.history.addId(lastRecovered.galleryUri)) return;
    this.removeNotices(isUnsavedReport);
    this.addNotice({ kind: 'videoRecovered', durationSec: lastRecovered.durationSec });
  }

  dismissNotice(kind: SessionNotice['kind']): void {
    this.removeNotices((notice) => notice.kind === kind);
  }

  dismissAlerts(): void {
    this.removeNotices((notice) => isAlert(notice) || notice.kind === 'videoRecovered');
  }

  dismissAllNotices(): void {
    this.removeNotices(() => true);
  }

  keepOnlyHomeNotices(): void {
    this.setWarnings([]);
    this.removeNotices((notice) => !isShownOnHome(notice));
  }

  private removeNotices(shouldRemove: (notice: SessionNotice) => boolean): void {
    if (!this.notices.some(shouldRemove)) return;
    this.notices = this.notices.filter((notice) => !shouldRemove(notice));
    this.updateRotation();
  }

  private updateRotation(): void {
    const newestFirst = [...this.notices].reverse();
    this.rotation.setMessages([...newestFirst, ...this.warnings]);
  }
}
