import { defineConfig } from '@playwright/test';
import { APP_URL, FUNCTIONS_URL } from './dev/addresses';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { actionTimeout: 30_000 },
  // Whatever `npm run dev` already has running is used as it is.
  webServer: [
    {
      command: 'tsx test/e2e/support/serveSite.ts',
      url: APP_URL,
      reuseExistingServer: true,
      timeout: 600_000,
    },
    {
      command: 'tsx test/e2e/support/serveEmulators.ts',
      url: `${FUNCTIONS_URL}/getJob`,
      wait: { stdout: /emulators ready/ },
      reuseExistingServer: true,
      timeout: 300_000,
      gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
    },
  ],
});
