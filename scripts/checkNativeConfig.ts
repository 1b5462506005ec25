import { checkAndroidProject } from '@/scripts/nativeConfig/checkAndroidProject';
import { checkAutolinking } from '@/scripts/nativeConfig/checkAutolinking';
import { checkBundles } from '@/scripts/nativeConfig/checkBundles';
import { checkFonts } from '@/scripts/nativeConfig/checkFonts';
import { checkIosProject } from '@/scripts/nativeConfig/checkIosProject';
import { checkScriptDocuments } from '@/scripts/nativeConfig/checkScriptDocuments';
import { generateNativeProjects } from '@/scripts/nativeConfig/generateNativeProjects';

async function checkNativeConfig(): Promise<void> {
  console.log('Generating the native projects');
  const projectDirectory = generateNativeProjects();

  console.log('Checking the Android project');
  await checkAndroidProject(projectDirectory);
  checkAutolinking('android');

  console.log('Checking the iOS project');
  checkIosProject(projectDirectory);
  checkFonts(projectDirectory);
  checkScriptDocuments(projectDirectory);
  checkAutolinking('apple');

  console.log('Exporting the Android and iOS bundles');
  checkBundles();

  console.log('All native configuration checks passed');
}

void checkNativeConfig();
