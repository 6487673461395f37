import { defineConfig } from '@playwright/test'
import { findChromium } from './dev/preview/findChromium'

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 60_000 },
  reporter: 'list',
  use: {
    actionTimeout: 60_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'app', testDir: 'e2e/app', testMatch: '*.spec.ts' },
    { name: 'console', testDir: 'e2e/console', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: '*.screenshots.ts', timeout: 900_000 },
  ],
})
