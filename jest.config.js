const expoPreset = require('jest-expo/jest-preset');

// These dependencies ship ES modules or assets, which Jest must transform.
const ESM_DEPENDENCIES = 'metar-taf-parser|suncalc|react-error-boundary|dseg|';
const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', `(?!(${ESM_DEPENDENCIES}`),
);

const createPackageProject = (name) => ({
  displayName: name,
  roots: [`<rootDir>/packages/${name}`],
  transformIgnorePatterns,
});

const createMobileProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/apps/mobile'],
  testMatch: ['**/*.test.ts?(x)'],
  // A file such as back.android.test.tsx runs under its own platform's preset only.
  testPathIgnorePatterns: ['/node_modules/', `\\.(?!${platform})(ios|android)\\.test\\.`],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/apps/mobile/tests/setup.ts'],
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    createPackageProject('aviation'),
    createPackageProject('client'),
    createMobileProject('ios'),
    createMobileProject('android'),
  ],
};
