import { type ForecastPoint, MINUTE, SECOND } from '@livewind/core';
import { useEffect } from 'react';

import { type Stop, whileInForeground } from '@device/foreground';
import { fetchExpectedWind } from '@network/replay';

import { useWindDispatch, useWindSelector } from '../hooks';
import type { WindThunk } from '../index';
import { selectIsDemo } from '../stations/selectors';
import { forecastAnswered, forecastFailed } from './slice';

const FIRST_RETRY = 5 * SECOND;
const LONGEST_RETRY = MINUTE;
/** An answer reaches an hour ahead or more, so frames that are loaded again stay within it. */
const RENEW_AFTER = 30 * MINUTE;

const followForecast =
  (stationId: string): WindThunk<Stop> =>
  (dispatch) => {
    const requests = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const ask = async (retryIn: number): Promise<void> => {
      const points = await fetchExpectedWind(stationId, requests.signal).catch(
        () => null
      );
      if (requests.signal.aborted) return;
      dispatch(
        points
          ? forecastAnswered({ stationId, points })
          : forecastFailed(stationId)
      );
      timer = points
        ? setTimeout(() => ask(FIRST_RETRY), RENEW_AFTER)
        : setTimeout(() => ask(Math.min(2 * retryIn, LONGEST_RETRY)), retryIn);
    };
    void ask(FIRST_RETRY);
    return () => {
      requests.abort();
      clearTimeout(timer);
    };
  };

/** Null until the first answer, and empty while there is no forecast. It keeps trying, quietly. */
export const useForecast = (stationId: string): ForecastPoint[] | null => {
  const dispatch = useWindDispatch();
  const isDemo = useWindSelector(selectIsDemo);
  useEffect(
    () => whileInForeground(() => dispatch(followForecast(stationId))),
    [dispatch, stationId, isDemo]
  );
  return useWindSelector(({ replay: { forecast } }) =>
    forecast?.stationId === stationId ? forecast.points : null
  );
};
