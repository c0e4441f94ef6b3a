import { defineConfig } from 'vitest/config';

export default defineConfig({
  oxc: { jsx: { runtime: 'automatic', importSource: 'preact' } },
  test: {
    include: ['{contract,server,dev,test}/**/*.test.{ts,tsx}'],
    exclude: ['**/node_modules/**', 'test/app/**'],
    setupFiles: ['test/support/seedProperties.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // Each file runs its own server, and PostgreSQL allows 100 connections.
    maxWorkers: 3,
  },
});
