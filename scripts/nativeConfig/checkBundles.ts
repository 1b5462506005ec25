import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '@/scripts/createTemporaryDirectory';
import { runExpo } from '@/scripts/nativeConfig/expoCommands';

const PLATFORMS = ['android', 'ios'];
const NON_PRODUCTION_SOURCE_PATTERN = /^\/(bench|dev|e2e|scripts|test)\/|\.test\.tsx?$/;

/** Exports the production entry for both phones, and checks in each source map what the bundle contains. */
export function checkBundles(): void {
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  if (!hasHermesCompiler) console.log(`Skipping bytecode: hermesc has no binary for Linux on ${process.arch}`);

  const outputDirectory = createTemporaryDirectory();
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const bytecodeArgs = hasHermesCompiler ? [] : ['--no-bytecode'];
  runExpo(['export', ...platformArgs, ...bytecodeArgs, '--source-maps', '--output-dir', outputDirectory]);

  const { fileMetadata } = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    assert.equal(path.extname(bundlePath), hasHermesCompiler ? '.hbc' : '.js');

    const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
    const nonProductionSources = sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source));
    assert(sources.includes('/platform/createNativePlatform.ts'), `The ${platform} bundle lacks the native platform`);
    assert(nonProductionSources.length === 0, `The ${platform} bundle contains ${nonProductionSources.join(', ')}`);
  }
}
