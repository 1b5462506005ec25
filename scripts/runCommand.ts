import { spawnSync, type SpawnSyncOptions } from 'node:child_process';

/** Returns the standard output, or an empty string when `options.stdio` does not capture it. Throws on failure. */
export function runCommand(command: string, args: string[], options: SpawnSyncOptions = {}): string {
  const { error, status, stdout, stderr } = spawnSync(command, args, { ...options, encoding: 'utf8' });
  if (error) throw new Error(`Cannot run ${command}; check that it is on PATH`, { cause: error });
  if (status !== 0) throw new Error(`${command} exited with status ${status}\n${stdout ?? ''}${stderr ?? ''}`);
  return stdout ?? '';
}
