import { TakeFaultTracker } from '@/services/camera/TakeFaultTracker';
import { needsReport, type JournalEntry, type TakeJournal } from '@/services/camera/TakeJournal';
import type { SavedVideo } from '@/services/platform/CameraDevice';
import type { RecordingEndReason } from '@/services/protocol/sessionTypes';
import { MAX_TAKE_NUMBER, type TakeLabel, type TakeReport } from '@/services/protocol/takeMessages';
import type { RoleContext } from '@/services/session/RoleContext';
import { createFileName, sanitizeNamePrefix } from '@/services/takes/takeNames';

const FILE_EXTENSIONS = { android: 'mp4', ios: 'mov' };

/** The monitor counted without any take whose report was still on its way. */
function correctLabel(label: TakeLabel, monitorId: string, entries: JournalEntry[]): TakeLabel {
  const namePrefix = sanitizeNamePrefix(label.namePrefix);
  const nextNumbers = entries
    .filter(
      (entry) => entry.monitorId === monitorId && needsReport(entry) && entry.report.label.namePrefix === namePrefix,
    )
    .map(({ report }) => report.label.takeNumber + 1);
  return { ...label, namePrefix, takeNumber: Math.min(MAX_TAKE_NUMBER, Math.max(label.takeNumber, ...nextNumbers)) };
}

/** Names one take, and keeps its journal entry current from the request to open its file until it has ended. */
export class ActiveTake {
  readonly report: TakeReport;
  private readonly originAtMs: number;
  private faultTracker: TakeFaultTracker | null = null;
  private firstFrameOffsetMs = 0;
  private isOffsetExact = false;
  private stoppedAtMs: number | null = null;

  /** Without `requestedLabel`, the take follows the camera's own count. */
  constructor(
    private readonly context: RoleContext,
    private readonly journal: TakeJournal,
    requestedLabel: TakeLabel | undefined,
  ) {
    const { clock, deviceInfo, random } = context.platform;
    const { settings, takeNumber } = context.stores.camera.getState();
    const monitorId = context.stores.connection.getState().peer?.deviceId ?? '';
    const defaultLabel = { namePrefix: '', takeNumber: takeNumber + 1, position: null, replacedTakeId: null };
    const label = correctLabel(requestedLabel ?? defaultLabel, monitorId, journal.entries);
    const date = clock.getDate();
    const usedNames = journal.entries.map(({ report }) => report.fileName);
    this.report = {
      id: random.createUuid(),
      label,
      status: 'recording',
      fileName: createFileName({ ...label, date, extension: FILE_EXTENSIONS[deviceInfo.platform] }, usedNames),
      startedAt: date.toISOString(),
      durationMs: 0,
      resolution: settings.resolution,
      fps: settings.fps,
      trackFormat: null,
      endReason: null,
      faults: [],
    };
    this.originAtMs = clock.getMonotonicMs();
    journal.addTake(this.report, monitorId, this.originAtMs);
  }

  cancelTake(): void {
    this.journal.removeTake(this.report.id);
  }

  markStarted(firstFrameTimeMs: number | null): void {
    this.isOffsetExact = firstFrameTimeMs !== null;
    this.firstFrameOffsetMs = (firstFrameTimeMs ?? this.context.platform.clock.getMonotonicMs()) - this.originAtMs;
    // Each fault is stored at once, so that it outlasts a crash.
    this.faultTracker = new TakeFaultTracker(this.context, () => this.saveProgress());
    this.saveProgress();
  }

  markStopped(): void {
    this.stoppedAtMs = this.context.platform.clock.getMonotonicMs();
    this.faultTracker?.stop();
  }

  finishTake(endReason: RecordingEndReason, video: SavedVideo | null): void {
    if (this.stoppedAtMs === null) this.faultTracker?.stop(video?.durationMs);
    const report = { ...this.getProgress(), endReason };
    if (video === null) return this.journal.updateTake({ ...report, status: 'unsaved' }, this.firstFrameOffsetMs);

    // Android reports its start only after the encoder's delay, but ends the file at the time of the stop call.
    if (!this.isOffsetExact && this.stoppedAtMs !== null) {
      this.firstFrameOffsetMs = Math.min(
        this.firstFrameOffsetMs,
        this.stoppedAtMs - video.durationMs - this.originAtMs,
      );
    }
    this.journal.markSaved(report, this.firstFrameOffsetMs, video);
  }

  private getProgress(): TakeReport {
    const { faultTracker, report } = this;
    return faultTracker ? { ...report, durationMs: faultTracker.getElapsedMs(), faults: faultTracker.faults } : report;
  }

  private saveProgress(): void {
    this.journal.updateTake(this.getProgress(), this.firstFrameOffsetMs);
  }
}
