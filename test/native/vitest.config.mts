import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    dir: import.meta.dirname,
    include: ['*.check.ts'],
    reporters: ['default', ['junit', { outputFile: 'test-results/native.xml' }]],
    testTimeout: 120_000,
    hookTimeout: 300_000,
  },
});
