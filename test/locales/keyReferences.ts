import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createSourceFile, isPropertyAccessExpression, isStringLiteral, ScriptTarget, type Node } from 'typescript';

import { listFiles } from '@/scripts/listFiles';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const APP_DIRECTORIES = ['app', 'components', 'hooks', 'platform', 'services'];
const TEST_FILE_PATTERN = /\.test\.tsx?$/;

interface Source {
  filePath: string;
  text: string;
}

function readSources(directory: string): Source[] {
  return ['.ts', '.tsx']
    .flatMap((extension) => listFiles(path.join(PROJECT_DIRECTORY, directory), extension))
    .filter((filePath) => !TEST_FILE_PATTERN.test(filePath))
    .map((filePath) => ({ filePath, text: readFileSync(filePath, 'utf8') }));
}

function listSyntaxNodes({ filePath, text }: Source): Node[] {
  const nodes: Node[] = [];
  function visitNode(node: Node): void {
    nodes.push(node);
    node.forEachChild(visitNode);
  }
  visitNode(createSourceFile(filePath, text, ScriptTarget.Latest, true));
  return nodes;
}

/** The app names a key as a string literal: `t('home.headline')`. */
export function findAppKeyReferences(source: Source): string[] {
  return listSyntaxNodes(source)
    .filter(isStringLiteral)
    .map((literal) => literal.text);
}

/** A config plugin reads the JSON without i18next, so it names a key as a property: `permissionPrompts.camera`. */
export function findPluginKeyReferences(source: Source): string[] {
  return listSyntaxNodes(source)
    .filter(isPropertyAccessExpression)
    .map((expression) => expression.getText());
}

/** Everything in the production source that may name a translation key. */
export function readKeyReferences(): Set<string> {
  return new Set([
    ...APP_DIRECTORIES.flatMap(readSources).flatMap(findAppKeyReferences),
    ...readSources('plugins').flatMap(findPluginKeyReferences),
  ]);
}
