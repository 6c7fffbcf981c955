import { HOUR } from '@livewind/core';
import NetInfo from '@react-native-community/netinfo';

import { SERVER_URL } from '@config/server';

import type { Stop } from './foreground';

// Left alone, the library probes a Google address.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/health`,
  reachabilityTest: async ({ status }) => status === 200,
  reachabilityLongTimeout: HOUR,
  reachabilityShortTimeout: HOUR,
});

export const watchConnectivity = (
  onChange: (connected: boolean) => void
): Stop =>
  NetInfo.addEventListener(({ isConnected }) =>
    onChange(isConnected !== false)
  );
