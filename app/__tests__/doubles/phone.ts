import type { Position } from '@livewind/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import {
  checkMultiple,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

import { NOON, RIDER } from './coast';
import { EventStream } from './eventStream';
import { secrets } from './keychain';

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const netListeners = new Set<(state: NetInfoState) => void>();

export const pass = (ms: number) =>
  act(() => jest.advanceTimersByTimeAsync(ms));

/** Null is a rider who refuses to be located. */
export const placeRider = (position: Position | null) => {
  for (const question of [checkMultiple, requestMultiple])
    (question as jest.Mock).mockResolvedValue({
      location: position ? RESULTS.GRANTED : RESULTS.BLOCKED,
    });
  jest.mocked(Geolocation.watchPosition).mockImplementation((onFix) => {
    onFix({
      coords: { latitude: position?.lat, longitude: position?.lon },
    } as GeolocationResponse);
    return 1;
  });
};

export const moveAppTo = (state: AppStateStatus) =>
  act(async () => appStateListeners.forEach((listener) => listener(state)));

export const reportConnection = (isConnected: boolean) =>
  act(async () =>
    [...netListeners].forEach((listener) =>
      listener({ isConnected } as NetInfoState)
    )
  );

/** A phone at noon, with the app newly installed and location allowed. */
export const resetPhone = async () => {
  jest.useFakeTimers({ now: NOON });
  jest.clearAllMocks();
  EventStream.all = [];
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    netListeners.add(listener);
    return () => void netListeners.delete(listener);
  });
  placeRider(RIDER);
  secrets.clear();
  await AsyncStorage.clear();
};
