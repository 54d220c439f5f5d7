import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{backend,bench,content,contract}/**/*.test.ts'],
    testTimeout: 600_000,
    hookTimeout: 600_000,
  },
});
