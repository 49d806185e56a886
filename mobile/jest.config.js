/** The screens' tests run once as Android and once as iOS. Tests of plain logic (*.test.ts) run under Vitest. */
module.exports = {
  testTimeout: 60_000,
  projects: ['android', 'ios'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    setupFiles: ['<rootDir>/testing/native-modules.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  })),
};
