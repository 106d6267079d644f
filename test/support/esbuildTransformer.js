const { pathToFileURL } = require('node:url');
const { transformSync } = require('esbuild');

/** Jest transformer for tests that run in plain Node.js, where Expo's Babel preset is not needed. */
module.exports = {
  process(sourceText, sourcePath) {
    const { code, map } = transformSync(sourceText, {
      sourcefile: sourcePath,
      loader: sourcePath.endsWith('.ts') ? 'ts' : 'tsx',
      jsx: 'automatic',
      format: 'cjs',
      target: 'node20',
      // Jest's CommonJS runtime has no import(), so esbuild must convert it to require().
      supported: { 'dynamic-import': false },
      // pdfkit's dependencies locate their data files through import.meta.url.
      define: { 'import.meta.url': JSON.stringify(pathToFileURL(sourcePath).href) },
      sourcemap: true,
    });
    return { code, map };
  },
};
