import { CleanupList } from '@/services/events/CleanupList';
import type { ControlMessage } from '@/services/protocol/controlMessages';
import type { AudioChunk } from '@/services/protocol/packets';
import { AUDIO_CHUNK_BYTES } from '@/services/protocol/takeMessages';
import { PullWindow } from '@/services/replay/PullWindow';
import { getSoundFileName, type ReplayCache } from '@/services/replay/ReplayCache';
import { getReplayedMedia, isReplaying, type ReplayState } from '@/services/replay/replayStore';
import { isTakeUnderway } from '@/services/session/cameraStore';
import { isLinkLive } from '@/services/session/connectionStore';
import type { RoleContext } from '@/services/session/RoleContext';
import { watchSelection } from '@/services/state/watchSelection';
import { RestartableTimer } from '@/services/time/RestartableTimer';
import type { PeerConnection } from '@/services/transport/PeerConnection';

/** The delay that audio chunks may add to the live picture. */
const LIVE_QUEUE_DELAY_MS = 15;
/** During replay the live picture is paused, so only the answers to commands wait behind them. */
const REPLAY_QUEUE_DELAY_MS = 50;

interface Transfer {
  transferId: number;
  takeId: string;
  window: PullWindow;
  unpulledByteCount: number;
  missingByteCount: number;
}

/** Fetches the sound and thumbnail of cached takes over one connection, between takes. */
export class MediaDownloader {
  private readonly cleanup = new CleanupList();
  private readonly idleTimer: RestartableTimer;
  private transfer: Transfer | null = null;
  private transferCount = 0;

  constructor(
    private readonly context: RoleContext<{ replay: ReplayState }>,
    private readonly connection: PeerConnection,
    private readonly cache: ReplayCache,
  ) {
    const { camera, connection: connectionStore, replay } = context.stores;
    this.idleTimer = new RestartableTimer(context.platform.clock);
    this.cleanup.add(
      () => this.idleTimer.cancel(),
      connection.onMessage((message) => this.handleMessage(message)),
      connection.onAudioChunk((chunk) => this.receiveChunk(chunk)),
      watchSelection(camera, isTakeUnderway, () => this.updateTransfer()),
      watchSelection(connectionStore, isLinkLive, () => this.updateTransfer()),
      watchSelection(replay, findNextTakeId, () => this.updateTransfer()),
    );
  }

  stop(): void {
    this.cleanup.runAll();
  }

  private updateTransfer(): void {
    const { camera, connection, replay } = this.context.stores;
    const canTransfer = isLinkLive(connection.getState()) && !isTakeUnderway(camera.getState());
    const takeId = canTransfer ? findNextTakeId(replay.getState()) : null;
    if (takeId === this.transfer?.takeId) return;
    this.idleTimer.cancel();
    this.transfer = null;
    if (takeId === null) return;

    const transferId = ++this.transferCount;
    this.transfer = { transferId, takeId, window: new PullWindow(), unpulledByteCount: 0, missingByteCount: 0 };
    this.connection.sendMessage({ type: 'take.media.request', payload: { takeId, transferId } });
  }

  private handleMessage({ type, payload }: ControlMessage): void {
    if (type === 'take.thumbnail') this.cache.updateMedia(payload.takeId, { thumbnailBase64: payload.thumbnailBase64 });
    if (type !== 'take.audio.size') return;
    const { transferId, byteCount } = payload;
    this.continueTransfer(transferId, (transfer) => {
      if (byteCount === null) return this.cache.updateMedia(transfer.takeId, { soundStatus: 'unavailable' });
      this.cache.prepareSoundFile(transfer.takeId, byteCount);
      transfer.unpulledByteCount = byteCount;
      transfer.missingByteCount = byteCount;
      this.pullChunks(transfer);
    });
  }

  private receiveChunk(chunk: AudioChunk): void {
    this.continueTransfer(chunk.transferId, (transfer) => {
      transfer.missingByteCount -= chunk.bytes.length;
      if (transfer.missingByteCount < 0) throw new RangeError(`transfer ${chunk.transferId} exceeds its byteCount`);
      this.context.platform.fileCache.appendBytes(getSoundFileName(transfer.takeId), chunk.bytes);
      if (transfer.missingByteCount === 0) this.cache.updateMedia(transfer.takeId, { soundStatus: 'ready' });
      else this.scheduleNextPull(transfer);
    });
  }

  /** Runs `step` unless the transfer has been replaced. A step that throws leaves the take without sound. */
  private continueTransfer(transferId: number, step: (transfer: Transfer) => void): void {
    const { transfer } = this;
    if (transfer?.transferId !== transferId) return;
    try {
      step(transfer);
    } catch (error) {
      this.context.platform.logError('replay.downloadSound', error);
      this.cache.updateMedia(transfer.takeId, { soundStatus: 'unavailable' });
    }
  }

  private scheduleNextPull(transfer: Transfer): void {
    const { platform, stores } = this.context;
    const queueDelayMs = isReplaying(stores.replay.getState()) ? REPLAY_QUEUE_DELAY_MS : LIVE_QUEUE_DELAY_MS;
    const maxRoundTripMs = (this.connection.getMinRoundTripMs() ?? 0) + queueDelayMs;
    const idleMs = transfer.window.addChunk(platform.clock.getMonotonicMs(), maxRoundTripMs);
    if (idleMs > 0) this.idleTimer.restart(idleMs, () => this.pullChunks(transfer));
    else this.pullChunks(transfer);
  }

  private pullChunks(transfer: Transfer): void {
    while (transfer.unpulledByteCount > 0 && transfer.window.canPull) {
      transfer.unpulledByteCount -= AUDIO_CHUNK_BYTES;
      transfer.window.addPull(this.context.platform.clock.getMonotonicMs());
      this.connection.sendMessage({ type: 'take.audio.pull', payload: { transferId: transfer.transferId } });
    }
  }
}

/** Of the takes that lack their sound: the one in replay, or else the newest. */
function findNextTakeId(replay: ReplayState): string | null {
  if (getReplayedMedia(replay)?.soundStatus === 'loading') return replay.takeId;
  const { mediaByTakeId } = replay;
  return Object.keys(mediaByTakeId).findLast((takeId) => mediaByTakeId[takeId]?.soundStatus === 'loading') ?? null;
}
