/** `isDeleted` tells whether the app has deleted its cached copy, which cannot be read afterwards. */
export function createPickedDocument(fileName: string, content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : Uint8Array.from(content);
  const document = {
    fileName,
    sizeBytes: bytes.length,
    isDeleted: false,
    readBytes: async (maxBytes: number) => {
      if (document.isDeleted) throw new Error(`${fileName} was deleted`);
      return bytes.subarray(0, maxBytes);
    },
    deleteCopy: () => {
      document.isDeleted = true;
    },
  };
  return document;
}
