import { defineConfig } from 'vitest/config';

// Plain logic and the API. What needs React Native is a `.test.tsx`, which Jest runs.
export default defineConfig({
  test: {
    include: ['{core,server,mobile,dev,test,bench}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
