import { configDefaults, defineConfig } from 'vitest/config';

/** These run the built command as a process of its own. */
const COMMAND_TESTS = 'server/cli/**/*.test.ts';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'source',
          // Screens are tested in .test.tsx files, under jest-expo.
          include: ['{domain,server,mobile,simulation}/**/*.test.ts'],
          exclude: [...configDefaults.exclude, COMMAND_TESTS],
        },
      },
      {
        extends: true,
        test: {
          name: 'command',
          include: [COMMAND_TESTS],
          globalSetup: 'server/testing/build-command.ts',
          expect: { poll: { timeout: 30_000, interval: 20 } },
        },
      },
    ],
  },
});
