import { defineConfig } from '@playwright/test';

export default defineConfig({
  testMatch: '*.webkit.ts',
  outputDir: '../../../test-results/webkit',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
});
