const {readdirSync} = require('node:fs');

// __tests__/stand-ins/NAME.js takes the place of the package NAME or @scope/NAME.
const standIns = Object.fromEntries(
  readdirSync(`${__dirname}/__tests__/stand-ins`).map((file) => [
    `^(@[^/]+/)?${file.replace(/\.js$/, '')}$`,
    `<rootDir>/__tests__/stand-ins/${file}`,
  ]),
);

const SHIPPED_AS_MODULES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-redux',
  'standard-navigation',
];

const modulePathIgnorePatterns = ['.next', 'bench', 'build/', 'out/'].map(
  (folder) => `<rootDir>/${folder}`,
);

const phone = (platform, folders) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  testMatch: folders.map(
    (folder) => `<rootDir>/__tests__/${folder}/**/*.test.js`,
  ),
  testEnvironment: '<rootDir>/__tests__/support/phone-environment.js',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  globalSetup: '<rootDir>/__tests__/support/phone-sqlite/build.js',
  setupFilesAfterEnv: [
    '<rootDir>/__tests__/support/phone-sqlite/after-each-file.js',
  ],
  moduleNameMapper: {
    ...standIns,
    // Its other builds are ES modules only.
    '^@zip.js/zip.js/.*':
      '<rootDir>/node_modules/@zip.js/zip.js/index-native.cjs',
    '^@notifee/react-native$': '<rootDir>/__tests__/support/notifee.js',
    '^@react-native-async-storage/async-storage$':
      '@react-native-async-storage/async-storage/jest',
    '^@react-native-vector-icons/material-design-icons$':
      '<rootDir>/lib/ui/Icon.js',
  },
  modulePathIgnorePatterns,
  transformIgnorePatterns: [
    `node_modules/(?!(${SHIPPED_AS_MODULES.join('|')}))`,
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    phone('ios', ['unit', 'phone']),
    phone('android', ['phone']),
    {
      displayName: 'browser',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/browser/**/*.test.js'],
      modulePathIgnorePatterns,
      // Functions are sent to the page as text, so they must stay as written.
      transform: {},
    },
  ],
};
