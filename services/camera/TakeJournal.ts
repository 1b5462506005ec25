import { z } from 'zod';

import { completeFaults } from '@/services/camera/TakeFaultTracker';
import { EventChannel } from '@/services/events/EventChannel';
import type { SavedVideo } from '@/services/platform/CameraDevice';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import { takeReportSchema, type TakeReport } from '@/services/protocol/takeMessages';
import { RecordStorage } from '@/services/storage/RecordStorage';
import type { RecordFormat } from '@/services/storage/storedRecord';

const entrySchema = z.object({
  /** Only this monitor is told about the take. */
  monitorId: z.string(),
  report: takeReportSchema,
  /** From the request to open the file to its first frame. Null while it has none, and the take is not reported. */
  firstFrameOffsetMs: z.number().nullable(),
  acknowledgedStatus: takeReportSchema.shape.status.nullable(),
});
export type JournalEntry = z.infer<typeof entrySchema>;

/** The take whose file is being opened or written. `originAtMs` is the `Clock` time of the request to open it. */
interface OpenTake {
  takeId: string;
  originAtMs: number;
}

const STORAGE_KEY = 'takeJournal';
const RECORD_FORMAT: RecordFormat<JournalEntry[]> = { version: 1, schema: z.array(entrySchema) };
/** These stay after their acknowledgement, so that no new file gets one of their names. */
const RECENT_ENTRY_COUNT = 20;
/** A file that is shorter than its take by more than this was cut off. */
const DURATION_TOLERANCE_MS = 500;

export function needsReport({ firstFrameOffsetMs, acknowledgedStatus, report }: JournalEntry): boolean {
  return firstFrameOffsetMs !== null && acknowledgedStatus !== report.status;
}

/** The camera's stored record of each take, kept until it is in the gallery and its monitor has stored that. */
export class TakeJournal {
  openTake: OpenTake | null = null;
  entries: JournalEntry[] = [];
  private readonly records: RecordStorage;
  private readonly videosByTakeId = new Map<string, SavedVideo>();
  private readonly openedTakes = new EventChannel();
  private readonly changedEntries = new EventChannel<JournalEntry>();

  readonly onTakeOpen = this.openedTakes.subscribe;
  readonly onEntryChange = this.changedEntries.subscribe;

  constructor(private readonly platform: ServicePlatform) {
    this.records = new RecordStorage(platform);
  }

  /** The app ended during a take that is still `recording`, or during its save if it has an `endReason`. */
  async load(): Promise<void> {
    const entries = (await this.records.loadRecord(STORAGE_KEY, RECORD_FORMAT)) ?? [];
    this.entries = entries.map(({ report, ...entry }) => ({
      ...entry,
      report:
        report.status === 'recording'
          ? { ...report, status: 'unsaved', endReason: report.endReason ?? 'error' }
          : report,
    }));
  }

  /** Call it before the file exists, so that recovery never finds a file that has no entry. */
  addTake(report: TakeReport, monitorId: string, originAtMs: number): void {
    const firstRecentIndex = this.entries.length - RECENT_ENTRY_COUNT;
    const keptEntries = this.entries.filter(
      (entry, index) => index >= firstRecentIndex || entry.acknowledgedStatus !== 'saved',
    );
    this.saveEntries([...keptEntries, { monitorId, report, firstFrameOffsetMs: null, acknowledgedStatus: null }]);
    this.openTake = { takeId: report.id, originAtMs };
    this.openedTakes.emit();
  }

  /** For a take whose file did not open. */
  removeTake(takeId: string): void {
    this.openTake = null;
    this.saveEntries(this.entries.filter(({ report }) => report.id !== takeId));
  }

  updateTake(report: TakeReport, firstFrameOffsetMs: number): void {
    if (report.id === this.openTake?.takeId && report.status !== 'recording') this.openTake = null;
    const entry = this.updateEntry(report.id, { report, firstFrameOffsetMs });
    if (entry !== undefined) this.changedEntries.emit(entry);
  }

  markSaved(report: TakeReport, firstFrameOffsetMs: number, video: SavedVideo): void {
    const { fileName, trackFormat } = video;
    const durationMs = Math.round(video.durationMs);
    const faults = completeFaults(report.faults, durationMs, Math.round(video.audioDurationMs));
    this.videosByTakeId.set(report.id, video);
    this.updateTake({ ...report, status: 'saved', fileName, durationMs, trackFormat, faults }, firstFrameOffsetMs);
  }

  markRecovered(video: SavedVideo): void {
    // The gallery appends " (1)" to a name that is taken.
    const requestedName = video.fileName.replace(/ \(\d+\)/, '');
    const entry = this.entries.find(({ report }) => report.status === 'unsaved' && report.fileName === requestedName);
    if (entry === undefined) return;
    const { report, firstFrameOffsetMs } = entry;
    const isTruncated = video.durationMs < report.durationMs - DURATION_TOLERANCE_MS;
    this.markSaved(isTruncated ? { ...report, endReason: 'error' } : report, firstFrameOffsetMs ?? 0, video);
  }

  listUnsavedReports(): TakeReport[] {
    return this.entries.map(({ report }) => report).filter(({ status }) => status === 'unsaved');
  }

  acknowledgeReport(takeId: string, acknowledgedStatus: TakeReport['status']): void {
    this.updateEntry(takeId, { acknowledgedStatus });
  }

  /** Resolves with null if the app cannot read the take's file. Must not be called during a recording. */
  async findReadableVideo(takeId: string): Promise<SavedVideo | null> {
    const cachedVideo = this.videosByTakeId.get(takeId);
    if (cachedVideo !== undefined) return cachedVideo;
    // With add-only access to Photos, iOS reads only a clone in the `FileCache`, which has been emptied since.
    if (this.platform.deviceInfo.platform === 'ios') return null;
    const entry = this.entries.find(({ report }) => report.id === takeId && report.status === 'saved');
    return entry === undefined ? null : this.platform.camera.findSavedVideo(entry.report.fileName);
  }

  /** Call it when the `FileCache` is emptied, which invalidates each `readableUri` on iOS. */
  clearCachedVideos(): void {
    this.videosByTakeId.clear();
  }

  private updateEntry(takeId: string, changes: Partial<JournalEntry>): JournalEntry | undefined {
    const index = this.entries.findIndex(({ report }) => report.id === takeId);
    if (index === -1) return undefined;
    this.saveEntries(
      this.entries.map((entry, otherIndex) => (otherIndex === index ? { ...entry, ...changes } : entry)),
    );
    return this.entries[index];
  }

  private saveEntries(entries: JournalEntry[]): void {
    this.entries = entries;
    this.records.setRecord(STORAGE_KEY, RECORD_FORMAT, entries);
    void this.records.saveChanges();
  }
}
