import { findAppKeyReferences, findPluginKeyReferences } from '@/test/locales/keyReferences';

test.each([
  ['a call', "const title = <Title text={t('home.headline')} />;"],
  ['a map of keys', "const TITLE_KEYS = { home: 'home.headline' };"],
  ['a JSX attribute', 'const title = <Title textKey="home.headline" />;'],
])('finds a key in %s of the app', (_, text) => {
  expect(findAppKeyReferences({ filePath: 'Sample.tsx', text })).toEqual(['home.headline']);
});

test.each([
  ['a comment', "// t('session.recording')"],
  ['a property access', 'const recording = session.recording;'],
  ['an assembled string', 't(`session.${name}`);'],
])('finds no key in %s of the app', (_, text) => {
  expect(findAppKeyReferences({ filePath: 'Sample.tsx', text })).toEqual([]);
});

test('finds a key in a property access of a config plugin', () => {
  const text = 'const prompt = permissionPrompts.camera;';

  expect(findPluginKeyReferences({ filePath: 'withSample.ts', text })).toEqual(['permissionPrompts.camera']);
});
