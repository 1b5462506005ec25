import { MemoryFileCache } from '@/dev/device/MemoryFileCache';
import { PreviewVideoFileReader } from '@/dev/media/PreviewVideoFileReader';
import type { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';
import { phoneAudioPlayer } from '@/platform/media/phoneAudioPlayer';
import type { AudioPlayback } from '@/services/platform/AudioPlayer';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';

/** expo-audio runs in a browser too, so the phone's own player gets a blob URL in place of a file. */
function openCachedSound(fileCache: MemoryFileCache, fileName: string): AudioPlayback {
  const url = URL.createObjectURL(new Blob([fileCache.readBytes(fileName, 0, Infinity)], { type: 'audio/mp4' }));
  const playback = phoneAudioPlayer.openFile(url);
  return {
    ...playback,
    close() {
      playback.close();
      URL.revokeObjectURL(url);
    },
  };
}

/** A browser rejects `play()` when `pause()` follows before the sound starts, and expo-audio drops that promise. */
function ignoreInterruptedPlay(event: PromiseRejectionEvent): void {
  if (String(event.reason).startsWith('AbortError: The play() request')) event.preventDefault();
}

export function createReplayStandIns(
  environment: PhoneEnvironment,
): Pick<ServicePlatform, 'audioPlayer' | 'fileCache' | 'videoFileReader'> {
  window.addEventListener('unhandledrejection', ignoreInterruptedPlay);
  const fileCache = new MemoryFileCache();
  return {
    audioPlayer: { openFile: (uri) => openCachedSound(fileCache, uri) },
    fileCache,
    videoFileReader: new PreviewVideoFileReader(environment, fileCache),
  };
}
