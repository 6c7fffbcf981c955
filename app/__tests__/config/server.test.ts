import { Platform } from 'react-native';

const addressOf = (API_URL: string | undefined, build: 'debug' | 'release') => {
  Object.assign(globalThis, { __DEV__: build === 'debug' });
  jest.resetModules();
  jest.doMock('react-native-config', () => ({ API_URL }));
  return require('../../src/config/server').SERVER_URL;
};

const DEVELOPMENT_MACHINE = Platform.select({
  ios: 'http://localhost:8080',
  android: 'http://10.0.2.2:8080',
});

afterEach(() => Object.assign(globalThis, { __DEV__: true }));

it.each([undefined, '', ' '])(
  'a debug build with %p uses the development machine',
  (setting) => {
    expect(addressOf(setting, 'debug')).toBe(DEVELOPMENT_MACHINE);
  }
);

it('takes an address with stray spaces and a last slash', () => {
  expect(addressOf(' https://wind.example/ ', 'release')).toBe(
    'https://wind.example'
  );
});

it.each([undefined, 'http://wind.example', 'wind.example'])(
  'a release build refuses %p',
  (setting) => {
    expect(() => addressOf(setting, 'release')).toThrow(
      'https address in API_URL'
    );
  }
);
