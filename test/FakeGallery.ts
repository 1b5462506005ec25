import type { SavedVideo, UnsavedFile } from '@/services/platform/CameraDevice';
import type { CaptureFormat } from '@/services/protocol/cameraSettings';

export interface GalleryVideo extends SavedVideo, CaptureFormat {
  isWatermarked: boolean;
  /** The `Clock` time of the first frame. */
  startedAtMs: number;
}

const FRAME_HEIGHTS = { '720p': 720, '1080p': 1080, '4K': 2160 };
const FILE_BYTES_PER_MS = 2000;

function describeUnsavedFile({ galleryUri, durationMs }: SavedVideo, isPlayable: boolean): UnsavedFile {
  return { fileUri: galleryUri, sizeBytes: durationMs * FILE_BYTES_PER_MS, isPlayable };
}

/** What survives a restart of the app. */
export class FakeGallery {
  readonly videos: GalleryVideo[] = [];
  readonly unfinishedVideos: GalleryVideo[] = [];
  /** What a crash left in a state that does not play. */
  unplayableFiles: UnsavedFile[] = [];
  /** While true, every video stays unfinished, in `stopRecording`, an abort and `recoverRecordings` alike. */
  refusesVideos = false;
  /** While true, each new file finds its name taken. */
  renamesVideos = false;
  photoCount = 0;
  startedRecordingCount = 0;

  createFile(requestedName: string, format: CaptureFormat, rotationDegrees: number, hasAudio: boolean) {
    const galleryUri = `gallery://videos/${++this.startedRecordingCount}`;
    const height = FRAME_HEIGHTS[format.resolution];
    const audioFormat = { audioChannelCount: hasAudio ? 2 : 0, audioSampleRateHz: hasAudio ? 48_000 : 0 };
    return {
      ...format,
      galleryUri,
      readableUri: galleryUri,
      fileName: this.getFinalName(requestedName),
      trackFormat: { width: (height * 16) / 9, height, rotationDegrees, ...audioFormat },
    };
  }

  finishVideo(video: GalleryVideo) {
    this.videos.push(...this.unfinishedVideos.splice(this.unfinishedVideos.indexOf(video), 1));
  }

  /** Leaves the newest unfinished video in a state that does not play. */
  damageLastVideo() {
    this.unplayableFiles.push(describeUnsavedFile(this.unfinishedVideos.pop()!, false));
  }

  recoverVideos() {
    const videos = this.refusesVideos ? [] : this.unfinishedVideos.splice(0);
    this.videos.push(...videos);
    return videos;
  }

  listUnsavedFiles() {
    return [...this.unfinishedVideos.map((video) => describeUnsavedFile(video, true)), ...this.unplayableFiles];
  }

  findVideo(requestedName: string) {
    return this.videos.find(({ fileName }) => fileName === this.getFinalName(requestedName)) ?? null;
  }

  private getFinalName(requestedName: string) {
    return this.renamesVideos ? requestedName.replace('.', ' (1).') : requestedName;
  }
}
