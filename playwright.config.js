import { defineConfig } from '@playwright/test';
import { launchOptions } from './tests/support/browser.mjs';

const touch = { hasTouch: true, isMobile: true, colorScheme: 'dark' };
const tablet = { ...touch, viewport: { width: 1180, height: 820 } };
const phone = { ...touch, viewport: { width: 390, height: 844 } };

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'dot',
  testMatch: '*.spec.ts',
  use: { launchOptions: launchOptions() },
  projects: [
    { name: 'audio', testDir: 'tests/audio' },
    { name: 'plugin', testDir: 'tests/plugin', use: tablet },
    // An app test runs on the phone, unless its title says @tablet or @both.
    { name: 'tablet', testDir: 'tests/app', grep: /@tablet|@both/, use: tablet },
    { name: 'phone', testDir: 'tests/app', grepInvert: /^(?!.*@both).*@tablet/, use: phone },
  ],
});
