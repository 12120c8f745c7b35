import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/{core,audio,plugin}/src/**/*.test.ts', 'tests/**/*.test.ts'],
    setupFiles: ['tests/support/unit-setup.ts'],
    testTimeout: 300_000,
  },
});
