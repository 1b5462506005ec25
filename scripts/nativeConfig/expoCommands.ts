import path from 'node:path';

import { runCommand } from '@/scripts/runCommand';

const OFFLINE_ENVIRONMENT = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

function runExpoBinary(binaryName: 'cli' | 'autolinking', args: string[], projectDirectory: string): string {
  const binaryPath = path.resolve('node_modules/expo/bin', binaryName);
  return runCommand(process.execPath, [binaryPath, ...args], { cwd: projectDirectory, env: OFFLINE_ENVIRONMENT });
}

export function runExpo(args: string[], projectDirectory = '.'): void {
  runExpoBinary('cli', args, projectDirectory);
}

export function queryAutolinking<Result>(
  command: 'resolve' | 'react-native-config',
  platform: 'android' | 'apple',
): Result {
  return JSON.parse(runExpoBinary('autolinking', [command, '--platform', platform, '--json'], '.'));
}
