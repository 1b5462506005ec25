import { loadLicenseCatalog } from '@/components/about/licenseCatalog';
import { dependencies } from '@/package.json';
import { createNativeNotices } from '@/scripts/licenses/nativeNotices';
import { readPackageNotices } from '@/scripts/licenses/packageNotices';

const { libraries, paragraphs } = loadLicenseCatalog();

function findMissingNames(expectedNames: string[]) {
  return expectedNames.filter((expectedName) => !libraries.some(({ name }) => name === expectedName));
}

function getLicenseText(libraryName: string) {
  const library = libraries.find(({ name }) => name === libraryName);
  return library?.paragraphIndexes.map((index) => paragraphs[index]).join('\n');
}

describe('the catalog that `npm run generate:licenses` writes', () => {
  test('lists every dependency in package.json', () => {
    expect(findMissingNames(Object.keys(dependencies))).toEqual([]);
  });

  test('lists every production package in the lockfile', () => {
    expect(findMissingNames(readPackageNotices().map(({ name }) => name))).toEqual([]);
  });

  test('lists every declared native library', () => {
    expect(findMissingNames(createNativeNotices().map(({ name }) => name))).toEqual([]);
  });

  test.each([
    ['Inter', 'SIL OPEN FONT LICENSE Version 1.1'],
    ['Material Icons', 'Apache License Version 2.0, January 2004'],
    ['AndroidX and CameraX', 'Apache License Version 2.0, January 2004'],
    ['react-native', 'Copyright (c) Meta Platforms, Inc. and affiliates.'],
    ['expo-router', 'Permission is hereby granted, free of charge'],
  ])('holds the license text of %s', (libraryName, expectedText) => {
    expect(getLicenseText(libraryName)).toContain(expectedText);
  });

  test('omits development dependencies', () => {
    expect(findMissingNames(['eslint', '@playwright/test'])).toEqual(['eslint', '@playwright/test']);
  });
});
