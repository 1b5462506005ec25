import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

import { queryAutolinking } from '@/scripts/nativeConfig/expoCommands';

/** Android lists module classes per Gradle project, and Apple per package. */
interface LinkedPackage {
  projects?: { modules: { classifier: string }[] }[];
  modules?: { class: string }[];
}

function listClassNames({ projects = [], modules = [] }: LinkedPackage): string[] {
  const androidClassNames = projects.flatMap((project) => project.modules.map((module) => module.classifier));
  return [...androidClassNames, ...modules.map((module) => module.class)];
}

/** Checks that a build for `platform` would register every module class in modules/. */
export function checkAutolinking(platform: 'android' | 'apple'): void {
  const linkedPackages = queryAutolinking<{ modules: LinkedPackage[] }>('resolve', platform).modules;
  const linkedClassNames = linkedPackages.flatMap(listClassNames);

  for (const entry of readdirSync('modules', { withFileTypes: true })) {
    if (!entry.isDirectory()) continue;
    const config = JSON.parse(readFileSync(`modules/${entry.name}/expo-module.config.json`, 'utf8'));
    for (const className of config[platform].modules) {
      assert(linkedClassNames.includes(className), `Autolinking for ${platform} does not find ${className}`);
    }
  }
}
