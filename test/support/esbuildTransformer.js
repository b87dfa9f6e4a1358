const { transformSync } = require('esbuild');

/** Compiles TypeScript for the Node projects. Unlike Babel, it does not hoist `jest.mock` calls. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: 'ts',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcemap: 'inline',
    }),
};
