const { transformSync } = require('esbuild');

/** A Jest transformer for plain TypeScript. It is many times faster than Babel, and does not hoist `jest.mock`. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, { sourcefile, loader: 'ts', format: 'cjs', target: 'node20', sourcemap: true }),
};
