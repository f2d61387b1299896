import { defineConfig } from '@playwright/test';

import { SCREENSHOT_PROJECTS } from './e2e/screenshots/variants';
import { BROWSER_OPTIONS, PHONE_CONTEXT_OPTIONS } from './e2e/support/browser';
import { PREVIEW_URL, WEB_SERVERS } from './e2e/support/servers';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    launchOptions: BROWSER_OPTIONS,
    screenshot: 'only-on-failure',
  },
  webServer: WEB_SERVERS,
  projects: [{ name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' }, ...SCREENSHOT_PROJECTS],
});
