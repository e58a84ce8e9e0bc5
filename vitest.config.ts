import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('frontend/src', import.meta.url)) } },
  test: {
    include: ['{core,backend,dev,bench}/test/**/*.test.ts', 'frontend/test/unit/**/*.test.ts'],
    globalSetup: 'backend/test/support/globalSetup.ts',
    // Each worker opens several pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(3, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 300_000,
  },
});
