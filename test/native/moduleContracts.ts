import { Lang, parse, type SgNode } from '@ast-grep/napi';

import type { NativeCall, NativeLanguage } from '@/test/native/NativeLanguage';
import { findChildren } from '@/test/native/syntaxTree';

/** By module name, one sorted line per member, such as "AsyncFunction startStream/3" or "Event onPacket". */
export type ModuleContracts = Record<string, string[]>;

function findDeclaration(root: SgNode, kind: string, name: string): SgNode {
  const declaration = root.find({ rule: { kind, has: { field: 'name', regex: `^${name}$` } } });
  if (!declaration) throw new Error(`The source has no ${kind} named ${name}`);
  return declaration;
}

function listPropertyNames(declaration: SgNode, bodyKind: string): string[] {
  return findChildren(declaration, `${bodyKind}/property_signature/property_identifier`).map((name) => name.text());
}

function describeMethod(method: SgNode): string {
  const functionKind = method.field('return_type')?.text().startsWith(': Promise<') ? 'AsyncFunction' : 'Function';
  const parameterCount = findChildren(method, 'formal_parameters/required_parameter').length;
  return `${functionKind} ${method.field('name')?.text()}/${parameterCount}`;
}

/** Finds each call `functionName<TypeName>('moduleName')`. */
function findRequireCalls(source: string, functionName: string): { typeName: string; moduleName: string }[] {
  const matches = source.matchAll(new RegExp(`${functionName}<(\\w+)>\\('(\\w+)'\\)`, 'g'));
  return Array.from(matches, ([, typeName, moduleName]) => ({ typeName, moduleName }));
}

/** Reads the contracts that the `source` of a module's index.ts declares. */
export function readDeclaredContracts(source: string): ModuleContracts {
  const root = parse(Lang.TypeScript, source).root();
  const contracts: ModuleContracts = {};

  for (const { typeName, moduleName } of findRequireCalls(source, 'requireNativeModule')) {
    const moduleClass = findDeclaration(root, 'class_declaration', typeName);
    const eventsTypes = findChildren(moduleClass, 'class_heritage/extends_clause/type_arguments/type_identifier');
    const events = eventsTypes.map((type) => findDeclaration(root, 'type_alias_declaration', type.text()));
    contracts[moduleName] = [
      ...findChildren(moduleClass, 'class_body/method_signature').map(describeMethod),
      ...events.flatMap((type) => listPropertyNames(type, 'object_type')).map((name) => `Event ${name}`),
    ].sort();
  }

  for (const { typeName, moduleName } of findRequireCalls(source, 'requireNativeView')) {
    const propNames = listPropertyNames(findDeclaration(root, 'interface_declaration', typeName), 'interface_body');
    contracts[moduleName] = [...contracts[moduleName], ...propNames.map((name) => `Prop ${name}`)].sort();
  }
  return contracts;
}

function describeCall({ calleeName, stringArguments, closureParameterCount }: NativeCall): string[] {
  switch (calleeName) {
    case 'Function':
    case 'AsyncFunction':
      return [`${calleeName} ${stringArguments[0]}/${closureParameterCount}`];
    case 'Events':
      return stringArguments.map((name) => `Event ${name}`);
    case 'Prop':
      return [`Prop ${stringArguments[0]}`];
    default:
      return [];
  }
}

/** Reads the contracts that the module definitions among the native `sources` implement. */
export function readImplementedContracts(language: NativeLanguage, sources: string[]): ModuleContracts {
  const contracts: ModuleContracts = {};
  for (const source of sources) {
    const className = language.findModuleClassName(source);
    if (className === null) continue;
    const calls = language.findCalls(language.parseSource(source));
    const moduleName = calls.find((call) => call.calleeName === 'Name')?.stringArguments[0] ?? className;
    contracts[moduleName] = calls.flatMap(describeCall).sort();
  }
  return contracts;
}
