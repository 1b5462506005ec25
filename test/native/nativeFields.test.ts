import { listFiles } from '@/scripts/listFiles';
import { readDeclaredFields } from '@/test/native/declaredFields';
import { readImplementedFields, type FieldContracts } from '@/test/native/fieldContracts';
import { NATIVE_LANGUAGES, readModuleSources } from '@/test/native/nativeLanguages';

const declared = readDeclaredFields(listFiles('modules', 'index.ts'));

/** A platform need not send every event or read every record, so this looks only at those that it has. */
function findUndeclaredFields({ events, records, results }: FieldContracts): string[] {
  return [
    ...Object.entries(events).flatMap(([name, fields]) =>
      declared.events[name] === fields ? [] : `${name}: ${fields}`,
    ),
    ...Object.entries(records).flatMap(([names, fields]) => (declared.records[names] === fields ? [] : fields)),
    ...results.filter((fields) => !declared.results.includes(fields)),
  ];
}

test('reads the fields of an event whose type is inferred from a schema', () => {
  expect(declared.events.onAudioLevel).toBe('averageDb, peakDb');
});

test('reads the types of a record that is nested in another', () => {
  expect(Object.values(declared.records)).toContain(
    'fontSizeFraction: number, marginFraction: number, opacity: number, text: string',
  );
});

describe.each(NATIVE_LANGUAGES)('$name', (language) => {
  const sources = readModuleSources(language.fileExtension);
  const implemented = readImplementedFields(language, sources);

  test('has exactly the declared fields in each event, record and result', () => {
    expect(findUndeclaredFields(implemented)).toEqual([]);
  });

  test('builds every result that TypeScript declares', () => {
    expect(implemented.results).toEqual(declared.results);
  });

  test.each([
    ['a renamed event field', '"peakDb"', '"maxDb"'],
    ['a renamed result field', '"audioDurationMs"', '"soundMs"'],
    ['a renamed record field', /(?<=@Field va. )aeLock/, 'exposureLock'],
    ['a record field of another type', /(?<=@Field va. evBias: )Double/, 'String'],
    ['a record field that rejects null', /(?<=@Field va. iso: )Double\?/, 'Double'],
  ])('fails the check with %s', (_, original, replacement) => {
    const damagedSources = sources.map((source) => source.replace(original, replacement));
    const changedSources = damagedSources.filter((source) => !sources.includes(source));

    expect(findUndeclaredFields(readImplementedFields(language, changedSources))).toHaveLength(1);
  });
});
