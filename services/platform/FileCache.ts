/** A directory of temporary files for replay. Every call is synchronous, and throws when storage fails. */
export interface FileCache {
  getUri(fileName: string): string;
  getSizeBytes(fileName: string): number;
  /** The free space of the phone. */
  getFreeBytes(): number;
  /** Creates the file if it is absent. */
  appendBytes(fileName: string, bytes: Uint8Array): void;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readBytes(fileName: string, offset: number, byteCount: number): Uint8Array;
  /** Does nothing if the file is absent. */
  deleteFile(fileName: string): void;
  deleteAllFiles(): void;
}
