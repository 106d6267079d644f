import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const ENTRY_SOURCE = '/src/AppRoot.tsx';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|bench|server|node_modules\/@lidmark\/dev)\//;

/** Returns the modules of a platform's bundles, as paths from the repository root. */
function listBundledSources(exportDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(path.join(bundleDirectory, fileName), 'utf8');
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    });
}

const exportDirectory = process.argv[2];
if (!exportDirectory) throw new Error('Usage: checkReleaseBundles.ts EXPORT_DIRECTORY');

for (const platform of PLATFORMS) {
  const sources = listBundledSources(exportDirectory, platform);
  // Without this assertion, a change in the format of source paths would disable the next one.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains:\n${developmentSources.join('\n')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, bench/ or server/`);
}
