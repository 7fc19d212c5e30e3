const [nodeModulesPattern, ...otherPatterns] =
  require('jest-expo/jest-preset').transformIgnorePatterns;

// uuid ships as ES modules only, so Babel has to transform it.
const transformIgnorePatterns = [
  nodeModulesPattern.replace('(.pnpm|', '(.pnpm|uuid|'),
  ...otherPatterns,
];

module.exports = {
  testTimeout: 120_000,
  projects: [
    ...['android', 'ios'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      roots: ['<rootDir>/src'],
      setupFilesAfterEnv: ['<rootDir>/test/jestSetup.js'],
      transformIgnorePatterns,
    })),
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/catalog', '<rootDir>/places', '<rootDir>/scripts', '<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
    },
  ],
};
