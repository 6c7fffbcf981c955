import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
});

// An approximate position is enough to find the closest station.
const WANTED =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];

export const locator: Pick<typeof Geolocation, 'watchPosition' | 'clearWatch'> =
  Geolocation;

/** Shows the system's question only when `ask` is set. */
export const mayLocate = async (ask: boolean): Promise<boolean> =>
  Object.values(await (ask ? requestMultiple : checkMultiple)(WANTED)).includes(
    RESULTS.GRANTED
  );

/** Null where the app cannot open the settings itself. */
export const openLocationSettings: (() => Promise<void>) | null = () =>
  openSettings();
