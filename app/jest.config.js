const UNTRANSPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/react-native-skia',
  '@reduxjs',
  '@invertase',
  'victory-native',
  'd3-',
  'internmap',
  'supercluster',
  'kdbush',
  'geolib',
  'immer',
  'react-redux',
  'uuid',
];

const on = (platform, folders) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  testMatch: folders.map((folder) => `**/__tests__/${folder}**/*.test.ts?(x)`),
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironment: './jest.environment.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup.js',
    './jest.setup.js',
  ],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.ttf$':
      require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')}))`],
});

module.exports = {
  // With a cold cache, a file's first test waits for React Native to be transpiled.
  testTimeout: 180_000,
  projects: [
    on('ios', ['']),
    on('android', ['screens/', 'components/map/', 'config/', 'watchLink/']),
  ],
};
