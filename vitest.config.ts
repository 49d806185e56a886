import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Screens are tested in .test.tsx files, under jest-expo.
    include: ['domain/**/*.test.ts', 'server/**/*.test.ts', 'mobile/**/*.test.ts', 'simulation/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
