import { readFileSync, writeFileSync } from 'node:fs';

import type { LicenseCatalog } from '@/components/about/licenseCatalog';
import { getStandardLicenseText, type LicenseNotice } from '@/scripts/licenses/licenseNotice';
import { createNativeNotices } from '@/scripts/licenses/nativeNotices';
import { readPackageNotices } from '@/scripts/licenses/packageNotices';

const OUTPUT_PATH = 'assets/licenses.json';
const INTER_LICENSE_PATH = 'node_modules/@expo-google-fonts/inter/LICENSE_FONT';
const HORIZONTAL_RULE_PATTERN = /^[ \t]*[-=*_]{3,}[ \t]*$/gm;

function readFontNotices(): LicenseNotice[] {
  return [
    { name: 'Inter', license: 'OFL-1.1', text: readFileSync(INTER_LICENSE_PATH, 'utf8') },
    { name: 'Material Icons', license: 'Apache-2.0', text: getStandardLicenseText('Apache-2.0') },
  ];
}

/** License files are wrapped at 80 columns, which is wider than a phone, so each paragraph becomes one line. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(HORIZONTAL_RULE_PATTERN, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

function sortByName(notices: LicenseNotice[]): LicenseNotice[] {
  return notices.toSorted((first, second) => first.name.localeCompare(second.name, 'en'));
}

function createCatalog(notices: LicenseNotice[]): LicenseCatalog {
  const paragraphs = [...new Set(notices.flatMap(({ text }) => splitParagraphs(text)))];
  const libraries = notices.map(({ text, ...library }) => ({
    ...library,
    paragraphIndexes: splitParagraphs(text).map((paragraph) => paragraphs.indexOf(paragraph)),
  }));
  return { libraries, paragraphs };
}

const catalog = createCatalog([readFontNotices(), createNativeNotices(), readPackageNotices()].flatMap(sortByName));
writeFileSync(OUTPUT_PATH, JSON.stringify(catalog));
console.log(`Wrote ${catalog.libraries.length} libraries to ${OUTPUT_PATH}`);
