import type { DocumentExchange } from '@/services/platform/DocumentExchange';

/** Resolves with null when the user cancels. */
export function pickFile(accept = ''): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Picks with the browser's file dialog, and shares as a download. */
export const browserDocuments: DocumentExchange = {
  async pickDocument() {
    const file = await pickFile();
    if (file === null) return null;
    return {
      fileName: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
  async shareDocument({ fileName, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
};
