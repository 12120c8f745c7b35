import { defineConfig } from '@playwright/test';
import { launchOptions } from './tests/support/browser.mjs';

const touch = { hasTouch: true, isMobile: true, colorScheme: 'dark' };
const tablet = { ...touch, viewport: { width: 1180, height: 820 } };
const phone = { ...touch, viewport: { width: 390, height: 844 } };

const REALTIME = /@realtime/;

/** A stalled machine can spoil sound that runs in real time, so CI tries those tests once more. */
const withRealtimeRetry = ({ name, skip = [], ...project }) => [
  { ...project, name, grepInvert: [...skip, REALTIME] },
  {
    ...project,
    name: `${name}-realtime`,
    grep: REALTIME,
    grepInvert: skip,
    retries: process.env.CI ? 1 : 0,
  },
];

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
    { name: 'tablet', testDir: 'tests/app', skip: [/@phone/], use: tablet },
    { name: 'phone', testDir: 'tests/app', skip: [/@tablet/], use: phone },
  ].flatMap(withRealtimeRetry),
});
