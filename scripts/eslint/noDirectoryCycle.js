const { existsSync, readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const importsByDirectory = new Map();

/** The directory of the file that an `@/…` specifier names. */
function resolveDirectory(rootDirectory, specifier) {
  const target = path.join(rootDirectory, specifier.slice('@/'.length));
  return existsSync(path.join(target, 'index.ts')) ? target : path.dirname(target);
}

function listImportedDirectories(rootDirectory, directory) {
  if (!importsByDirectory.has(directory)) {
    const importedDirectories = readdirSync(directory)
      .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
      .flatMap((name) => [...readFileSync(path.join(directory, name), 'utf8').matchAll(/from '(@\/[^']+)'/g)])
      .map(([, specifier]) => resolveDirectory(rootDirectory, specifier));
    importsByDirectory.set(directory, new Set(importedDirectories.filter(existsSync)));
  }
  return importsByDirectory.get(directory);
}

/** The shortest chain of imports from `start` to `end`, or undefined. */
function findImportChain(rootDirectory, start, end) {
  const chains = new Map([[start, [start]]]);
  for (const [directory, chain] of chains) {
    for (const imported of listImportedDirectories(rootDirectory, directory)) {
      if (!chains.has(imported)) chains.set(imported, [...chain, imported]);
    }
  }
  return chains.get(end);
}

/** An ESLint rule: a directory must not import one that imports it, directly or through others. */
module.exports = {
  create({ cwd: rootDirectory, filename, report }) {
    const directory = path.dirname(filename);
    return {
      'ImportDeclaration[source.value=/^@\\u002F/]'(node) {
        const imported = resolveDirectory(rootDirectory, node.source.value);
        if (imported === directory || !existsSync(imported)) return;
        const chain = findImportChain(rootDirectory, imported, directory);
        if (chain === undefined) return;
        const names = [directory, ...chain].map((entry) => path.relative(rootDirectory, entry));
        report({ node, message: `Directories import each other: ${names.join(' → ')}.` });
      },
    };
  },
};
