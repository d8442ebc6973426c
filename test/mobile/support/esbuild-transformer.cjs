const path = require('node:path');
const { transformSync } = require('esbuild');

module.exports = {
  process: (source, filename, { transformerConfig }) =>
    transformSync(source, {
      loader: { '.ts': 'ts', '.tsx': 'tsx' }[path.extname(filename)] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      define: { 'process.env.EXPO_OS': JSON.stringify(transformerConfig.platform) },
      // An .mjs name would make esbuild treat a default import as the whole CommonJS module.
      sourcefile: path.basename(filename, '.mjs'),
      sourcemap: true,
    }),
};
