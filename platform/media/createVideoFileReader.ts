import type { VideoFileModule } from '@/modules/media';
import { mapNativeError } from '@/platform/native/nativeCalls';
import type { VideoFileReader } from '@/services/platform/VideoFileReader';

export function createVideoFileReader(module: VideoFileModule): VideoFileReader {
  return {
    extractAudio: (videoUri, outputUri) => mapNativeError(module.extractAudio(videoUri, outputUri), 'ERR_UNEXPECTED'),
    cancelExtraction: () => module.cancelExtraction(),
    createThumbnail: (videoUri, timeMs, sizePx) =>
      mapNativeError(module.createThumbnail(videoUri, timeMs, sizePx), 'ERR_UNEXPECTED'),
  };
}
