import { spawnSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_URL, APP_URL, TEST_PORTS } from './scripts/testStack';

/** With neither CHROMIUM_PATH nor `chromium` on the PATH, Playwright uses its own browser. */
function findChromiumPath(): string | undefined {
  const { stdout } = spawnSync('which', ['chromium'], { encoding: 'utf8' });
  return process.env.CHROMIUM_PATH ?? (stdout.trim() || undefined);
}

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  webServer: [
    {
      command: 'tsx scripts/startTestServer.ts',
      url: `${API_URL}/health`,
      reuseExistingServer: !process.env.CI,
      timeout: 120_000,
    },
    {
      command: `expo export --platform web && expo serve --port ${TEST_PORTS.app}`,
      cwd: 'dev',
      env: { EXPO_PUBLIC_API_PORT: `${TEST_PORTS.api}`, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: APP_URL,
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
  ],
});
