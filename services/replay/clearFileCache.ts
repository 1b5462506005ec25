import type { ServicePlatform } from '@/services/platform/ServicePlatform';

/** For launch and the end of a role. Never throws. */
export function clearFileCache({ fileCache, logError }: ServicePlatform): void {
  try {
    fileCache.deleteAllFiles();
  } catch (error) {
    logError('fileCache.deleteAllFiles', error);
  }
}
