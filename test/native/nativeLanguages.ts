import kotlinGrammar from '@ast-grep/lang-kotlin';
import swiftGrammar from '@ast-grep/lang-swift';
import { registerDynamicLanguage } from '@ast-grep/napi';
import { readFileSync } from 'node:fs';

import { listFiles } from '@/scripts/listFiles';
import { kotlinLanguage } from '@/test/native/kotlinLanguage';
import type { NativeLanguage } from '@/test/native/NativeLanguage';
import { swiftLanguage } from '@/test/native/swiftLanguage';

// Only the first registration in a process takes effect, so it names every grammar.
registerDynamicLanguage({ kotlin: kotlinGrammar, swift: swiftGrammar });

export const NATIVE_LANGUAGES: NativeLanguage[] = [kotlinLanguage, swiftLanguage];

export function readModuleSources(fileSuffix: string): string[] {
  return listFiles('modules', fileSuffix).map((filePath) => readFileSync(filePath, 'utf8'));
}
