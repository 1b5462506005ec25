import type { PhonePlatform } from '@/services/protocol/deviceIdentity';

export interface LicensedLibrary {
  name: string;
  license: string;
  /** Set when only one platform's build contains the library. */
  platform?: PhonePlatform;
  /** The license text, as indexes into `LicenseCatalog.paragraphs`. */
  paragraphIndexes: number[];
}

/** Written by `npm run generate:licenses`. A paragraph that many licenses share is stored once. */
export interface LicenseCatalog {
  libraries: LicensedLibrary[];
  paragraphs: string[];
}

/** Metro bundles the file but evaluates it only on the first call. */
export function loadLicenseCatalog(): LicenseCatalog {
  return require('@/assets/licenses.json');
}
