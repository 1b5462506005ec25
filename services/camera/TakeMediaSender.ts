import type { TakeJournal } from '@/services/camera/TakeJournal';
import { TaskQueue } from '@/services/events/TaskQueue';
import type { SavedVideo } from '@/services/platform/CameraDevice';
import type { ControlMessage } from '@/services/protocol/controlMessages';
import { AUDIO_CHUNK_BYTES } from '@/services/protocol/takeMessages';
import { clearFileCache } from '@/services/replay/clearFileCache';
import { isTakeUnderway } from '@/services/session/cameraStore';
import { AUDIO_BITRATE_BPS, MIN_STORAGE_TO_START_MB } from '@/services/session/recordingRules';
import type { RoleContext } from '@/services/session/RoleContext';
import { watchSelection } from '@/services/state/watchSelection';
import type { PeerConnection } from '@/services/transport/PeerConnection';

const SOUND_FILE_NAME = 'outgoing.m4a';
const THUMBNAIL_SIZE_PX = 192;

interface Transfer {
  connection: PeerConnection;
  transferId: number;
  takeId: string;
  /** Null until the sound is extracted. */
  nextOffset: number | null;
}

/** Sends the sound and thumbnail of a saved take on request. A take stops all of its work at once. */
export class TakeMediaSender {
  /** A cancelled extraction must end before the next one starts. */
  private readonly extractions = new TaskQueue();
  private transfer: Transfer | null = null;

  constructor(
    private readonly context: RoleContext,
    private readonly journal: TakeJournal,
  ) {
    context.cleanup.add(
      watchSelection(context.stores.camera, isTakeUnderway, () => this.cancelTransfer()),
      () => this.cancelTransfer(),
      () => clearFileCache(context.platform),
      () => journal.clearCachedVideos(),
    );
  }

  handleMessage(connection: PeerConnection, { type, payload }: ControlMessage): void {
    if (type === 'take.audio.pull') this.sendNextChunk(payload.transferId);
    if (type !== 'take.media.request' || isTakeUnderway(this.context.stores.camera.getState())) return;
    this.cancelTransfer();
    const transfer = { ...payload, connection, nextOffset: null };
    this.transfer = transfer;
    void this.extractions.enqueue(() => this.startTransfer(transfer));
  }

  private cancelTransfer(): void {
    if (this.transfer?.nextOffset === null) this.context.platform.videoFileReader.cancelExtraction();
    this.transfer = null;
  }

  private async startTransfer(transfer: Transfer): Promise<void> {
    if (transfer !== this.transfer) return;
    try {
      const video = await this.journal.findReadableVideo(transfer.takeId);
      if (transfer !== this.transfer) return;
      if (video === null) return this.refuseTransfer(transfer);
      void this.sendThumbnail(transfer, video);
      if (!this.hasStorageForSound(video)) return this.refuseTransfer(transfer);
      const byteCount = await this.extractSound(video);
      transfer.nextOffset = 0;
      this.sendSize(transfer, byteCount);
    } catch (error) {
      this.failTransfer(transfer, error);
    }
  }

  /** The sound file must leave enough storage for the next take. */
  private hasStorageForSound({ durationMs }: SavedVideo): boolean {
    const freeMb = this.context.stores.camera.getState().cameraStatus?.storageFreeMb ?? 0;
    const soundMb = (AUDIO_BITRATE_BPS / 8_000_000) * (durationMs / 1000);
    return freeMb - soundMb >= MIN_STORAGE_TO_START_MB;
  }

  /** Resolves with the size of the sound file. */
  private async extractSound({ readableUri }: SavedVideo): Promise<number> {
    const { fileCache, videoFileReader } = this.context.platform;
    fileCache.deleteFile(SOUND_FILE_NAME);
    await videoFileReader.extractAudio(readableUri, fileCache.getUri(SOUND_FILE_NAME));
    return fileCache.getSizeBytes(SOUND_FILE_NAME);
  }

  private async sendThumbnail({ connection, takeId }: Transfer, video: SavedVideo): Promise<void> {
    const { videoFileReader, logError } = this.context.platform;
    try {
      const thumbnailBase64 = await videoFileReader.createThumbnail(
        video.readableUri,
        video.durationMs / 2,
        THUMBNAIL_SIZE_PX,
      );
      connection.sendMessage({ type: 'take.thumbnail', payload: { takeId, thumbnailBase64 } });
    } catch (error) {
      logError('videoFileReader.createThumbnail', error);
    }
  }

  private sendNextChunk(transferId: number): void {
    const { transfer } = this;
    if (transfer?.transferId !== transferId || transfer.nextOffset === null) return;
    try {
      const bytes = this.context.platform.fileCache.readBytes(SOUND_FILE_NAME, transfer.nextOffset, AUDIO_CHUNK_BYTES);
      transfer.nextOffset += bytes.length;
      transfer.connection.sendAudioChunk({ transferId, bytes });
    } catch (error) {
      this.failTransfer(transfer, error);
    }
  }

  /** The monitor asks again for a transfer that was cancelled. */
  private failTransfer(transfer: Transfer, error: unknown): void {
    if (transfer !== this.transfer) return;
    this.context.platform.logError('camera.sendSound', error);
    this.refuseTransfer(transfer);
  }

  private refuseTransfer(transfer: Transfer): void {
    this.transfer = null;
    this.sendSize(transfer, null);
  }

  private sendSize({ connection, transferId }: Transfer, byteCount: number | null): void {
    connection.sendMessage({ type: 'take.audio.size', payload: { transferId, byteCount } });
  }
}
