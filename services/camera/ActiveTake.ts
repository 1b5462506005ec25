import { TakeFaultTracker } from '@/services/camera/TakeFaultTracker';
import { needsReport, type JournalEntry, type TakeJournal } from '@/services/camera/TakeJournal';
import { CleanupList } from '@/services/events/CleanupList';
import type { SavedVideo } from '@/services/platform/CameraDevice';
import type { RecordingEndReason } from '@/services/protocol/sessionTypes';
import { MAX_TAKE_NUMBER, type TakeLabel, type TakeReport } from '@/services/protocol/takeMessages';
import type { RoleContext } from '@/services/session/RoleContext';
import { createFileName, sanitizeNamePrefix } from '@/services/takes/takeNames';

const FILE_EXTENSIONS = { android: 'mp4', ios: 'mov' };
/** A crash loses at most this much of a take's duration and faults. */
const PROGRESS_INTERVAL_MS = 1000;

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
  report: TakeReport;
  private readonly tracking = new CleanupList();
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
    this.faultTracker = new TakeFaultTracker(this.context, this.tracking);
    this.tracking.add(this.context.platform.clock.startInterval(PROGRESS_INTERVAL_MS, () => this.saveProgress()));
    this.saveProgress();
  }

  /** Stores `endReason` before the save, so that it outlasts a crash during it. */
  markStopped(endReason: RecordingEndReason): void {
    this.stoppedAtMs = this.context.platform.clock.getMonotonicMs();
    this.tracking.runAll();
    this.report = { ...this.report, endReason };
    this.saveProgress();
  }

  finishTake(endReason: RecordingEndReason, video: SavedVideo | null): void {
    this.tracking.runAll();
    if (this.stoppedAtMs === null) this.updateProgress(video?.durationMs);
    const report = { ...this.report, endReason };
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

  private updateProgress(fileDurationMs?: number): void {
    this.report = { ...this.report, ...this.faultTracker?.getProgress(fileDurationMs) };
  }

  private saveProgress(): void {
    this.updateProgress();
    this.journal.updateTake(this.report, this.firstFrameOffsetMs);
  }
}
