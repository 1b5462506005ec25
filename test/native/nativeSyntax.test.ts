import { readFileSync } from 'node:fs';

import { listFiles } from '@/scripts/listFiles';
import { NATIVE_LANGUAGES } from '@/test/native/nativeLanguages';
import { findSyntaxErrors } from '@/test/native/syntaxTree';

describe.each(NATIVE_LANGUAGES)('$name syntax', ({ fileExtension, parseSource, sampleModule }) => {
  test('every source file parses', () => {
    const filePaths = listFiles('modules', fileExtension);

    const errors = filePaths.flatMap((filePath) =>
      findSyntaxErrors(parseSource(readFileSync(filePath, 'utf8'))).map((error) => `${filePath}, ${error}`),
    );

    expect(filePaths).not.toEqual([]);
    expect(errors).toEqual([]);
  });

  test('accepts the sample module', () => {
    expect(findSyntaxErrors(parseSource(sampleModule))).toEqual([]);
  });

  test.each([
    ['a missing parenthesis', '"onTick")', '"onTick"'],
    ['a missing brace', /}\s*$/, ''],
    ['an extra brace', 'Name("Sample")', 'Name("Sample") }'],
    ['an unterminated string', '"tint"', '"tint'],
    ['a parameter without its type', 'channel: Int', 'channel:'],
  ])('detects %s', (_, original, replacement) => {
    expect(findSyntaxErrors(parseSource(sampleModule.replace(original, replacement)))).not.toEqual([]);
  });
});
