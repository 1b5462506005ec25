import type { NativeLanguage } from '@/test/native/NativeLanguage';

/** Each value is a `describeFields` text. */
export interface FieldContracts {
  /** The field names by event name. */
  events: Record<string, string>;
  /** The objects that native code receives: by their field names, the fields with their types, as "iso: number?". */
  records: Record<string, string>;
  /** The field names of the objects that native code returns, or nests in an event. */
  results: string[];
}

const FIELD_NAME_PATTERN = /^[a-z][a-zA-Z0-9]*$/;
const TYPE_NAMES: Record<string, string> = {
  Int: 'number',
  Double: 'number',
  Bool: 'boolean',
  Boolean: 'boolean',
  String: 'string',
};

export function describeFields(fields: string[]): string {
  return fields.toSorted().join(', ');
}

function describeNativeType(nativeType: string): string {
  const valueType = nativeType.replace(/\?$/, '');
  const typeName = /^(List<|\[)/.test(valueType) ? 'array' : (TYPE_NAMES[valueType] ?? 'object');
  return valueType === nativeType ? typeName : `${typeName}?`;
}

function readRecord(declaration: string): [string, string] {
  const fields = Array.from(declaration.matchAll(/@Field va[lr] (\w+): ([\w<>[\]?]+)/g));
  const typedFields = fields.map(([, name, type]) => `${name}: ${describeNativeType(type)}`);
  return [describeFields(fields.map(([, name]) => name)), describeFields(typedFields)];
}

/** Reads the record classes and the map literals of the native `sources`. */
export function readImplementedFields(language: NativeLanguage, sources: string[]): FieldContracts {
  const roots = sources.map(language.parseSource);
  const declarations = roots.flatMap((root) => root.findAll({ rule: { kind: 'class_declaration' } }));
  const records = declarations.map((node) => node.text()).filter((text) => /: Record\b/.test(text));
  const sendCalls = roots.flatMap(language.findCalls).filter((call) => call.calleeName === 'sendEvent');
  const events: Record<string, string> = {};
  const eventLiteralIds = new Set<number | undefined>();

  for (const { node, stringArguments } of sendCalls.filter((call) => call.stringArguments.length > 0)) {
    const body = language.findMapLiterals(node).at(0);
    events[stringArguments[0]] = describeFields(body?.keys ?? []);
    eventLiteralIds.add(body?.node.id());
  }
  const results = roots
    .flatMap(language.findMapLiterals)
    .filter(({ node, keys }) => !eventLiteralIds.has(node.id()) && keys.length > 0)
    .filter(({ keys }) => keys.every((key) => FIELD_NAME_PATTERN.test(key)))
    .map(({ keys }) => describeFields(keys));
  return { events, records: Object.fromEntries(records.map(readRecord)), results: [...new Set(results)].sort() };
}
