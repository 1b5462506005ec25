import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DocumentExchange } from '@/services/platform/DocumentExchange';

export const phoneDocuments: DocumentExchange = {
  async pickDocument() {
    // Any type, because Android's providers label .md and .json files as application/octet-stream.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (result.canceled) return null;
    const [{ name, uri }] = result.assets;
    const file = new File(uri);
    return { fileName: name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },

  async shareDocument({ fileName, mimeType, text }) {
    // The file stays in the cache, because the receiving app may read it after the share sheet closes.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
