import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,standin,scripts}/__tests__/**/*.test.ts'],
    setupFiles: ['core/__tests__/seedProperties.ts'],
    testTimeout: 30_000,
    hookTimeout: 30_000,
  },
});
