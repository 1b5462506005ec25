import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { queryAutolinking } from '@/scripts/nativeConfig/expoCommands';

/** Checks that other apps can share a script with the app, or open one with it. */
export function checkScriptDocuments(projectDirectory: string): void {
  const readFile = (relativePath: string): string => readFileSync(path.join(projectDirectory, relativePath), 'utf8');
  const filters = readFile('android/app/src/main/AndroidManifest.xml').split('<intent-filter');
  for (const action of ['VIEW', 'SEND', 'SEND_MULTIPLE']) {
    const hasFilter = filters.some((filter) => filter.includes(`.action.${action}"`) && filter.includes('"text/rtf"'));
    assert(hasFilter, `The main activity has no ${action} filter for documents`);
  }
  const activitySource = readFile('android/app/src/main/java/app/viewpair/MainActivity.kt');
  assert.match(activitySource, /LAUNCHED_FROM_HISTORY.*super\.onCreate/s, 'MainActivity keeps a stale launch intent');
  assert.match(readFile('ios/Viewpair/Info.plist'), /<key>LSSupportsOpeningDocumentsInPlace<\/key>\s*<false\/>/);

  // The precompiled library lacks the patch.
  const { configuration } = queryAutolinking<{ configuration?: { buildFromSource: string[] } }>('resolve', 'android');
  assert(configuration?.buildFromSource.includes('expo-sharing'), 'expo-sharing is not built from source');
}
