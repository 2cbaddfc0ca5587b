// Packages that ship untransformed source or only ES modules.
const TRANSFORMED =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|@gorhom|uuid|uqr|victory|d3-|internmap';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/nativeModules.ts'],
  setupFilesAfterEnv: ['./test/support/betweenTests.ts'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform }, plugins: ['dynamic-import-node'] },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // A file's first test also compiles the screens that it opens.
  testTimeout: 120_000,
};
