import { defineConfig } from '@playwright/test'

import { launchOptions, PHONE } from './e2e/support/chromium'

const port = Number(process.env.E2E_PORT ?? 8090)

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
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
  webServer: [{ command: `sirv dist --host 127.0.0.1 --port ${port} --quiet`, url: `http://127.0.0.1:${port}` }],
})
