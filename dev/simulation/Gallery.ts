import { createStore } from 'zustand/vanilla';

import type { TrackFormat } from '@/services/protocol/takeMessages';

export interface GalleryFile {
  name: string;
  kind: 'video' | 'photo';
  blob: Blob;
  durationMs: number;
  /** Null for a photo. */
  trackFormat: TrackFormat | null;
  /** Null while the file is being written or waits for recovery. */
  url: string | null;
}

const MIME_TYPES = { video: 'video/mp4', photo: 'image/jpeg' };

/** One phone's gallery. It lives in the page's memory, so it outlasts a restart of the app but not of the page. */
export class Gallery {
  readonly store = createStore<{ files: GalleryFile[] }>(() => ({ files: [] }));

  /** Returns the index of the new, unpublished file. */
  createFile(kind: GalleryFile['kind'], name: string, trackFormat: TrackFormat | null = null): number {
    const { files } = this.store.getState();
    const file = { name, kind, blob: new Blob([], { type: MIME_TYPES[kind] }), durationMs: 0, trackFormat, url: null };
    this.store.setState({ files: [...files, file] });
    return files.length;
  }

  appendToFile(fileIndex: number, data: BlobPart, durationMs = 0): void {
    const { blob } = this.store.getState().files[fileIndex];
    this.updateFile(fileIndex, { blob: new Blob([blob, data], { type: blob.type }), durationMs });
  }

  publishFile(fileIndex: number): GalleryFile & { url: string } {
    const file = this.store.getState().files[fileIndex];
    const url = URL.createObjectURL(file.blob);
    this.updateFile(fileIndex, { url });
    return { ...file, url };
  }

  truncateFile(fileIndex: number): void {
    this.updateFile(fileIndex, { blob: new Blob() });
  }

  getUnpublishedFileIndexes(): number[] {
    return this.store
      .getState()
      .files.flatMap(({ url, blob }, index) => (url === null && blob.size > 0 ? [index] : []));
  }

  private updateFile(fileIndex: number, changes: Partial<GalleryFile>): void {
    this.store.setState(({ files }) => ({ files: files.with(fileIndex, { ...files[fileIndex], ...changes }) }));
  }
}
