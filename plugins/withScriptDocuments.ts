import type { ExpoConfig } from 'expo/config';
import { withPlugins } from 'expo/config-plugins';

import documentTypes from '../platform/documents/documentTypes.json';

const MIME_TYPES = documentTypes.flatMap(({ mimeTypes }) => mimeTypes);

const OPEN_WITH_FILTER = {
  action: 'VIEW',
  category: ['DEFAULT'],
  data: MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
};

const INFO_PLIST = {
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'Script',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: documentTypes.map(({ appleType }) => appleType),
    },
  ],
  // The app deletes the file that it receives, so the system must hand over a copy.
  LSSupportsOpeningDocumentsInPlace: false,
  UTImportedTypeDeclarations: [
    {
      UTTypeIdentifier: 'net.daringfireball.markdown',
      UTTypeConformsTo: ['public.plain-text'],
      UTTypeTagSpecification: { 'public.filename-extension': ['md', 'markdown'] },
    },
  ],
};

/** Lists the app under Share and "Open with". expo-sharing's iOS extension stays off: it opens the app by an unsupported method. */
export default function withScriptDocuments(config: ExpoConfig): ExpoConfig {
  config.android = { ...config.android, intentFilters: [...(config.android?.intentFilters ?? []), OPEN_WITH_FILTER] };
  config.ios = { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...INFO_PLIST } };
  const android = { enabled: true, singleShareMimeTypes: MIME_TYPES, multipleShareMimeTypes: MIME_TYPES };
  return withPlugins(config, [['expo-sharing', { android }]]);
}
