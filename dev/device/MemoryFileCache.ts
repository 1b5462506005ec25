import type { FileCache } from '@/services/platform/FileCache';
import { findLastIndexAtMost } from '@/services/scriptText/TextRange';

interface FilePart {
  offset: number;
  bytes: Uint8Array;
}

/** For the preview and the tests. A file's URI is its name. */
export class MemoryFileCache implements FileCache {
  /** The phone's free space while the cache is empty. */
  capacityBytes = 64_000_000_000;
  private readonly files = new Map<string, FilePart[]>();

  get fileNames(): string[] {
    return [...this.files.keys()];
  }

  getUri(fileName: string): string {
    return fileName;
  }

  getSizeBytes(fileName: string): number {
    const lastPart = this.files.get(fileName)?.at(-1);
    return lastPart === undefined ? 0 : lastPart.offset + lastPart.bytes.length;
  }

  getFreeBytes(): number {
    return this.fileNames.reduce((freeBytes, fileName) => freeBytes - this.getSizeBytes(fileName), this.capacityBytes);
  }

  appendBytes(fileName: string, bytes: Uint8Array): void {
    if (bytes.length > this.getFreeBytes()) throw new Error(`no space for ${bytes.length} bytes of ${fileName}`);
    const parts = this.files.get(fileName) ?? [];
    parts.push({ offset: this.getSizeBytes(fileName), bytes: bytes.slice() });
    this.files.set(fileName, parts);
  }

  readBytes(fileName: string, offset: number, byteCount: number): Uint8Array<ArrayBuffer> {
    const parts = this.files.get(fileName);
    if (parts === undefined) throw new Error(`the cache has no file ${fileName}`);
    const result = new Uint8Array(Math.max(0, Math.min(byteCount, this.getSizeBytes(fileName) - offset)));
    for (
      let index = findLastIndexAtMost(parts, 'offset', offset), filledCount = 0;
      filledCount < result.length;
      index++
    ) {
      const start = offset + filledCount - parts[index].offset;
      const bytes = parts[index].bytes.subarray(start, start + result.length - filledCount);
      result.set(bytes, filledCount);
      filledCount += bytes.length;
    }
    return result;
  }

  deleteFile(fileName: string): void {
    this.files.delete(fileName);
  }

  deleteAllFiles(): void {
    this.files.clear();
  }
}
