// These packages ship ES modules or untranspiled React Native code, which Jest cannot load as they are.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@likashefqet',
  '@reduxjs',
  'immer',
  'react-redux',
  'p-limit',
  'yocto-queue',
  '@noble',
];

const shared = {
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/react-native-worklets/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Tests that render (`.test.tsx`) run once as an iPhone and once as an Android phone. */
function phoneProject(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setUpPhone.ts'],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

const nodeProject = {
  ...shared,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,test,server,contract,dev,bench}/**/*.test.ts'],
};

module.exports = {
  projects: [nodeProject, phoneProject('ios'), phoneProject('android')],
  testTimeout: 120_000,
  // Jest leaves one core idle, which on a machine with two is half of it.
  maxWorkers: '100%',
};
