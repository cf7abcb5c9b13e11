import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,backend,bench,scripts}/**/*.test.ts'],
    // Generous, because a database starts inside many tests; speed is the benchmarks' business.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
