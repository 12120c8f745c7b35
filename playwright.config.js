import { defineConfig } from '@playwright/test';
import { findHeadlessShell, launchOptions } from './tests/support/browser.mjs';

// It opens the app in half the processor time of a whole browser.
if (findHeadlessShell()) process.env.CHROME_PATH ??= findHeadlessShell();

const touch = { hasTouch: true, isMobile: true, colorScheme: 'dark' };
const tablet = { ...touch, viewport: { width: 1180, height: 820 } };
const phone = { ...touch, viewport: { width: 390, height: 844 } };

const webKit = {
  name: 'webkit',
  testDir: 'tests/audio/webkit',
  testMatch: '*.webkit.ts',
  workers: 1,
};

export default defineConfig({
  fullyParallel: true,
  workers: '100%',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  // Sound and touches run in real time, so a stalled machine can spoil a test. The report names these.
  retries: process.env.CI ? 2 : 0,
  reporter: 'dot',
  testMatch: '*.spec.ts',
  use: { launchOptions: launchOptions() },
  projects: [
    ...(process.env.WEBKIT ? [webKit] : []),
    { name: 'audio', testDir: 'tests/audio' },
    { name: 'plugin', testDir: 'tests/plugin', use: tablet },
    // An app test runs on the phone, unless its title says @tablet or @both.
    { name: 'tablet', testDir: 'tests/app', grep: /@tablet|@both/, use: tablet },
    { name: 'phone', testDir: 'tests/app', grepInvert: /^(?!.*@both).*@tablet/, use: phone },
  ],
});
