import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Lists the files under `directory` whose names end with `suffix`, without Gradle's build output. */
export function listFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith(suffix) && !relativePath.split(path.sep).includes('build'))
    .map((relativePath) => path.join(directory, relativePath))
    .sort();
}
