import { isOffline } from '@livewind/core';

import type { connectionReducer } from './slice';

type WithConnection = { connection: ReturnType<typeof connectionReducer> };

/** The server's time, to the second. */
export const selectNow = ({ connection }: WithConnection): number =>
  connection.deviceTime + connection.clockOffset;

export const selectLastFetchAt = ({
  connection,
}: WithConnection): number | null => connection.lastFetchAt;

/** True in the background too, so that the picture the system shows on return is already grey. */
export const selectOffline = (state: WithConnection): boolean =>
  state.connection.inBackground ||
  state.connection.clockMovedBack ||
  isOffline(selectLastFetchAt(state), selectNow(state));

export const selectShowsOfflineBanner = (state: WithConnection): boolean =>
  !state.connection.deviceConnected ||
  (state.connection.fetchFailed && selectOffline(state));

export const selectFeedsDown = ({ connection }: WithConnection): boolean =>
  connection.feedsDown;
