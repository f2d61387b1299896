import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_PATH = /^\/?(dev|test|e2e|bench|server)\//;

function readBundleSources(platform: string): string[] {
  const bundleDirectory = path.join('dist', '_expo', 'static', 'js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap: { sources: string[] } = JSON.parse(
        readFileSync(path.join(bundleDirectory, fileName), 'utf8'),
      );
      return sourceMap.sources;
    });
}

for (const platform of PLATFORMS) {
  const sources = readBundleSources(platform);
  if (!sources.includes('/App.tsx')) {
    throw new Error(`the ${platform} source map does not list /App.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_PATH.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from a development directory`);
}
