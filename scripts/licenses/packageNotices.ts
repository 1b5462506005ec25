import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getStandardLicenseText, type LicenseNotice } from '@/scripts/licenses/licenseNotice';

const LICENSE_FILE_PATTERN = /^((un)?licen[cs]e|copying|notice)/i;

interface LockfileEntry {
  dev?: boolean;
  optional?: boolean;
  devOptional?: boolean;
}

interface PackageManifest {
  name: string;
  license?: string;
  author?: string | { name: string };
}

/** Optional packages are binaries for the build machine, so they differ between machines and reach no phone. */
function listProductionDirectories(): string[] {
  const entries: Record<string, LockfileEntry> = JSON.parse(readFileSync('package-lock.json', 'utf8')).packages;
  return Object.entries(entries)
    .filter(([directory, { dev, optional, devOptional }]) => directory !== '' && !dev && !optional && !devOptional)
    .map(([directory]) => directory);
}

function readLicenseFiles(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}

/** For a package without a license file: its declared author, and the first license of its SPDX expression. */
function createDeclaredText(license: string, author: PackageManifest['author']): string {
  const [licenseId] = license.replace(/[()]/g, '').split(' OR ');
  const authorName = typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name;
  const text = getStandardLicenseText(licenseId);
  return authorName ? `Author: ${authorName}\n\n${text}` : text;
}

/** One notice for each production package, direct or transitive. It covers all installed versions of the package. */
export function readPackageNotices(): LicenseNotice[] {
  const packagesByName = new Map<string, { licenses: Set<string>; texts: Set<string> }>();

  for (const directory of listProductionDirectories()) {
    const { name, license, author }: PackageManifest = JSON.parse(
      readFileSync(path.join(directory, 'package.json'), 'utf8'),
    );
    if (license === undefined) throw new Error(`package.json in ${directory} has no license field`);
    const text = readLicenseFiles(directory).join('\n\n') || createDeclaredText(license, author);
    const { licenses, texts } = packagesByName.get(name) ?? { licenses: new Set(), texts: new Set() };
    packagesByName.set(name, { licenses: licenses.add(license), texts: texts.add(text) });
  }

  return Array.from(packagesByName, ([name, { licenses, texts }]) => ({
    name,
    license: [...licenses].join(', '),
    text: [...texts].join('\n\n'),
  }));
}
