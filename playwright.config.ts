import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/chromium';
import { API_URL, PREVIEW_URL, SERVER_ENVIRONMENT } from './e2e/support/environment';

const serverOptions = {
  env: SERVER_ENVIRONMENT,
  reuseExistingServer: true,
  timeout: 180_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
} as const;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/test-results',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  // Every worker shares one API process, which more than four would saturate.
  workers: Math.min(availableParallelism(), 4),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Phones draw text unhinted, and hinting would change where lines wrap.
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      ...serverOptions,
      command: 'poetry -C server run python -m dev --reset',
      url: `${API_URL}/health`,
    },
    { ...serverOptions, command: 'npx tsx dev/preview/server/main.ts', url: PREVIEW_URL },
  ],
});
