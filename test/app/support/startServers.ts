import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

/** Runs the dev server and the fake Google on free ports. They need ESM, so Jest cannot load them. */
export async function startServers() {
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: path.resolve(__dirname, '../../../server'),
    env: { NODE_ENV: 'test', DEV_HOST: '127.0.0.1', DEV_API_PORT: '0', DEV_GOOGLE_PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });

  const urls: string[] = [];
  await new Promise<void>((resolve, reject) => {
    serverProcess.on('exit', (exitCode) => reject(new Error(`server exited with ${exitCode}`)));
    createInterface(serverProcess.stdout).on('line', (line) => {
      urls.push(...(line.match(/http:\S+/g) ?? []));
      if (urls.length === 2) {
        resolve();
      }
    });
  });
  const [apiUrl, googleUrl] = urls;
  return { apiUrl, googleUrl, stop: () => serverProcess.kill() };
}
