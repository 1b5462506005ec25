import type { GalleryFile } from '@/dev/simulation/Gallery';
import type { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';
import type { SavedVideo, UnsavedFile } from '@/services/platform/CameraDevice';

/** How much of a recording has sound under the `soundIsLost` fault. */
const REMAINING_SOUND_FRACTION = 0.25;

/** Moves recordings into the phone's gallery, subject to its faults. An unsaved file's URI is its index. */
export class VideoFiles {
  constructor(private readonly environment: PhoneEnvironment) {}

  publishFile(fileIndex: number): SavedVideo {
    this.environment.throwOnFault('galleryFails', 'ERR_GALLERY_FAILED');
    return this.describeVideo(this.environment.phone.gallery.publishFile(fileIndex));
  }

  recoverFiles(): SavedVideo[] {
    if (this.environment.conditions.fault === 'galleryFails') return [];
    const playableFiles = this.listUnsavedFiles().filter(({ isPlayable }) => isPlayable);
    return playableFiles.map(({ fileUri }) => this.publishFile(Number(fileUri)));
  }

  listUnsavedFiles(): UnsavedFile[] {
    const { gallery } = this.environment.phone;
    const { files } = gallery.store.getState();
    return gallery.getUnpublishedFileIndexes().map((fileIndex) => ({
      fileUri: String(fileIndex),
      sizeBytes: files[fileIndex].blob.size,
      // A file that ended before its first fragment has only a header.
      isPlayable: files[fileIndex].durationMs > 0 && this.environment.conditions.fault !== 'unsavedFileIsDamaged',
    }));
  }

  deleteUnsavedFile(fileUri: string): void {
    const isListed = this.listUnsavedFiles().some((file) => file.fileUri === fileUri);
    if (isListed) this.environment.phone.gallery.truncateFile(Number(fileUri));
  }

  findSavedVideo(fileName: string): SavedVideo | null {
    const { files } = this.environment.phone.gallery.store.getState();
    const file = files.find(({ name, url }) => name === fileName && url !== null);
    return file === undefined ? null : this.describeVideo(file);
  }

  private describeVideo({ url, name, durationMs, trackFormat }: GalleryFile): SavedVideo {
    if (url === null || trackFormat === null) throw new RangeError(`file ${name} is not a published video`);
    const soundFraction = this.environment.conditions.fault === 'soundIsLost' ? REMAINING_SOUND_FRACTION : 1;
    return {
      galleryUri: url,
      readableUri: url,
      fileName: name,
      trackFormat,
      durationMs,
      audioDurationMs: durationMs * soundFraction,
    };
  }
}
