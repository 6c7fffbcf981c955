import {
  inChartWindow,
  isOffline,
  type Reading,
  type Trend,
  trendOf,
} from '@livewind/core';
import { lruMemoize } from '@reduxjs/toolkit';
import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import {
  selectLastFetchAt,
  selectNow,
  selectOffline,
} from '../connection/selectors';
import { useWindDispatch, useWindSelector } from '../hooks';
import type { WindState } from '../index';
import { loadHistory } from './loadHistory';
import type { CachedHistory, HistoryRequest } from './slice';

export interface WindHistory {
  /** The chart's window, oldest first. */
  readings: Reading[];
  trend: Trend;
  /** False until the server has once given the whole window. */
  loaded: boolean;
  /** False when readings may be missing, because the server has not been heard from. */
  current: boolean;
  request: HistoryRequest | undefined;
}

const selectCached = (
  state: WindState,
  stationId: string
): CachedHistory | undefined =>
  state.history.cached.find((history) => history.stationId === stationId);

/** The clock ticks each second, but the window and the trend keep their identity until they change. */
const createHistorySelector = (
  stationId: string
): ((state: WindState) => WindHistory) => {
  const stableWindow = lruMemoize(inChartWindow<Reading>, {
    resultEqualityCheck: shallowEqual,
  });
  const stableTrend = lruMemoize(trendOf, {
    resultEqualityCheck: shallowEqual,
  });
  return (state) => {
    const { readings: held = [], fetchedAt = null } =
      selectCached(state, stationId) ?? {};
    const now = selectNow(state);
    const readings = stableWindow(held, now);
    return {
      readings,
      trend: stableTrend(readings, now),
      loaded: fetchedAt !== null,
      current:
        !selectOffline(state) &&
        fetchedAt !== null &&
        !isOffline(Math.min(fetchedAt, now), now),
      request: state.history.requests[stationId],
    };
  };
};

/** A station's last two hours. They are fetched along with each poll, and the stream adds to them in between. */
export const useHistory = (stationId: string): WindHistory => {
  const dispatch = useWindDispatch();
  const lastFetchAt = useWindSelector(selectLastFetchAt);
  useEffect(() => {
    void dispatch(loadHistory(stationId));
  }, [dispatch, stationId, lastFetchAt]);
  return useWindSelector(
    useMemo(() => createHistorySelector(stationId), [stationId]),
    shallowEqual
  );
};
