import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';

import type { FileCache } from '@/services/platform/FileCache';

/** modules/media/ios/Recording/SavedVideo.swift also writes to it. */
const DIRECTORY_NAME = 'replay';

function getDirectory(): Directory {
  return new Directory(Paths.cache, DIRECTORY_NAME);
}

function getFile(fileName: string): File {
  return new File(Paths.cache, DIRECTORY_NAME, fileName);
}

function accessFile<Result>(file: File, mode: FileMode, access: (handle: FileHandle) => Result): Result {
  const handle = file.open(mode);
  try {
    return access(handle);
  } finally {
    handle.close();
  }
}

export const phoneFileCache: FileCache = {
  getUri(fileName) {
    // Native code writes to the URI, and creates no directory.
    getDirectory().create({ idempotent: true });
    return getFile(fileName).uri;
  },
  getSizeBytes: (fileName) => getFile(fileName).size,
  getFreeBytes: () => Paths.availableDiskSpace,
  appendBytes(fileName, bytes) {
    const file = getFile(fileName);
    if (!file.exists) file.create({ intermediates: true });
    accessFile(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
  },
  readBytes(fileName, offset, byteCount) {
    return accessFile(getFile(fileName), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    });
  },
  deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
  deleteAllFiles() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
