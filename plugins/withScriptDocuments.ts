import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withMainActivity, withPlugins } from 'expo/config-plugins';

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

const DISCARD_STALE_INTENT_SOURCE = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent = android.content.Intent()`;

/**
 * Android recreates an activity with the intent that first launched it, which would import that document again.
 * Only the activity can tell, because it passes no `savedInstanceState` on to the libraries.
 */
function withoutStaleIntent(config: ExpoConfig): ExpoConfig {
  return withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: DISCARD_STALE_INTENT_SOURCE,
      tag: 'viewpair-stale-intent',
      anchor: /super\.onCreate\(null\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });
}

/** Lists the app under Share and "Open with". expo-sharing's iOS extension stays off: it opens the app by an unsupported method. */
export default function withScriptDocuments(config: ExpoConfig): ExpoConfig {
  config.android = { ...config.android, intentFilters: [...(config.android?.intentFilters ?? []), OPEN_WITH_FILTER] };
  config.ios = { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...INFO_PLIST } };
  const android = { enabled: true, singleShareMimeTypes: MIME_TYPES, multipleShareMimeTypes: MIME_TYPES };
  return withPlugins(config, [['expo-sharing', { android }], withoutStaleIntent]);
}
