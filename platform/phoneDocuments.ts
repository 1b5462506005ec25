import { getStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { openCopiedFile } from '@/platform/documents/documentFiles';
import { subscribeToSources } from '@/platform/documents/receivedSources';
import type { DocumentExchange } from '@/services/platform/DocumentExchange';

/** expo-file-system leaves them unencoded in a URI, which Android rejects. */
const BRACKET_PATTERN = /[[\]]/g;

export const phoneDocuments: DocumentExchange = {
  async pickDocuments() {
    // Any type, because Android's providers label .md and .json files as application/octet-stream.
    const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name }) => openCopiedFile(uri, name));
  },

  readClipboardText: () => getStringAsync(),
  onSourceReceived: subscribeToSources,

  async shareDocument({ fileName, mimeType, ...content }) {
    // The file stays in the cache, because the receiving app may read it after the share sheet closes.
    const file = new File(Paths.cache, fileName.replace(BRACKET_PATTERN, '_'));
    file.create({ overwrite: true });
    // Android writes bytes directly, but copies a string through the Java heap.
    file.write('bytes' in content ? content.bytes : new TextEncoder().encode(content.text));
    await shareAsync(file.uri, { mimeType });
  },
};
