/* eslint-env jest */
require('react-native-reanimated').setUpTests();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js')
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest')
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
    signOut: jest.fn(async () => {}),
  },
}));
jest.mock('react-native-config', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-maps', () => require('./__tests__/doubles/googleMap'));
jest.mock(
  'react-native-sse',
  () => require('./__tests__/doubles/eventStream').EventStream
);
jest.mock('react-native-keychain', () =>
  require('./__tests__/doubles/keychain')
);
require('./__tests__/doubles/mockWatchLink');
