import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { describe, expect, it, onTestFinished } from 'vitest';

import { REQUIRED_SETTINGS } from '../support/requiredSettings';
import { createTemporaryDirectory } from '../support/testStack';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const BASE_ENVIRONMENT = { PATH: process.env.PATH, npm_config_update_notifier: 'false' };

/** Builds a copy of the package that has no dev/ and no test/. */
function buildRelease() {
  const directory = createTemporaryDirectory();
  for (const name of ['package.json', 'tsconfig.json', 'src', 'migrations']) {
    cpSync(join(SERVER_DIRECTORY, name), join(directory, name), { recursive: true });
  }
  symlinkSync(join(SERVER_DIRECTORY, 'node_modules'), join(directory, 'node_modules'));
  execFileSync('npm', ['run', 'build'], { cwd: directory, env: BASE_ENVIRONMENT, stdio: 'pipe' });
  return directory;
}

describe('the release build', { timeout: 120_000 }, () => {
  it('holds only src/ and imports only production dependencies', () => {
    const directory = buildRelease();
    const readFile = (path: string) => readFileSync(join(directory, path), 'utf8');

    const sources: string[] = JSON.parse(readFile('dist/main.js.map')).sources;
    const importedPackages = readFile('dist/main.js').match(
      /(?<= from ")(?!node:)(@[\w-]+\/)?[\w.-]+/g,
    );

    expect(sources.filter((source) => !source.startsWith('../src/'))).toEqual([]);
    expect(new Set(importedPackages)).toEqual(
      new Set(Object.keys(JSON.parse(readFile('package.json')).dependencies)),
    );
  });

  it('starts with the required settings, and stops cleanly on SIGTERM', async () => {
    const child = spawn('npm', ['start', '--silent'], {
      cwd: buildRelease(),
      env: { ...BASE_ENVIRONMENT, ...REQUIRED_SETTINGS, PORT: '0' },
    });
    onTestFinished(() => void child.kill());
    const logLines: string[] = [];
    createInterface(child.stdout).on('line', (line) => logLines.push(line));
    const findStartLine = () => logLines.find((line) => line.includes('Server started'));
    await expect.poll(findStartLine, { timeout: 60_000 }).toBeDefined();

    const response = await fetch(
      `http://127.0.0.1:${JSON.parse(findStartLine() ?? '').port}/health`,
    );
    child.kill('SIGTERM');
    const [exitCode] = await once(child, 'close');

    expect(response.status).toBe(200);
    expect(logLines.at(-1)).toContain('Server stopped');
    expect(exitCode).toBe(0);
  });

  it('refuses to start without a setting, and names it', () => {
    const result = spawnSync('npm', ['start', '--silent'], {
      cwd: buildRelease(),
      env: { ...BASE_ENVIRONMENT, ...REQUIRED_SETTINGS, SERVER_SECRET: undefined },
      encoding: 'utf8',
    });

    expect(result.status).toBe(1);
    expect(result.stderr).toContain('SERVER_SECRET: not set');
  });
});
