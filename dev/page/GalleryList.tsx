import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { GalleryFile } from '@/dev/simulation/Gallery';
import type { SimulatedPhone } from '@/dev/simulation/Simulation';

function formatFileDetails({ kind, blob, durationMs }: GalleryFile): string {
  const size = `${(blob.size / 1_000_000).toFixed(1)} MB`;
  return kind === 'video' ? `${Math.round(durationMs / 1000)} s · ${size}` : size;
}

/** One phone's files, newest first. Each opens in the browser's own player. */
export function GalleryList({ phone }: { phone: SimulatedPhone }): ReactNode {
  const files = useStore(phone.gallery.store, (gallery) => gallery.files);
  return files.toReversed().map((file) => (
    <li key={file.name}>
      {file.url === null ? (
        <span>Unfinished recording</span>
      ) : (
        <a href={file.url} target="_blank">
          {file.name}
        </a>
      )}
      <small>
        {formatFileDetails(file)} · {phone.id} phone
      </small>
    </li>
  ));
}
