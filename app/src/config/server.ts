import { Platform } from 'react-native';
import BuildSettings from 'react-native-config';

/** Android's emulator reaches the machine that it runs on at 10.0.2.2. */
const DEVELOPMENT_SERVER = `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:8080`;

const address =
  BuildSettings.API_URL?.trim().replace(/\/+$/, '') || DEVELOPMENT_SERVER;
if (!__DEV__ && !/^https:\/\//i.test(address)) {
  throw new Error('A release build needs an https address in API_URL.');
}

export const SERVER_URL: string = address;
