import path from 'node:path';
import ts from 'typescript';

import { describeFields, type FieldContracts } from '@/test/native/fieldContracts';

const OBJECT_FLAGS = ts.TypeFlags.Object | ts.TypeFlags.Intersection;
const COMPILER_OPTIONS: ts.CompilerOptions = {
  strict: true,
  types: [],
  lib: ['lib.es2020.d.ts'],
  module: ts.ModuleKind.ESNext,
  moduleResolution: ts.ModuleResolutionKind.Bundler,
  paths: { '@/*': [path.resolve('*')] },
};

/** Of the packages only zod is loaded. No field's type comes from another, and they take seconds to read. */
function createProgram(filePaths: string[]): ts.Program {
  const host = ts.createCompilerHost(COMPILER_OPTIONS);
  host.resolveModuleNameLiterals = (literals, importerPath) =>
    literals.map(({ text }) =>
      /^(@\/|\.|zod$)/.test(text)
        ? ts.resolveModuleName(text, importerPath, COMPILER_OPTIONS, host)
        : { resolvedModule: undefined },
    );
  return ts.createProgram(filePaths, COMPILER_OPTIONS, host);
}

class DeclarationReader {
  readonly contracts: FieldContracts = { events: {}, records: {}, results: [] };

  constructor(private readonly checker: ts.TypeChecker) {}

  readStatement(statement: ts.Statement) {
    const { checker } = this;
    const members = () => this.listFields(checker.getTypeAtLocation(statement));
    if (ts.isClassDeclaration(statement)) {
      for (const { type } of members()) this.readFunction(type.getCallSignatures()[0]);
    } else if (ts.isTypeAliasDeclaration(statement) && statement.name.text.endsWith('Events')) {
      for (const { name, type } of members()) this.readEvent(name, type.getCallSignatures()[0]);
    } else if (ts.isInterfaceDeclaration(statement) && statement.name.text.endsWith('Props')) {
      for (const { type } of members()) this.readRecord(type);
    }
  }

  private readFunction(signature: ts.Signature) {
    for (const parameter of signature.parameters) this.readRecord(this.checker.getTypeOfSymbol(parameter));
    this.readResult(signature.getReturnType());
  }

  private readEvent(eventName: string, { parameters }: ts.Signature) {
    const fields = parameters.flatMap((parameter) => this.listFields(this.checker.getTypeOfSymbol(parameter)));
    this.contracts.events[eventName] = describeFields(fields.map(({ name }) => name));
    for (const { type } of fields) this.readResult(type);
  }

  private readRecord(type: ts.Type) {
    const fields = this.listFields(type);
    if (fields.length === 0) return;
    const typedFields = fields.map((field) => `${field.name}: ${this.describeType(field.type)}`);
    this.contracts.records[describeFields(fields.map(({ name }) => name))] = describeFields(typedFields);
    for (const field of fields) this.readRecord(field.type);
  }

  private readResult(type: ts.Type) {
    const fields = this.listFields(type);
    if (fields.length > 0) this.contracts.results.push(describeFields(fields.map(({ name }) => name)));
    for (const field of fields) this.readResult(field.type);
  }

  /** The fields of the plain object that `type` is or wraps. Empty for any other type. */
  private listFields(wrappedType: ts.Type): { name: string; type: ts.Type }[] {
    const type = wrappedType.getNonNullableType();
    const typeName = type.getSymbol()?.name ?? '';
    if (!(type.flags & OBJECT_FLAGS) || typeName === 'Uint8Array' || this.checker.isTupleType(type)) return [];
    if (['Promise', 'Array', 'ReadonlyArray'].includes(typeName)) {
      return this.listFields(this.checker.getTypeArguments(type as ts.TypeReference)[0]);
    }
    return type.getProperties().map((field) => ({ name: field.name, type: this.checker.getTypeOfSymbol(field) }));
  }

  private describeType(type: ts.Type): string {
    const valueType = type.getNonNullableType();
    const suffix = valueType === type ? '' : '?';
    if (this.checker.isArrayLikeType(valueType)) return `array${suffix}`;
    if (valueType.flags & OBJECT_FLAGS) return `object${suffix}`;
    return this.checker.typeToString(this.checker.getBaseTypeOfLiteralType(valueType)) + suffix;
  }
}

/** Reads the fields of everything that crosses the boundary of the modules whose index.ts are `filePaths`. */
export function readDeclaredFields(filePaths: string[]): FieldContracts {
  const program = createProgram(filePaths);
  const reader = new DeclarationReader(program.getTypeChecker());
  for (const filePath of filePaths)
    program.getSourceFile(filePath)!.statements.forEach((node) => reader.readStatement(node));
  return { ...reader.contracts, results: [...new Set(reader.contracts.results)].sort() };
}
