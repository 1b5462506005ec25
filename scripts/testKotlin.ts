import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '@/scripts/createTemporaryDirectory';
import { listFiles } from '@/scripts/listFiles';
import { runCommand } from '@/scripts/runCommand';

const SDK_IMPORT_PATTERN = /^import (android|androidx|com|expo)\./m;
const SHARED_DECLARATION_PATTERN = /^(?!private)(?:\w+ )*(?:class|interface|object|fun|val) (\w+)/gm;
const LIBRARY_FILE_NAMES = ['kotlin-stdlib.jar', 'kotlin-test.jar', 'kotlinx-coroutines-core-jvm.jar'];

function readSource(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

/** Removes the files that match `pattern`, and then those that use a declaration of a removed file. */
function excludeDependentFiles(filePaths: string[], pattern: RegExp): string[] {
  const excludedSources = filePaths.map(readSource).filter((source) => pattern.test(source));
  const remainingPaths = filePaths.filter((filePath) => !pattern.test(readSource(filePath)));
  const names = Array.from(excludedSources.join('\n').matchAll(SHARED_DECLARATION_PATTERN), (match) => match[1]);
  if (names.length === 0) return remainingPaths;
  return excludeDependentFiles(remainingPaths, new RegExp(`\\b(${names.join('|')})\\b`));
}

/** Package managers wrap kotlinc in scripts of their own, so its JVM is asked where the distribution is. */
function findLibraryPaths(): string[] {
  const { stderr } = spawnSync('kotlinc', ['-J-XshowSettings:properties', '-version'], { encoding: 'utf8' });
  const libraryDirectory = stderr?.match(/java\.class\.path = (.+)kotlin-preloader\.jar/)?.[1];
  if (!libraryDirectory) throw new Error('Cannot read java.class.path from kotlinc; check that it is on PATH');
  return LIBRARY_FILE_NAMES.map((fileName) => path.join(libraryDirectory, fileName));
}

const sourcePaths = listFiles('modules', '.kt');
const testPaths = listFiles('test/native/kotlin', '.kt');

console.log(`Linting ${sourcePaths.length + testPaths.length} Kotlin files`);
runCommand('ktlint', ['--relative', ...sourcePaths, ...testPaths]);

const jvmSourcePaths = excludeDependentFiles(sourcePaths, SDK_IMPORT_PATTERN);
const outputDirectory = createTemporaryDirectory();
const classPath = [outputDirectory, ...findLibraryPaths()].join(path.delimiter);
console.log(`Compiling the ${jvmSourcePaths.length} of ${sourcePaths.length} source files that need no Android SDK`);
runCommand('kotlinc', ['-Werror', '-classpath', classPath, '-d', outputDirectory, ...jvmSourcePaths, ...testPaths]);

const testClassNames = testPaths.map((testPath) => path.parse(testPath).name).filter((name) => name.endsWith('Test'));
runCommand('java', ['-classpath', classPath, 'app.viewpair.test.TestRunnerKt', ...testClassNames], {
  stdio: 'inherit',
});
