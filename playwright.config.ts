import { defineConfig } from '@playwright/test'

import { launchOptions, PHONE } from './e2e/support/chromium'

const port = Number(process.env.E2E_PORT ?? 8090)

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Some tests listen in real time, which a busy machine can disturb. A pass on retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE,
    launchOptions,
    baseURL: `http://127.0.0.1:${port}`,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: [
    { command: `sirv dist --host 127.0.0.1 --port ${port} --quiet`, url: `http://127.0.0.1:${port}` },
    {
      command: 'node --import tsx server/main.ts',
      env: {
        HOST: '127.0.0.1',
        PORT: '0',
        DATABASE_URL: '',
        DATA_DIR: 'test-results/backend',
        SANDBOX_BILLING: '1',
        REGISTRATIONS_PER_HOUR: '1000',
      },
      // Playwright hands the address to the tests as E2E_API_URL.
      wait: { stdout: /listening on (?<e2e_api_url>\S+)/ },
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
  ],
})
