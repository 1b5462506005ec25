import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '@/scripts/createTemporaryDirectory';
import { runExpo } from '@/scripts/nativeConfig/expoCommands';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'locales',
  'plugins',
  'platform/documents/documentTypes.json',
];

/** Runs `expo prebuild` on a temporary copy, and returns the directory that holds android/ and ios/. */
export function generateNativeProjects(): string {
  const projectDirectory = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) cpSync(input, path.join(projectDirectory, input), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], projectDirectory);
  return projectDirectory;
}
