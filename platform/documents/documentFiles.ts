import { File, FileMode } from 'expo-file-system';

import { getFileExtension } from '@/services/documents/documentText';
import documentTypes from '@/platform/documents/documentTypes.json';
import type { PickedDocument } from '@/services/platform/DocumentExchange';

/** Android passes a file's bytes through the Java heap, which a large backup would exhaust in one piece. */
const CHUNK_BYTES = 4 * 1024 * 1024;

function readFileStart(file: File, maxBytes: number): Uint8Array {
  const bytes = new Uint8Array(Math.min(file.size, maxBytes));
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      bytes.set(handle.readBytes(Math.min(CHUNK_BYTES, bytes.length - offset)), offset);
    }
  } finally {
    handle.close();
  }
  return bytes;
}

/** A file that the system copied into the app's container. */
export function openCopiedFile(uri: string, fileName?: string): PickedDocument {
  const file = new File(uri);
  return {
    fileName: fileName ?? file.name,
    sizeBytes: file.size,
    readBytes: async (maxBytes) => readFileStart(file, maxBytes),
    deleteCopy: () => file.delete(),
  };
}

/**
 * A file that another Android app provides. It is read in place: `File.copy` would use the provider's display name as
 * a path, unchecked. A URI that holds no file name gets a name of only an extension, so the text gives the title.
 */
export function openProvidedFile(uri: string): PickedDocument {
  const file = new File(uri);
  // A document's last path segment is an id such as "primary:Download/Intro.txt".
  const [uriFileName] = /[^/:]*$/.exec(decodeURIComponent(uri.split('?', 1)[0])) ?? [''];
  const extension = documentTypes.find(({ mimeTypes }) => mimeTypes.includes(file.type))?.extension ?? '';
  const hasFileName =
    extension === '' || documentTypes.some((type) => type.extension === getFileExtension(uriFileName));
  return {
    fileName: hasFileName ? uriFileName : extension,
    sizeBytes: file.size,
    readBytes: async (maxBytes) => (await file.bytes()).subarray(0, maxBytes),
    deleteCopy: () => {},
  };
}
