const path = require('node:path');

const createCacheKeyFunction = require('@jest/create-cache-key-function').default;
const esbuild = require('esbuild');

const LOADERS_BY_EXTENSION = { '.ts': 'ts', '.tsx': 'tsx', '.js': 'jsx', '.jsx': 'jsx' };
const OUTPUT_OPTIONS = { format: 'cjs', jsx: 'automatic', target: 'node20', sourcemap: true };

/** A Jest transformer that is many times faster than Babel. It does not hoist `jest.mock`. */
module.exports = {
  getCacheKey: createCacheKeyFunction([module.filename], [esbuild.version]),
  process(source, sourcefile) {
    const loader = LOADERS_BY_EXTENSION[path.extname(sourcefile)];
    return esbuild.transformSync(source, { ...OUTPUT_OPTIONS, sourcefile, loader });
  },
};
