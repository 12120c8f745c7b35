import { defineConfig } from '@playwright/test';
import { launchOptions } from './tests/support/browser.mjs';

const touch = { hasTouch: true, isMobile: true, colorScheme: 'dark' };

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  // Sound runs in real time, so a stalled machine can spoil a measurement. A retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'dot',
  use: { launchOptions: launchOptions() },
  projects: [
    { name: 'audio', testDir: 'tests/audio', testMatch: '*.spec.ts' },
    {
      name: 'plugin',
      testDir: 'tests/plugin',
      use: { ...touch, viewport: { width: 1180, height: 820 } },
    },
    {
      name: 'tablet',
      testDir: 'tests/app',
      testMatch: '*.spec.ts',
      grepInvert: /@phone/,
      use: { ...touch, viewport: { width: 1180, height: 820 } },
    },
    {
      name: 'phone',
      testDir: 'tests/app',
      testMatch: '*.spec.ts',
      grepInvert: /@tablet/,
      use: { ...touch, viewport: { width: 390, height: 844 } },
    },
  ],
});
