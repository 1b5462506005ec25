import type { DocumentExchange, PickedDocument } from '@/services/platform/DocumentExchange';

/** Resolves with no files when the user cancels. */
export function pickFiles(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function createPickedDocument(file: File): PickedDocument {
  return {
    fileName: file.name,
    sizeBytes: file.size,
    readBytes: async (maxBytes) => new Uint8Array(await file.slice(0, Math.min(file.size, maxBytes)).arrayBuffer()),
    deleteCopy: () => {},
  };
}

/** Picks with the browser's file dialog and shares as a download. Files or text dropped on a phone are a share to it. */
export const browserDocuments: DocumentExchange = {
  pickDocuments: async () => (await pickFiles({ multiple: true })).map(createPickedDocument),
  // An iPhone also reports a denied paste as no text.
  readClipboardText: () => navigator.clipboard.readText().catch(() => ''),
  onSourceReceived(listener) {
    function receiveDrop(event: DragEvent): void {
      event.preventDefault();
      if (!event.dataTransfer) return;
      const { files } = event.dataTransfer;
      const source = files.length > 0 ? [...files].map(createPickedDocument) : event.dataTransfer.getData('text/plain');
      listener(() => source);
    }
    const subscription = new AbortController();
    window.addEventListener('dragover', (event) => event.preventDefault(), { signal: subscription.signal });
    window.addEventListener('drop', receiveDrop, { signal: subscription.signal });
    return () => subscription.abort();
  },
  async shareDocument({ fileName, mimeType, ...content }) {
    const href = URL.createObjectURL(new Blob(['bytes' in content ? content.bytes : content.text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
};
