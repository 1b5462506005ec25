import { PLATFORM_ERROR_CODES } from '@/services/platform/PlatformError';
import { readDeclaredContracts, readImplementedContracts } from '@/test/native/moduleContracts';
import type { NativeLanguage } from '@/test/native/NativeLanguage';
import { NATIVE_LANGUAGES, readModuleSources } from '@/test/native/nativeLanguages';

const SAMPLE_DECLARATIONS = `
type SampleEvents = { onTick: (event: { count: number }) => void };
interface SampleViewProps extends ViewProps { tint: number }
declare class SampleModule extends NativeModule<SampleEvents> {
  setVolume(channel: number, level: number): void;
  loadTrack(path: string): Promise<void>;
  stopTrack(): Promise<void>;
}
requireNativeModule<SampleModule>('Sample');
requireNativeView<SampleViewProps>('Sample');
`;

function findUnknownErrorCodes(sources: string[]) {
  const knownCodes: readonly string[] = PLATFORM_ERROR_CODES;
  const codes = sources.flatMap((source) => source.match(/(?<=")ERR_\w+(?=")/g) ?? []);
  return codes.filter((code) => !knownCodes.includes(code));
}

function findUndeclaredEvents(language: NativeLanguage, sources: string[]) {
  const calls = sources.flatMap((source) => language.findCalls(language.parseSource(source)));
  const declaredNames = calls.filter((call) => call.calleeName === 'Events').flatMap((call) => call.stringArguments);
  const sentNames = calls.filter((call) => call.calleeName === 'sendEvent').flatMap((call) => call.stringArguments);
  return sentNames.filter((name) => !declaredNames.includes(name));
}

test('reads every kind of member from TypeScript declarations', () => {
  expect(readDeclaredContracts(SAMPLE_DECLARATIONS)).toEqual({
    Sample: [
      'AsyncFunction loadTrack/1',
      'AsyncFunction stopTrack/0',
      'Event onTick',
      'Function setVolume/2',
      'Prop tint',
    ],
  });
});

describe.each(NATIVE_LANGUAGES)('the $name modules', (language) => {
  const sources = readModuleSources(language.fileExtension);

  test('implement exactly what each index.ts declares', () => {
    const declaredContracts = readDeclaredContracts(readModuleSources('index.ts').join('\n'));

    expect(readImplementedContracts(language, sources)).toEqual(declaredContracts);
  });

  test('are the classes that each expo-module.config.json lists', () => {
    const configs = readModuleSources('expo-module.config.json').map((text) => JSON.parse(text));
    const listedClassNames = configs.flatMap((config) => config[language.configKey].modules);

    const classNames = sources.flatMap((source) => language.findModuleClassName(source) ?? []);

    expect(classNames.sort()).toEqual(listedClassNames.sort());
  });

  test('send only declared events', () => {
    expect(findUndeclaredEvents(language, sources)).toEqual([]);
  });

  test('use only the error codes of PlatformError', () => {
    expect(findUnknownErrorCodes(sources)).toEqual([]);
  });
});

describe.each(NATIVE_LANGUAGES)('the $name contract check', (language) => {
  const { sampleModule } = language;
  const sampleContracts = readDeclaredContracts(SAMPLE_DECLARATIONS);

  test('accepts the sample module', () => {
    expect(readImplementedContracts(language, [sampleModule])).toEqual(sampleContracts);
  });

  test.each([
    ['a renamed module', '"Sample"', '"Example"'],
    ['a renamed function', '"setVolume"', '"setGain"'],
    ['a function that is commented out', 'Function("setVolume")', '// Function("setVolume")'],
    ['an asynchronous function that is declared synchronous', 'Function("setVolume")', 'AsyncFunction("setVolume")'],
    ['a missing argument', 'channel: Int, ', ''],
    ['an extra argument', 'path: String', 'path: String, offset: Int'],
    ['a renamed event', '"onTick"', '"onTock"'],
    ['a renamed prop', '"tint"', '"color"'],
  ])('detects %s', (_, original, replacement) => {
    const damagedModule = sampleModule.replace(original, replacement);

    expect(readImplementedContracts(language, [damagedModule])).not.toEqual(sampleContracts);
  });

  test('detects an undeclared event', () => {
    expect(findUndeclaredEvents(language, [sampleModule, 'sendEvent("onTock")'])).toEqual(['onTock']);
  });

  test('detects an unknown error code', () => {
    expect(findUnknownErrorCodes(['reject("ERR_WIFI_OFF")', 'reject("ERR_NO_WIFI")'])).toEqual(['ERR_NO_WIFI']);
  });
});
