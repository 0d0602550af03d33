import { defineConfig } from '@playwright/test';
import which from 'which';

const SCREEN_TESTS = 'tests/browser/screens';

export default defineConfig({
  globalSetup: './tests/browser/support/globalSetup.ts',
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'flows', testDir: 'tests/browser/flows' },
    { name: 'light', testDir: SCREEN_TESTS },
    { name: 'dark', testDir: SCREEN_TESTS, use: { colorScheme: 'dark' } },
    {
      name: 'hindi',
      testDir: SCREEN_TESTS,
      use: { locale: 'hi-IN', viewport: { width: 360, height: 640 } },
    },
  ],
});
