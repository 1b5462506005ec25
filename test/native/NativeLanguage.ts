import type { SgNode } from '@ast-grep/napi';

/** A call, such as `Function("encrypt") { key, nonce, plaintext -> … }`. */
export interface NativeCall {
  node: SgNode;
  calleeName: string;
  /** The arguments that are string literals. */
  stringArguments: string[];
  /** The parameters of the trailing closure, without an Expo `Promise`. */
  closureParameterCount: number;
}

/** A `mapOf` call or a dictionary literal. */
export interface MapLiteral {
  node: SgNode;
  /** The keys that are string literals. */
  keys: string[];
}

/** What the native tests need to know about one language. List each in nativeLanguages.ts. */
export interface NativeLanguage {
  name: string;
  fileExtension: string;
  /** The platform's key in expo-module.config.json. */
  configKey: 'android' | 'apple';
  /** Implements the sample in nativeContracts.test.ts. Tests damage it to show that each check can fail. */
  sampleModule: string;
  parseSource(source: string): SgNode;
  findCalls(root: SgNode): NativeCall[];
  /** An outer literal precedes those inside it. */
  findMapLiterals(root: SgNode): MapLiteral[];
  /** The name of the file's module class as expo-module.config.json spells it, or null when it has none. */
  findModuleClassName(source: string): string | null;
}
