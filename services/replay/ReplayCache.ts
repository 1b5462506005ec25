import type { Payload } from '@/services/protocol/controlMessages';
import type { TakeReport } from '@/services/protocol/takeMessages';
import { clearFileCache } from '@/services/replay/clearFileCache';
import { PictureClip } from '@/services/replay/PictureClip';
import type { ReplayState, SoundStatus, TakeMedia } from '@/services/replay/replayStore';
import type { RoleContext } from '@/services/session/RoleContext';
import type { StoreWriter } from '@/services/state/storeAccess';

const MAX_CACHE_BYTES = 1_000_000_000;
/** The rest is for the sound of that take. */
const MAX_CLIP_BYTES = 0.85 * MAX_CACHE_BYTES;
/** The cache never takes the phone's free space below this. */
const MIN_FREE_BYTES = 500_000_000;

interface CacheEntry {
  clip: PictureClip;
  soundByteCount: number;
  reportedStatus: TakeReport['status'];
}

function getPictureFileName(takeId: string): string {
  return `${takeId}.frames`;
}

export function getSoundFileName(takeId: string): string {
  return `${takeId}.m4a`;
}

function getInitialSoundStatus({ trackFormat }: TakeReport): SoundStatus {
  if (trackFormat === null) return 'unavailable';
  return trackFormat.audioChannelCount === 0 ? 'absent' : 'loading';
}

/** The picture and sound of recent takes. It drops the oldest take first, and everything when the role ends. */
export class ReplayCache {
  /** Oldest first. */
  private readonly entries = new Map<string, CacheEntry>();

  constructor(
    private readonly context: RoleContext<{ replay: ReplayState }>,
    private readonly replayWriter: StoreWriter<ReplayState, 'mediaByTakeId'>,
  ) {
    context.cleanup.add(() => {
      this.entries.clear();
      clearFileCache(context.platform);
    });
  }

  /** Creates the take's clip if it has none. */
  getClip(takeId: string): PictureClip {
    const entry = this.entries.get(takeId);
    if (entry !== undefined) return entry.clip;
    const clip: PictureClip = new PictureClip(
      this.context.platform.fileCache,
      getPictureFileName(takeId),
      (byteCount) => {
        if (clip.sizeBytes + byteCount > MAX_CLIP_BYTES)
          throw new RangeError(`the clip has reached ${MAX_CLIP_BYTES} bytes`);
        this.reserveBytes(takeId, byteCount);
      },
    );
    this.entries.set(takeId, { clip, soundByteCount: 0, reportedStatus: 'recording' });
    return clip;
  }

  /** Offers a take for replay once it has ended. */
  applyReport({ report, firstFrameOffsetMs }: Payload<'take.report'>): void {
    const { id, status, durationMs } = report;
    const entry = this.entries.get(id);
    if (entry === undefined || entry.reportedStatus === status) return;
    entry.reportedStatus = status;
    entry.clip.firstFrameOffsetMs = firstFrameOffsetMs;
    const gaps = entry.clip.findGaps(durationMs);
    this.setMedia(id, { durationMs, gaps, soundStatus: getInitialSoundStatus(report), thumbnailBase64: null });
  }

  /** Does nothing for a take that is not offered. */
  updateMedia(takeId: string, changes: Partial<TakeMedia>): void {
    const media = this.context.stores.replay.getState().mediaByTakeId[takeId];
    if (media !== undefined) this.setMedia(takeId, { ...media, ...changes });
  }

  /** Empties the take's sound file, and reserves `byteCount` bytes for it. Throws when they do not fit. */
  prepareSoundFile(takeId: string, byteCount: number): void {
    const entry = this.getEntry(takeId);
    this.context.platform.fileCache.deleteFile(getSoundFileName(takeId));
    entry.soundByteCount = 0;
    this.reserveBytes(takeId, byteCount);
    entry.soundByteCount = byteCount;
  }

  dropTake(takeId: string): void {
    const { platform, stores } = this.context;
    const { [takeId]: _dropped, ...mediaByTakeId } = stores.replay.getState().mediaByTakeId;
    this.entries.delete(takeId);
    this.replayWriter.setState({ mediaByTakeId });
    try {
      platform.fileCache.deleteFile(getPictureFileName(takeId));
      platform.fileCache.deleteFile(getSoundFileName(takeId));
    } catch (error) {
      platform.logError('fileCache.deleteFile', error);
    }
  }

  private getEntry(takeId: string): CacheEntry {
    const entry = this.entries.get(takeId);
    if (entry === undefined) throw new RangeError(`the cache has no entry for takeId ${takeId}`);
    return entry;
  }

  /** Drops takes older than `takeId` until `byteCount` more bytes fit, and throws if they still do not. */
  private reserveBytes(takeId: string, byteCount: number): void {
    const entry = this.getEntry(takeId);
    for (const [oldestTakeId, oldestEntry] of this.entries) {
      if (this.hasCapacity(byteCount)) return;
      if (oldestEntry === entry) throw new RangeError(`byteCount ${byteCount} exceeds the space left for the cache`);
      this.dropTake(oldestTakeId);
    }
  }

  private hasCapacity(byteCount: number): boolean {
    let totalBytes = byteCount;
    for (const { clip, soundByteCount } of this.entries.values()) totalBytes += clip.sizeBytes + soundByteCount;
    return (
      totalBytes <= MAX_CACHE_BYTES && this.context.platform.fileCache.getFreeBytes() - byteCount >= MIN_FREE_BYTES
    );
  }

  private setMedia(takeId: string, media: TakeMedia): void {
    const { mediaByTakeId } = this.context.stores.replay.getState();
    this.replayWriter.setState({ mediaByTakeId: { ...mediaByTakeId, [takeId]: media } });
  }
}
