const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@shopify/flash-list',
  'standard-navigation',
  'uuid',
];
const transformIgnorePatterns = [`/node_modules/(?!${untranspiled.join('|')})`];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
  transformIgnorePatterns,
});

module.exports = {
  // The first run transpiles React Native.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      preset: 'jest-expo/node',
      testEnvironment: '<rootDir>/test/support/zonedEnvironment.js',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/seed.ts'],
      transformIgnorePatterns,
    },
    phone('ios'),
    phone('android'),
  ],
};
