import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { SERVER_URL } from '@config/server';
import { watchConnectivity } from '@device/connectivity';

it('probes our own server and expects 200', async () => {
  const [[{ reachabilityUrl, reachabilityTest }]] = jest.mocked(
    NetInfo.configure
  ).mock.calls;
  expect(reachabilityUrl).toBe(`${SERVER_URL}/health`);
  expect(await reachabilityTest?.({ status: 200 } as Response)).toBe(true);
  expect(await reachabilityTest?.({ status: 503 } as Response)).toBe(false);
});

it('takes an unknown connection for a working one', () => {
  const onChange = jest.fn();
  watchConnectivity(onChange);
  const [[report]] = jest.mocked(NetInfo.addEventListener).mock.calls;
  for (const isConnected of [null, false, true])
    report({ isConnected } as NetInfoState);
  expect(onChange.mock.calls.flat()).toEqual([true, false, true]);
});
