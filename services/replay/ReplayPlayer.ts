import { CleanupList } from '@/services/events/CleanupList';
import { clampToRange } from '@/services/math/clampToRange';
import { FramePacer } from '@/services/replay/FramePacer';
import { getSoundFileName, type ReplayCache } from '@/services/replay/ReplayCache';
import { ReplayClock } from '@/services/replay/ReplayClock';
import { getReplayedMedia, type ReplayState } from '@/services/replay/replayStore';
import { isTakeUnderway, type CameraState } from '@/services/session/cameraStore';
import type { RoleContext } from '@/services/session/RoleContext';
import type { StoreWriter } from '@/services/state/storeAccess';
import { watchSelection } from '@/services/state/watchSelection';
import type { VideoState } from '@/services/video/videoStore';

const TICK_INTERVAL_MS = 16;
const POSITION_STEP_MS = 100;
const SEEK_STEP_MS = 5000;
/** Playback waits this long for the picture to reach its position, and for sound that is on its way. */
const START_TIMEOUT_MS = 1500;

/** The camera's microphone would record the replay's sound. While mirroring, another app may be recording. */
export function canReplay(camera: CameraState): boolean {
  return camera.mode === 'camera' && !isTakeUnderway(camera) && camera.recordingDoubt === null;
}

/** Plays one cached take at a time in place of the live picture. */
export class ReplayPlayer {
  private readonly replayClock: ReplayClock;
  private readonly takeCleanup = new CleanupList();
  private pacer: FramePacer | null = null;
  /** Set while playback waits to start. */
  private startDeadlineMs: number | null = null;

  constructor(
    private readonly context: RoleContext<{ replay: ReplayState; video: VideoState }>,
    private readonly replayWriter: StoreWriter<ReplayState, 'takeId' | 'isPlaying' | 'positionMs'>,
    private readonly videoWriter: StoreWriter<VideoState, 'frameLayout'>,
    private readonly cache: ReplayCache,
  ) {
    this.replayClock = new ReplayClock(context.platform.clock, (error) => this.handleSoundFailure(error));
    context.cleanup.add(() => this.closeReplay());
  }

  /** Does nothing for a take that is not cached, or while the camera may be recording. */
  openReplay(takeId: string): void {
    const { platform, stores } = this.context;
    const { mediaByTakeId, takeId: openTakeId } = this.getState();
    if (takeId === openTakeId || mediaByTakeId[takeId] === undefined || !canReplay(stores.camera.getState())) return;
    this.releaseTake();
    this.replayWriter.setState({ takeId, positionMs: 0 });
    this.pacer = new FramePacer(this.context, this.videoWriter, this.cache.getClip(takeId));
    this.setPlayback(true, 0);
    this.takeCleanup.add(
      platform.clock.startInterval(TICK_INTERVAL_MS, () => this.showPosition(takeId)),
      platform.appLifecycle.onForegroundChange((isForeground) => this.pauseUnlessVisible(isForeground)),
      platform.videoDecoder.onSurfaceChange((hasSurface) => this.pauseUnlessVisible(hasSurface)),
      watchSelection(stores.camera, canReplay, () => this.closeReplay()),
      watchSelection(
        stores.replay,
        (replay) => replay.mediaByTakeId[takeId]?.soundStatus,
        () => this.updateSound(takeId),
      ),
    );
    this.updateSound(takeId);
    this.showPosition(takeId);
  }

  closeReplay(): void {
    if (this.pacer === null) return;
    this.releaseTake();
    this.replayWriter.setState({ takeId: null, isPlaying: false, positionMs: 0 });
  }

  /** At the end, it plays from the start. */
  togglePlayback(): void {
    const positionMs = this.replayClock.getPositionMs();
    if (this.getState().isPlaying) this.setPlayback(false, positionMs);
    else this.setPlayback(true, positionMs < this.getDurationMs() ? positionMs : 0);
  }

  seekTo(positionMs: number): void {
    this.setPlayback(this.getState().isPlaying, positionMs);
  }

  stepPosition(stepCount: number): void {
    this.seekTo(this.replayClock.getPositionMs() + stepCount * SEEK_STEP_MS);
  }

  private getState(): ReplayState {
    return this.context.stores.replay.getState();
  }

  private getDurationMs(): number {
    return getReplayedMedia(this.getState())?.durationMs ?? 0;
  }

  private setPlayback(isPlaying: boolean, requestedMs: number): void {
    if (this.pacer === null) return;
    const positionMs = clampToRange(requestedMs, { min: 0, max: this.getDurationMs() });
    if (positionMs < this.getState().positionMs) this.pacer.restart();
    this.replayClock.pauseAt(positionMs);
    this.startDeadlineMs = isPlaying ? this.context.platform.clock.getMonotonicMs() + START_TIMEOUT_MS : null;
    this.replayWriter.setState({ isPlaying, positionMs });
  }

  private pauseUnlessVisible(isVisible: boolean): void {
    if (!isVisible) this.setPlayback(false, this.replayClock.getPositionMs());
  }

  private showPosition(takeId: string): void {
    const positionMs = this.replayClock.getPositionMs();
    const { isPlaying, positionMs: shownMs } = this.getState();
    if (isPlaying && (positionMs >= this.getDurationMs() || this.replayClock.isStalled)) {
      this.setPlayback(false, positionMs);
    } else if (positionMs - shownMs >= POSITION_STEP_MS) {
      this.replayWriter.setState({ positionMs });
    }
    try {
      this.pacer?.showPosition(positionMs);
    } catch (error) {
      // The operating system empties the cache directory when storage is short.
      this.context.platform.logError('replay.readPicture', error);
      this.cache.dropTake(takeId);
    }
    this.startWhenReady(positionMs);
  }

  private startWhenReady(positionMs: number): void {
    if (this.startDeadlineMs === null) return;
    const isWaiting = this.pacer?.isBehind || getReplayedMedia(this.getState())?.soundStatus === 'loading';
    if (isWaiting && this.context.platform.clock.getMonotonicMs() < this.startDeadlineMs) return;
    this.startDeadlineMs = null;
    this.replayClock.playFrom(positionMs);
  }

  private updateSound(takeId: string): void {
    const { audioPlayer, fileCache } = this.context.platform;
    const soundStatus = this.getState().mediaByTakeId[takeId]?.soundStatus;
    if (soundStatus === undefined) return this.closeReplay();
    const isReady = soundStatus === 'ready';
    this.replayClock.setSound(isReady ? audioPlayer.openFile(fileCache.getUri(getSoundFileName(takeId))) : null);
  }

  private handleSoundFailure(error: unknown): void {
    const { takeId } = this.getState();
    this.context.platform.logError('audioPlayer.seekTo', error);
    if (takeId !== null) this.cache.updateMedia(takeId, { soundStatus: 'unavailable' });
  }

  private releaseTake(): void {
    this.takeCleanup.runAll();
    this.startDeadlineMs = null;
    this.replayClock.pauseAt(0);
    this.replayClock.setSound(null);
    this.pacer?.stop();
    this.pacer = null;
  }
}
