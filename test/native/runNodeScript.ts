import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const BUILD_TIMEOUT_MS = 300_000;

/** Runs a script from node_modules, offline, and resolves with its standard output. */
export async function runNodeScript(
  [scriptPath, ...scriptArguments]: string[],
  { cwd = PROJECT_DIRECTORY, env = {} } = {},
) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [path.join(PROJECT_DIRECTORY, 'node_modules', scriptPath), ...scriptArguments],
    {
      cwd,
      env: {
        ...process.env,
        NODE_ENV: 'production',
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...env,
      },
    },
  );
  return stdout;
}
