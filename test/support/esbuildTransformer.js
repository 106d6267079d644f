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
      sourcemap: true,
    });
    return { code, map };
  },
};
