import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = ['server/openapi.json', 'src/generated/api.ts'];

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));
execSync('npm run --silent generate:api-types', { stdio: 'inherit' });

const stalePaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousContents[index],
);
if (stalePaths.length > 0) {
  console.error(`Stale and now regenerated; review and commit: ${stalePaths.join(', ')}`);
  process.exitCode = 1;
}
