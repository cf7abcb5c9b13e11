import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,backend,bench,scripts}/**/*.test.ts'],
    // A worker's files share its modules and its embedded database, which take seconds to load.
    // So each file puts back whatever it mocks.
    isolate: false,
    // Generous, because a database starts inside many tests; speed is the benchmarks' business.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
