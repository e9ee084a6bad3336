import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './e2e/support/chromium';

const PORT = 8099;

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'accessibility', testDir: 'e2e', testMatch: 'accessibility.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e',
      testMatch: 'screenshots.spec.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: `serve --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PORT} dev/build`,
    env: { NO_UPDATE_CHECK: '1' },
    port: PORT,
  },
});
