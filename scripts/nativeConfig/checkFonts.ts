import plist from '@expo/plist';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { listFiles } from '@/scripts/listFiles';
import { fontFamilies, ICON_FONT_FAMILY } from '@/styles/designTokens';

/** The app loads no font at run time, so each family of the styles has to be in both projects. */
export function checkFonts(projectDirectory: string): void {
  const families = [...Object.values(fontFamilies), ICON_FONT_FAMILY];
  const infoPlist = plist.parse(readFileSync(path.join(projectDirectory, 'ios/Viewpair/Info.plist'), 'utf8'));
  assert.equal(infoPlist.UIAppFonts.length, families.length, `UIAppFonts is ${infoPlist.UIAppFonts}`);

  const [applicationPath] = listFiles(path.join(projectDirectory, 'android'), 'MainApplication.kt');
  const application = readFileSync(applicationPath, 'utf8');
  for (const family of families) assert(application.includes(`"${family}"`), `MainApplication.kt lacks ${family}`);
}
