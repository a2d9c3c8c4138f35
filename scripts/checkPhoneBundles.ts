/** Fails if the source map of an exported phone bundle lists development code. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|scripts|e2e)\//;
const APP_SOURCE_PATTERN = /^\/?src\/App\.tsx$/;

function listBundledSources(platform: string): string[] {
  const directory = path.join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

for (const platform of ['ios', 'android']) {
  const sources = listBundledSources(platform);
  // Proves that the map's paths are relative to the repository, as the next check assumes.
  if (!sources.some((source) => APP_SOURCE_PATTERN.test(source))) {
    throw new Error(`the ${platform} source map does not list src/App.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} sources, none from dev/`);
}
