import { createStore } from 'zustand/vanilla';

export interface GalleryFile {
  name: string;
  kind: 'video' | 'photo';
  blob: Blob;
  durationMs: number;
  /** Null while the file is being written or waits for recovery. */
  url: string | null;
}

const FILE_TYPES = {
  video: { extension: 'mp4', mimeType: 'video/mp4' },
  photo: { extension: 'jpg', mimeType: 'image/jpeg' },
};

/** One phone's gallery. It lives in the page's memory, so it outlasts a restart of the app but not of the page. */
export class Gallery {
  readonly store = createStore<{ files: GalleryFile[] }>(() => ({ files: [] }));

  /** Returns the index of the new, unpublished file. */
  createFile(kind: GalleryFile['kind']): number {
    const { files } = this.store.getState();
    const { extension, mimeType } = FILE_TYPES[kind];
    const name = `Viewpair-${files.length + 1}.${extension}`;
    const file = { name, kind, blob: new Blob([], { type: mimeType }), durationMs: 0, url: null };
    this.store.setState({ files: [...files, file] });
    return files.length;
  }

  appendToFile(fileIndex: number, data: BlobPart, durationMs = 0): void {
    const { blob } = this.store.getState().files[fileIndex];
    this.updateFile(fileIndex, { blob: new Blob([blob, data], { type: blob.type }), durationMs });
  }

  publishFile(fileIndex: number): { galleryUri: string; durationMs: number } {
    const { blob, durationMs } = this.store.getState().files[fileIndex];
    const url = URL.createObjectURL(blob);
    this.updateFile(fileIndex, { url });
    return { galleryUri: url, durationMs };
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
