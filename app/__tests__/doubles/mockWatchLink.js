/* eslint-env jest */
jest.mock(
  'react-native-watch-connectivity',
  () => require('./watchLinks').watchConnectivity
);
require('react-native').NativeModules.HandoverItem =
  require('./watchLinks').handoverItem;
