import { existsSync } from 'node:fs'

import { defineConfig } from '@playwright/test'

import { findChromiumPath } from './scripts/chromium'

if (existsSync('.env')) process.loadEnvFile('.env')

// Jest uses TEST_PORT itself.
const apiPort = Number(process.env.TEST_PORT ?? 8100) + 1
const previewPort = apiPort + 1
process.env.TEST_API_URL = `http://127.0.0.1:${apiPort}`
process.env.TZ = 'Europe/London'

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  projects: [
    { name: 'journeys', testDir: 'e2e/tests' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', workers: 1 },
  ],
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
    },
  },
  webServer: [
    {
      command: `scripts/in-server.sh python -m dev.test_server ${apiPort}`,
      port: apiPort,
      timeout: 120_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 3000 },
    },
    {
      command: `scripts/in-server.sh python -m http.server ${previewPort} --bind 127.0.0.1 --directory ../build/preview`,
      port: previewPort,
      stderr: 'ignore',
    },
  ],
})
