import { readModuleSources } from '@/test/native/nativeLanguages';
import { swiftLanguage } from '@/test/native/swiftLanguage';

/** Returns the code around each `!` that traps at run time. */
function findForcedOperations(source: string) {
  const exclamationMarks = swiftLanguage.parseSource(source).findAll({
    rule: {
      regex: '^(as)?!$',
      not: {
        any: [
          { kind: 'line_str_text' },
          { has: { regex: '!' } },
          { inside: { kind: 'bang', inside: { kind: 'prefix_expression' } } },
        ],
      },
    },
  });
  return exclamationMarks.map((node) => source.split('\n')[node.range().start.line].trim());
}

test('no Swift source forces an optional, a cast or a try', () => {
  expect(readModuleSources('.swift').flatMap(findForcedOperations)).toEqual([]);
});

test.each([
  ['a force unwrap', 'let width = frame!.width'],
  ['a force cast', 'let count = value as! Int'],
  ['a force try', 'let data = try! readFile()'],
  ['an implicitly unwrapped optional', 'var writer: Writer!'],
])('detects %s', (_, source) => {
  expect(findForcedOperations(source)).toEqual([source]);
});

test.each([
  ['a negation', 'let isIdle = !isRunning'],
  ['an inequality', 'let hasFailed = status != noErr'],
  ['a string', 'let mark = "!"'],
])('accepts %s', (_, source) => {
  expect(findForcedOperations(source)).toEqual([]);
});
